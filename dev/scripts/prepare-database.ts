import { createDemoConfiguration } from "../demo/create-demo-configuration";
import { loadDemoConfiguration, loadDemoHistory } from "../demo/load-demo-facility";
import { createDatabaseIfMissing } from "../tooling/databases";
import { openBackend } from "../tooling/open-backend";
import type { ServerEnvironment } from "../tooling/server-environment";

/** Creates and migrates the database, and brings the demo facility up to the present. */
export async function prepareDatabase(environment: ServerEnvironment): Promise<void> {
  const backend = await openBackend(environment);
  try {
    await createDatabaseIfMissing(environment.DATABASE_URL);
    console.log("Migrating the database and loading the demo facility…");
    await backend.runAdminCommand(["migrate"]);
    const timezone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    const definitions = await loadDemoConfiguration(backend, createDemoConfiguration(timezone));
    await loadDemoHistory(backend, definitions, new Date());
  } finally {
    await backend.close();
  }
}
