import { type Observable, observable } from "@legendapp/state";

import type { Attachment } from "@/db/repositories/attachments";
import {
  findDueUpload,
  getNextUploadAttemptAt,
  recordUploadOutcome,
} from "@/db/repositories/uploads";
import type { MediaContext } from "@/sync/media/media-context";
import { sendAttachment } from "@/sync/media/send-attachment";

export interface ActiveUpload {
  attachmentId: string;
  /** A whole number, so that observers update at most 100 times. */
  percent: number;
}

export interface MediaUploader {
  activeUpload$: Observable<ActiveUpload | null>;
  /** Returns at once. The due attachments are sent one at a time, beside the sync engine. */
  startUploads(): void;
  abortUpload(attachmentId: string): void;
  waitUntilIdle(): Promise<void>;
  stop(): Promise<void>;
}

export function createUploader(context: MediaContext): MediaUploader {
  const { database, clock, userId } = context;
  const activeUpload$ = observable<ActiveUpload | null>(null);
  let controller: AbortController | null = null;
  let runningLoop: Promise<void> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isRunRequested = false;
  let isStopped = false;

  /** Resolves with false if the server is unreachable, in which case the other files would fail too. */
  async function uploadAttachment(attachment: Attachment): Promise<boolean> {
    controller = new AbortController();
    const { signal } = controller;
    const reportProgress = (sentBytes: number): void =>
      activeUpload$.set({
        attachmentId: attachment.id,
        percent: Math.floor((sentBytes / attachment.bytes) * 100),
      });

    reportProgress(0);
    const outcome = await sendAttachment(context, attachment, {
      signal,
      onProgress: reportProgress,
    });
    // An upload that this device aborted stays queued as it was, or has been removed.
    if (signal.aborted && outcome.uploadState === "failed") return true;
    await database.write((transaction) =>
      recordUploadOutcome(transaction, userId, attachment.id, outcome),
    );
    return outcome.lastError !== "unreachable";
  }

  async function uploadDueAttachments(): Promise<void> {
    while (!isStopped) {
      const attachment = await database.read((connection) =>
        findDueUpload(connection, userId, clock.now()),
      );
      if (!attachment || isStopped) return;
      const isReachable = await uploadAttachment(attachment).finally(() => activeUpload$.set(null));
      if (!isReachable) return;
    }
  }

  async function scheduleRetry(): Promise<void> {
    const nextAttemptAt = await database.read((connection) =>
      getNextUploadAttemptAt(connection, userId),
    );
    clearTimeout(retryTimer);
    // An attempt that is already due waits for the engine's next regular pass.
    const delayMs = (nextAttemptAt ?? 0) - clock.now();
    if (delayMs > 0 && !isStopped) retryTimer = setTimeout(context.requestPass, delayMs);
  }

  async function runLoop(): Promise<void> {
    while (isRunRequested) {
      isRunRequested = false;
      await uploadDueAttachments().then(scheduleRetry).catch(context.reportError);
    }
    runningLoop = null;
  }

  return {
    activeUpload$,

    startUploads() {
      if (isStopped) return;
      isRunRequested = true;
      runningLoop ??= runLoop();
    },

    abortUpload(attachmentId) {
      if (activeUpload$.peek()?.attachmentId === attachmentId) controller?.abort();
    },

    async waitUntilIdle() {
      await runningLoop;
    },

    async stop() {
      isStopped = true;
      clearTimeout(retryTimer);
      controller?.abort();
      await runningLoop;
    },
  };
}
