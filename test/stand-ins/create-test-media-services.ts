import type { CoreServices } from "@/device/core-services";
import type { MediaServices } from "@/device/media-services";

import { createTestMediaFileStore, type TestMediaFileStore } from "./create-test-media-file-store";

export interface TestMediaServices extends MediaServices {
  files: TestMediaFileStore;
}

export function createTestMediaServices(fetch?: CoreServices["fetch"]): TestMediaServices {
  const files = createTestMediaFileStore(fetch);
  return {
    files,
    audioMimeType: "audio/mp4",
    startVideoRecording() {
      let stop = (): void => {};
      const stopped = new Promise<void>((resolve) => (stop = resolve));
      const video = { uri: files.writeCacheFile(Uint8Array.of(0)), mimeType: "video/mp4" };
      return { result: stopped.then(() => video), stop };
    },
    pickFromLibrary: async () => [],
    openSettings: async () => {},
  };
}
