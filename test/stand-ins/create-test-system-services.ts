import type { SystemServices } from "@/device/system-services";

export function createTestSystemServices(): SystemServices {
  return {};
}
