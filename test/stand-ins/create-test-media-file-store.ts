import { createHash, randomUUID } from "node:crypto";

import type { CoreServices } from "@/device/core-services";
import type { FileDigest, MediaFileStore } from "@/device/media-file-store";

import { failWithNetworkError } from "./create-test-core-services";

export interface TestMediaFileStore extends MediaFileStore {
  /** Writes a file to the cache directory, as the camera does, and returns its URI. */
  writeCacheFile(content: Uint8Array): string;
  readFile(uri: string): Uint8Array | undefined;
  emptyCacheDirectory(): void;
  /** Changes the absolute location of the stored files, as an update of the app does on iOS. */
  moveDocumentDirectory(): void;
}

function digestContent(content: Uint8Array): FileDigest {
  return { bytes: content.length, sha256: createHash("sha256").update(content).digest("hex") };
}

/** Keeps files in memory. Transfers use `fetch`, so they share the test device's network faults. */
export function createTestMediaFileStore(
  fetch: CoreServices["fetch"] = failWithNetworkError,
): TestMediaFileStore {
  const cacheFiles = new Map<string, Uint8Array>();
  const storedFiles = new Map<string, Uint8Array>();
  let rootUri = `file:///documents-${randomUUID()}/`;

  return {
    writeCacheFile(content) {
      const uri = `file:///cache/${randomUUID()}`;
      cacheFiles.set(uri, content);
      return uri;
    },

    readFile: (uri) =>
      uri.startsWith(rootUri) ? storedFiles.get(uri.slice(rootUri.length)) : cacheFiles.get(uri),

    emptyCacheDirectory: () => cacheFiles.clear(),

    moveDocumentDirectory() {
      rootUri = `file:///documents-${randomUUID()}/`;
    },

    async importFile(path, sourceUri) {
      const content = cacheFiles.get(sourceUri);
      if (!content) throw new Error(`File ${sourceUri} does not exist`);
      storedFiles.set(path, content);
      return digestContent(content);
    },

    async deleteTemporaryFile(uri) {
      cacheFiles.delete(uri);
    },

    getUri: async (path) => (storedFiles.has(path) ? rootUri + path : null),

    listPaths: async (directory) =>
      [...storedFiles.keys()].filter((path) => path.startsWith(`${directory}/`)),

    async deleteFile(path) {
      storedFiles.delete(path);
    },

    async upload(path, { url, headers, signal, onProgress }) {
      const content = storedFiles.get(path);
      if (!content) throw new Error(`File ${path} does not exist`);
      const response = await fetch(url, {
        method: "PUT",
        headers,
        signal,
        body: new Uint8Array(content),
      });
      onProgress(content.length);
      return {
        status: response.status,
        headers: Object.fromEntries(response.headers),
        body: await response.text(),
      };
    },

    async download(path, { url, headers, signal, onProgress }) {
      const response = await fetch(url, { headers, signal });
      if (!response.ok)
        throw new Error(`Download of ${path} failed with status ${response.status}`);
      const content = new Uint8Array(await response.arrayBuffer());
      onProgress(content.length);
      storedFiles.set(path, content);
      return digestContent(content);
    },
  };
}
