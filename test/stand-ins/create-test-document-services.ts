import type { DocumentServices } from "@/device/document-services";

interface SavedFile {
  fileName: string;
  text: string;
}

export interface TestDocumentServices extends DocumentServices {
  sharedFiles: SavedFile[];
}

export function createTestDocumentServices(): TestDocumentServices {
  const filesByUri = new Map<string, SavedFile>();
  const sharedFiles: SavedFile[] = [];
  return {
    sharedFiles,

    async saveTemporaryFile(fileName, content, signal) {
      const chunks: Uint8Array[] = [];
      await content.pipeTo(new WritableStream({ write: (chunk) => void chunks.push(chunk) }), {
        signal,
      });
      const uri = `file:///cache/${fileName}`;
      filesByUri.set(uri, { fileName, text: Buffer.concat(chunks).toString() });
      return uri;
    },

    async shareFile(uri) {
      const file = filesByUri.get(uri);
      if (!file) throw new Error(`uri (${uri}) is not a saved file`);
      sharedFiles.push(file);
    },
  };
}
