import { Mutex } from "async-mutex";
import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";

import { applyMigrations } from "@/db/migrate";
import type { Unsubscribe } from "@/device/core-services";
import type { SqlDriver, SqlValue } from "@/device/sql-driver";
import type { EntryKind } from "@/domain/entries";

/** An entry kind's topic also fires when the sync state of such an entry changes. */
export type ChangeTopic = EntryKind | "outbox" | "drafts" | "attachments";

export type Connection = SqliteRemoteDatabase;

export interface Transaction extends Connection {
  /** Subscribers are told of `topics` once the transaction has committed. */
  markChanged(...topics: ChangeTopic[]): void;
}

/** Callbacks hold the connection's mutex, so they must not call `read` or `write` themselves. */
export interface Database {
  read<Result>(query: (connection: Connection) => PromiseLike<Result>): Promise<Result>;
  write<Result>(update: (transaction: Transaction) => PromiseLike<Result>): Promise<Result>;
  subscribe(listener: (topics: ReadonlySet<ChangeTopic>) => void): Unsubscribe;
}

// A batch is spread over most pages of the indexes by enclosure, so a commit is cheaper with fewer,
// larger pages and a cache that holds them. page_size must precede WAL mode; a negative cache_size
// is in KiB.
const CONNECTION_SETTINGS = `
  PRAGMA page_size = 16384;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -32000`;

function createConnection(driver: SqlDriver): Connection {
  return drizzle(
    async (sql, parameters: SqlValue[], method) => {
      const rows = await driver.query(sql, parameters);
      // For `get`, Drizzle expects the row itself, or undefined.
      return { rows: method === "get" ? (rows[0] as SqlValue[]) : rows };
    },
    // This driver reads `casing` only from its third argument.
    undefined,
    { casing: "snake_case" },
  );
}

/** Migrates the database. On failure it closes the connection and leaves the file as it was. */
export async function initializeDatabase(driver: SqlDriver): Promise<Database> {
  try {
    await driver.execute(CONNECTION_SETTINGS);
    await applyMigrations(driver);
  } catch (error) {
    await driver.close();
    throw error;
  }

  const mutex = new Mutex();
  const connection = createConnection(driver);
  const listeners = new Set<(topics: ReadonlySet<ChangeTopic>) => void>();

  async function runTransaction<Result>(
    update: (transaction: Transaction) => PromiseLike<Result>,
    changedTopics: Set<ChangeTopic>,
  ): Promise<Result> {
    const markChanged = (...topics: ChangeTopic[]) =>
      topics.forEach((topic) => changedTopics.add(topic));
    try {
      await driver.execute("BEGIN IMMEDIATE");
      const result = await update(Object.assign(connection, { markChanged }));
      await driver.execute("COMMIT");
      return result;
    } catch (error) {
      // ROLLBACK fails if SQLite has already rolled back, as it does when the disk is full.
      await driver.execute("ROLLBACK").catch(() => {});
      throw error;
    }
  }

  return {
    read: (query) => mutex.runExclusive(async () => query(connection)),

    async write(update) {
      const changedTopics = new Set<ChangeTopic>();
      const result = await mutex.runExclusive(() => runTransaction(update, changedTopics));
      if (changedTopics.size > 0) listeners.forEach((listener) => listener(changedTopics));
      return result;
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
