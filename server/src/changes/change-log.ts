import type { Transaction } from "sequelize";

import type { Database } from "../database/connect.js";
import { buildInsert, selectRow, selectRows, type WriteStatement } from "../database/queries.js";
import type { Change } from "./schemas.js";

const LOCK_IDLE_TIMEOUT_MS = 30_000;

function getParentId(change: Change): string | null {
  if (change.kind === "checklist") return null;
  return change.kind === "media" ? change.parentId : change.rootEntryId;
}

/**
 * Locks the facility's counter until `transaction` ends, and returns the last sequence in use.
 * The lock makes sequence order equal commit order, so a cursor never passes an uncommitted row.
 */
export async function lockChangeLog(
  database: Database,
  facilityId: string,
  transaction: Transaction,
): Promise<number> {
  // The timeout frees the lock if this instance's host disappears without closing the connection.
  const { lastSequence } = await selectRow<{ lastSequence: string }>(
    database,
    `SELECT last_sequence AS "lastSequence",
       set_config('idle_in_transaction_session_timeout', '${LOCK_IDLE_TIMEOUT_MS}', true)
     FROM change_counters WHERE facility_id = $facilityId FOR UPDATE`,
    { facilityId },
    transaction,
  );
  return Number(lastSequence);
}

/** The sequences of `changes` must continue, without a gap, from what `lockChangeLog` returned. */
export function buildChangeLogWrites(
  { models }: Database,
  facilityId: string,
  changes: Change[],
): WriteStatement[] {
  const lastChange = changes.at(-1);
  if (!lastChange) return [];

  const rows = changes.map((change) => ({
    facilityId,
    sequence: change.sequence,
    id: change.id,
    parentId: getParentId(change),
    receivedAt: change.receivedAt,
    payload: JSON.stringify(change),
  }));
  const counterUpdate = {
    sql: "UPDATE change_counters SET last_sequence = $lastSequence WHERE facility_id = $facilityId",
    bind: { lastSequence: lastChange.sequence, facilityId },
  };
  return [...buildInsert(models.Change, rows), counterUpdate];
}

/**
 * A FROM clause for the changes of `$facilityId` whose `column` has a value that `valuesSql` selects.
 * OFFSET 0 keeps the facility test out of the index lookup. For a facility that is newer than the
 * table's statistics, the planner would otherwise scan all of its rows once per value.
 */
export function buildChangeLookupSql(column: "id" | "parent_id", valuesSql: string): string {
  return `(${valuesSql}) AS requested (value)
    JOIN LATERAL (SELECT * FROM changes WHERE ${column} = requested.value OFFSET 0) AS change
      ON change.facility_id = $facilityId`;
}

/** Returns the facility's entries and finished uploads that have one of `ids`, by id. */
export async function findChanges(
  database: Database,
  facilityId: string,
  ids: string[],
  transaction?: Transaction,
): Promise<Map<string, Change>> {
  const rows = await selectRows<{ id: string; payload: string }>(
    database,
    `SELECT id, payload FROM ${buildChangeLookupSql("id", "SELECT unnest($ids::uuid[])")}`,
    { ids, facilityId },
    transaction,
  );
  return new Map(rows.map(({ id, payload }) => [id, JSON.parse(payload) as Change]));
}
