import type { FieldValues } from "react-hook-form";
import { v5 as deriveUuid } from "uuid";

import type { Transaction } from "@/db/database";
import { deleteEntryAttachments } from "@/db/repositories/attachment-lifecycle";
import { hasDraftAttachments } from "@/db/repositories/attachments";
import { deleteDraft, findDraft, saveDraft } from "@/db/repositories/drafts";
import type { Clock, RandomSource, Unsubscribe } from "@/device/core-services";
import type { Entry } from "@/domain/entries";
import { isSameJson, mergeEdits } from "@/hooks/forms/merge-edits";
import type { Session } from "@/sync/open-session";

/** Determines the uuids that a draft's entries are saved under, so that a repeated save is one save. */
export interface DraftIdentity {
  seed: string;
  /** Entries that were saved while the rest of the draft stayed. */
  savedEntryIds: string[];
}

export interface StoredDraft<Values> extends DraftIdentity {
  values: Values;
}

/** The part of a draft to discard: the entries that it would have saved, and what is left without them. */
export interface DraftPart<Values> {
  entryIds: string[];
  remainingValues: Values;
}

export interface DraftStoreOptions<Values> {
  session: Session;
  clock: Clock;
  random: RandomSource;
  draftKey: string;
  defaultValues: Values;
  getValues(): Values;
  isEmpty(values: Values): boolean;
  /** The form must show `values`. */
  onReplace(identity: DraftIdentity, values: Values): void;
  onWriteError(error: unknown): void;
}

export interface DraftStore<Values> {
  load(): Promise<void>;
  /** Stores the form's values. Calls made before the database is free share one write. */
  scheduleWrite(): void;
  save(entries: Entry[], remainingValues?: Values): Promise<void>;
  discard(part?: DraftPart<Values>): Promise<void>;
  /** Follows attachments, and edits by a second screen that shows the same draft. */
  subscribe(): Unsubscribe;
}

/** The characters of a version 7 uuid that hold its time and its version. */
const UUID_TIME_LENGTH = 15;

/** The id starts with the time in `seed`, so it is ordered by time as the seed is. */
export function deriveEntryId({ seed, savedEntryIds }: DraftIdentity, fieldKey: string): string {
  const deriveId = (namespace: string): string =>
    seed.slice(0, UUID_TIME_LENGTH) + deriveUuid(fieldKey, namespace).slice(UUID_TIME_LENGTH);
  let entryId = deriveId(seed);
  while (savedEntryIds.includes(entryId)) entryId = deriveId(entryId);
  return entryId;
}

export function createDraftStore<Values extends FieldValues>({
  session,
  clock,
  random,
  draftKey,
  defaultValues,
  getValues,
  isEmpty,
  onReplace,
  onWriteError,
}: DraftStoreOptions<Values>): DraftStore<Values> {
  const { database, userId } = session;
  const draftId = { userId, key: draftKey };

  /** Null until the draft has loaded. Until then nothing is written, so nothing is overwritten. */
  let identity: DraftIdentity | null = null;
  let isStored = false;
  let isWriteQueued = false;
  let isSaving = false;
  let activeWriteCount = 0;
  let hasWriteFailed = false;

  const isAheadOfDatabase = (): boolean => activeWriteCount > 0 || isSaving || hasWriteFailed;

  function createEmptyDraft(): StoredDraft<Values> {
    return { seed: random.createUuid(), savedEntryIds: [], values: defaultValues };
  }

  function showDraft({ values, ...nextIdentity }: StoredDraft<Values>): void {
    // Null while the form resets, because the reset reports a change that needs no write.
    identity = null;
    onReplace(nextIdentity, values);
    identity = nextIdentity;
  }

  async function loadDraft(): Promise<void> {
    const row = await database.read((connection) =>
      findDraft<StoredDraft<Values>>(connection, draftId),
    );
    if (identity) {
      const shownDraft = isStored ? { ...identity, values: getValues() } : undefined;
      if (isAheadOfDatabase() || isSameJson(row?.values, shownDraft)) return;
    }
    showDraft(row?.values ?? createEmptyDraft());
    isStored = row !== null;
  }

  async function writeDraft(): Promise<void> {
    activeWriteCount += 1;
    try {
      await database.write(async (transaction) => {
        isWriteQueued = false;
        const draft = { ...identity, values: getValues() };
        isStored =
          !isEmpty(draft.values) || (await hasDraftAttachments(transaction, userId, draftKey));
        if (!isStored) await deleteDraft(transaction, draftId);
        else await saveDraft(transaction, { ...draftId, values: draft, updatedAt: clock.now() });
      });
      hasWriteFailed = false;
    } catch (error) {
      isWriteQueued = false;
      if (!hasWriteFailed) onWriteError(error);
      hasWriteFailed = true;
    } finally {
      activeWriteCount -= 1;
    }
  }

  function scheduleWrite(): void {
    // A write queued behind a save would bring back the values that the save has just stored.
    if (!identity || isWriteQueued || isSaving) return;
    isWriteQueued = true;
    void writeDraft();
  }

  /** Runs a transaction, then shows `nextDraft`, with the edits made meanwhile if `keepsEdits`. */
  async function commitDraft(
    runTransaction: () => Promise<unknown>,
    { nextDraft, keepsEdits }: { nextDraft: StoredDraft<Values> | null; keepsEdits: boolean },
  ): Promise<void> {
    // A copy, because react-hook-form edits nested values in place.
    const submittedValues = JSON.parse(JSON.stringify(getValues())) as Values;
    isSaving = true;
    try {
      await runTransaction();
      const draft = nextDraft ?? createEmptyDraft();
      const values = keepsEdits
        ? mergeEdits(draft.values, submittedValues, getValues())
        : draft.values;
      showDraft({ ...draft, values });
    } finally {
      isSaving = false;
      scheduleWrite();
    }
  }

  return {
    load: loadDraft,
    scheduleWrite,

    save(entries, remainingValues) {
      const remainingDraft =
        identity && remainingValues
          ? {
              seed: identity.seed,
              savedEntryIds: [...identity.savedEntryIds, ...entries.map(({ id }) => id)],
              values: remainingValues,
            }
          : undefined;
      return commitDraft(() => session.saveEntries({ entries, draftKey, remainingDraft }), {
        nextDraft: remainingDraft ?? null,
        keepsEdits: true,
      });
    },

    discard(part) {
      const remainingDraft =
        identity && part ? { ...identity, values: part.remainingValues } : null;
      const discardRows = (transaction: Transaction): Promise<void> =>
        part
          ? deleteEntryAttachments(transaction, part.entryIds)
          : deleteDraft(transaction, draftId);
      return commitDraft(() => database.write(discardRows), {
        nextDraft: remainingDraft,
        keepsEdits: part !== undefined,
      });
    },

    subscribe: () =>
      database.subscribe((topics) => {
        if (topics.has("drafts")) {
          if (!isAheadOfDatabase()) loadDraft().catch(onWriteError);
        } else if (topics.has("attachments") && isEmpty(getValues())) {
          scheduleWrite();
        }
      }),
  };
}
