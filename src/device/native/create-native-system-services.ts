import type { SystemServices } from "@/device/system-services";

export function createNativeSystemServices(): SystemServices {
  return {};
}
