import { and, asc, eq, inArray, isNotNull, lte, min, or, type SQL } from "drizzle-orm";

import type { Connection, Transaction } from "@/db/database";
import type { Attachment } from "@/db/repositories/attachments";
import { isEntrySynced } from "@/db/repositories/stored-entries";
import { attachments, entries } from "@/db/schema";
import type { Entry } from "@/domain/entries";

export interface QueuedUpload {
  attachment: Attachment;
  parent: Entry | null;
  isParentSynced: boolean;
}

export type UploadOutcome = Pick<Attachment, "uploadState" | "lastError" | "nextAttemptAt"> &
  Partial<Pick<Attachment, "attemptCount" | "remoteKey">>;

const REQUEUED: UploadOutcome = {
  uploadState: "pending",
  attemptCount: 0,
  lastError: null,
  nextAttemptAt: null,
};

function isQueuedBy(userId: string): SQL | undefined {
  return and(
    eq(attachments.userId, userId),
    inArray(attachments.uploadState, ["pending", "failed"]),
  );
}

/** Small files go first, so that a video on a weak connection does not hold back photos. */
export async function findDueUpload(
  connection: Connection,
  userId: string,
  now: number,
): Promise<Attachment | null> {
  const [attachment] = await connection
    .select()
    .from(attachments)
    .where(
      and(
        isQueuedBy(userId),
        or(eq(attachments.uploadState, "pending"), lte(attachments.nextAttemptAt, now)),
        isEntrySynced(attachments.parentId),
      ),
    )
    .orderBy(asc(attachments.attemptCount), asc(attachments.bytes))
    .limit(1);
  return attachment ?? null;
}

export async function getNextUploadAttemptAt(
  connection: Connection,
  userId: string,
): Promise<number | null> {
  const [row] = await connection
    .select({ nextAttemptAt: min(attachments.nextAttemptAt) })
    .from(attachments)
    .where(isQueuedBy(userId));
  return row?.nextAttemptAt ?? null;
}

export function listQueuedUploads(connection: Connection, userId: string): Promise<QueuedUpload[]> {
  return connection
    .select({
      attachment: attachments,
      parent: entries.payload,
      isParentSynced: isEntrySynced(attachments.parentId).mapWith(Boolean),
    })
    .from(attachments)
    .leftJoin(entries, eq(entries.id, attachments.parentId))
    .where(isQueuedBy(userId))
    .orderBy(asc(attachments.uploadState), asc(attachments.recordedAt));
}

/** Changes nothing if the attachment has been removed, or the feed has already confirmed it. */
export async function recordUploadOutcome(
  transaction: Transaction,
  userId: string,
  attachmentId: string,
  outcome: UploadOutcome,
): Promise<void> {
  await transaction
    .update(attachments)
    .set(outcome)
    .where(and(isQueuedBy(userId), eq(attachments.id, attachmentId)));
  transaction.markChanged("attachments");
}

export function requeueUpload(
  transaction: Transaction,
  userId: string,
  attachmentId: string,
): Promise<void> {
  return recordUploadOutcome(transaction, userId, attachmentId, REQUEUED);
}

/** Uploads that the server refused have no `nextAttemptAt`, and wait for the user's Retry. */
export async function resetUploadBackoff(transaction: Transaction, userId: string): Promise<void> {
  const requeued = await transaction
    .update(attachments)
    .set(REQUEUED)
    .where(and(isQueuedBy(userId), isNotNull(attachments.nextAttemptAt)))
    .returning({ id: attachments.id });
  if (requeued.length > 0) transaction.markChanged("attachments");
}
