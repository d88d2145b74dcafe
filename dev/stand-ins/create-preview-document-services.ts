import type { DocumentServices } from "@/device/document-services";

/** Sharing a file downloads it. A page cannot create a PDF, so the HTML takes its place. */
export function createPreviewDocumentServices(): DocumentServices {
  let savedFile: { uri: string; fileName: string } | undefined;

  function storeBlob(blob: Blob, fileName: string): string {
    if (savedFile) URL.revokeObjectURL(savedFile.uri);
    savedFile = { uri: URL.createObjectURL(blob), fileName };
    return savedFile.uri;
  }

  return {
    async saveTemporaryFile(fileName, content, signal) {
      const blob = await new Response(
        content.pipeThrough(new TransformStream(), { signal }),
      ).blob();
      return storeBlob(blob, fileName);
    },

    createPdf: async (html) => storeBlob(new Blob([html], { type: "text/html" }), "document.html"),

    async printPdf(uri) {
      const popup = window.open(uri);
      popup?.addEventListener("load", () => popup.print());
    },

    async shareFile(uri) {
      const link = document.createElement("a");
      link.href = uri;
      link.download = savedFile?.fileName ?? "";
      link.click();
    },
  };
}
