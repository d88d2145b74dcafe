import { desc, sql } from "drizzle-orm";

import type { Connection } from "@/db/database";
import { listStoredEntries } from "@/db/repositories/stored-entries";
import { entries } from "@/db/schema";
import { isInList } from "@/db/sql-helpers";
import type { EntryKind, StoredEntry } from "@/domain/entries";

export interface TimelineQuery {
  enclosureId: string;
  /** The enclosure's animals, through which it has assessments. */
  animalIds: string[];
  kinds: readonly EntryKind[];
  limit: number;
}

/** Newest first, with the entries that a correction or a later answer has replaced. */
export function listTimeline(
  connection: Connection,
  { enclosureId, animalIds, kinds, limit }: TimelineQuery,
): Promise<StoredEntry[]> {
  // The unary plus keeps the planner on the enclosure index instead of the kind index.
  const newestOwnIds = sql`select id from (
    select id from entries
    where enclosure_id = ${enclosureId} and ${isInList(sql`+kind`, kinds)}
    order by occurred_at desc, row_id desc limit ${limit})`;
  const assessmentIds = sql`select entry_id from entry_animals
    where ${isInList(sql`animal_id`, kinds.includes("welfare") ? animalIds : [])}`;
  return listStoredEntries(connection, {
    where: sql`${entries.id} in (${newestOwnIds} union ${assessmentIds})`,
    orderBy: [desc(entries.occurredAt), desc(entries.rowId)],
    limit,
  });
}
