import { and, asc, desc, eq, isNotNull, ne, or, type SQL } from "drizzle-orm";

import type { Connection, Transaction } from "@/db/database";
import { attachments, entries } from "@/db/schema";
import { isInList } from "@/db/sql-helpers";

export type Attachment = typeof attachments.$inferSelect;
export type NewAttachment = Omit<typeof attachments.$inferInsert, "uploadState">;

const CAPTURE_ORDER = [asc(attachments.recordedAt), asc(attachments.id)];

export function isInDraft(userId: string, draftKey: string): SQL | undefined {
  return and(
    eq(attachments.userId, userId),
    eq(attachments.uploadState, "draft"),
    eq(attachments.draftKey, draftKey),
  );
}

/** Omits other users' drafts. */
export function listEntryAttachments(
  connection: Connection,
  userId: string,
  entryIds: string[],
): Promise<Attachment[]> {
  return connection
    .select()
    .from(attachments)
    .where(
      and(
        isInList(attachments.parentId, entryIds),
        or(ne(attachments.uploadState, "draft"), eq(attachments.userId, userId)),
      ),
    )
    .orderBy(...CAPTURE_ORDER);
}

export function listDraftAttachments(
  connection: Connection,
  userId: string,
  draftKey: string,
): Promise<Attachment[]> {
  return connection
    .select()
    .from(attachments)
    .where(isInDraft(userId, draftKey))
    .orderBy(...CAPTURE_ORDER);
}

export async function hasDraftAttachments(
  connection: Connection,
  userId: string,
  draftKey: string,
): Promise<boolean> {
  return (await listDraftAttachments(connection, userId, draftKey)).length > 0;
}

/** The stored entry decides the state, because a draft can be saved while a file is being copied. */
export async function insertAttachment(
  transaction: Transaction,
  attachment: NewAttachment,
): Promise<"draft" | "pending"> {
  const { id, userId, parentId, draftKey } = attachment;
  const [parent] = await transaction
    .select({ userId: entries.userId })
    .from(entries)
    .where(eq(entries.id, parentId));
  if (parent ? parent.userId !== userId : !draftKey) {
    throw new Error(`parentId (${parentId}) of attachment ${id} is no entry of user ${userId}`);
  }
  const uploadState = parent ? "pending" : "draft";
  await transaction
    .insert(attachments)
    .values({ ...attachment, uploadState, draftKey: parent ? null : draftKey });
  transaction.markChanged("attachments");
  return uploadState;
}

/** An uploaded attachment is part of the record, like a synced entry, and is left as it is. */
export async function deleteUnsentAttachment(
  transaction: Transaction,
  userId: string,
  attachmentId: string,
): Promise<void> {
  await transaction
    .delete(attachments)
    .where(
      and(
        eq(attachments.id, attachmentId),
        eq(attachments.userId, userId),
        ne(attachments.uploadState, "uploaded"),
      ),
    );
  transaction.markChanged("attachments");
}

export async function recordFileUse(
  transaction: Transaction,
  attachmentId: string,
  fileUse: { localPath: string; lastOpenedAt: number },
): Promise<void> {
  await transaction.update(attachments).set(fileUse).where(eq(attachments.id, attachmentId));
  transaction.markChanged("attachments");
}

export async function listLocalPaths(connection: Connection): Promise<string[]> {
  const rows = await connection
    .select({ localPath: attachments.localPath })
    .from(attachments)
    .where(isNotNull(attachments.localPath));
  return rows.flatMap(({ localPath }) => localPath ?? []);
}

/**
 * Releases the least recently opened files beyond `maxBytes`. Only files that the change feed has
 * confirmed count toward the limit, and no others are ever released.
 */
export async function releaseExcessFiles(
  transaction: Transaction,
  maxBytes: number,
): Promise<void> {
  const confirmedFiles = await transaction
    .select({ id: attachments.id, bytes: attachments.bytes })
    .from(attachments)
    .where(
      and(
        eq(attachments.uploadState, "uploaded"),
        isNotNull(attachments.sequence),
        isNotNull(attachments.localPath),
      ),
    )
    .orderBy(desc(attachments.lastOpenedAt));
  const excessIds: string[] = [];
  let totalBytes = 0;
  for (const { id, bytes } of confirmedFiles) {
    totalBytes += bytes;
    if (totalBytes > maxBytes) excessIds.push(id);
  }
  if (excessIds.length === 0) return;
  await transaction
    .update(attachments)
    .set({ localPath: null })
    .where(isInList(attachments.id, excessIds));
  transaction.markChanged("attachments");
}
