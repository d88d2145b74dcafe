import { and, eq, isNotNull, lte, or, sql } from "drizzle-orm";

import type { Connection, Transaction } from "@/db/database";
import { storeMediaChanges } from "@/db/repositories/attachment-lifecycle";
import {
  type EntryWrite,
  getEntryKey,
  updateChains,
  upsertEntries,
} from "@/db/repositories/entry-writes";
import { entries, feedState, historyDownloads, outbox } from "@/db/schema";
import { isInList } from "@/db/sql-helpers";
import type { Change, EntryChange } from "@/domain/entries";

export interface FeedState {
  cursor: string | null;
  lastSyncedAt: number | null;
  lastPrunedAt: number | null;
}

const SINGLETON_ID = 1;

export async function getFeedState(connection: Connection): Promise<FeedState> {
  const [state] = await connection.select().from(feedState);
  return state ?? { cursor: null, lastSyncedAt: null, lastPrunedAt: null };
}

export async function updateFeedState(
  transaction: Transaction,
  values: Partial<FeedState>,
): Promise<void> {
  await transaction
    .insert(feedState)
    .values({ id: SINGLETON_ID, ...values })
    .onConflictDoUpdate({ target: feedState.id, set: values });
}

function toEntryWrite(change: EntryChange): EntryWrite {
  const receivedAt = Date.parse(change.receivedAt);
  if (change.kind === "checklist") {
    const { sequence, receivedAt: _, version, ...entry } = change;
    return { entry, receipt: { sequence, receivedAt, version } };
  }
  const { sequence, receivedAt: _, ...entry } = change;
  return { entry, receipt: { sequence, receivedAt, version: null } };
}

/**
 * A backup holds a prefix of the feed. An unverified entry that comes back with its old receipt
 * therefore proves that every entry before it survived the restore too.
 */
async function verifySurvivors(transaction: Transaction, lastSurvivingSequence: number) {
  await transaction
    .update(entries)
    .set({ pendingCheck: null })
    .where(
      and(eq(entries.pendingCheck, "unverified"), lte(entries.sequence, lastSurvivingSequence)),
    );
}

/**
 * Stores changes from the feed or from history. A change with the id of a queued entry proves that
 * the entry arrived, so it leaves the outbox, unless the server said that the content differs.
 */
export async function storeChanges(transaction: Transaction, changes: Change[]): Promise<void> {
  if (changes.length === 0) return;
  const writes = new Map<string, EntryWrite>();
  for (const change of changes) {
    if (change.kind !== "media") writes.set(change.id, toEntryWrite(change));
  }

  const unsettledRows = await transaction
    .select({
      id: entries.id,
      sequence: entries.sequence,
      receivedAt: entries.receivedAt,
      state: outbox.state,
      lastError: outbox.lastError,
    })
    .from(entries)
    .leftJoin(outbox, eq(outbox.entryId, entries.id))
    .where(
      and(
        isInList(entries.id, [...writes.keys()]),
        or(isNotNull(outbox.entryId), sql`+${entries.pendingCheck} = 'unverified'`),
      ),
    );

  const deliveredIds: string[] = [];
  let lastSurvivingSequence = 0;
  for (const { id, sequence, receivedAt, state, lastError } of unsettledRows) {
    if (lastError === "id_reused") writes.delete(id);
    else if (state) deliveredIds.push(id);
    else if (writes.get(id)?.receipt?.receivedAt === receivedAt) {
      lastSurvivingSequence = Math.max(lastSurvivingSequence, sequence ?? 0);
    }
  }
  if (lastSurvivingSequence > 0) await verifySurvivors(transaction, lastSurvivingSequence);
  if (deliveredIds.length > 0) {
    await transaction.delete(outbox).where(isInList(outbox.entryId, deliveredIds));
    transaction.markChanged("outbox");
  }

  const entryWrites = [...writes.values()];
  await upsertEntries(transaction, entryWrites);
  await updateChains(
    transaction,
    entryWrites.map(({ entry }) => getEntryKey(entry)),
  );
  await storeMediaChanges(
    transaction,
    changes.filter((change) => change.kind === "media"),
  );
}

export async function listDownloadedEnclosureIds(connection: Connection): Promise<string[]> {
  const rows = await connection.select().from(historyDownloads);
  return rows.map(({ enclosureId }) => enclosureId);
}

export async function storeHistory(
  transaction: Transaction,
  enclosureIds: string[],
  changes: Change[],
): Promise<void> {
  await storeChanges(transaction, changes);
  await transaction
    .insert(historyDownloads)
    .values(enclosureIds.map((enclosureId) => ({ enclosureId })))
    .onConflictDoNothing();
}
