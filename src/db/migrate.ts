import migrationScripts from "@/db/migrations/scripts.json";
import type { SqlDriver } from "@/device/sql-driver";

/** Applies each missing migration in a transaction. `user_version` counts the applied ones. */
export async function applyMigrations(driver: SqlDriver): Promise<void> {
  const rows = await driver.query("PRAGMA user_version", []);
  const appliedCount = Number(rows[0]?.[0]);
  if (appliedCount > migrationScripts.length) {
    throw new Error(
      `user_version (${appliedCount}) exceeds this build's migration count (${migrationScripts.length})`,
    );
  }
  for (const [index, script] of migrationScripts.entries()) {
    if (index < appliedCount) continue;
    await driver.execute(`BEGIN IMMEDIATE; ${script}; PRAGMA user_version = ${index + 1}; COMMIT`);
  }
}
