import { createHash } from "node:crypto";

import { type FindOptions, Transaction } from "sequelize";

import { groupBy } from "../collections.js";
import type { Database } from "../database/connect.js";
import type { AuthenticatedUser } from "../middleware/authentication.js";
import type { Models } from "../models/define-models.js";
import type { Facility } from "../models/facility.js";
import type { EnclosureParameter, Parameter } from "../models/parameter.js";
import type { User } from "../models/user.js";
import { type ReferenceData, referenceDataSchema } from "./schemas.js";

type Definitions = Omit<ReferenceData, "revision" | "facility" | "user">;

/** Includes the user, so that a revision from one user's response is never current for another. */
function getRevision(facility: Facility, user: User): string {
  const state = JSON.stringify([facility.referenceRevision, user.id, user.permissions]);
  return createHash("sha256").update(state).digest("base64url");
}

/** Returns the enclosure's parameters in the order of `parameters`, each with the range in force. */
function resolveRanges(rows: EnclosureParameter[], parameters: Parameter[]): EnclosureParameter[] {
  return parameters.flatMap(({ id, min, max }) => {
    const row = rows.find(({ parameterId }) => parameterId === id);
    if (!row) return [];
    return row.min === null && row.max === null ? { ...row, min, max } : row;
  });
}

async function readDefinitions(
  models: Models,
  facilityId: string,
  transaction: Transaction,
): Promise<Definitions> {
  const scope = { where: { facilityId }, raw: true, transaction };
  const sorted = { ...scope, order: ["sortOrder", "id"] } satisfies FindOptions;

  const parameters = await models.Parameter.findAll(sorted);
  const enclosures = await models.Enclosure.findAll(sorted);
  const templates = await models.ChecklistTemplate.findAll(sorted);
  const protocols = await models.WelfareProtocol.findAll(sorted);
  const ranges = groupBy(await models.EnclosureParameter.findAll(scope), (row) => row.enclosureId);
  const items = groupBy(await models.ChecklistItem.findAll(sorted), (row) => row.templateId);
  const criteria = groupBy(await models.WelfareCriterion.findAll(sorted), (row) => row.protocolId);

  return {
    parameters,
    colleagues: await models.User.findAll({ ...scope, order: ["displayName", "id"] }),
    animals: await models.Animal.findAll({ ...scope, order: ["identifier", "id"] }),
    enclosures: enclosures.map((enclosure) => ({
      ...enclosure,
      parameters: resolveRanges(ranges.get(enclosure.id) ?? [], parameters),
    })),
    templates: templates.map((template) => ({ ...template, items: items.get(template.id) ?? [] })),
    protocols: protocols.map((protocol) => ({
      ...protocol,
      criteria: criteria.get(protocol.id) ?? [],
    })),
  };
}

/** Returns null if `since` is the current revision. */
export function readReferenceData(
  { sequelize, models }: Database,
  { id: userId, facilityId }: AuthenticatedUser,
  since: string | undefined,
): Promise<ReferenceData | null> {
  // One snapshot, so that a concurrent import appears completely or not at all.
  const isolationLevel = Transaction.ISOLATION_LEVELS.REPEATABLE_READ;
  return sequelize.transaction({ isolationLevel }, async (transaction) => {
    const options = { rejectOnEmpty: true, raw: true, transaction } as const;
    const facility = await models.Facility.findByPk(facilityId, options);
    const user = await models.User.findByPk(userId, options);
    const revision = getRevision(facility, user);
    if (revision === since) return null;

    const definitions = await readDefinitions(models, facilityId, transaction);
    // Parsing keeps only the fields that the schema lists, which drops password hashes.
    return referenceDataSchema.parse({ revision, facility, user, ...definitions });
  });
}
