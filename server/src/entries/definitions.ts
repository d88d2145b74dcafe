import type { Model, ModelStatic, WhereOptions } from "sequelize";

import { groupBy, indexById } from "../collections.js";
import type { Database } from "../database/connect.js";
import { selectRow } from "../database/queries.js";
import type { Animal } from "../models/animal.js";
import type { ChecklistItem } from "../models/checklist-template.js";
import type { WelfareCriterion, WelfareProtocol } from "../models/welfare-protocol.js";
import type { Entry } from "./schemas.js";

/** The facility's definitions that a set of entries names, by id. Archived ones are included. */
export interface Definitions {
  enclosureIds: Set<string>;
  parameterIds: Set<string>;
  items: Map<string, ChecklistItem>;
  animals: Map<string, Animal>;
  protocols: Map<string, WelfareProtocol>;
  criteriaByProtocolId: Map<string, WelfareCriterion[]>;
}

const STORED_IDS_SQL = `
  SELECT
    ARRAY(SELECT id FROM enclosures WHERE facility_id = $facilityId AND id = ANY($enclosureIds))
      AS "enclosureIds",
    ARRAY(SELECT id FROM parameters WHERE facility_id = $facilityId AND id = ANY($parameterIds))
      AS "parameterIds"`;

/** Runs at most one query per table, whatever the number of entries. */
export async function loadDefinitions(
  database: Database,
  facilityId: string,
  entries: Entry[],
): Promise<Definitions> {
  const { models } = database;

  function listIds(getIds: (entry: Entry) => string | string[]): string[] {
    return [...new Set(entries.flatMap(getIds))];
  }

  async function findByIds<Row extends Model & { id: string; facilityId: string }>(
    model: ModelStatic<Row>,
    getIds: (entry: Entry) => string | string[],
  ): Promise<Map<string, Row>> {
    const ids = listIds(getIds);
    if (ids.length === 0) return new Map();
    const where: WhereOptions = { facilityId, id: ids };
    return indexById(await model.findAll({ where, raw: true }));
  }

  const [storedIds, items, animals, protocols] = await Promise.all([
    selectRow<{ enclosureIds: string[]; parameterIds: string[] }>(database, STORED_IDS_SQL, {
      facilityId,
      enclosureIds: listIds((entry) => (entry.kind === "welfare" ? [] : entry.enclosureId)),
      parameterIds: listIds((entry) => (entry.kind === "reading" ? entry.parameterId : [])),
    }),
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
  return {
    enclosureIds: new Set(storedIds.enclosureIds),
    parameterIds: new Set(storedIds.parameterIds),
    items,
    animals,
    protocols,
    criteriaByProtocolId: groupBy(criteria, (criterion) => criterion.protocolId),
  };
}
