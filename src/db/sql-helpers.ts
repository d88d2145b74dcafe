import { type SQL, sql, type SQLWrapper } from "drizzle-orm";

/** Like Drizzle's `inArray`, but binds one parameter, so `values` can have any length. */
export function isInList(column: SQLWrapper, values: readonly string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}
