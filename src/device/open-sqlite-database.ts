import { openDatabaseAsync } from "expo-sqlite";

import type { SqlDriver, SqlValue } from "@/device/sql-driver";

export async function openSqliteDatabase(fileName: string): Promise<SqlDriver> {
  // expo-sqlite otherwise shares one connection per file name, and `close` would end it for all.
  const database = await openDatabaseAsync(fileName, { useNewConnection: true });
  return {
    execute: (sql) => database.execAsync(sql),
    async query(sql, parameters) {
      const statement = await database.prepareAsync(sql);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    close: () => database.closeAsync(),
  };
}
