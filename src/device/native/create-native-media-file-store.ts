import { Directory, File, Paths } from "expo-file-system";

import type { FileDigest, MediaFileStore } from "@/device/media-file-store";

const ROOT_DIRECTORY_NAME = "media";

function getFile(path: string): File {
  return new File(Paths.document, ROOT_DIRECTORY_NAME, path);
}

function prepareDestination(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function deleteIfExists(file: File): void {
  if (file.exists) file.delete();
}

async function digestFile(file: File): Promise<FileDigest> {
  return { bytes: file.size, sha256: await file.digest("SHA-256") };
}

export function createNativeMediaFileStore(): MediaFileStore {
  return {
    async importFile(path, sourceUri) {
      const destination = prepareDestination(path);
      await new File(sourceUri).copy(destination);
      return digestFile(destination);
    },

    deleteTemporaryFile: async (uri) => deleteIfExists(new File(uri)),

    async getUri(path) {
      const file = getFile(path);
      return file.exists ? file.uri : null;
    },

    async listPaths(directoryName) {
      const directory = new Directory(Paths.document, ROOT_DIRECTORY_NAME, directoryName);
      return directory.exists ? directory.list().map(({ name }) => `${directoryName}/${name}`) : [];
    },

    deleteFile: async (path) => deleteIfExists(getFile(path)),

    upload(path, { url, headers, signal, onProgress }) {
      return getFile(path).upload(url, {
        httpMethod: "PUT",
        headers,
        signal,
        onProgress: ({ bytesSent }) => onProgress(bytesSent),
      });
    },

    async download(path, { url, headers, signal, onProgress }) {
      const file = await File.downloadFileAsync(url, prepareDestination(path), {
        headers,
        signal,
        idempotent: true,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
      return digestFile(file);
    },
  };
}
