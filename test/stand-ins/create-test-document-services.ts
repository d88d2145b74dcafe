import type { DocumentServices } from "@/device/document-services";

export function createTestDocumentServices(): DocumentServices {
  return {};
}
