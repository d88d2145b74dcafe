import { DataTypes, type Sequelize } from "sequelize";

import { createIdColumn, createRequiredColumn, type ModelOf } from "./columns.js";
import type { MeasurementType } from "./enums.js";

export interface Parameter {
  id: string;
  facilityId: string;
  name: string;
  /** Empty for a dimensionless parameter such as pH. */
  unit: string;
  min: number | null;
  max: number | null;
  decimals: number;
  measurementType: MeasurementType | null;
  sortOrder: number;
  isArchived: boolean;
}

/** A parameter that an enclosure tests. With either bound set, it replaces the default range. */
export interface EnclosureParameter {
  facilityId: string;
  enclosureId: string;
  parameterId: string;
  min: number | null;
  max: number | null;
  intervalDays: number | null;
}

export function defineParameter(sequelize: Sequelize): ModelOf<Parameter, "id" | "isArchived"> {
  return sequelize.define("parameter", {
    id: createIdColumn(),
    facilityId: createRequiredColumn(DataTypes.UUID),
    name: createRequiredColumn(DataTypes.TEXT),
    unit: createRequiredColumn(DataTypes.TEXT),
    min: DataTypes.DOUBLE,
    max: DataTypes.DOUBLE,
    decimals: createRequiredColumn(DataTypes.INTEGER),
    measurementType: DataTypes.TEXT,
    sortOrder: createRequiredColumn(DataTypes.INTEGER),
    isArchived: createRequiredColumn(DataTypes.BOOLEAN, false),
  });
}

export function defineEnclosureParameter(sequelize: Sequelize): ModelOf<EnclosureParameter> {
  return sequelize.define("enclosureParameter", {
    facilityId: createRequiredColumn(DataTypes.UUID),
    enclosureId: { type: DataTypes.UUID, primaryKey: true },
    parameterId: { type: DataTypes.UUID, primaryKey: true },
    min: DataTypes.DOUBLE,
    max: DataTypes.DOUBLE,
    intervalDays: DataTypes.INTEGER,
  });
}
