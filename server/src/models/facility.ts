import { DataTypes, type Sequelize } from "sequelize";

import { createIdColumn, createRequiredColumn, type ModelOf } from "./columns.js";

export interface Facility {
  id: string;
  name: string;
  /** `toNameKey(name)`, by which the sign-in screen finds the facility. */
  nameKey: string;
  timezone: string;
  /** Replaced on every change to reference data. Random, so that it never repeats after a restore. */
  referenceRevision: string;
}

/** A row apart from the facility's, so that locking it does not block foreign key checks. */
export interface ChangeCounter {
  facilityId: string;
  /** A BIGINT, which the driver returns as a string. */
  lastSequence: string;
}

export function defineFacility(
  sequelize: Sequelize,
): ModelOf<Facility, "id" | "referenceRevision"> {
  return sequelize.define("facility", {
    id: createIdColumn(),
    name: createRequiredColumn(DataTypes.TEXT),
    nameKey: createRequiredColumn(DataTypes.TEXT),
    timezone: createRequiredColumn(DataTypes.TEXT),
    referenceRevision: createRequiredColumn(DataTypes.UUID, DataTypes.UUIDV4),
  });
}

export function defineChangeCounter(sequelize: Sequelize): ModelOf<ChangeCounter, "lastSequence"> {
  return sequelize.define("changeCounter", {
    facilityId: { type: DataTypes.UUID, primaryKey: true },
    lastSequence: createRequiredColumn(DataTypes.BIGINT, 0),
  });
}
