import { existsSync } from "node:fs";
import type { RequestListener } from "node:http";
import path from "node:path";
import { PassThrough, Readable } from "node:stream";
import { text } from "node:stream/consumers";

import type { Schemas } from "../api-types";
import type { FacilityDefinitions } from "../demo/facility-definitions";
import { SERVER_DIRECTORY } from "./paths";
import type { ServerEnvironment } from "./server-environment";
import { SetupError } from "./setup-error";

/** The real server's code and database connection, in this process. */
export interface Backend {
  /** The HTTP API. */
  createRequestListener(): RequestListener;
  /** Runs the admin CLI with `input` as its standard input, and returns its standard output. */
  runAdminCommand(commandArguments: string[], input?: string): Promise<string>;
  query<Row extends object>(sql: string, values?: unknown[]): Promise<Row[]>;
  readDefinitions(facilityName: string): Promise<FacilityDefinitions>;
  /** Runs the command behind `POST /entries/batch`, with a receipt time of the caller's choice. */
  submitEntries(
    user: Schemas["CurrentUser"],
    entries: Schemas["Entry"][],
    receivedAt: Date,
  ): Promise<Schemas["EntryResult"][]>;
  close(): Promise<void>;
}

/** The server is an ES module package, which this CommonJS package can only import dynamically. */
async function importServer() {
  if (!existsSync(path.join(SERVER_DIRECTORY, "node_modules/express"))) {
    throw new SetupError("The server's packages are missing. Run: npm ci --prefix server");
  }
  return {
    ...(await import("../../server/src/app.js")),
    ...(await import("../../server/src/cli/program.js")),
    ...(await import("../../server/src/config.js")),
    ...(await import("../../server/src/database/connect.js")),
    ...(await import("../../server/src/entries/submit-entries.js")),
    ...(await import("../../server/src/logger.js")),
    ...(await import("../../server/src/reference/read-reference-data.js")),
    ...(await import("../../server/src/users/manage-users.js")),
  };
}

/** The database connection opens on first use. */
export async function openBackend(environment: ServerEnvironment): Promise<Backend> {
  const server = await importServer();
  const config = server.loadConfig(environment);
  const database = server.connectDatabase(config.database);

  return {
    createRequestListener: () =>
      server.createApp({ config, database, logger: server.createLogger(config.logLevel) }),

    async runAdminCommand(commandArguments, input = "") {
      const output = new PassThrough();
      const program = server.createProgram({
        getDatabase: () => database,
        getPublicUrl: () => config.publicUrl,
        input: Readable.from([input]),
        output,
      });
      // A usage error must throw instead of ending this process.
      for (const command of [program, ...program.commands]) command.exitOverride();
      const outputText = text(output);
      await program.parseAsync(commandArguments, { from: "user" }).finally(() => output.end());
      return outputText;
    },

    async query<Row>(sql: string, values?: unknown[]) {
      const [rows] = await database.sequelize.query(sql, { bind: values });
      return rows as Row[];
    },

    async readDefinitions(facilityName) {
      const users = await server.listUsers(database.models, facilityName);
      const reference = users[0] && (await server.readReferenceData(database, users[0], undefined));
      if (!reference) throw new Error(`Facility "${facilityName}" has no users`);
      return { ...reference, users };
    },

    submitEntries: (user, entries, receivedAt) =>
      server.submitEntries(database, user, entries, receivedAt),

    close: () => database.sequelize.close(),
  };
}
