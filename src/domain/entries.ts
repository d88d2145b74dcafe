import type { components } from "@/api/schema";

type Schemas = components["schemas"];

export type Entry = Schemas["Entry"];
export type EntryKind = Entry["kind"];
export type EntryOfKind<Kind extends EntryKind> = Extract<Entry, { kind: Kind }>;

export type ChecklistEntry = EntryOfKind<"checklist">;
export type WaterReading = EntryOfKind<"reading">;
export type WelfareAssessment = EntryOfKind<"welfare">;
export type WelfareScore = Schemas["WelfareScore"];
export type EnclosureNote = EntryOfKind<"note">;
export type CorrectableEntry = Exclude<Entry, ChecklistEntry>;

/** Null is no answer. */
export type ChecklistValue = ChecklistEntry["value"];

export type Acknowledgement = Schemas["Acknowledgement"];
export type Change = Schemas["Change"];
export type MediaChange = Extract<Change, { kind: "media" }>;
export type EntryChange = Exclude<Change, MediaChange>;

export type SyncState = "local" | "syncing" | "synced" | "failed" | "conflict";

/** The server's current entry of a checklist cell, as reported with a 409. */
export type ChecklistConflict = Schemas["ChecklistChange"];

/** An entry on this device, from any user, with what the device knows about its delivery. */
export interface StoredEntry<Payload extends Entry = Entry> {
  entry: Payload;
  syncState: SyncState;
  /** The server refused it, with a conflict or a failure that is not retried automatically. */
  isRejected: boolean;
  /** It is the value in force of its correction chain or checklist cell, and is not void. */
  isCurrent: boolean;
  /** Sample, assessment or recording time in epoch milliseconds, capped at `receivedAt`. */
  occurredAt: number;
  /** Epoch milliseconds. Null, like `sequence`, until the server has the entry. */
  receivedAt: number | null;
  sequence: number | null;
  /** The cell version of a checklist entry that the server has. */
  version: number | null;
}

export const ENTRY_KINDS: readonly EntryKind[] = ["checklist", "reading", "welfare", "note"];

/** Entries with one chain id replace each other: a root and its corrections, or a cell's answers. */
export function getChainId(entry: Entry): string {
  return entry.kind === "checklist"
    ? `${entry.date}/${entry.enclosureId}/${entry.itemId}`
    : (entry.rootEntryId ?? entry.id);
}

/**
 * The concurrency fields for an edit of a cell whose current entry is `current`. A follow-up to a
 * queued edit keeps that edit's `baseVersion`.
 */
export function getChecklistBase(current: StoredEntry<ChecklistEntry> | undefined): {
  baseVersion: number;
  supersedesId: string | null;
} {
  if (!current) return { baseVersion: 0, supersedesId: null };
  return {
    baseVersion: current.version ?? current.entry.baseVersion,
    supersedesId: current.entry.id,
  };
}

/** What the user entered, without the ids and times that a form generates at each save. */
export function serializeEnteredValues(entry: Entry): string {
  switch (entry.kind) {
    case "checklist":
      return JSON.stringify(entry.value);
    case "reading":
      return JSON.stringify([entry.value, entry.qualifier, entry.note]);
    case "welfare":
      return JSON.stringify(entry.scores.map(({ score, comment }) => [score, comment]));
    case "note":
      return entry.text;
  }
}
