import { Semaphore } from "async-mutex";

import {
  type Attachment,
  insertAttachment,
  listLocalPaths,
  recordFileUse,
  releaseExcessFiles,
} from "@/db/repositories/attachments";
import { type AttachmentTarget, type CapturedMedia, getFileExtension } from "@/domain/media";
import { downloadAttachment } from "@/sync/media/download-attachment";
import type { MediaContext } from "@/sync/media/media-context";

/** The most that a device keeps of files which it can download again. */
export const MAX_CACHED_MEDIA_BYTES = 500 * 1024 * 1024;

const MAX_CONCURRENT_DOWNLOADS = 3;
/** Coarse, so that scrolling past thumbnails does not write to the database. */
const LAST_OPENED_PRECISION_MS = 86_400_000;

export interface AttachmentFiles {
  /** Resolves with the attachment's id once both its file and its row are stored. */
  addAttachment(target: AttachmentTarget, capture: CapturedMedia): Promise<string>;
  /** Resolves with null if the file is not on this device. */
  getFileUri(attachment: Attachment): Promise<string | null>;
  downloadFile(attachment: Attachment): Promise<void>;
  /** Evicts files beyond the cache limit, and deletes those that no row names. */
  cleanUpFiles(): Promise<void>;
  close(): Promise<void>;
}

/** A file is written before its row, and deleted after it, so a crash leaves no row without a file. */
export function createAttachmentFiles(context: MediaContext): AttachmentFiles {
  const { database, clock, device, facilityId, userId } = context;
  const { files } = device.media;
  const downloadSlots = new Semaphore(MAX_CONCURRENT_DOWNLOADS);
  const closeController = new AbortController();
  /** Writes whose rows are not committed yet, by path. The clean-up must leave their files alone. */
  const activeWrites = new Map<string, Promise<void>>();

  function getPath(id: string, mimeType: string): string {
    return `${facilityId}/${id}.${getFileExtension(mimeType)}`;
  }

  /** Concurrent calls for one `path` share a single run of `write`. */
  function trackWrite(path: string, write: () => Promise<void>): Promise<void> {
    const activeWrite = activeWrites.get(path) ?? write().finally(() => activeWrites.delete(path));
    activeWrites.set(path, activeWrite);
    return activeWrite;
  }

  function recordUse(attachmentId: string, localPath: string): Promise<void> {
    return database.write((transaction) =>
      recordFileUse(transaction, attachmentId, { localPath, lastOpenedAt: clock.now() }),
    );
  }

  return {
    async addAttachment(target, { uri, kind, mimeType, durationMs }) {
      const id = device.random.createUuid();
      const localPath = getPath(id, mimeType);
      await trackWrite(localPath, async () => {
        const digest = await files.importFile(localPath, uri);
        const now = clock.now();
        const uploadState = await database.write((transaction) =>
          insertAttachment(transaction, {
            ...target,
            ...digest,
            id,
            userId,
            kind,
            mimeType,
            durationMs: durationMs && Math.round(durationMs),
            localPath,
            recordedAt: new Date(now).toISOString(),
            lastOpenedAt: now,
          }),
        );
        if (uploadState === "pending") context.requestPass();
      });
      await files.deleteTemporaryFile(uri).catch(context.reportError);
      return id;
    },

    async getFileUri({ id, localPath, lastOpenedAt }) {
      if (localPath === null) return null;
      if (clock.now() - (lastOpenedAt ?? 0) > LAST_OPENED_PRECISION_MS) {
        recordUse(id, localPath).catch(context.reportError);
      }
      return files.getUri(localPath);
    },

    downloadFile(attachment) {
      const path = getPath(attachment.id, attachment.mimeType);
      return trackWrite(path, async () => {
        try {
          await downloadSlots.runExclusive(() =>
            downloadAttachment(context, attachment, path, closeController.signal),
          );
        } catch (error) {
          // The row of a lost file still names `path`, and would serve a partial or foreign file.
          await files.deleteFile(path);
          throw error;
        }
        await recordUse(attachment.id, path);
      });
    },

    async cleanUpFiles() {
      // In this order: a listed file is either still being written, or its row is already committed.
      const storedPaths = await files.listPaths(facilityId);
      if (storedPaths.length === 0) return;
      const activePaths = [...activeWrites.keys()];
      await database.write((transaction) =>
        releaseExcessFiles(transaction, MAX_CACHED_MEDIA_BYTES),
      );
      const neededPaths = new Set([...activePaths, ...(await database.read(listLocalPaths))]);
      for (const path of storedPaths) {
        if (!neededPaths.has(path)) await files.deleteFile(path);
      }
    },

    async close() {
      closeController.abort();
      await Promise.allSettled(activeWrites.values());
    },
  };
}
