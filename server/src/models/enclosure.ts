import { DataTypes, type Sequelize } from "sequelize";

import { createIdColumn, createRequiredColumn, type ModelOf } from "./columns.js";
import type { EnclosureType, Habitat } from "./enums.js";

export interface Enclosure {
  id: string;
  facilityId: string;
  name: string;
  type: EnclosureType;
  habitat: Habitat | null;
  /** The walking order. */
  sortOrder: number;
  assignedUserIds: string[];
  isArchived: boolean;
}

export function defineEnclosure(sequelize: Sequelize): ModelOf<Enclosure, "id" | "isArchived"> {
  return sequelize.define("enclosure", {
    id: createIdColumn(),
    facilityId: createRequiredColumn(DataTypes.UUID),
    name: createRequiredColumn(DataTypes.TEXT),
    type: createRequiredColumn(DataTypes.TEXT),
    habitat: DataTypes.TEXT,
    sortOrder: createRequiredColumn(DataTypes.INTEGER),
    assignedUserIds: createRequiredColumn(DataTypes.ARRAY(DataTypes.UUID)),
    isArchived: createRequiredColumn(DataTypes.BOOLEAN, false),
  });
}
