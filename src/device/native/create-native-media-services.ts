import type { MediaServices } from "@/device/media-services";

export function createNativeMediaServices(): MediaServices {
  return {};
}
