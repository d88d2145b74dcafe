import { ApiError } from "@/api/api-error";
import {
  listUnconfirmedUploadIds,
  requeueUnconfirmedUploads,
} from "@/db/repositories/attachment-lifecycle";
import { getFeedState, storeChanges, updateFeedState } from "@/db/repositories/feed";
import {
  beginRestoreRecovery,
  endRestoreRecovery,
  hasUndeliveredAcknowledgement,
  requeueUnverifiedEntries,
  verifyEntriesBefore,
} from "@/db/repositories/restore-recovery";
import type { Change } from "@/domain/entries";
import { createPageReader } from "@/sync/feed-pages";
import type { SyncContext } from "@/sync/sync-context";

export interface PullResult {
  completedAt: number;
  /** Entries that the server lost in a restore and that are now in the outbox again. */
  requeuedCount: number;
}

type ChangeListener = (changes: Change[]) => void;

async function pullPages({ database, api }: SyncContext, onChanges: ChangeListener) {
  const { cursor } = await database.read(getFeedState);
  const reader = createPageReader(api, cursor);
  for (let pageIndex = 0, hasMore = true; hasMore; pageIndex++) {
    const page = await reader.readNextPage();
    const firstChange = cursor === null && pageIndex === 0 ? page.changes[0] : undefined;
    await database.write(async (transaction) => {
      if (firstChange) await verifyEntriesBefore(transaction, firstChange);
      await storeChanges(transaction, page.changes);
      await updateFeedState(transaction, { cursor: page.cursor });
    });
    onChanges(page.changes);
    hasMore = page.hasMore;
  }
}

/** Resolves with false if the feed shows that the server was restored from a backup. */
async function pullAndVerify(context: SyncContext, onChanges: ChangeListener): Promise<boolean> {
  try {
    await pullPages(context, onChanges);
  } catch (error) {
    if (error instanceof ApiError && error.code === "cursor_unknown") return false;
    throw error;
  }
  return !(await context.database.read(hasUndeliveredAcknowledgement));
}

/** Pulls to the end of the feed. Each page commits together with its cursor. */
export async function pullChanges(
  context: SyncContext,
  onChanges: ChangeListener,
): Promise<PullResult> {
  const { database, clock, userId } = context;
  // These uploads ended before the pull starts, so it delivers each one that the server still has.
  const uploadIds = await database.read((connection) =>
    listUnconfirmedUploadIds(connection, userId),
  );
  if (!(await pullAndVerify(context, onChanges))) {
    await database.write(beginRestoreRecovery);
    await pullPages(context, onChanges);
    await database.write(endRestoreRecovery);
  }

  const completedAt = clock.now();
  return database.write(async (transaction) => {
    await updateFeedState(transaction, { lastSyncedAt: completedAt });
    await requeueUnconfirmedUploads(transaction, uploadIds);
    return { completedAt, requeuedCount: await requeueUnverifiedEntries(transaction, completedAt) };
  });
}
