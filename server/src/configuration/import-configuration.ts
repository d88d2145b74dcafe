import { randomUUID } from "node:crypto";

import type { Transaction } from "sequelize";
import { z } from "zod";

import type { Database } from "../database/connect.js";
import { getToday } from "../facility-time.js";
import type { Facility } from "../models/facility.js";
import { toNameKey } from "../name-key.js";
import { revokeLogins } from "../users/manage-users.js";
import { ConfigurationError } from "./configuration-error.js";
import { type ConfigurationChange, describeChanges } from "./describe-changes.js";
import { mergeAnimals } from "./merge-animals.js";
import { mergeChecklists, mergeRequirements } from "./merge-checklists.js";
import type { MergeContext } from "./merge-context.js";
import { mergeEnclosures } from "./merge-enclosures.js";
import { mergeParameters, mergeRanges } from "./merge-parameters.js";
import { mergeProtocols } from "./merge-protocols.js";
import { mergeUsers } from "./merge-users.js";
import { diffSnapshots, saveRowChanges } from "./row-changes.js";
import { type KnownKeys, parseConfiguration } from "./schema.js";
import { loadSnapshot, type Snapshot } from "./snapshot.js";

export interface ImportOptions {
  isDryRun?: boolean;
  /** Archives the stored rows that a section of the document does not list. */
  shouldArchiveMissing?: boolean;
}

export interface ImportTarget {
  facility: Facility;
  isNew?: boolean;
}

/** Reads the names in a section that is not validated yet. Undefined if there is no section. */
function listNames(document: unknown, section: string, field: string): string[] | undefined {
  const rowSchema = z.object({ [field]: z.string() }).catch({ [field]: "" });
  const { data } = z.object({ [section]: z.array(rowSchema) }).safeParse(document);
  return data?.[section]?.map((row) => row[field] ?? "");
}

/** The names that will be in use after the import. */
function collectKnownKeys(
  document: unknown,
  stored: Snapshot,
  shouldArchiveMissing: boolean,
): KnownKeys {
  function collectKeys(section: "enclosures" | "parameters"): Set<string> {
    const listedNames = listNames(document, section, "name");
    const keptRows = listedNames && shouldArchiveMissing ? [] : stored[section];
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

function describeFacilityChange(
  { facility, isNew }: ImportTarget,
  timezone: string,
): ConfigurationChange[] {
  const change = { subject: "facility", name: facility.name };
  if (isNew) return [{ ...change, action: "add", details: [] }];
  if (timezone === facility.timezone) return [];
  return [
    { ...change, action: "change", details: [`timezone: ${facility.timezone} -> ${timezone}`] },
  ];
}

async function applyDocument(
  database: Database,
  target: ImportTarget,
  document: unknown,
  { shouldArchiveMissing = false }: ImportOptions,
  transaction: Transaction,
): Promise<ConfigurationChange[]> {
  const { models } = database;
  const facilityId = target.facility.id;
  const stored = await loadSnapshot(models, facilityId, transaction);
  const knownKeys = collectKnownKeys(document, stored, shouldArchiveMissing);
  const { data: configuration, error } = parseConfiguration(document, knownKeys);
  if (error) throw new ConfigurationError(error.issues);

  const { timezone } = configuration.facility ?? target.facility;
  const context = { facilityId, stored, configuration, shouldArchiveMissing };
  const merged = mergeSnapshot(context, getToday(timezone));
  const rowChanges = diffSnapshots(stored, merged);
  await saveRowChanges(models, rowChanges, transaction);
  for (const { after } of rowChanges) {
    if (after && "isActive" in after && !after.isActive) {
      await revokeLogins(database, after.id, transaction);
    }
  }

  const changes = [
    ...describeFacilityChange(target, timezone),
    ...describeChanges(rowChanges, merged),
  ];
  if (changes.length > 0) {
    await models.Facility.update(
      { timezone, referenceRevision: randomUUID() },
      { where: { id: facilityId }, transaction },
    );
  }
  return changes;
}

/**
 * Validates `document` and merges it into a facility, in one transaction. A dry run executes the
 * same statements and rolls them back.
 * @throws ConfigurationError with every issue of the document.
 */
export async function importConfiguration(
  database: Database,
  lockFacility: (transaction: Transaction) => Promise<ImportTarget>,
  document: unknown,
  options: ImportOptions = {},
): Promise<ConfigurationChange[]> {
  const transaction = await database.sequelize.transaction();
  let shouldCommit = false;
  try {
    const target = await lockFacility(transaction);
    const changes = await applyDocument(database, target, document, options, transaction);
    shouldCommit = !options.isDryRun;
    return changes;
  } finally {
    await (shouldCommit ? transaction.commit() : transaction.rollback());
  }
}
