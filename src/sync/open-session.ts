import type { Observable } from "@legendapp/state";

import { type ApiClient, createApiClient } from "@/api/api-client";
import type { TokenSource } from "@/api/token-source";
import type { Database } from "@/db/database";
import { deleteDraft, saveDraft } from "@/db/repositories/drafts";
import { getFeedState } from "@/db/repositories/feed";
import {
  deleteQueuedEntry,
  enqueueEntries,
  requeueConflict,
  requeueFailedEntry,
} from "@/db/repositories/outbox-edits";
import { getQueueSummary } from "@/db/repositories/queue";
import type { CoreServices, Unsubscribe } from "@/device/core-services";
import type { MediaFileStore } from "@/device/media-file-store";
import type { Entry } from "@/domain/entries";
import type { ReferenceData } from "@/domain/reference";
import { createSyncStatusStore, type SyncStatus, type SyncStatusStore } from "@/state/sync-status";
import { listMissingHistory } from "@/sync/history-download";
import { createMediaService, type MediaService } from "@/sync/media/media-service";
import { openReferenceCache, type ReferenceObservable } from "@/sync/reference-cache";
import type { ServerClock } from "@/sync/server-clock";
import type { SyncContext } from "@/sync/sync-context";
import { startSyncEngine } from "@/sync/sync-engine";
import { reportHistoryProgress } from "@/sync/sync-pass";

export type SessionDevice = CoreServices & { media: { files: MediaFileStore } };

export interface SessionOptions {
  device: SessionDevice;
  clock: ServerClock;
  /** The facility's database, from the `DatabaseRegistry`. */
  database: Database;
  facilityId: string;
  userId: string;
  tokenSource: TokenSource;
  /** Just downloaded at sign-in. Without it, the session starts from the stored copy. */
  initialReference?: ReferenceData;
  reportError(error: unknown): void;
}

export interface EntrySave {
  entries: Entry[];
  draftKey?: string;
  /** For a form that saves part of its draft: the draft's new values, instead of its deletion. */
  remainingDraft?: unknown;
}

/** One user's access to one facility. It uses that user's `TokenSource` for its whole life. */
export interface Session {
  facilityId: string;
  userId: string;
  database: Database;
  api: ApiClient;
  media: MediaService;
  reference$: ReferenceObservable;
  syncStatus$: Observable<SyncStatus>;
  /** Commits the entries and deletes the draft in one transaction. A repeat saves nothing twice. */
  saveEntries(save: EntrySave): Promise<void>;
  /** Also discards a conflicted version. Resolves with false if the server may have the entry. */
  deleteEntry(entryId: string): Promise<boolean>;
  /** Sends a failed entry again. */
  retryEntry(entryId: string): Promise<void>;
  /** Sends a conflicted answer again, to replace the server's value that the user was shown. */
  retryConflict(entryId: string): Promise<void>;
  /** Resets the backoff and runs one pass. Resolves with true if it completed, and never rejects. */
  syncNow(): Promise<boolean>;
  /** Like `syncNow`, and also revalidates the reference data. */
  refreshReference(): Promise<boolean>;
  /** Resolves when no pass or history download is running. */
  waitUntilIdle(): Promise<void>;
  /** Fails the requests in flight and stops the engine. The database stays open. */
  close(): Promise<void>;
}

function watchQueue(
  { database, userId }: SyncContext,
  status: SyncStatusStore,
  reportError: (error: unknown) => void,
): Unsubscribe {
  return database.subscribe((topics) => {
    if (!topics.has("outbox") && !topics.has("attachments")) return;
    database
      .read((connection) => getQueueSummary(connection, userId))
      .then(status.update, reportError);
  });
}

/** Starts the sync engine. It needs the network only if the user has no reference data yet. */
export async function openSession(options: SessionOptions): Promise<Session> {
  const { device, clock, database, facilityId, userId, tokenSource, reportError } = options;
  const api = createApiClient({ device, tokenSource, onServerContact: clock.recordContact });
  const context: SyncContext = { userId, database, api, clock };

  const referenceCache = await openReferenceCache(context, options.initialReference);
  const status = createSyncStatusStore({
    ...(await database.read((connection) => getQueueSummary(connection, userId))),
    isOnline: await device.network.isConnected(),
    isSyncing: false,
    lastSyncedAt: (await database.read(getFeedState)).lastSyncedAt,
    referenceFetchedAt: referenceCache.getFetchedAt(),
    historyProgress: null,
    clockSkewMs: null,
  });
  const passContext = { ...context, network: device.network, referenceCache, status };
  const missingIds = await listMissingHistory(context, referenceCache.reference$.peek());
  reportHistoryProgress(passContext, missingIds.length);

  const unwatchQueue = watchQueue(context, status, reportError);
  const media = createMediaService({
    ...context,
    device,
    facilityId,
    tokenSource,
    reportError,
    requestPass: () => engine.requestPass(),
  });
  const engine = startSyncEngine({
    ...passContext,
    uploader: media,
    lifecycle: device.lifecycle,
    reportError,
  });

  return {
    facilityId,
    userId,
    database,
    api,
    media,
    reference$: referenceCache.reference$,
    syncStatus$: status.syncStatus$,
    syncNow: engine.syncNow,
    waitUntilIdle: engine.waitUntilIdle,

    async saveEntries({ entries, draftKey, remainingDraft }) {
      const foreignEntry = entries.find((entry) => entry.userId !== userId);
      if (foreignEntry) {
        throw new Error(`userId (${foreignEntry.userId}) is not the session's user (${userId})`);
      }
      await database.write(async (transaction) => {
        await enqueueEntries(transaction, entries, clock.now());
        if (draftKey === undefined) return;
        const draft = { userId, key: draftKey, values: remainingDraft, updatedAt: clock.now() };
        await (remainingDraft === undefined ? deleteDraft : saveDraft)(transaction, draft);
      });
      engine.requestPass();
    },

    deleteEntry: (entryId) =>
      database.write((transaction) => deleteQueuedEntry(transaction, userId, entryId)),

    async retryEntry(entryId) {
      await database.write((transaction) => requeueFailedEntry(transaction, userId, entryId));
      void engine.syncNow();
    },

    async retryConflict(entryId) {
      await database.write((transaction) => requeueConflict(transaction, userId, entryId));
      void engine.syncNow();
    },

    refreshReference() {
      referenceCache.markStale();
      return engine.syncNow();
    },

    async close() {
      const stopped = Promise.all([engine.stop(), media.close()]);
      api.close();
      await stopped;
      unwatchQueue();
    },
  };
}
