import { and, eq, sql } from "drizzle-orm";

import type { Connection } from "@/db/database";
import { isCurrentEntry, listStoredEntries } from "@/db/repositories/stored-entries";
import { entries } from "@/db/schema";
import { isInList } from "@/db/sql-helpers";
import type { ChecklistAnswers } from "@/domain/checklist";
import type { ChecklistEntry } from "@/domain/entries";
import { getStartOfDate, type CalendarDate } from "@/domain/facility-time";

export interface ChecklistAnswerQuery {
  date: CalendarDate;
  timezone: string;
  enclosureIds: string[];
}

/**
 * Has a key for each of `enclosureIds`. Includes every user's unsynced answers, so that nobody on a
 * shared device repeats a task.
 */
export async function listChecklistAnswers(
  connection: Connection,
  { date, timezone, enclosureIds }: ChecklistAnswerQuery,
): Promise<ChecklistAnswers> {
  const storedEntries = await listStoredEntries<ChecklistEntry>(connection, {
    where: and(eq(entries.date, date), isInList(entries.enclosureId, enclosureIds)),
  });
  const startOfDate = getStartOfDate(date, timezone).getTime();
  const answers: ChecklistAnswers = Object.fromEntries(enclosureIds.map((id) => [id, {}]));

  for (const stored of storedEntries.filter(({ isCurrent }) => isCurrent)) {
    const { id, enclosureId, itemId, value } = stored.entry;
    const isPostdated = stored.receivedAt !== null && stored.receivedAt < startOfDate;
    (answers[enclosureId] ??= {})[itemId] = {
      ...stored,
      value: isPostdated ? null : value,
      chainEntryIds: [id],
    };
  }
  for (const { entry } of storedEntries.filter(
    ({ isCurrent, isRejected }) => !isCurrent && !isRejected,
  )) {
    answers[entry.enclosureId]?.[entry.itemId]?.chainEntryIds.push(entry.id);
  }
  return answers;
}

/** The number of cells that `getItemStatus` would not call open, counted without loading them. */
export async function countChecklistAnswers(
  connection: Connection,
  { date, timezone, enclosureIds, itemIds }: ChecklistAnswerQuery & { itemIds: string[] },
): Promise<number> {
  const startOfDate = getStartOfDate(date, timezone).getTime();
  return connection.$count(
    entries,
    and(
      eq(entries.date, date),
      isInList(entries.enclosureId, enclosureIds),
      isInList(entries.subjectId, itemIds),
      isCurrentEntry,
      sql`coalesce(${entries.receivedAt} >= ${startOfDate}, true)`,
      sql`trim(${entries.payload} ->> 'value') <> ''`,
    ),
  );
}
