import { sql } from "drizzle-orm";

import type { Transaction } from "@/db/database";
import { entries } from "@/db/schema";
import { isInList } from "@/db/sql-helpers";
import { type Entry, getChainId } from "@/domain/entries";

/** What the server assigned to an entry. */
export interface Receipt {
  sequence: number;
  receivedAt: number;
  version: number | null;
}

export interface EntryWrite {
  entry: Entry;
  receipt: Receipt | null;
}

/** Identifies an entry whose row or sync state has changed. */
export interface EntryKey {
  kind: Entry["kind"];
  chainId: string;
}

function getSubject(entry: Entry): { subjectId: string | null; occurredAt: string } {
  switch (entry.kind) {
    case "checklist":
      return { subjectId: entry.itemId, occurredAt: entry.recordedAt };
    case "reading":
      return { subjectId: entry.parameterId, occurredAt: entry.sampledAt };
    case "welfare":
      return { subjectId: entry.protocolId, occurredAt: entry.assessedAt };
    case "note":
      return { subjectId: entry.readingId, occurredAt: entry.recordedAt };
  }
}

/** The values are in the column order of the statement in `upsertEntries`. */
function toRow({ entry, receipt }: EntryWrite): unknown[] {
  const { subjectId, occurredAt } = getSubject(entry);
  const isVoid = entry.kind !== "checklist" && entry.isVoid;
  return [
    entry.id,
    entry.kind,
    entry.userId,
    entry.kind === "welfare" ? null : entry.enclosureId,
    subjectId,
    entry.kind === "checklist" ? entry.date : null,
    Math.min(Date.parse(occurredAt), receipt?.receivedAt ?? Infinity),
    getChainId(entry),
    isVoid,
    entry.kind === "reading" && entry.outOfRange,
    !isVoid,
    receipt?.sequence,
    receipt?.receivedAt,
    receipt?.version,
    entry,
  ];
}

/**
 * Writes any number of entries with one statement and one bound parameter, because each statement
 * and parameter crosses the native boundary. `jsonb_each` parses the text once, unlike `json_each`.
 * The caller must then call `updateChains`.
 */
export async function upsertEntries(transaction: Transaction, writes: EntryWrite[]): Promise<void> {
  await transaction.run(sql`
    insert into entries (id, kind, user_id, enclosure_id, subject_id, date, occurred_at, chain_id,
      is_void, is_out_of_range, is_current, sequence, received_at, version, payload)
    select value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5,
      value ->> 6, value ->> 7, value ->> 8, value ->> 9, value ->> 10, value ->> 11,
      value ->> 12, value ->> 13, value -> 14
    from jsonb_each(${JSON.stringify(writes.map(toRow))}) where true
    on conflict (id) do update set
      occurred_at = excluded.occurred_at, is_out_of_range = excluded.is_out_of_range,
      sequence = excluded.sequence, received_at = excluded.received_at,
      version = excluded.version, payload = excluded.payload, pending_check = null`);

  const assessments = writes.filter(({ entry }) => entry.kind === "welfare");
  await indexAssessments(
    transaction,
    assessments.map(({ entry }) => entry.id),
  );
}

export async function indexAssessments(
  transaction: Transaction,
  assessmentIds: string[],
): Promise<void> {
  if (assessmentIds.length === 0) return;
  await transaction.run(sql`
    insert or replace into entry_animals (entry_id, animal_id, protocol_id, occurred_at)
    select entries.id, animal.value, entries.subject_id, entries.occurred_at
    from entries, json_each(entries.payload, '$.animalIds') animal
    where ${isInList(entries.id, assessmentIds)}`);
}

export function getEntryKey(entry: Entry): EntryKey {
  return { kind: entry.kind, chainId: getChainId(entry) };
}

/**
 * Recomputes `is_current` in the chains of `changedEntries` and marks their kinds as changed.
 *
 * The current entry is the last in the server's order, and a queued entry counts as last. There are
 * three exceptions: a rejected entry is never current; a correction outranks its root, which can
 * reach the server later; and a queued checklist answer yields to the answer that supersedes it,
 * which another user of this device may already have synced.
 */
export async function updateChains(
  transaction: Transaction,
  changedEntries: EntryKey[],
): Promise<void> {
  if (changedEntries.length === 0) return;
  const chainIds = changedEntries.map(({ chainId }) => chainId);
  await transaction.run(sql`
    update entries set is_current = not is_current where row_id in (
      select row_id from (
        select row_id, is_current, not is_void and outbox.is_rejected is not 1 and 1 = row_number() over (
          partition by chain_id
          order by
            outbox.is_rejected is 1,
            id = chain_id,
            case when outbox.entry_id is null then 0 else exists (
              select 1 from entries successor
              where successor.chain_id = entries.chain_id
                and successor.payload ->> 'supersedesId' = entries.id
                and not exists (
                  select 1 from outbox refused
                  where refused.entry_id = successor.id and refused.is_rejected)
            ) end,
            outbox.position desc nulls last,
            pending_check is 'unverified',
            sequence desc
        ) as is_in_force
        from entries left join outbox on outbox.entry_id = entries.id
        where ${isInList(entries.chainId, chainIds)}
      ) where is_current != is_in_force)`);
  transaction.markChanged(...new Set(changedEntries.map(({ kind }) => kind)));
}
