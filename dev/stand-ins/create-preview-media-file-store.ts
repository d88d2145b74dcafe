import { bytesToHex } from "@noble/hashes/utils.js";

import type { FileDigest, MediaFileStore, TransferOptions } from "@/device/media-file-store";

const CACHE_NAME = "tidefern-media";

function sendRequest(
  method: string,
  options: TransferOptions,
  body?: Blob,
): Promise<XMLHttpRequest> {
  // `fetch` reports no upload progress.
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open(method, options.url);
    request.responseType = body ? "text" : "blob";
    for (const [name, value] of Object.entries(options.headers))
      request.setRequestHeader(name, value);
    (body ? request.upload : request).onprogress = ({ loaded }) => options.onProgress(loaded);
    request.onload = () => resolve(request);
    request.onerror = request.onabort = () =>
      reject(new Error(`${method} request got no response`));
    options.signal.addEventListener("abort", () => request.abort());
    request.send(body);
  });
}

/** Keeps files in the browser's Cache Storage, which survives a reload. */
export function createPreviewMediaFileStore(): MediaFileStore {
  const objectUrls = new Map<string, string>();

  async function readBlob(path: string): Promise<Blob | undefined> {
    const cache = await caches.open(CACHE_NAME);
    return (await cache.match(`/${path}`))?.blob();
  }

  async function writeBlob(path: string, blob: Blob): Promise<FileDigest> {
    const cache = await caches.open(CACHE_NAME);
    await cache.put(`/${path}`, new Response(blob));
    const digest = await crypto.subtle.digest("SHA-256", await blob.arrayBuffer());
    return { bytes: blob.size, sha256: bytesToHex(new Uint8Array(digest)) };
  }

  return {
    async importFile(path, sourceUri) {
      const response = await fetch(sourceUri);
      return writeBlob(path, await response.blob());
    },

    deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),

    async getUri(path) {
      const blob = await readBlob(path);
      if (!blob) return null;
      const objectUrl = objectUrls.get(path) ?? URL.createObjectURL(blob);
      objectUrls.set(path, objectUrl);
      return objectUrl;
    },

    async listPaths(directory) {
      const cache = await caches.open(CACHE_NAME);
      const paths = (await cache.keys()).map(({ url }) => new URL(url).pathname.slice(1));
      return paths.filter((path) => path.startsWith(`${directory}/`));
    },

    async deleteFile(path) {
      const cache = await caches.open(CACHE_NAME);
      await cache.delete(`/${path}`);
      objectUrls.delete(path);
    },

    async upload(path, options) {
      const blob = await readBlob(path);
      if (!blob) throw new Error(`File ${path} does not exist`);
      const { status, responseText } = await sendRequest("PUT", options, blob);
      return { status, headers: {}, body: responseText };
    },

    async download(path, options) {
      const { status, response } = await sendRequest("GET", options);
      if (status !== 200) throw new Error(`Download of ${path} failed with status ${status}`);
      return writeBlob(path, response);
    },
  };
}
