import initSqlJs, { type Database } from "sql.js";

import type { SqlDriver, SqlValue } from "@/device/sql-driver";

const sqlJsModule = initSqlJs();

export interface SqlJsDisk {
  openDatabase(fileName: string): Promise<SqlDriver>;
  /** Runs before every statement. Throwing makes that statement fail. */
  beforeStatement: (sql: string) => void;
  /** Frees the WebAssembly memory of every database. */
  dispose(): void;
}

/**
 * Real SQLite databases that outlive their connections, as files do. Opening a database again
 * models a process restart: the earlier connection fails from then on, and its open transaction
 * is rolled back.
 */
export function createSqlJsDisk(): SqlJsDisk {
  const databases = new Map<string, Database>();
  const connections = new Map<string, SqlDriver>();

  const disk: SqlJsDisk = {
    beforeStatement: () => {},

    async openDatabase(fileName) {
      const database = databases.get(fileName) ?? new (await sqlJsModule).Database();
      databases.set(fileName, database);
      // SAVEPOINT opens a transaction if none is open, so ROLLBACK is valid in both cases.
      database.exec("SAVEPOINT reopen; ROLLBACK");

      function checkConnection(sql: string): void {
        if (connections.get(fileName) !== driver) {
          throw new Error(`The connection to ${fileName} is closed`);
        }
        disk.beforeStatement(sql);
      }

      const driver: SqlDriver = {
        async execute(sql) {
          checkConnection(sql);
          database.exec(sql);
        },
        async query(sql, parameters) {
          checkConnection(sql);
          const statement = database.prepare(sql, parameters);
          try {
            const rows: SqlValue[][] = [];
            while (statement.step()) rows.push(statement.get() as SqlValue[]);
            return rows;
          } finally {
            statement.free();
          }
        },
        async close() {
          if (connections.get(fileName) === driver) connections.delete(fileName);
        },
      };
      connections.set(fileName, driver);
      return driver;
    },

    dispose() {
      for (const database of databases.values()) database.close();
      databases.clear();
      connections.clear();
    },
  };
  return disk;
}
