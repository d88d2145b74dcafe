import { QueryTypes } from "sequelize";
import { expect, onTestFinished, test } from "vitest";

import { database } from "../../../test/database.js";
import { createTemporaryDatabase } from "../../../test/temporary-database.js";
import { connectDatabase } from "../connect.js";
import { assertMigrated, listPendingMigrations, runMigrations } from "../migrations.js";

test("concurrent runs apply each migration once", async () => {
  const { url, drop } = await createTemporaryDatabase();
  const { sequelize } = connectDatabase({ url, poolSize: 3 });
  onTestFinished(() => sequelize.close().then(drop));
  const pendingNames = await listPendingMigrations(sequelize);

  const appliedNames = await Promise.all([1, 2, 3].map(() => runMigrations(sequelize)));

  expect(pendingNames).toContain("001-create-reference-data");
  expect(appliedNames.flat()).toEqual(pendingNames);
  expect(await listPendingMigrations(sequelize)).toEqual([]);
});

test.each([
  { name: "runMigrations", run: runMigrations },
  { name: "assertMigrated", run: assertMigrated },
])("$name refuses a database whose encoding cannot store all text", async ({ run }) => {
  const { url, drop } = await createTemporaryDatabase({ encoding: "WIN1252" });
  const { sequelize } = connectDatabase({ url, poolSize: 1 });
  onTestFinished(() => sequelize.close().then(drop));

  await expect(run(sequelize)).rejects.toThrow("encoding (WIN1252)");
});

test("the table of every model has the model's columns", async () => {
  const columns = await database.sequelize.query<{ name: string }>(
    "SELECT table_name || '.' || column_name AS name FROM information_schema.columns",
    { type: QueryTypes.SELECT },
  );

  const modelColumnNames = Object.values(database.sequelize.models).flatMap((model) =>
    Object.values(model.getAttributes()).map(({ field }) => `${model.tableName}.${field}`),
  );

  expect(columns.map(({ name }) => name)).toEqual(expect.arrayContaining(modelColumnNames));
});
