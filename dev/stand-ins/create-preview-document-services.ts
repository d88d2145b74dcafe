import type { DocumentServices } from "@/device/document-services";

export function createPreviewDocumentServices(): DocumentServices {
  return {};
}
