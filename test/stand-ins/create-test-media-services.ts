import type { MediaServices } from "@/device/media-services";

export function createTestMediaServices(): MediaServices {
  return {};
}
