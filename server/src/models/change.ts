import { DataTypes, type Sequelize } from "sequelize";

import { createRequiredColumn, type ModelOf } from "./columns.js";

/** A row of the append-only log that the feed reads. Sequences have no gaps within a facility. */
export interface ChangeRecord {
  facilityId: string;
  /** A BIGINT, which the driver returns as a string. */
  sequence: string;
  id: string;
  /** A correction's root, or an attachment's entry. */
  parentId: string | null;
  receivedAt: Date;
  /** The `Change` as JSON. Readers send it without parsing it. */
  payload: string;
}

export function defineChange(sequelize: Sequelize): ModelOf<ChangeRecord> {
  return sequelize.define("change", {
    facilityId: { type: DataTypes.UUID, primaryKey: true },
    sequence: { type: DataTypes.BIGINT, primaryKey: true },
    id: { type: DataTypes.UUID, primaryKey: true },
    parentId: DataTypes.UUID,
    receivedAt: createRequiredColumn(DataTypes.DATE),
    payload: createRequiredColumn(DataTypes.TEXT),
  });
}
