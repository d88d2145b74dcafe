import { sql } from "drizzle-orm";
import { readMigrationFiles } from "drizzle-orm/migrator";

import { createDatabaseRegistry } from "@/db/database-registry";
import migrationScripts from "@/db/migrations/scripts.json";
import { findDraft, listDrafts, saveDraft } from "@/db/repositories/drafts";

import { createTestCoreServices } from "../../../test/stand-ins/create-test-core-services";

const DRAFT = { userId: "user-a", key: "water/reef", values: { ph: "8," }, updatedAt: 1 };

async function openDatabase(device = createTestCoreServices()) {
  return { device, database: await createDatabaseRegistry(device).getDatabase("facility") };
}

describe("the database", () => {
  it("bundles the migrations that drizzle-kit generated", () => {
    const migrations = readMigrationFiles({ migrationsFolder: "src/db/migrations" });

    expect(migrationScripts).toEqual(migrations.map((migration) => migration.sql.join("")));
  });

  it("keeps its rows when it is opened again", async () => {
    const { device, database } = await openDatabase();
    await database.write((transaction) => saveDraft(transaction, DRAFT));

    const reopened = await openDatabase(device);

    expect(await reopened.database.read((connection) => findDraft(connection, DRAFT))).toEqual(
      DRAFT,
    );
  });

  it("tells subscribers the topics of a commit", async () => {
    const { database } = await openDatabase();
    const listener = jest.fn();
    database.subscribe(listener);

    await database.write((transaction) => saveDraft(transaction, DRAFT));

    expect(listener.mock.calls).toEqual([[new Set(["drafts"])]]);
  });

  it("rolls back a failed transaction without telling subscribers", async () => {
    const { database } = await openDatabase();
    const listener = jest.fn();
    database.subscribe(listener);

    const write = database.write(async (transaction) => {
      await saveDraft(transaction, DRAFT);
      throw new Error("Interrupted");
    });

    await expect(write).rejects.toThrow("Interrupted");
    expect(await database.read((connection) => findDraft(connection, DRAFT))).toBeNull();
    expect(listener).not.toHaveBeenCalled();
  });

  it("refuses a file from a newer build", async () => {
    const { device, database } = await openDatabase();
    await database.write((transaction) => transaction.run(sql`pragma user_version = 99`));

    await expect(openDatabase(device)).rejects.toThrow("user_version (99) exceeds");
  });

  it("opens at the next attempt after a failure", async () => {
    const device = createTestCoreServices();
    const registry = createDatabaseRegistry(device);
    device.disk.beforeStatement = () => {
      throw new Error("database is locked");
    };
    await expect(registry.getDatabase("facility")).rejects.toThrow("database is locked");
    device.disk.beforeStatement = () => {};

    const database = await registry.getDatabase("facility");

    expect(await database.read((connection) => listDrafts(connection, "user-a"))).toEqual([]);
  });

  it("lists only one user's drafts with a key prefix", async () => {
    const { database } = await openDatabase();
    await database.write(async (transaction) => {
      await saveDraft(transaction, DRAFT);
      await saveDraft(transaction, { ...DRAFT, userId: "user-b" });
      await saveDraft(transaction, { ...DRAFT, key: "note/water/" });
    });

    const drafts = await database.read((connection) => listDrafts(connection, "user-a", "water/"));

    expect(drafts).toEqual([DRAFT]);
  });
});
