import { and, asc, eq, gt, lte, ne, or, sql } from "drizzle-orm";

import type { ApiError } from "@/api/api-error";
import type { Connection, Transaction } from "@/db/database";
import { getEntryKey, indexAssessments, updateChains } from "@/db/repositories/entry-writes";
import { dropSupersededConflicts } from "@/db/repositories/outbox-edits";
import { entries, outbox } from "@/db/schema";
import { isInList } from "@/db/sql-helpers";
import { type Acknowledgement, type Entry, ENTRY_KINDS } from "@/domain/entries";

export interface BatchLimits {
  maxEntryCount: number;
  /** An entry that is longer than this forms a batch of its own. */
  maxJsonLength: number;
}

export interface AcceptedEntry {
  entry: Entry;
  acknowledgement: Acknowledgement;
}

export interface RejectedEntry {
  entry: Entry;
  error: ApiError;
}

function isSendable(userId: string) {
  return and(eq(outbox.userId, userId), eq(outbox.isRejected, false), ne(outbox.state, "syncing"));
}

/** A `lastAttemptAt` in the future means that the clock has moved back since the failure. */
export async function hasDueEntry(
  connection: Connection,
  userId: string,
  now: number,
): Promise<boolean> {
  const isDue = or(
    eq(outbox.state, "local"),
    lte(outbox.nextAttemptAt, now),
    gt(outbox.lastAttemptAt, now),
  );
  const rows = await connection
    .select({ entryId: outbox.entryId })
    .from(outbox)
    .where(and(isSendable(userId), isDue))
    .limit(1);
  return rows.length > 0;
}

/** Requeues the rows that an interrupted pass left in `syncing`. */
export async function requeueInterruptedEntries(transaction: Transaction): Promise<void> {
  const requeued = await transaction
    .update(outbox)
    .set({ state: "local" })
    .where(eq(outbox.state, "syncing"))
    .returning({ entryId: outbox.entryId });
  if (requeued.length > 0) transaction.markChanged("outbox", ...ENTRY_KINDS);
}

/** Marks the user's next entries as `syncing` and counts the attempt, before they are sent. */
export async function claimBatch(
  transaction: Transaction,
  userId: string,
  { maxEntryCount, maxJsonLength }: BatchLimits,
): Promise<Entry[]> {
  const candidates = await transaction
    .select({ json: sql<string>`${entries.payload}` })
    .from(outbox)
    .innerJoin(entries, eq(entries.id, outbox.entryId))
    .where(isSendable(userId))
    .orderBy(asc(outbox.position))
    .limit(maxEntryCount);

  const batch: Entry[] = [];
  let jsonLength = 0;
  for (const { json } of candidates) {
    jsonLength += json.length;
    if (batch.length > 0 && jsonLength > maxJsonLength) break;
    batch.push(JSON.parse(json) as Entry);
  }
  if (batch.length === 0) return batch;

  const entryIds = batch.map(({ id }) => id);
  await transaction
    .update(outbox)
    .set({
      state: "syncing",
      mayBeOnServer: true,
      attemptCount: sql`${outbox.attemptCount} + 1`,
      nextAttemptAt: null,
    })
    .where(isInList(outbox.entryId, entryIds));
  transaction.markChanged("outbox", ...batch.map(({ kind }) => kind));
  return batch;
}

/** Fails every entry of the user that is in `syncing`, each with the delay for its attempt count. */
export async function failClaimedEntries(
  transaction: Transaction,
  userId: string,
  failure: { error: ApiError; failedAt: number; getDelayMs(attemptCount: number): number },
): Promise<void> {
  const isClaimed = and(eq(outbox.userId, userId), eq(outbox.state, "syncing"));
  const groups = await transaction
    .selectDistinct({ attemptCount: outbox.attemptCount })
    .from(outbox)
    .where(isClaimed);
  for (const { attemptCount } of groups) {
    await transaction
      .update(outbox)
      .set({
        state: "failed",
        lastError: failure.error.code,
        lastAttemptAt: failure.failedAt,
        nextAttemptAt: failure.failedAt + failure.getDelayMs(attemptCount),
      })
      .where(and(isClaimed, eq(outbox.attemptCount, attemptCount)));
  }
  transaction.markChanged("outbox", ...ENTRY_KINDS);
}

async function recordRejection(transaction: Transaction, { entry, error }: RejectedEntry) {
  const conflict = error.problem?.current ?? null;
  await transaction
    .update(outbox)
    .set({
      state: conflict ? "conflict" : "failed",
      isRejected: true,
      mayBeOnServer: false,
      lastError: error.code,
      errorDetail: error.problem?.detail,
      conflict,
    })
    .where(eq(outbox.entryId, entry.id));
}

async function recordAcknowledgements(transaction: Transaction, accepted: AcceptedEntry[]) {
  const rows = accepted.map(({ acknowledgement: { id, sequence, receivedAt, version } }) => [
    id,
    sequence,
    Date.parse(receivedAt),
    version,
  ]);
  // An unchanged `received_at` means that the entry survived a restore, so the feed may not repeat it.
  await transaction.run(sql`
    update entries set
      pending_check = iif(entries.received_at is receipt.received_at, null, 'acknowledged'),
      occurred_at = min(entries.occurred_at, receipt.received_at),
      sequence = receipt.sequence, received_at = receipt.received_at, version = receipt.version
    from (
      select value ->> 0 as id, value ->> 1 as sequence, value ->> 2 as received_at,
        value ->> 3 as version
      from jsonb_each(${JSON.stringify(rows)})
    ) receipt
    where entries.id = receipt.id`);

  const entryIds = accepted.map(({ entry }) => entry.id);
  await transaction.delete(outbox).where(isInList(outbox.entryId, entryIds));
  const assessments = accepted.filter(({ entry }) => entry.kind === "welfare");
  await indexAssessments(
    transaction,
    assessments.map(({ entry }) => entry.id),
  );
}

export async function recordResults(
  transaction: Transaction,
  accepted: AcceptedEntry[],
  rejected: RejectedEntry[],
): Promise<void> {
  for (const rejection of rejected) await recordRejection(transaction, rejection);
  // Runs before the acknowledgements, which delete the outbox rows of accepted successors.
  if (rejected.length > 0) await dropSupersededConflicts(transaction);
  await recordAcknowledgements(transaction, accepted);
  await updateChains(
    transaction,
    [...accepted, ...rejected].map(({ entry }) => getEntryKey(entry)),
  );
  transaction.markChanged("outbox");
}
