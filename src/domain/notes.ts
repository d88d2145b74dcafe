import type { EnclosureNote } from "@/domain/entries";

/** How long a note stays on Home and at the top of its enclosure. */
export const RECENT_NOTE_PERIOD_MS = 7 * 24 * 3_600_000;

type NoteFields = Pick<EnclosureNote, "id" | "userId" | "enclosureId" | "text" | "readingId">;

export function createNote({ text, ...fields }: NoteFields, nowMs: number): EnclosureNote {
  return {
    kind: "note",
    ...fields,
    text: text.trim(),
    recordedAt: new Date(nowMs).toISOString(),
    rootEntryId: null,
    correctionReason: null,
    isVoid: false,
  };
}

export function getNoteDraftKey(enclosureId: string): string {
  return `note/${enclosureId}`;
}
