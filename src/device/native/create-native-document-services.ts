import type { DocumentServices } from "@/device/document-services";

export function createNativeDocumentServices(): DocumentServices {
  return {};
}
