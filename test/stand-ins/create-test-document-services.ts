import type { DocumentServices } from "@/device/document-services";

interface SavedFile {
  fileName: string;
  text: string;
}

export interface TestDocumentServices extends DocumentServices {
  sharedFiles: SavedFile[];
  printedFiles: SavedFile[];
}

export function createTestDocumentServices(): TestDocumentServices {
  const filesByUri = new Map<string, SavedFile>();
  const sharedFiles: SavedFile[] = [];
  const printedFiles: SavedFile[] = [];

  function getFile(uri: string): SavedFile {
    const file = filesByUri.get(uri);
    if (!file) throw new Error(`uri (${uri}) is not a saved file`);
    return file;
  }

  return {
    sharedFiles,
    printedFiles,

    async saveTemporaryFile(fileName, content, signal) {
      const chunks: Uint8Array[] = [];
      await content.pipeTo(new WritableStream({ write: (chunk) => void chunks.push(chunk) }), {
        signal,
      });
      const uri = `file:///cache/${fileName}`;
      filesByUri.set(uri, { fileName, text: Buffer.concat(chunks).toString() });
      return uri;
    },

    async createPdf(html) {
      const uri = "file:///cache/document.pdf";
      filesByUri.set(uri, { fileName: "document.pdf", text: html });
      return uri;
    },

    printPdf: async (uri) => void printedFiles.push(getFile(uri)),
    shareFile: async (uri) => void sharedFiles.push(getFile(uri)),
  };
}
