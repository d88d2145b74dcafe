import { type Observable, observable } from "@legendapp/state";

import type { QueueSummary } from "@/db/repositories/queue";

/** Times are epoch milliseconds. Counts cover the active user only. */
export interface SyncStatus extends QueueSummary {
  /** False if the last attempt to reach the server failed, or the system reports no network. */
  isOnline: boolean;
  isSyncing: boolean;
  /** The end of the last complete pull. */
  lastSyncedAt: number | null;
  /** When the server last confirmed the reference data. */
  referenceFetchedAt: number;
  /** Counts enclosures. Null unless history remains to be downloaded. */
  historyProgress: { completedCount: number; totalCount: number } | null;
  /** Device time minus server time, if they differ by more than 5 minutes. */
  clockSkewMs: number | null;
}

export interface SyncStatusStore {
  syncStatus$: Observable<SyncStatus>;
  update(values: Partial<SyncStatus>): void;
}

export function createSyncStatusStore(initialStatus: SyncStatus): SyncStatusStore {
  const syncStatus$ = observable(initialStatus);
  return {
    syncStatus$,
    // Replaces the object, because `assign` mutates it and memoized components would miss the change.
    update: (values) => syncStatus$.set({ ...syncStatus$.peek(), ...values }),
  };
}
