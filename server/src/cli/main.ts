import { loadDatabaseConfig, loadPublicUrl } from "../config.js";
import { connectDatabase, type Database } from "../database/connect.js";
import { describeFatalError } from "../fatal-error.js";
import { createProgram } from "./program.js";

let database: Database | undefined;

const program = createProgram({
  getDatabase: () => (database ??= connectDatabase(loadDatabaseConfig())),
  getPublicUrl: loadPublicUrl,
  input: process.stdin,
  output: process.stdout,
});

try {
  await program.parseAsync();
} catch (error) {
  process.stderr.write(`${describeFatalError(error)}\n`);
  process.exitCode = 1;
} finally {
  await database?.sequelize.close();
}
