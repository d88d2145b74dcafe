import { deleteUnsentAttachment } from "@/db/repositories/attachments";
import { requeueUpload, resetUploadBackoff } from "@/db/repositories/uploads";
import { type AttachmentFiles, createAttachmentFiles } from "@/sync/media/attachment-files";
import type { MediaContext } from "@/sync/media/media-context";
import { createUploader, type MediaUploader } from "@/sync/media/uploader";

const CLEAN_UP_DELAY_MS = 10_000;

export interface MediaService
  extends AttachmentFiles, Pick<MediaUploader, "activeUpload$" | "startUploads" | "waitUntilIdle"> {
  /** Leaves an attachment that has been uploaded. */
  removeAttachment(attachmentId: string): Promise<void>;
  retryUpload(attachmentId: string): Promise<void>;
  resetBackoff(): Promise<void>;
}

/** One user's attachments: their files on the device, their uploads, and downloads on demand. */
export function createMediaService(context: MediaContext): MediaService {
  const { database, userId } = context;
  const attachmentFiles = createAttachmentFiles(context);
  const uploader = createUploader(context);
  let cleanUpTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleCleanUp(): void {
    cleanUpTimer ??= setTimeout(() => {
      cleanUpTimer = undefined;
      attachmentFiles.cleanUpFiles().catch(context.reportError);
    }, CLEAN_UP_DELAY_MS);
  }

  // Deleting an entry, discarding a draft and pruning all remove rows only.
  const unsubscribe = database.subscribe((topics) => {
    if (topics.has("attachments")) scheduleCleanUp();
  });
  scheduleCleanUp();

  return {
    ...attachmentFiles,
    activeUpload$: uploader.activeUpload$,
    startUploads: uploader.startUploads,
    waitUntilIdle: uploader.waitUntilIdle,
    resetBackoff: () => database.write((transaction) => resetUploadBackoff(transaction, userId)),

    async removeAttachment(attachmentId) {
      await database.write((transaction) =>
        deleteUnsentAttachment(transaction, userId, attachmentId),
      );
      uploader.abortUpload(attachmentId);
    },

    async retryUpload(attachmentId) {
      await database.write((transaction) => requeueUpload(transaction, userId, attachmentId));
      context.requestPass();
    },

    async close() {
      unsubscribe();
      clearTimeout(cleanUpTimer);
      await Promise.all([uploader.stop(), attachmentFiles.close()]);
    },
  };
}
