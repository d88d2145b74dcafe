import type { TestProject } from "vitest/node";

import { connectDatabase } from "../src/database/connect.js";
import { runMigrations } from "../src/database/migrations.js";
import { createTemporaryDatabase } from "./temporary-database.js";

declare module "vitest" {
  interface ProvidedContext {
    databaseUrl: string;
  }
}

export default async function setUpDatabase(project: TestProject) {
  const { url, drop } = await createTemporaryDatabase();
  const { sequelize } = connectDatabase({ url, poolSize: 1 });
  try {
    await runMigrations(sequelize);
  } catch (error) {
    await drop();
    throw error;
  } finally {
    await sequelize.close();
  }
  project.provide("databaseUrl", url);
  return drop;
}
