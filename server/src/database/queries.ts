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

/**
 * Inserts any number of rows with one statement and one JSON parameter. `bulkCreate` builds a model
 * instance and escapes every value, which takes longer than the INSERT itself. Each row needs a
 * property for every attribute of `model`; other properties are ignored.
 */
export async function insertRows<Row extends Model>(
  { sequelize }: Database,
  model: ModelStatic<Row>,
  rows: Record<keyof Attributes<Row>, unknown>[],
  transaction: Transaction,
): Promise<void> {
  if (rows.length === 0) return;

  const attributes = Object.entries<ModelAttributeColumnOptions>(model.getAttributes());
  const columnNames = attributes.map(([, { field }]) => `"${field}"`);
  const recordColumns = attributes.map(
    ([name, { type }]) => `"${name}" ${(type as AbstractDataType).toSql()}`,
  );
  await sequelize.query(
    `INSERT INTO ${model.tableName} (${columnNames.join(", ")})
     SELECT * FROM json_to_recordset($1) AS record (${recordColumns.join(", ")})`,
    { bind: [JSON.stringify(rows)], transaction },
  );
}
