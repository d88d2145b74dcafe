import { eq, type SQL, sql, type SQLWrapper } from "drizzle-orm";

import type { Connection } from "@/db/database";
import { entries, outbox } from "@/db/schema";
import type { Entry, StoredEntry, SyncState } from "@/domain/entries";

// These conditions are literal SQL, so that the query planner matches them to the partial indexes.

/** The entry in force of its correction chain or checklist cell: not replaced, void or rejected. */
export const isCurrentEntry = sql`${entries.isCurrent} = 1`;

/** Selects the index on (enclosureId, subjectId, occurredAt). */
export const isCurrentReading = sql`${entries.kind} = 'reading' and ${entries.isCurrent} = 1`;

/** Selects a small index on the same columns. */
export const isCurrentOutOfRangeReading = sql`${entries.isOutOfRange} = 1 and ${entries.isCurrent} = 1`;

/** True if the server has the entry whose id is `entryId`. */
export function isEntrySynced(entryId: SQLWrapper): SQL {
  return sql`exists (
    select 1 from entries synced left join outbox queued on queued.entry_id = synced.id
    where synced.id = ${entryId} and queued.entry_id is null
      and synced.pending_check is not 'unverified')`;
}

/** The columns of a `StoredEntry`, for a query that left-joins `outbox` to `entries`. */
export const storedEntryColumns = {
  entry: entries.payload,
  syncState: sql<SyncState>`coalesce(${outbox.state}, 'synced')`,
  isRejected: sql`coalesce(${outbox.isRejected}, 0)`.mapWith(Boolean),
  isCurrent: entries.isCurrent,
  occurredAt: entries.occurredAt,
  receivedAt: entries.receivedAt,
  sequence: entries.sequence,
  version: entries.version,
};

export interface EntryQuery {
  where: SQL | undefined;
  orderBy?: SQL[];
  limit?: number;
}

/** `where` must select only entries of the type `Payload`. */
export async function listStoredEntries<Payload extends Entry = Entry>(
  connection: Connection,
  { where, orderBy = [], limit = -1 }: EntryQuery,
): Promise<StoredEntry<Payload>[]> {
  const rows = await connection
    .select(storedEntryColumns)
    .from(entries)
    .leftJoin(outbox, eq(outbox.entryId, entries.id))
    .where(where)
    .orderBy(...orderBy)
    .limit(limit);
  return rows as StoredEntry<Payload>[];
}

export async function findStoredEntry<Payload extends Entry = Entry>(
  connection: Connection,
  entryId: string,
): Promise<StoredEntry<Payload> | null> {
  const [stored] = await listStoredEntries<Payload>(connection, { where: eq(entries.id, entryId) });
  return stored ?? null;
}
