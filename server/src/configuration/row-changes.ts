import { isDeepStrictEqual } from "node:util";

import type { Transaction } from "sequelize";

import type { Models } from "../models/define-models.js";
import {
  getRangeKey,
  getTableModel,
  type Snapshot,
  type SnapshotRow,
  TABLE_NAMES,
  type TableName,
} from "./snapshot.js";

const UPSERT_CHUNK_ROW_COUNT = 1000;

export type RowChange = { table: TableName } & (
  { before: SnapshotRow | null; after: SnapshotRow } | { before: SnapshotRow; after: null }
);

function getRowKey(row: SnapshotRow): string {
  return "id" in row ? row.id : getRangeKey(row);
}

export function diffSnapshots(stored: Snapshot, merged: Snapshot): RowChange[] {
  return TABLE_NAMES.flatMap((table) => {
    const unmatchedRows = new Map(stored[table].map((row) => [getRowKey(row), row]));
    const changes: RowChange[] = [];
    for (const after of merged[table]) {
      const before = unmatchedRows.get(getRowKey(after)) ?? null;
      unmatchedRows.delete(getRowKey(after));
      if (!isDeepStrictEqual(before, after)) changes.push({ table, before, after });
    }
    for (const before of unmatchedRows.values()) changes.push({ table, before, after: null });
    return changes;
  });
}

export async function saveRowChanges(
  models: Models,
  changes: RowChange[],
  transaction: Transaction,
): Promise<void> {
  for (const table of TABLE_NAMES) {
    const model = getTableModel(models, table);
    const rows = changes.flatMap(({ after, ...change }) =>
      change.table === table && after ? { ...after } : [],
    );
    for (let start = 0; start < rows.length; start += UPSERT_CHUNK_ROW_COUNT) {
      await model.bulkCreate(rows.slice(start, start + UPSERT_CHUNK_ROW_COUNT), {
        updateOnDuplicate: Object.keys(rows[0] ?? {}),
        returning: false,
        transaction,
      });
    }
  }
  // Only ranges are ever deleted; entries refer to every other kind of row.
  for (const { before, after } of changes) {
    if (after === null && "parameterId" in before) {
      const { enclosureId, parameterId } = before;
      await models.EnclosureParameter.destroy({ where: { enclosureId, parameterId }, transaction });
    }
  }
}
