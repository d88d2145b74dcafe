import type { DeviceServices } from "@/device/device-services";

import { createTestControlServices } from "./create-test-control-services";
import { createTestCoreServices, type TestCoreServices } from "./create-test-core-services";
import { createTestDocumentServices } from "./create-test-document-services";
import { createTestMediaServices } from "./create-test-media-services";
import { createTestSystemServices } from "./create-test-system-services";

export function createTestDeviceServices(core: TestCoreServices = createTestCoreServices()) {
  // Assigned onto `core`, so that a test which replaces `core.fetch` affects this object too.
  return Object.assign(core, {
    overrideColorScheme: jest.fn(),
    controls: createTestControlServices(),
    documents: createTestDocumentServices(),
    media: createTestMediaServices((url, options) => core.fetch(url, options)),
    system: createTestSystemServices(),
  }) satisfies DeviceServices;
}

export type TestDeviceServices = ReturnType<typeof createTestDeviceServices>;
