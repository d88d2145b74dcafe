import {
  type AbstractDataType,
  type Attributes,
  type Model,
  type ModelAttributeColumnOptions,
  type ModelStatic,
  QueryTypes,
  type Transaction,
} from "sequelize";

import type { Database } from "./connect.js";

/** Runs a SELECT whose `$name` parameters are bound to `bind`. */
export function selectRows<Row extends object>(
  { sequelize }: Database,
  sql: string,
  bind: Record<string, unknown>,
  transaction?: Transaction,
): Promise<Row[]> {
  return sequelize.query<Row>(sql, { type: QueryTypes.SELECT, bind, transaction });
}

/** Runs a SELECT that always returns one row. */
export async function selectRow<Row extends object>(
  database: Database,
  sql: string,
  bind: Record<string, unknown>,
  transaction?: Transaction,
): Promise<Row> {
  const [row] = await selectRows<Row>(database, sql, bind, transaction);
  if (!row) throw new Error(`The query returned no row: ${sql}`);
  return row;
}

/** An INSERT or UPDATE whose `$name` parameters are bound to `bind`. */
export interface WriteStatement {
  sql: string;
  bind: Record<string, unknown>;
}

/**
 * Builds one INSERT with one JSON parameter, or none if `rows` is empty. `bulkCreate` builds a model
 * instance and escapes every value, which takes longer than the INSERT itself. Each row needs a
 * property for every attribute of `model`; other properties are ignored.
 */
export function buildInsert<Row extends Model>(
  model: ModelStatic<Row>,
  rows: Record<keyof Attributes<Row>, unknown>[],
): WriteStatement[] {
  if (rows.length === 0) return [];

  const { tableName } = model;
  const attributes = Object.entries<ModelAttributeColumnOptions>(model.getAttributes());
  const columnNames = attributes.map(([, { field }]) => `"${field}"`);
  const recordColumns = attributes.map(
    ([name, { type }]) => `"${name}" ${(type as AbstractDataType).toSql()}`,
  );
  const sql = `INSERT INTO ${tableName} (${columnNames.join(", ")})
    SELECT * FROM json_to_recordset($${tableName}) AS record (${recordColumns.join(", ")})`;
  return [{ sql, bind: { [tableName]: JSON.stringify(rows) } }];
}

/**
 * Runs `writes` as one statement, because a small write costs less than its round trip. They must
 * write to different tables and share no parameter name. Foreign keys are checked after all of them.
 */
export async function executeWrites(
  { sequelize }: Database,
  writes: WriteStatement[],
  transaction: Transaction,
): Promise<void> {
  if (writes.length === 0) return;

  const clauses = writes.map(({ sql }, index) => `write_${index} AS (${sql})`);
  const bind = Object.fromEntries(writes.flatMap((write) => Object.entries(write.bind)));
  await sequelize.query(`WITH ${clauses.join(", ")} SELECT`, { bind, transaction });
}
