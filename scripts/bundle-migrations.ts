import { writeFileSync } from "node:fs";

import { readMigrationFiles } from "drizzle-orm/migrator";

// Metro cannot import .sql files, so the app reads drizzle-kit's output from one JSON file.
const migrations = readMigrationFiles({ migrationsFolder: "src/db/migrations" });
const scripts = migrations.map((migration) => migration.sql.join(""));
writeFileSync("src/db/migrations/scripts.json", `${JSON.stringify(scripts, null, 2)}\n`);
