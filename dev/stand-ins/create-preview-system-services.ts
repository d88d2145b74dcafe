import type { SystemServices } from "@/device/system-services";

export function createPreviewSystemServices(): SystemServices {
  return {};
}
