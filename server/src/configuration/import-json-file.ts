import { z } from "zod";

import { AdminError } from "../admin-error.js";
import type { Database } from "../database/connect.js";
import { createFacility, findFacilityByName } from "../facilities/manage-facilities.js";
import { ConfigurationError, type ConfigurationIssue } from "./configuration-error.js";
import type { ConfigurationChange } from "./describe-changes.js";
import { importConfiguration, type ImportOptions } from "./import-configuration.js";
import { createRejection, readTextFile } from "./import-file.js";
import { facilityInputSchema } from "./schema.js";

function describeIssue(document: unknown, { path, message }: ConfigurationIssue): string {
  const value = path.reduce<unknown>(
    (parent, key) => (parent as Record<PropertyKey, unknown> | undefined)?.[key],
    document,
  );
  const isScalar = value !== undefined && typeof value !== "object";
  const location = z.core.toDotPath(path) || "document";
  return `${location}${isScalar ? `, value ${JSON.stringify(value)}` : ""}: ${message}`;
}

function parseJson(text: string, filePath: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new AdminError(`${filePath} is not valid JSON: ${(error as SyntaxError).message}`);
  }
}

/** Imports a whole configuration, and creates the facility that it names if necessary. */
export async function importJsonFile(
  database: Database,
  filePath: string,
  options: ImportOptions = {},
): Promise<ConfigurationChange[]> {
  const document = parseJson(await readTextFile(filePath), filePath);
  try {
    const header = z.object({ facility: facilityInputSchema }).safeParse(document);
    if (!header.success) throw new ConfigurationError(header.error.issues);
    const { facility } = header.data;
    return await importConfiguration(
      database,
      async (transaction) => {
        const existing = await findFacilityByName(database.models, facility.name, transaction);
        if (existing) return { facility: existing };
        return {
          facility: await createFacility(database.models, facility, transaction),
          isNew: true,
        };
      },
      document,
      options,
    );
  } catch (error) {
    if (!(error instanceof ConfigurationError)) throw error;
    throw createRejection(error.issues.map((issue) => describeIssue(document, issue)));
  }
}
