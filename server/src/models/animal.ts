import { DataTypes, type Sequelize } from "sequelize";

import { createIdColumn, createRequiredColumn, type ModelOf } from "./columns.js";

export interface Animal {
  id: string;
  facilityId: string;
  enclosureId: string;
  identifier: string;
  taxon: string;
  commonName: string | null;
  isGroup: boolean;
  count: number;
  isArchived: boolean;
}

export function defineAnimal(sequelize: Sequelize): ModelOf<Animal, "id" | "isArchived"> {
  return sequelize.define("animal", {
    id: createIdColumn(),
    facilityId: createRequiredColumn(DataTypes.UUID),
    enclosureId: createRequiredColumn(DataTypes.UUID),
    identifier: createRequiredColumn(DataTypes.TEXT),
    taxon: createRequiredColumn(DataTypes.TEXT),
    commonName: DataTypes.TEXT,
    isGroup: createRequiredColumn(DataTypes.BOOLEAN),
    count: createRequiredColumn(DataTypes.INTEGER),
    isArchived: createRequiredColumn(DataTypes.BOOLEAN, false),
  });
}
