import { sql } from "drizzle-orm";

import type { Transaction } from "@/db/database";
import { deleteEntryAttachments } from "@/db/repositories/attachment-lifecycle";
import { ENTRY_KINDS } from "@/domain/entries";
import { HISTORY_READING_COUNT } from "@/domain/readings";

const RETENTION_MS = 30 * 86_400_000;
const HISTORY_ASSESSMENT_COUNT = 5;

/**
 * Deletes the chains that are wholly synced, older than 30 days, free of unsent attachments and
 * outside the history that screens show. Resolves with the number of deleted entries.
 */
export async function pruneEntries(transaction: Transaction, now: number): Promise<number> {
  const rows = await transaction.values<[entryId: string]>(sql`
    with history (row_id) as (
      select row_id from (
        select row_id, row_number() over (
          partition by enclosure_id, subject_id order by occurred_at desc
        ) as recency
        from entries where kind = 'reading' and is_current = 1
      ) where recency <= ${HISTORY_READING_COUNT}
      union all
      select row_id from (
        select row_id, row_number() over (
          partition by animal_id, protocol_id order by entry_animals.occurred_at desc
        ) as recency
        from entry_animals join entries on entries.id = entry_id where is_current = 1
      ) where recency <= ${HISTORY_ASSESSMENT_COUNT}
    ),
    expired (row_id, chain_id) as materialized (
      select row_id, chain_id from entries
      where received_at < ${now - RETENTION_MS} and pending_check is not 'acknowledged'
        and row_id not in history
        and id not in (select entry_id from outbox)
        and id not in (select parent_id from attachments where upload_state != 'uploaded')
    )
    delete from entries where row_id in (
      select row_id from expired where not exists (
        select 1 from entries member
        where member.chain_id = expired.chain_id
          and member.row_id not in (select row_id from expired)))
    returning id`);
  if (rows.length === 0) return 0;

  await deleteEntryAttachments(
    transaction,
    rows.map(([entryId]) => entryId),
  );
  transaction.markChanged(...ENTRY_KINDS);
  return rows.length;
}
