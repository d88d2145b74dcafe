export interface ShareOptions {
  mimeType: string;
  /** The same type as iOS names it. */
  uniformTypeIdentifier: string;
  /** Shown above the share sheet on Android. */
  title: string;
}

export interface DocumentServices {
  /**
   * Streams `content` to a temporary file and resolves with its URI. It deletes the previous such
   * file, and leaves none behind if the stream fails or `signal` aborts.
   */
  saveTemporaryFile(
    fileName: string,
    content: ReadableStream<Uint8Array>,
    signal: AbortSignal,
  ): Promise<string>;
  /** Opens the system's share sheet. */
  shareFile(uri: string, options: ShareOptions): Promise<void>;
}
