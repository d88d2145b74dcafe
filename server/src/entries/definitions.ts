import type { Model, ModelStatic, WhereOptions } from "sequelize";

import { groupBy, indexById } from "../collections.js";
import type { Database } from "../database/connect.js";
import type { Animal } from "../models/animal.js";
import type { ChecklistItem } from "../models/checklist-template.js";
import type { WelfareCriterion, WelfareProtocol } from "../models/welfare-protocol.js";
import type { Entry } from "./schemas.js";

/** The facility's definitions that a set of entries names, by id. Archived ones are included. */
export interface Definitions {
  enclosures: Map<string, unknown>;
  parameters: Map<string, unknown>;
  items: Map<string, ChecklistItem>;
  animals: Map<string, Animal>;
  protocols: Map<string, WelfareProtocol>;
  criteriaByProtocolId: Map<string, WelfareCriterion[]>;
}

/** Runs at most one query per table, whatever the number of entries. */
export async function loadDefinitions(
  { models }: Database,
  facilityId: string,
  entries: Entry[],
): Promise<Definitions> {
  async function findByIds<Row extends Model & { id: string; facilityId: string }>(
    model: ModelStatic<Row>,
    getIds: (entry: Entry) => string | string[],
  ): Promise<Map<string, Row>> {
    const ids = [...new Set(entries.flatMap(getIds))];
    if (ids.length === 0) return new Map();
    const where: WhereOptions = { facilityId, id: ids };
    return indexById(await model.findAll({ where, raw: true }));
  }

  const [enclosures, parameters, items, animals, protocols] = await Promise.all([
    findByIds(models.Enclosure, (entry) => (entry.kind === "welfare" ? [] : entry.enclosureId)),
    findByIds(models.Parameter, (entry) => (entry.kind === "reading" ? entry.parameterId : [])),
    findByIds(models.ChecklistItem, (entry) => (entry.kind === "checklist" ? entry.itemId : [])),
    findByIds(models.Animal, (entry) => (entry.kind === "welfare" ? entry.animalIds : [])),
    findByIds(models.WelfareProtocol, (entry) =>
      entry.kind === "welfare" ? entry.protocolId : [],
    ),
  ]);
  const criteria =
    protocols.size === 0
      ? []
      : await models.WelfareCriterion.findAll({
          where: { facilityId, protocolId: [...protocols.keys()] },
          raw: true,
        });
  const criteriaByProtocolId = groupBy(criteria, (criterion) => criterion.protocolId);
  return { enclosures, parameters, items, animals, protocols, criteriaByProtocolId };
}
