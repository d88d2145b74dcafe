export interface FileDigest {
  bytes: number;
  /** Lowercase hexadecimal. */
  sha256: string;
}

export interface TransferOptions {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress(transferredBytes: number): void;
}

export interface UploadResponse {
  status: number;
  headers: Record<string, string>;
  body: string;
}

/**
 * Durable storage for attachments. Every `path` has the form `directory/file` and is relative to a
 * root that can move between launches, so a URI must never be stored.
 */
export interface MediaFileStore {
  /** Copies the file at `sourceUri` to `path`. The source remains, so a failed save can be repeated. */
  importFile(path: string, sourceUri: string): Promise<FileDigest>;
  deleteTemporaryFile(uri: string): Promise<void>;
  /** Resolves with a URI to display or play, or null if the file does not exist. */
  getUri(path: string): Promise<string | null>;
  listPaths(directory: string): Promise<string[]>;
  deleteFile(path: string): Promise<void>;
  /** Streams the file in a PUT request. Rejects only if no response arrives. */
  upload(path: string, options: TransferOptions): Promise<UploadResponse>;
  /** Streams a response to `path`. Rejects on a status other than 2xx. */
  download(path: string, options: TransferOptions): Promise<FileDigest>;
}
