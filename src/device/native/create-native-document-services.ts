import { Directory, File, Paths } from "expo-file-system";
import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import type { DocumentServices } from "@/device/document-services";

const DIRECTORY_NAME = "shared-documents";

export function createNativeDocumentServices(): DocumentServices {
  return {
    async saveTemporaryFile(fileName, content, signal) {
      // A file outlives its share sheet, because an Android app can read it after the sheet closes.
      const directory = new Directory(Paths.cache, DIRECTORY_NAME);
      if (directory.exists) directory.delete();
      const file = new File(directory, fileName);
      file.create({ intermediates: true });
      try {
        await content.pipeTo(file.writableStream(), { signal });
      } catch (error) {
        file.delete();
        throw error;
      }
      return file.uri;
    },

    createPdf: async (html, pageSize) => (await printToFileAsync({ html, ...pageSize })).uri,

    printPdf: (uri) =>
      printAsync({ uri }).catch((error: { code?: string }) => {
        // iOS rejects when the user closes the dialog.
        if (error.code !== "ERR_PRINT_INCOMPLETE") throw error;
      }),

    shareFile: (uri, { mimeType, uniformTypeIdentifier, title }) =>
      shareAsync(uri, { mimeType, UTI: uniformTypeIdentifier, dialogTitle: title }),
  };
}
