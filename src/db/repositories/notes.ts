import { desc, sql } from "drizzle-orm";

import type { Connection } from "@/db/database";
import { isCurrentEntry, listStoredEntries } from "@/db/repositories/stored-entries";
import { entries } from "@/db/schema";
import type { EnclosureNote, StoredEntry } from "@/domain/entries";
import type { SeriesId } from "@/domain/tested-parameters";

export type StoredNote = StoredEntry<EnclosureNote>;

/** A note about a reading. */
export interface FollowUp extends SeriesId {
  noteId: string;
  userId: string;
  notedAt: number;
  readingSampledAt: number;
}

/** The facility's current notes from `sinceMs` on, newest first. */
export function listRecentNotes(connection: Connection, sinceMs: number): Promise<StoredNote[]> {
  return listStoredEntries<EnclosureNote>(connection, {
    where: sql`${entries.kind} = 'note' and ${entries.occurredAt} >= ${sinceMs} and ${isCurrentEntry}`,
    orderBy: [desc(entries.occurredAt)],
  });
}

/** Newest first. */
export async function listFollowUps(connection: Connection): Promise<FollowUp[]> {
  const rows = await connection.values<[string, string, number, string, string, number]>(sql`
    select note.id, coalesce(original.user_id, note.user_id), note.occurred_at,
      reading.enclosure_id, reading.subject_id, reading.occurred_at
    from entries note
    cross join entries reading on reading.id = note.subject_id
    left join entries original on original.id = note.chain_id
    where note.kind = 'note' and note.is_current = 1
    order by note.occurred_at desc`);
  return rows.map(([noteId, userId, notedAt, enclosureId, parameterId, readingSampledAt]) => ({
    noteId,
    userId,
    notedAt,
    enclosureId,
    parameterId,
    readingSampledAt,
  }));
}
