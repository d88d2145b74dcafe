import { DataTypes, type Sequelize } from "sequelize";

import { createIdColumn, createRequiredColumn, type ModelOf } from "./columns.js";
import type { ChecklistItemKind } from "./enums.js";

export interface ChecklistTemplate {
  id: string;
  facilityId: string;
  name: string;
  enclosureIds: string[];
  /** ISO weekdays, 1 (Monday) to 7 (Sunday). Null means every day. */
  weekdays: number[] | null;
  sortOrder: number;
  isArchived: boolean;
}

export interface ChecklistItem {
  id: string;
  facilityId: string;
  templateId: string;
  label: string;
  kind: ChecklistItemKind;
  unit: string | null;
  choices: string[] | null;
  required: boolean;
  /** A boolean for the kind "bool", one of `choices` for the kind "choice". */
  expectedValue: boolean | string | null;
  min: number | null;
  max: number | null;
  sortOrder: number;
  isArchived: boolean;
}

/**
 * A period in which an item was required in an enclosure. The export reads these, so that a later
 * change to a template neither adds nor hides missed items on earlier dates.
 */
export interface ChecklistRequirement {
  id: string;
  facilityId: string;
  itemId: string;
  enclosureId: string;
  weekdays: number[] | null;
  startDate: string;
  /** Exclusive. Null while the requirement is in force. */
  endDate: string | null;
}

export function defineChecklistTemplate(
  sequelize: Sequelize,
): ModelOf<ChecklistTemplate, "id" | "isArchived"> {
  return sequelize.define("checklistTemplate", {
    id: createIdColumn(),
    facilityId: createRequiredColumn(DataTypes.UUID),
    name: createRequiredColumn(DataTypes.TEXT),
    enclosureIds: createRequiredColumn(DataTypes.ARRAY(DataTypes.UUID)),
    weekdays: DataTypes.ARRAY(DataTypes.INTEGER),
    sortOrder: createRequiredColumn(DataTypes.INTEGER),
    isArchived: createRequiredColumn(DataTypes.BOOLEAN, false),
  });
}

export function defineChecklistItem(
  sequelize: Sequelize,
): ModelOf<ChecklistItem, "id" | "isArchived"> {
  return sequelize.define("checklistItem", {
    id: createIdColumn(),
    facilityId: createRequiredColumn(DataTypes.UUID),
    templateId: createRequiredColumn(DataTypes.UUID),
    label: createRequiredColumn(DataTypes.TEXT),
    kind: createRequiredColumn(DataTypes.TEXT),
    unit: DataTypes.TEXT,
    choices: DataTypes.ARRAY(DataTypes.TEXT),
    required: createRequiredColumn(DataTypes.BOOLEAN),
    expectedValue: DataTypes.JSONB,
    min: DataTypes.DOUBLE,
    max: DataTypes.DOUBLE,
    sortOrder: createRequiredColumn(DataTypes.INTEGER),
    isArchived: createRequiredColumn(DataTypes.BOOLEAN, false),
  });
}

export function defineChecklistRequirement(
  sequelize: Sequelize,
): ModelOf<ChecklistRequirement, "id"> {
  return sequelize.define("checklistRequirement", {
    id: createIdColumn(),
    facilityId: createRequiredColumn(DataTypes.UUID),
    itemId: createRequiredColumn(DataTypes.UUID),
    enclosureId: createRequiredColumn(DataTypes.UUID),
    weekdays: DataTypes.ARRAY(DataTypes.INTEGER),
    startDate: createRequiredColumn(DataTypes.DATEONLY),
    endDate: DataTypes.DATEONLY,
  });
}
