import { and, eq, isNotNull, isNull, ne, sql } from "drizzle-orm";

import type { Connection, Transaction } from "@/db/database";
import { isInDraft } from "@/db/repositories/attachments";
import { attachments } from "@/db/schema";
import { isInList } from "@/db/sql-helpers";
import type { MediaChange } from "@/domain/entries";

// How attachment rows follow their entries. The media service deletes the files that no row names.

const ROWS_PER_STATEMENT = 500;

export async function queueDraftAttachments(
  transaction: Transaction,
  entryIds: string[],
): Promise<void> {
  const queued = await transaction
    .update(attachments)
    .set({ uploadState: "pending", draftKey: null })
    .where(and(eq(attachments.uploadState, "draft"), isInList(attachments.parentId, entryIds)))
    .returning({ id: attachments.id });
  if (queued.length > 0) transaction.markChanged("attachments");
}

export async function deleteDraftAttachments(
  transaction: Transaction,
  userId: string,
  draftKey: string,
): Promise<void> {
  const deleted = await transaction
    .delete(attachments)
    .where(isInDraft(userId, draftKey))
    .returning({ id: attachments.id });
  if (deleted.length > 0) transaction.markChanged("attachments");
}

export async function deleteEntryAttachments(
  transaction: Transaction,
  entryIds: string[],
): Promise<void> {
  await transaction.delete(attachments).where(isInList(attachments.parentId, entryIds));
  transaction.markChanged("attachments");
}

export async function moveAttachments(
  transaction: Transaction,
  sourceEntryId: string,
  targetEntryId: string,
): Promise<void> {
  await transaction
    .update(attachments)
    .set({ parentId: targetEntryId })
    .where(and(eq(attachments.parentId, sourceEntryId), ne(attachments.uploadState, "uploaded")));
  transaction.markChanged("attachments");
}

/** Stores finished uploads. A file that is already on this device keeps its `localPath`. */
export async function storeMediaChanges(
  transaction: Transaction,
  changes: MediaChange[],
): Promise<void> {
  for (let start = 0; start < changes.length; start += ROWS_PER_STATEMENT) {
    const rows = changes
      .slice(start, start + ROWS_PER_STATEMENT)
      .map((change) => ({ ...change, kind: change.mediaKind, uploadState: "uploaded" as const }));
    await transaction
      .insert(attachments)
      .values(rows)
      .onConflictDoUpdate({
        target: attachments.id,
        set: {
          uploadState: "uploaded",
          remoteKey: sql`excluded.remote_key`,
          sequence: sql`excluded.sequence`,
          nextAttemptAt: null,
          lastError: null,
        },
      });
    transaction.markChanged("attachments");
  }
}

/** After a server restore, uploads again the files of `userIds` that this device still holds. */
export async function requeueAttachments(
  transaction: Transaction,
  userIds: string[],
): Promise<void> {
  await transaction
    .update(attachments)
    .set({ uploadState: "pending", attemptCount: 0, nextAttemptAt: null, lastError: null })
    .where(
      and(
        isInList(attachments.userId, userIds),
        ne(attachments.uploadState, "draft"),
        isNotNull(attachments.localPath),
      ),
    );
  transaction.markChanged("attachments");
}

const isUnconfirmedUpload = and(
  eq(attachments.uploadState, "uploaded"),
  isNull(attachments.sequence),
);

/** The user's finished uploads that the feed has not delivered yet. */
export async function listUnconfirmedUploadIds(
  connection: Connection,
  userId: string,
): Promise<string[]> {
  const rows = await connection
    .select({ id: attachments.id })
    .from(attachments)
    .where(and(eq(attachments.userId, userId), isUnconfirmedUpload));
  return rows.map(({ id }) => id);
}

/** Requeues those of `attachmentIds` that the feed has still not delivered. */
export async function requeueUnconfirmedUploads(
  transaction: Transaction,
  attachmentIds: string[],
): Promise<void> {
  if (attachmentIds.length === 0) return;
  await transaction
    .update(attachments)
    .set({ uploadState: "pending", attemptCount: 0 })
    .where(and(isInList(attachments.id, attachmentIds), isUnconfirmedUpload));
  transaction.markChanged("attachments");
}
