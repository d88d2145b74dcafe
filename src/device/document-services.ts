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
  /** Renders `html` to a temporary PDF and resolves with its URI. `pageSize` is in points. */
  createPdf(html: string, pageSize: { width: number; height: number }): Promise<string>;
  /** Opens the system's print dialog. It also resolves if the user cancels. */
  printPdf(uri: string): Promise<void>;
  /** Opens the system's share sheet. */
  shareFile(uri: string, options: ShareOptions): Promise<void>;
}
