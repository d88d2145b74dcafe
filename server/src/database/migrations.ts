import path from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";

import { QueryTypes, type Sequelize, type Transaction } from "sequelize";
import { Umzug, type UmzugStorage } from "umzug";

import { AdminError } from "../admin-error.js";

export interface MigrationContext {
  sequelize: Sequelize;
  transaction: Transaction;
}

/** The `up` export of a file in `migrations/`. */
export type Migration = (context: MigrationContext) => Promise<unknown>;

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL("../../migrations", import.meta.url));

/** SQL_ASCII stores the client's UTF-8 bytes without conversion. */
const SUPPORTED_ENCODINGS = ["UTF8", "SQL_ASCII"];

/** Umzug's own Sequelize storage cannot write inside the migration's transaction. */
const storage: UmzugStorage<MigrationContext> = {
  async executed({ context: { sequelize, transaction } }) {
    const queryInterface = sequelize.getQueryInterface();
    if (!(await queryInterface.tableExists("schema_migrations", { transaction }))) return [];
    const rows = await sequelize.query<{ name: string }>("SELECT name FROM schema_migrations", {
      type: QueryTypes.SELECT,
      transaction,
    });
    return rows.map((row) => row.name);
  },
  async logMigration({ name, context: { sequelize, transaction } }) {
    await sequelize.query("INSERT INTO schema_migrations (name) VALUES ($1)", {
      bind: [name],
      transaction,
    });
  },
  unlogMigration: ({ name }) => Promise.reject(new Error(`Migration ${name} is not reversible`)),
};

function createUmzug(context: MigrationContext): Umzug<MigrationContext> {
  return new Umzug({
    context,
    storage,
    logger: undefined,
    migrations: {
      glob: ["*.{js,ts}", { cwd: MIGRATIONS_DIRECTORY }],
      resolve: ({ name }) => ({
        // Without its extension, the name is the same for the source and the compiled file.
        name: path.parse(name).name,
        async up() {
          const url = pathToFileURL(path.join(MIGRATIONS_DIRECTORY, name)).href;
          const { up } = (await import(url)) as { up: Migration };
          await up(context);
        },
      }),
    },
  });
}

/**
 * In an encoding such as WIN1252, one "₃" or emoji fails the INSERT of its whole commit group, and
 * its device repeats that batch forever.
 */
async function assertSupportedEncoding(sequelize: Sequelize): Promise<void> {
  const [row] = await sequelize.query<{ encoding: string }>(
    "SELECT current_setting('server_encoding') AS encoding",
    { type: QueryTypes.SELECT },
  );
  if (row && SUPPORTED_ENCODINGS.includes(row.encoding)) return;
  throw new AdminError(
    `The database's encoding (${row?.encoding}) cannot store all text. Create the database with ENCODING 'UTF8'.`,
  );
}

/** Applies all pending migrations in one transaction. Concurrent callers wait for the lock. */
export async function runMigrations(sequelize: Sequelize): Promise<string[]> {
  await assertSupportedEncoding(sequelize);
  return sequelize.transaction(async (transaction) => {
    await sequelize.query("SELECT pg_advisory_xact_lock(hashtext('schema_migrations'))", {
      transaction,
    });
    await sequelize.query("CREATE TABLE IF NOT EXISTS schema_migrations (name text PRIMARY KEY)", {
      transaction,
    });
    const applied = await createUmzug({ sequelize, transaction }).up();
    return applied.map((migration) => migration.name);
  });
}

export function listPendingMigrations(sequelize: Sequelize): Promise<string[]> {
  return sequelize.transaction(async (transaction) => {
    const pending = await createUmzug({ sequelize, transaction }).pending();
    return pending.map((migration) => migration.name);
  });
}

export async function assertMigrated(sequelize: Sequelize): Promise<void> {
  // A backup can be restored into a database that has another encoding.
  await assertSupportedEncoding(sequelize);
  const pendingNames = await listPendingMigrations(sequelize);
  if (pendingNames.length === 0) return;
  throw new AdminError(
    `The database has pending migrations (${pendingNames.join(", ")}). Run the admin command "migrate".`,
  );
}
