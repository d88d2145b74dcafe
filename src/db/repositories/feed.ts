import type { Connection, Transaction } from "@/db/database";
import { storeMediaChanges } from "@/db/repositories/attachment-lifecycle";
import {
  type EntryWrite,
  getEntryKey,
  updateChains,
  upsertEntries,
} from "@/db/repositories/entry-writes";
import { feedState, historyDownloads, outbox } from "@/db/schema";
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
 * Stores changes from the feed or from history. A change with the id of a queued entry proves that
 * the entry arrived, so it leaves the outbox, unless the server said that the content differs.
 */
export async function storeChanges(transaction: Transaction, changes: Change[]): Promise<void> {
  if (changes.length === 0) return;
  const writes = new Map<string, EntryWrite>();
  for (const change of changes) {
    if (change.kind !== "media") writes.set(change.id, toEntryWrite(change));
  }

  const queuedRows = await transaction
    .select({ entryId: outbox.entryId, lastError: outbox.lastError })
    .from(outbox)
    .where(isInList(outbox.entryId, [...writes.keys()]));
  const deliveredIds: string[] = [];
  for (const { entryId, lastError } of queuedRows) {
    if (lastError === "id_reused") writes.delete(entryId);
    else deliveredIds.push(entryId);
  }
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
