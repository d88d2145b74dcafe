import { and, asc, count, desc, eq, inArray, isNull, min, sql } from "drizzle-orm";

import type { ApiErrorCode } from "@/api/api-error";
import type { Connection } from "@/db/database";
import { listStoredEntries, storedEntryColumns } from "@/db/repositories/stored-entries";
import { attachments, drafts, entries, outbox } from "@/db/schema";
import { type ChecklistConflict, ENTRY_KINDS, type StoredEntry } from "@/domain/entries";

export interface QueueSummary {
  /** Every unsynced entry, including the failed and the conflicted ones. */
  pendingCount: number;
  failedCount: number;
  conflictCount: number;
  /** The conflicts, and the failures that are not retried automatically. */
  rejectedCount: number;
  pendingMediaCount: number;
  oldestPendingAt: number | null;
  nextAttemptAt: number | null;
}

export interface QueueItem extends StoredEntry {
  lastError: ApiErrorCode | null;
  /** The server's explanation of a rejection, in English. */
  errorDetail: string | null;
  nextAttemptAt: number | null;
  conflict: ChecklistConflict | null;
  /** False once a request may have delivered the entry. */
  isDeletable: boolean;
}

export interface UserWorkCounts {
  entryCount: number;
  mediaCount: number;
  draftCount: number;
}

const queueItemColumns = {
  ...storedEntryColumns,
  lastError: outbox.lastError,
  errorDetail: outbox.errorDetail,
  nextAttemptAt: outbox.nextAttemptAt,
  conflict: outbox.conflict,
  isDeletable: sql`not ${outbox.mayBeOnServer}`.mapWith(Boolean),
};

function selectQueueItems(connection: Connection) {
  return connection
    .select(queueItemColumns)
    .from(outbox)
    .innerJoin(entries, eq(entries.id, outbox.entryId));
}

export async function getQueueSummary(
  connection: Connection,
  userId: string,
): Promise<QueueSummary> {
  const [summary] = await connection
    .select({
      pendingCount: count(),
      failedCount: sql<number>`count(*) filter (where ${outbox.state} = 'failed')`,
      conflictCount: sql<number>`count(*) filter (where ${outbox.state} = 'conflict')`,
      rejectedCount: sql<number>`count(*) filter (where ${outbox.isRejected})`,
      pendingMediaCount: connection.$count(
        attachments,
        and(
          eq(attachments.userId, userId),
          inArray(attachments.uploadState, ["pending", "failed"]),
        ),
      ),
      oldestPendingAt: min(outbox.queuedAt),
      nextAttemptAt: min(outbox.nextAttemptAt),
    })
    .from(outbox)
    .where(eq(outbox.userId, userId));
  // An aggregate query always returns one row.
  return summary as QueueSummary;
}

export async function getUserWorkCounts(
  connection: Connection,
  userId: string,
): Promise<UserWorkCounts> {
  const { pendingCount, pendingMediaCount } = await getQueueSummary(connection, userId);
  const draftCount = await connection.$count(drafts, eq(drafts.userId, userId));
  return { entryCount: pendingCount, mediaCount: pendingMediaCount, draftCount };
}

/** The user's unsynced entries: the rejected ones first, then in send order. */
export async function listQueueItems(
  connection: Connection,
  userId: string,
  limit = -1,
): Promise<QueueItem[]> {
  return selectQueueItems(connection)
    .where(eq(outbox.userId, userId))
    .orderBy(desc(outbox.isRejected), asc(outbox.position))
    .limit(limit);
}

/** Resolves with null if the entry is synced or belongs to another user. */
export async function findQueueItem(
  connection: Connection,
  userId: string,
  entryId: string,
): Promise<QueueItem | null> {
  const [item] = await selectQueueItems(connection).where(
    and(eq(outbox.userId, userId), eq(outbox.entryId, entryId)),
  );
  return item ?? null;
}

/** The user's synced entries that occurred at or after `since`, the last to be synced first. */
export function listRecentlySynced(
  connection: Connection,
  userId: string,
  { since, limit }: { since: number; limit: number },
): Promise<StoredEntry[]> {
  return listStoredEntries(connection, {
    // Listing every kind selects the index on (kind, occurredAt).
    where: and(
      inArray(entries.kind, ENTRY_KINDS),
      sql`${entries.occurredAt} >= ${since}`,
      eq(entries.userId, userId),
      isNull(outbox.entryId),
    ),
    orderBy: [desc(entries.sequence)],
    limit,
  });
}
