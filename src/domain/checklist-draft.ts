import type { ChecklistAnswer } from "@/domain/checklist";
import { getChecklistBase, type ChecklistEntry, type ChecklistValue } from "@/domain/entries";
import type { CalendarDate } from "@/domain/facility-time";
import {
  parseNumberInput,
  type DecimalSeparator,
  type InvalidNumberReason,
} from "@/domain/number-input";
import type { ChecklistItem } from "@/domain/reference";
import { isTooLong, MAX_NOTE_LENGTH } from "@/domain/text-limits";

/** What an input holds: a boolean for yes/no, otherwise raw text. An empty string is no answer. */
export type ChecklistInput = string | boolean;

/** An edit that is not saved yet, with the cell's state as the user saw it when the edit began. */
export interface ChecklistEdit {
  input: ChecklistInput;
  baseInput: ChecklistInput;
  baseVersion: number;
  supersedesId: string | null;
}

/** By item id. Null is an edit that was undone. */
export type EnclosureEdits = Partial<Record<string, ChecklistEdit | null>>;

/** One draft holds a date's edits for every enclosure, so the form and the grid show the same one. */
export interface ChecklistDraft {
  edits: Partial<Record<string, EnclosureEdits>>;
}

export interface ChecklistCellAddress {
  enclosureId: string;
  templateId: string;
  item: ChecklistItem;
}

type ParsedInput = { value: ChecklistValue; error: InvalidNumberReason | "textTooLong" | null };

export const CHECKLIST_DRAFT_KEY_PREFIX = "checklist/";

/** Items define no precision, so only the limit on significant digits applies in practice. */
export const CHECKLIST_DECIMALS = 6;

export function getChecklistDraftKey(date: CalendarDate): string {
  return CHECKLIST_DRAFT_KEY_PREFIX + date;
}

export function convertValueToInput(
  value: ChecklistValue,
  decimalSeparator: DecimalSeparator,
): ChecklistInput {
  return typeof value === "number" ? String(value).replace(".", decimalSeparator) : (value ?? "");
}

export function parseChecklistInput(
  item: ChecklistItem,
  input: ChecklistInput,
  decimalSeparator: DecimalSeparator,
): ParsedInput {
  if (typeof input === "boolean") return { value: input, error: null };
  if (item.kind !== "number") {
    return isTooLong(input, MAX_NOTE_LENGTH)
      ? { value: null, error: "textTooLong" }
      : { value: input.trim() || null, error: null };
  }

  const result = parseNumberInput(input, { decimals: CHECKLIST_DECIMALS, decimalSeparator });
  if (result.status === "empty") return { value: null, error: null };
  if (result.status === "invalid") return { value: null, error: result.reason };
  return result.qualifier
    ? { value: null, error: "unexpectedCharacter" }
    : { value: result.value, error: null };
}

interface InputChange {
  input: ChecklistInput;
  edit: ChecklistEdit | null | undefined;
  answer: ChecklistAnswer | undefined;
  decimalSeparator: DecimalSeparator;
}

/** The cell's edit after the user enters `input`, or null if the cell is back at its saved answer. */
export function applyInput({
  input,
  edit,
  answer,
  decimalSeparator,
}: InputChange): ChecklistEdit | null {
  const savedInput = convertValueToInput(answer?.value ?? null, decimalSeparator);
  const base = edit ?? { baseInput: savedInput, ...getChecklistBase(answer) };
  const isBlank = typeof input === "string" && input.trim() === "";
  const nextInput = isBlank ? "" : input;
  // If a colleague's answer arrived during the edit, the user's own answer stays an edit.
  const isUndone = nextInput === base.baseInput && (nextInput === savedInput || isBlank);
  return isUndone ? null : { ...base, input: nextInput };
}

/**
 * The cell's edit once `entry` is saved, if the user entered `input` while it was being saved. The
 * edit follows that entry and not its old base, and is null if the two agree.
 */
export function rebaseInput(
  input: ChecklistInput,
  entry: ChecklistEntry,
  decimalSeparator: DecimalSeparator,
): ChecklistEdit | null {
  const baseInput = convertValueToInput(entry.value, decimalSeparator);
  if (input === baseInput) return null;
  return { input, baseInput, baseVersion: entry.baseVersion, supersedesId: entry.id };
}

export function hasEdits(enclosureEdits: EnclosureEdits | undefined): boolean {
  return Object.values(enclosureEdits ?? {}).some(Boolean);
}

export function isChecklistDraftEmpty({ edits }: ChecklistDraft): boolean {
  return !Object.values(edits).some(hasEdits);
}

export function omitEnclosures({ edits }: ChecklistDraft, enclosureIds: string[]): ChecklistDraft {
  const omittedIds = new Set(enclosureIds);
  return { edits: Object.fromEntries(Object.entries(edits).filter(([id]) => !omittedIds.has(id))) };
}

/** Names a cell for `getEntryId`. */
export function getCellKey(enclosureId: string, itemId: string): string {
  return `${enclosureId}/${itemId}`;
}

/** The edited value if there is an edit, otherwise the saved one. Invalid input has no value. */
export function getDisplayedValue(
  item: ChecklistItem,
  edit: ChecklistEdit | null | undefined,
  answer: ChecklistAnswer | undefined,
  decimalSeparator: DecimalSeparator,
): ParsedInput {
  return edit
    ? parseChecklistInput(item, edit.input, decimalSeparator)
    : { value: answer?.value ?? null, error: null };
}
