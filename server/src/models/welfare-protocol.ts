import { DataTypes, type Sequelize } from "sequelize";

import { createIdColumn, createRequiredColumn, type ModelOf } from "./columns.js";
import type { ScoreDirection } from "./enums.js";

export interface WelfareProtocol {
  id: string;
  facilityId: string;
  name: string;
  scaleMin: number;
  scaleMax: number;
  scoreDirection: ScoreDirection;
  /** One label per score, from `scaleMin` to `scaleMax`. */
  scoreLabels: string[] | null;
  intervalDays: number | null;
  sortOrder: number;
  isArchived: boolean;
}

export interface WelfareCriterion {
  id: string;
  facilityId: string;
  protocolId: string;
  label: string;
  weight: number;
  sortOrder: number;
}

export function defineWelfareProtocol(
  sequelize: Sequelize,
): ModelOf<WelfareProtocol, "id" | "isArchived"> {
  return sequelize.define("welfareProtocol", {
    id: createIdColumn(),
    facilityId: createRequiredColumn(DataTypes.UUID),
    name: createRequiredColumn(DataTypes.TEXT),
    scaleMin: createRequiredColumn(DataTypes.INTEGER),
    scaleMax: createRequiredColumn(DataTypes.INTEGER),
    scoreDirection: createRequiredColumn(DataTypes.TEXT),
    scoreLabels: DataTypes.ARRAY(DataTypes.TEXT),
    intervalDays: DataTypes.INTEGER,
    sortOrder: createRequiredColumn(DataTypes.INTEGER),
    isArchived: createRequiredColumn(DataTypes.BOOLEAN, false),
  });
}

export function defineWelfareCriterion(sequelize: Sequelize): ModelOf<WelfareCriterion, "id"> {
  return sequelize.define(
    "welfareCriterion",
    {
      id: createIdColumn(),
      facilityId: createRequiredColumn(DataTypes.UUID),
      protocolId: createRequiredColumn(DataTypes.UUID),
      label: createRequiredColumn(DataTypes.TEXT),
      weight: createRequiredColumn(DataTypes.DOUBLE),
      sortOrder: createRequiredColumn(DataTypes.INTEGER),
    },
    { tableName: "welfare_criteria" },
  );
}
