import type { Model, ModelStatic, Transaction } from "sequelize";

import type { Animal } from "../models/animal.js";
import type {
  ChecklistItem,
  ChecklistRequirement,
  ChecklistTemplate,
} from "../models/checklist-template.js";
import type { Models } from "../models/define-models.js";
import type { Enclosure } from "../models/enclosure.js";
import type { EnclosureParameter, Parameter } from "../models/parameter.js";
import type { User } from "../models/user.js";
import type { WelfareCriterion, WelfareProtocol } from "../models/welfare-protocol.js";

/** All of a facility's configuration, archived rows included. */
export interface Snapshot {
  /** Without `passwordHash`, so that an import never overwrites a password. */
  users: Omit<User, "passwordHash">[];
  enclosures: Enclosure[];
  animals: Animal[];
  parameters: Parameter[];
  ranges: EnclosureParameter[];
  templates: ChecklistTemplate[];
  items: ChecklistItem[];
  requirements: ChecklistRequirement[];
  protocols: WelfareProtocol[];
  criteria: WelfareCriterion[];
}

export type TableName = keyof Snapshot;
export type SnapshotRow = Snapshot[TableName][number];

/** In foreign key order. */
const MODEL_NAME_BY_TABLE = {
  users: "User",
  enclosures: "Enclosure",
  animals: "Animal",
  parameters: "Parameter",
  ranges: "EnclosureParameter",
  templates: "ChecklistTemplate",
  items: "ChecklistItem",
  requirements: "ChecklistRequirement",
  protocols: "WelfareProtocol",
  criteria: "WelfareCriterion",
} as const satisfies Record<TableName, keyof Models>;

export const TABLE_NAMES = Object.keys(MODEL_NAME_BY_TABLE) as TableName[];

export function getTableModel(models: Models, table: TableName): ModelStatic<Model> {
  return models[MODEL_NAME_BY_TABLE[table]];
}

export function getRangeKey(range: { enclosureId: string; parameterId: string }): string {
  return `${range.enclosureId}/${range.parameterId}`;
}

export async function loadSnapshot(
  models: Models,
  facilityId: string,
  transaction: Transaction,
): Promise<Snapshot> {
  const snapshot: Record<string, unknown> = {};
  for (const table of TABLE_NAMES) {
    snapshot[table] = await getTableModel(models, table).findAll({
      attributes: { exclude: ["passwordHash"] },
      where: { facilityId },
      raw: true,
      transaction,
    });
  }
  return snapshot as unknown as Snapshot;
}
