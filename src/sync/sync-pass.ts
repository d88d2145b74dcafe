import { checkHealth } from "@/api/download-requests";
import { getFeedState, updateFeedState } from "@/db/repositories/feed";
import { requeueInterruptedEntries } from "@/db/repositories/outbox-delivery";
import { resetBackoff } from "@/db/repositories/outbox-edits";
import { pruneEntries } from "@/db/repositories/prune";
import type { NetworkStatus } from "@/device/core-services";
import type { SyncStatusStore } from "@/state/sync-status";
import { downloadHistoryChunk, listMissingHistory } from "@/sync/history-download";
import { pullChanges } from "@/sync/pull";
import { pushEntries } from "@/sync/push";
import type { ReferenceCache } from "@/sync/reference-cache";
import type { SyncContext } from "@/sync/sync-context";

const PRUNE_INTERVAL_MS = 86_400_000;

/** The media uploader, which runs beside the engine so that an upload never delays a push. */
export interface Uploader {
  startUploads(): void;
  resetBackoff(): Promise<void> | void;
}

export interface PassContext extends SyncContext {
  network: NetworkStatus;
  referenceCache: ReferenceCache;
  status: SyncStatusStore;
  uploader?: Uploader;
}

export interface PassOptions {
  resetsBackoff: boolean;
  /** If the system reports no network, tries `/health` instead of believing the report. */
  probesServer: boolean;
}

/**
 * Pushes, pulls, refreshes the reference data if it is stale, and starts the uploads. Resolves with
 * false if the device is offline, and rejects with the `ApiError` of the first request that fails.
 */
export async function runSyncPass(context: PassContext, options: PassOptions): Promise<boolean> {
  const { database, api, userId, network, referenceCache, status, uploader } = context;

  await database.write(async (transaction) => {
    await requeueInterruptedEntries(transaction);
    if (options.resetsBackoff) await resetBackoff(transaction, userId);
  });
  if (options.resetsBackoff) await uploader?.resetBackoff();

  if (!(await network.isConnected())) {
    if (!options.probesServer && !status.syncStatus$.isOnline.peek()) return false;
    await checkHealth(api);
  }

  status.update({ isSyncing: true });
  // A rejection suggests that the permissions or definitions have changed.
  if ((await pushEntries(context)) > 0) referenceCache.markStale();
  const { completedAt, requeuedCount } = await pullChanges(context, referenceCache.checkChanges);
  status.update({ isOnline: true, lastSyncedAt: completedAt });

  const hasNewPermissions = await referenceCache.refreshIfStale();
  status.update({ referenceFetchedAt: referenceCache.getFetchedAt() });
  if (requeuedCount > 0 || hasNewPermissions) await pushEntries(context);

  uploader?.startUploads();
  return true;
}

/** Runs just after a server contact, so that a wrong device clock cannot expire recent entries. */
async function pruneDaily({ database, clock }: SyncContext): Promise<void> {
  const { lastPrunedAt } = await database.read(getFeedState);
  const now = clock.now();
  if (lastPrunedAt !== null && Math.abs(now - lastPrunedAt) < PRUNE_INTERVAL_MS) return;
  await database.write(async (transaction) => {
    await pruneEntries(transaction, now);
    await updateFeedState(transaction, { lastPrunedAt: now });
  });
}

export function reportHistoryProgress(context: PassContext, missingCount: number): void {
  const totalCount = context.referenceCache.reference$.peek().enclosures.length;
  const progress = { completedCount: totalCount - missingCount, totalCount };
  context.status.update({ historyProgress: missingCount > 0 ? progress : null });
}

/** The work that follows a successful pass. It stops between requests when `shouldYield` says so. */
export async function runMaintenance(
  context: PassContext,
  shouldYield: () => boolean,
): Promise<void> {
  await pruneDaily(context);
  let missingIds = await listMissingHistory(context, context.referenceCache.reference$.peek());
  reportHistoryProgress(context, missingIds.length);
  while (missingIds.length > 0 && !shouldYield()) {
    missingIds = await downloadHistoryChunk(context, missingIds);
    reportHistoryProgress(context, missingIds.length);
  }
}
