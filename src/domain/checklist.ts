import type { ChecklistEntry, ChecklistValue, StoredEntry } from "@/domain/entries";
import { getIsoWeekday, type CalendarDate } from "@/domain/facility-time";
import { isOutOfRange } from "@/domain/range";
import type { ChecklistItem, ChecklistTemplate } from "@/domain/reference";

export interface ChecklistAnswer extends StoredEntry<ChecklistEntry> {
  /** The entry's value, or null if the entry was dated in the future and so answers nothing. */
  value: ChecklistValue;
  /** This entry and the earlier ones of its cell, whose attachments stay visible after an edit. */
  chainEntryIds: string[];
}

/** The current answers of one date, by enclosure id and then item id. */
export type ChecklistAnswers = Partial<Record<string, EnclosureAnswers>>;
export type EnclosureAnswers = Partial<Record<string, ChecklistAnswer>>;

/** "unexpected" counts as done, but needs someone's attention. */
export type ItemStatus = "open" | "done" | "unexpected";

export interface ChecklistProgress {
  /** Counts required items only, like `requiredCount`. */
  doneCount: number;
  requiredCount: number;
  unexpectedCount: number;
}

export const EDITABLE_DAY_COUNT = 2;
export const READABLE_DAY_COUNT = 7;

export function getItemStatus(item: ChecklistItem, value: ChecklistValue): ItemStatus {
  if (value === null || (typeof value === "string" && value.trim() === "")) return "open";
  if (typeof value === "number" && isOutOfRange({ value, qualifier: null }, item))
    return "unexpected";
  return item.expectedValue === null || matchesExpectedValue(value, item.expectedValue)
    ? "done"
    : "unexpected";
}

function matchesExpectedValue(value: ChecklistValue, expectedValue: ChecklistValue): boolean {
  return typeof value === "string" && typeof expectedValue === "string"
    ? value.trim().toLowerCase() === expectedValue.trim().toLowerCase()
    : value === expectedValue;
}

function getActiveItems(template: ChecklistTemplate): ChecklistItem[] {
  return template.items.filter((item) => !item.isArchived);
}

export function getTemplatesOnDate(
  templates: ChecklistTemplate[],
  date: CalendarDate,
): ChecklistTemplate[] {
  const weekday = getIsoWeekday(date);
  return templates.filter(
    (template) =>
      (template.weekdays?.includes(weekday) ?? true) && getActiveItems(template).length > 0,
  );
}

/** The items that each enclosure is asked for on `date`. An enclosure with none has no key. */
export function getItemsByEnclosureId(
  templates: ChecklistTemplate[],
  date: CalendarDate,
): Map<string, ChecklistItem[]> {
  const itemsByEnclosureId = new Map<string, ChecklistItem[]>();
  for (const template of getTemplatesOnDate(templates, date)) {
    const items = getActiveItems(template);
    for (const enclosureId of template.enclosureIds) {
      itemsByEnclosureId.set(enclosureId, [
        ...(itemsByEnclosureId.get(enclosureId) ?? []),
        ...items,
      ]);
    }
  }
  return itemsByEnclosureId;
}

export interface ChecklistSection {
  template: ChecklistTemplate;
  items: ChecklistItem[];
  /** Items that no longer apply, but that have an answer or an edit on this date. */
  retiredItems: ChecklistItem[];
}

/** An enclosure's form. `templates` includes the archived ones. */
export function getChecklistSections(
  templates: ChecklistTemplate[],
  enclosureId: string,
  date: CalendarDate,
  usedItemIds: string[],
): ChecklistSection[] {
  const applicableTemplates = getTemplatesOnDate(templates, date).filter(
    (template) => !template.isArchived && template.enclosureIds.includes(enclosureId),
  );
  return templates
    .map((template) => {
      const items = applicableTemplates.includes(template) ? getActiveItems(template) : [];
      const retiredItems = template.items.filter(
        (item) => usedItemIds.includes(item.id) && !items.includes(item),
      );
      return { template, items, retiredItems };
    })
    .filter(({ items, retiredItems }) => items.length + retiredItems.length > 0);
}

export function calculateProgress(
  items: ChecklistItem[],
  getValue: (item: ChecklistItem) => ChecklistValue,
): ChecklistProgress {
  const progress = { doneCount: 0, requiredCount: 0, unexpectedCount: 0 };
  for (const item of items) {
    const status = getItemStatus(item, getValue(item));
    if (item.required) progress.requiredCount += 1;
    if (item.required && status !== "open") progress.doneCount += 1;
    if (status === "unexpected") progress.unexpectedCount += 1;
  }
  return progress;
}

export function calculateSavedProgress(
  items: ChecklistItem[],
  answers: EnclosureAnswers | undefined,
): ChecklistProgress {
  return calculateProgress(items, (item) => answers?.[item.id]?.value ?? null);
}

export function listOpenItems(
  items: ChecklistItem[],
  answers: EnclosureAnswers | undefined,
): ChecklistItem[] {
  return items.filter(
    (item) => item.required && getItemStatus(item, answers?.[item.id]?.value ?? null) === "open",
  );
}

export function sumProgress(progressList: ChecklistProgress[]): ChecklistProgress {
  const sumCounts = (key: keyof ChecklistProgress): number =>
    progressList.reduce((sum, progress) => sum + progress[key], 0);
  return {
    doneCount: sumCounts("doneCount"),
    requiredCount: sumCounts("requiredCount"),
    unexpectedCount: sumCounts("unexpectedCount"),
  };
}

export function countOpenItems({ doneCount, requiredCount }: ChecklistProgress): number {
  return requiredCount - doneCount;
}

export function findFirstUnfinished<Row extends { progress: ChecklistProgress }>(
  rows: Row[],
): Row | undefined {
  return rows.find(({ progress }) => countOpenItems(progress) > 0);
}

/** The other enclosures in walking order, starting after `enclosureId` and wrapping around. */
export function listEnclosuresAfter<Item extends { id: string }>(
  enclosures: Item[],
  enclosureId: string,
): Item[] {
  const index = enclosures.findIndex(({ id }) => id === enclosureId);
  return index < 0 ? enclosures : [...enclosures.slice(index + 1), ...enclosures.slice(0, index)];
}
