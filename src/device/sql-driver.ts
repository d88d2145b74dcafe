export type SqlValue = string | number | null;

/** One SQLite connection. Callers serialize their access to it. */
export interface SqlDriver {
  /** Runs one or more statements that take no parameters. */
  execute(sql: string): Promise<void>;
  /** Runs one statement and returns its rows, each as an array of column values. */
  query(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}
