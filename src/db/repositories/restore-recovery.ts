import { and, eq, isNotNull, isNull, lt, notExists, sql } from "drizzle-orm";

import type { Connection, Transaction } from "@/db/database";
import { requeueAttachments } from "@/db/repositories/attachment-lifecycle";
import { updateChains } from "@/db/repositories/entry-writes";
import { updateFeedState } from "@/db/repositories/feed";
import { listDeviceUserIds } from "@/db/repositories/reference";
import { entries, historyDownloads, outbox } from "@/db/schema";
import { isInList } from "@/db/sql-helpers";
import type { Change } from "@/domain/entries";

/** Subtracted from an old sequence number, so that resent entries precede the queued ones. */
const RESEND_POSITION_OFFSET = 2 ** 48;

/** After a complete pull, such an entry shows that the server has lost data. */
export async function hasUndeliveredAcknowledgement(connection: Connection): Promise<boolean> {
  return (await connection.$count(entries, eq(entries.pendingCheck, "acknowledged"))) > 0;
}

/**
 * Marks every entry that the old feed delivered as unverified, and restarts the feed and the history
 * download. An acknowledged entry stays so, because its receipt can be from after the restore.
 */
export async function beginRestoreRecovery(transaction: Transaction): Promise<void> {
  const isQueued = transaction.select().from(outbox).where(eq(outbox.entryId, entries.id));
  await transaction
    .update(entries)
    .set({ pendingCheck: "unverified" })
    .where(and(isNotNull(entries.sequence), isNull(entries.pendingCheck), notExists(isQueued)));
  await updateFeedState(transaction, { cursor: null });
  await transaction.delete(historyDownloads);
  await requeueAttachments(transaction, await listDeviceUserIds(transaction));
}

/**
 * A backup holds a prefix of the feed. If the restarted feed begins with an entry of the old feed,
 * the entries before it have therefore survived, although the feed does not repeat them.
 */
export async function verifyEntriesBefore(
  transaction: Transaction,
  firstChange: Change,
): Promise<void> {
  const isUnverified = eq(entries.pendingCheck, "unverified");
  const hasSameReceipt = and(
    eq(entries.id, firstChange.id),
    eq(entries.receivedAt, Date.parse(firstChange.receivedAt)),
  );
  if ((await transaction.$count(entries, and(hasSameReceipt, isUnverified))) === 0) return;
  await transaction
    .update(entries)
    .set({ pendingCheck: null })
    .where(and(isUnverified, lt(entries.sequence, firstChange.sequence)));
}

/** After the restarted feed has been pulled to its end, an acknowledged entry may be lost too. */
export async function endRestoreRecovery(transaction: Transaction): Promise<void> {
  await transaction
    .update(entries)
    .set({ pendingCheck: "unverified" })
    .where(eq(entries.pendingCheck, "acknowledged"));
}

/**
 * Queues the entries that a complete pull left unverified, each under its author, in the original
 * order. Those of colleagues who have no account on this device stay visible and unverified.
 */
export async function requeueUnverifiedEntries(
  transaction: Transaction,
  queuedAt: number,
): Promise<number> {
  const userIds = await listDeviceUserIds(transaction);
  const isLost = and(eq(entries.pendingCheck, "unverified"), isInList(entries.userId, userIds));
  await transaction.run(sql`
    insert into outbox (entry_id, user_id, position, queued_at, may_be_on_server)
    select id, user_id, sequence - ${RESEND_POSITION_OFFSET}, ${queuedAt}, true
    from entries where ${isLost}`);
  const keys = await transaction
    .update(entries)
    .set({ pendingCheck: null, version: null })
    .where(isLost)
    .returning({ kind: entries.kind, chainId: entries.chainId });
  await updateChains(transaction, keys);
  if (keys.length > 0) transaction.markChanged("outbox");
  return keys.length;
}
