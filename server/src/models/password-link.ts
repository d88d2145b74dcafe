import { DataTypes, type Sequelize } from "sequelize";

import { createRequiredColumn, type ModelOf } from "./columns.js";

/** A user has at most one, so a new link invalidates the previous one. */
export interface PasswordLink {
  userId: string;
  tokenHash: string;
  expiresAt: Date;
}

export function definePasswordLink(sequelize: Sequelize): ModelOf<PasswordLink> {
  return sequelize.define("passwordLink", {
    userId: { type: DataTypes.UUID, primaryKey: true },
    tokenHash: createRequiredColumn(DataTypes.TEXT),
    expiresAt: createRequiredColumn(DataTypes.DATE),
  });
}
