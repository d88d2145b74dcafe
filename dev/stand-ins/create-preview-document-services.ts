import type { DocumentServices } from "@/device/document-services";

/** Sharing a file downloads it. */
export function createPreviewDocumentServices(): DocumentServices {
  let savedFile: { uri: string; fileName: string } | undefined;
  return {
    async saveTemporaryFile(fileName, content, signal) {
      const blob = await new Response(
        content.pipeThrough(new TransformStream(), { signal }),
      ).blob();
      if (savedFile) URL.revokeObjectURL(savedFile.uri);
      savedFile = { uri: URL.createObjectURL(blob), fileName };
      return savedFile.uri;
    },

    async shareFile(uri) {
      const link = document.createElement("a");
      link.href = uri;
      link.download = savedFile?.fileName ?? "";
      link.click();
    },
  };
}
