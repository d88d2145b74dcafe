import { randomUUID } from "node:crypto";

import moment from "moment-timezone";
import type { Transaction } from "sequelize";
import { z } from "zod";

import type { Database } from "../database/connect.js";
import type { Facility } from "../models/facility.js";
import { toNameKey } from "../name-key.js";
import { ConfigurationError } from "./configuration-error.js";
import { type ConfigurationChange, describeChanges } from "./describe-changes.js";
import { mergeChecklists, mergeRequirements } from "./merge-checklists.js";
import { mergeAnimals, mergeEnclosures, mergeUsers } from "./merge-collection.js";
import type { MergeContext } from "./merge-context.js";
import { mergeParameters, mergeRanges } from "./merge-parameters.js";
import { mergeProtocols } from "./merge-protocols.js";
import { diffSnapshots, saveRowChanges } from "./row-changes.js";
import { type KnownKeys, parseConfiguration } from "./schema.js";
import { loadSnapshot, type Snapshot } from "./snapshot.js";

export interface ImportOptions {
  isDryRun?: boolean;
  /** Archives the stored rows that a section of the document does not list. */
  shouldArchiveMissing?: boolean;
}

/** Reads the names in a section that is not validated yet. Undefined if there is no section. */
function listNames(document: unknown, section: string, field: string): string[] | undefined {
  const rowSchema = z.object({ [field]: z.string() }).catch({ [field]: "" });
  const { data } = z.object({ [section]: z.array(rowSchema) }).safeParse(document);
  return data?.[section]?.map((row) => row[field] ?? "");
}

/** The names that will be in use after the import. */
function collectKnownKeys(document: unknown, stored: Snapshot, options: ImportOptions): KnownKeys {
  function collectKeys(section: "enclosures" | "parameters"): Set<string> {
    const listedNames = listNames(document, section, "name");
    const keptRows = listedNames && options.shouldArchiveMissing ? [] : stored[section];
    const renamedKeys = new Set(listNames(document, section, "previousName")?.map(toNameKey));
    const keptKeys = keptRows.filter((row) => !row.isArchived).map((row) => toNameKey(row.name));
    return new Set([
      ...keptKeys.filter((key) => !renamedKeys.has(key)),
      ...(listedNames ?? []).map(toNameKey),
    ]);
  }
  const listedUsernames = listNames(document, "users", "username") ?? [];
  return {
    users: new Set([
      ...stored.users.map((user) => user.username),
      ...listedUsernames.map(toNameKey),
    ]),
    enclosures: collectKeys("enclosures"),
    parameters: collectKeys("parameters"),
  };
}

function mergeSnapshot(context: MergeContext, today: string): Snapshot {
  const users = mergeUsers(context);
  const enclosures = mergeEnclosures(context, users);
  const parameters = mergeParameters(context);
  const checklists = mergeChecklists(context, enclosures);
  return {
    users,
    enclosures,
    animals: mergeAnimals(context, enclosures),
    parameters: parameters.rows,
    ranges: mergeRanges(context, enclosures, parameters),
    ...checklists,
    requirements: mergeRequirements(context, { enclosures, ...checklists }, today),
    ...mergeProtocols(context),
  };
}

/**
 * Validates `document` and merges it into the facility that `lockFacility` returns, in one
 * transaction. A dry run executes the same statements and rolls them back.
 * @throws ConfigurationError with every issue of the document.
 */
export async function importConfiguration(
  { sequelize, models }: Database,
  lockFacility: (transaction: Transaction) => Promise<Facility>,
  document: unknown,
  options: ImportOptions = {},
): Promise<ConfigurationChange[]> {
  const transaction = await sequelize.transaction();
  let changes: ConfigurationChange[];
  try {
    const { id: facilityId, timezone: storedTimezone } = await lockFacility(transaction);
    const stored = await loadSnapshot(models, facilityId, transaction);
    const result = parseConfiguration(document, collectKnownKeys(document, stored, options));
    if (!result.success) throw new ConfigurationError(result.error.issues);

    const configuration = result.data;
    const { name, timezone } = configuration.facility ?? { name: "", timezone: storedTimezone };
    const shouldArchiveMissing = options.shouldArchiveMissing ?? false;
    const merged = mergeSnapshot(
      { facilityId, stored, configuration, shouldArchiveMissing },
      moment.tz(timezone).format("YYYY-MM-DD"),
    );
    const rowChanges = diffSnapshots(stored, merged);
    await saveRowChanges(models, rowChanges, transaction);

    changes = describeChanges(rowChanges, merged);
    if (timezone !== storedTimezone) {
      const details = [`timezone: ${storedTimezone} -> ${timezone}`];
      changes.unshift({ action: "change", subject: "facility", name, details });
    }
    if (changes.length > 0) {
      await models.Facility.update(
        { timezone, referenceRevision: randomUUID() },
        { where: { id: facilityId }, transaction },
      );
    }
  } catch (error) {
    await transaction.rollback();
    throw error;
  }
  await (options.isDryRun ? transaction.rollback() : transaction.commit());
  return changes;
}
