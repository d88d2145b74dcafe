import type { Transaction } from "sequelize";

import type { Change, ChecklistChange } from "../changes/schemas.js";
import type { Database } from "../database/connect.js";
import { selectRows } from "../database/queries.js";
import type { ChecklistEntry } from "./schemas.js";

// An item belongs to one template, so the template adds nothing to the key.
export function getCellKey({ enclosureId, date, itemId }: ChecklistEntry): string {
  return `${enclosureId} ${date} ${itemId}`;
}

/** Returns the current entry of each non-empty cell that `entries` write to, by cell key. */
export async function loadCells(
  database: Database,
  facilityId: string,
  entries: ChecklistEntry[],
  transaction: Transaction,
): Promise<Map<string, ChecklistChange>> {
  if (entries.length === 0) return new Map();

  const rows = await selectRows<{ payload: string }>(
    database,
    `SELECT (
       SELECT payload FROM changes WHERE facility_id = $facilityId AND sequence = entry.sequence
     ) AS payload
     FROM unnest($enclosureIds::uuid[], $dates::date[], $itemIds::uuid[])
       AS cell (enclosure_id, date, item_id)
     CROSS JOIN LATERAL (
       SELECT facility_id, sequence FROM checklist_entries
       WHERE enclosure_id = cell.enclosure_id AND date = cell.date AND item_id = cell.item_id
       ORDER BY sequence DESC LIMIT 1
     ) entry
     WHERE entry.facility_id = $facilityId`,
    {
      facilityId,
      enclosureIds: entries.map((entry) => entry.enclosureId),
      dates: entries.map((entry) => entry.date),
      itemIds: entries.map((entry) => entry.itemId),
    },
    transaction,
  );
  const changes = rows.map(({ payload }) => JSON.parse(payload) as ChecklistChange);
  return new Map(changes.map((change) => [getCellKey(change), change]));
}

/** Returns the cell's version after `entry`, or null if `entry` conflicts with `current`. */
export function getNextVersion(
  entry: ChecklistEntry,
  current: ChecklistChange | undefined,
  changes: Map<string, Change>,
): number | null {
  // An empty cell takes any baseVersion: after a restore, devices resend edits of lost versions.
  if (!current) return 1;
  if (entry.value === current.value) return current.version;

  // A follow-up to a queued edit was made before that edit had a version, so it names the edit.
  const superseded = entry.supersedesId === null ? undefined : changes.get(entry.supersedesId);
  const supersedesCurrent =
    superseded?.kind === "checklist" &&
    getCellKey(superseded) === getCellKey(entry) &&
    superseded.version === current.version;
  return entry.baseVersion === current.version || supersedesCurrent ? current.version + 1 : null;
}
