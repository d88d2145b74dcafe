import { PassThrough, Readable } from "node:stream";
import { text } from "node:stream/consumers";
import { fileURLToPath } from "node:url";

import { createProgram } from "../src/cli/program.js";
import {
  importConfiguration,
  type ImportOptions,
} from "../src/configuration/import-configuration.js";
import type { ConfigurationInput } from "../src/configuration/schema.js";
import { loadSnapshot } from "../src/configuration/snapshot.js";
import { importCsvDirectory } from "../src/csv-import/import-csv-directory.js";
import { database } from "./database.js";
import { createFacility } from "./factories.js";
import { createTemporaryDirectory } from "./temporary-directory.js";

export const EXAMPLE_DIRECTORY = fileURLToPath(new URL("../examples/facility", import.meta.url));

/** Runs the CLI in this process and returns its standard output. */
export async function runAdmin(commandArguments: string[], input = "") {
  const output = new PassThrough();
  const outputText = text(output);
  const program = createProgram({
    getDatabase: () => database,
    getPublicUrl: () => "https://tidefern.test",
    input: Readable.from([input]),
    output,
  });
  await program.parseAsync(commandArguments, { from: "user" }).finally(() => output.end());
  return outputText;
}

/** Creates an empty facility, with functions that import into it and read it back. */
export async function setUpImport() {
  const facility = await createFacility();
  return {
    facility,
    importDocument: (document: ConfigurationInput, options?: ImportOptions) =>
      importConfiguration(database, () => Promise.resolve({ facility }), document, options),
    importFiles: async (files: Record<string, string | Buffer>, options?: ImportOptions) =>
      importCsvDirectory(database, facility.name, await createTemporaryDirectory(files), options),
    readStored: () =>
      database.sequelize.transaction((transaction) =>
        loadSnapshot(database.models, facility.id, transaction),
      ),
  };
}
