import type { MediaServices } from "@/device/media-services";

export function createPreviewMediaServices(): MediaServices {
  return {};
}
