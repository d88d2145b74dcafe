import { and, eq, inArray, type SQL, sql } from "drizzle-orm";

import type { Transaction } from "@/db/database";
import {
  deleteEntryAttachments,
  moveAttachments,
  queueDraftAttachments,
} from "@/db/repositories/attachment-lifecycle";
import { deleteDraft, listDrafts } from "@/db/repositories/drafts";
import { getEntryKey, updateChains, upsertEntries } from "@/db/repositories/entry-writes";
import { findQueueItem } from "@/db/repositories/queue";
import { entries, outbox } from "@/db/schema";
import { isInList } from "@/db/sql-helpers";
import { type ChecklistEntry, type Entry, serializeEnteredValues } from "@/domain/entries";

// The changes that a user makes to the outbox. outbox-delivery.ts has those that the engine makes.

const QUEUED_STATE = {
  state: "local",
  isRejected: false,
  attemptCount: 0,
  nextAttemptAt: null,
  lastError: null,
  errorDetail: null,
  conflict: null,
} as const;

/** A repeated save, as after a double tap, is ignored. An id with other values is a caller's bug. */
async function omitSavedEntries(transaction: Transaction, candidates: Entry[]): Promise<Entry[]> {
  const entryIds = candidates.map(({ id }) => id);
  const rows = await transaction
    .select({ entry: entries.payload })
    .from(entries)
    .where(isInList(entries.id, entryIds));
  const savedEntries = new Map(rows.map(({ entry }) => [entry.id, entry]));

  return candidates.filter((entry) => {
    const saved = savedEntries.get(entry.id);
    if (saved && serializeEnteredValues(saved) !== serializeEnteredValues(entry)) {
      throw new Error(`id (${entry.id}) is already saved with different values`);
    }
    savedEntries.set(entry.id, entry);
    return !saved;
  });
}

export async function enqueueEntries(
  transaction: Transaction,
  candidates: Entry[],
  queuedAt: number,
): Promise<void> {
  const newEntries = await omitSavedEntries(transaction, candidates);
  const entryIds = newEntries.map(({ id }) => id);
  await upsertEntries(
    transaction,
    newEntries.map((entry) => ({ entry, receipt: null })),
  );
  await transaction.run(sql`
    insert into outbox (entry_id, user_id, position, queued_at)
    select id, user_id, row_id, ${queuedAt} from entries where ${isInList(entries.id, entryIds)}`);
  await queueDraftAttachments(transaction, entryIds);
  await dropSupersededConflicts(transaction);
  await updateChains(transaction, newEntries.map(getEntryKey));
  transaction.markChanged("outbox");
}

/** A cell shows one conflict, for its author's newest value, which takes over the attachments. */
export async function dropSupersededConflicts(transaction: Transaction): Promise<void> {
  const pairs = await transaction.values<[conflictId: string, successorId: string]>(sql`
    select conflicted.entry_id, successor.id, max(queued.position)
    from outbox conflicted
    cross join entries on entries.id = conflicted.entry_id
    cross join entries successor on successor.chain_id = entries.chain_id
    cross join outbox queued on queued.entry_id = successor.id
    where conflicted.state = 'conflict' and queued.user_id = conflicted.user_id
      and queued.position > conflicted.position
    group by conflicted.entry_id`);
  for (const [conflictId, successorId] of pairs) {
    await moveAttachments(transaction, conflictId, successorId);
    await transaction.delete(entries).where(eq(entries.id, conflictId));
  }
}

/** Without this, an edit that followed the deleted one would conflict with the edit before it. */
async function relinkSuccessors(transaction: Transaction, deleted: ChecklistEntry): Promise<void> {
  await transaction.run(sql`
    update entries set payload = json_set(payload, '$.supersedesId', ${deleted.supersedesId})
    where chain_id = ${getEntryKey(deleted).chainId} and payload ->> 'supersedesId' = ${deleted.id}
      and exists (select 1 from outbox where entry_id = entries.id and not may_be_on_server)`);
}

/** The key of a correction's draft contains its chain's id. Without the chain, no screen opens it. */
async function deleteOrphanedDrafts(
  transaction: Transaction,
  userId: string,
  chainId: string,
): Promise<void> {
  if ((await transaction.$count(entries, eq(entries.chainId, chainId))) > 0) return;
  for (const draft of await listDrafts(transaction, userId)) {
    if (draft.key.includes(chainId)) await deleteDraft(transaction, draft);
  }
}

/** Resolves with false, and deletes nothing, unless the server certainly lacks the user's entry. */
export async function deleteQueuedEntry(
  transaction: Transaction,
  userId: string,
  entryId: string,
): Promise<boolean> {
  const item = await findQueueItem(transaction, userId, entryId);
  if (!item?.isDeletable) return false;
  await transaction.delete(entries).where(eq(entries.id, entryId));
  await deleteEntryAttachments(transaction, [entryId]);
  if (item.entry.kind === "checklist") await relinkSuccessors(transaction, item.entry);
  else await deleteOrphanedDrafts(transaction, userId, getEntryKey(item.entry).chainId);
  await updateChains(transaction, [getEntryKey(item.entry)]);
  transaction.markChanged("outbox");
  return true;
}

async function requeueFailures(transaction: Transaction, userId: string, condition: SQL) {
  const isFailure = and(eq(outbox.userId, userId), eq(outbox.state, "failed"), condition);
  const keys = await transaction
    .select({ kind: entries.kind, chainId: entries.chainId })
    .from(outbox)
    .innerJoin(entries, eq(entries.id, outbox.entryId))
    .where(isFailure);
  if (keys.length === 0) return;
  await transaction.update(outbox).set(QUEUED_STATE).where(isFailure);
  await updateChains(transaction, keys);
  transaction.markChanged("outbox");
}

export function resetBackoff(transaction: Transaction, userId: string): Promise<void> {
  return requeueFailures(transaction, userId, eq(outbox.isRejected, false));
}

export function requeueForbiddenEntries(transaction: Transaction, userId: string): Promise<void> {
  return requeueFailures(transaction, userId, eq(outbox.lastError, "forbidden"));
}

/** Requeues the entry's whole chain, so that it is not sent ahead of a failed predecessor. */
export function requeueFailedEntry(
  transaction: Transaction,
  userId: string,
  entryId: string,
): Promise<void> {
  const chainEntryIds = sql`(select member.id from entries member
    where member.chain_id = (select retried.chain_id from entries retried where retried.id = ${entryId}))`;
  return requeueFailures(transaction, userId, inArray(outbox.entryId, chainEntryIds));
}

/** Rebases a conflicted answer on the server's value that the user was shown, and requeues it. */
export async function requeueConflict(
  transaction: Transaction,
  userId: string,
  entryId: string,
): Promise<void> {
  const item = await findQueueItem(transaction, userId, entryId);
  if (!item?.conflict || item.entry.kind !== "checklist") return;
  const { version: baseVersion, id: supersedesId } = item.conflict;
  await transaction
    .update(entries)
    .set({ payload: { ...item.entry, baseVersion, supersedesId } })
    .where(eq(entries.id, entryId));
  await transaction.update(outbox).set(QUEUED_STATE).where(eq(outbox.entryId, entryId));
  await updateChains(transaction, [getEntryKey(item.entry)]);
  transaction.markChanged("outbox");
}
