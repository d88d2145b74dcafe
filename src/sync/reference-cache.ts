import { type Observable, observable, ObservableHint, type OpaqueObject } from "@legendapp/state";

import { fetchReference } from "@/api/download-requests";
import { requeueForbiddenEntries } from "@/db/repositories/outbox-edits";
import {
  type CachedReference,
  confirmReference,
  findReference,
  saveReference,
} from "@/db/repositories/reference";
import type { Change } from "@/domain/entries";
import { indexReference, type Reference, type ReferenceData } from "@/domain/reference";
import type { SyncContext } from "@/sync/sync-context";

const REFRESH_INTERVAL_MS = 6 * 3_600_000;

export type ReferenceObservable = Observable<OpaqueObject<Reference>>;

export interface ReferenceCache {
  reference$: ReferenceObservable;
  getFetchedAt(): number;
  markStale(): void;
  /** Marks the cache as stale if a change names a user or definition that it lacks. */
  checkChanges(changes: Change[]): void;
  /** Resolves with true if the user's permissions have changed. */
  refreshIfStale(): Promise<boolean>;
}

function isKnown(change: Change, reference: Reference): boolean {
  if (!reference.colleaguesById.has(change.userId)) return false;
  switch (change.kind) {
    case "checklist":
      return (
        reference.enclosuresById.has(change.enclosureId) &&
        reference.checklistItemsById.has(change.itemId)
      );
    case "reading":
      return (
        reference.enclosuresById.has(change.enclosureId) &&
        reference.parametersById.has(change.parameterId)
      );
    case "welfare":
      return (
        reference.protocolsById.has(change.protocolId) &&
        change.animalIds.every((id) => reference.animalsById.has(id))
      );
    case "note":
      return reference.enclosuresById.has(change.enclosureId);
    case "media":
      return true;
  }
}

function haveSamePermissions(first: ReferenceData, second: ReferenceData): boolean {
  const serialize = ({ user }: ReferenceData) => [...user.permissions].sort().join();
  return serialize(first) === serialize(second);
}

async function storeDownload(
  { database, clock, userId }: SyncContext,
  data: ReferenceData,
  previous: CachedReference | null,
): Promise<CachedReference> {
  if (data.user.id !== userId) {
    throw new Error(`user.id (${data.user.id}) differs from the session's userId (${userId})`);
  }
  const cached = { data, fetchedAt: clock.now() };
  await database.write(async (transaction) => {
    await saveReference(transaction, cached);
    if (previous && haveSamePermissions(previous.data, data)) return;
    await requeueForbiddenEntries(transaction, userId);
  });
  return cached;
}

async function loadReference(context: SyncContext, initialData?: ReferenceData) {
  const { database, api, userId } = context;
  const stored = await database.read((connection) => findReference(connection, userId));
  if (stored && !initialData) return stored;
  // Without a revision, the server always sends the data.
  const data = initialData ?? ((await fetchReference(api)) as ReferenceData);
  return storeDownload(context, data, stored);
}

/** Starts from `initialData`, or else the stored copy, or else a download. */
export async function openReferenceCache(
  context: SyncContext,
  initialData?: ReferenceData,
): Promise<ReferenceCache> {
  const { database, api, clock, userId } = context;
  let cached = await loadReference(context, initialData);
  // A session that starts from the stored copy revalidates it at its first contact.
  let isStale = !initialData;
  // Opaque, so that Legend State neither proxies nor diffs thousands of definitions.
  const reference$ = observable(ObservableHint.opaque(indexReference(cached.data)));

  return {
    reference$,
    getFetchedAt: () => cached.fetchedAt,

    markStale() {
      isStale = true;
    },

    checkChanges(changes) {
      const reference = reference$.peek();
      isStale ||= changes.some((change) => !isKnown(change, reference));
    },

    async refreshIfStale() {
      // The age is negative after the clock has moved back.
      const isExpired = Math.abs(clock.now() - cached.fetchedAt) >= REFRESH_INTERVAL_MS;
      if (!isStale && !isExpired) return false;

      const previous = cached;
      const data = await fetchReference(api, previous.data.revision);
      if (data) {
        cached = await storeDownload(context, data, previous);
        reference$.set(ObservableHint.opaque(indexReference(data)));
      } else {
        const fetchedAt = clock.now();
        await database.write((transaction) => confirmReference(transaction, userId, fetchedAt));
        cached = { ...previous, fetchedAt };
      }
      isStale = false;
      return !haveSamePermissions(previous.data, cached.data);
    },
  };
}
