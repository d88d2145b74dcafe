import { DataTypes, type Sequelize } from "sequelize";

import { createIdColumn, createRequiredColumn, type ModelOf } from "./columns.js";
import type { Permission } from "./enums.js";

export interface User {
  id: string;
  facilityId: string;
  /** Stored as `toNameKey(username)`. */
  username: string;
  displayName: string;
  roles: string[];
  permissions: Permission[];
  /** Null until the user sets a password. */
  passwordHash: string | null;
  isActive: boolean;
}

export function defineUser(sequelize: Sequelize): ModelOf<User, "id" | "isActive"> {
  return sequelize.define("user", {
    id: createIdColumn(),
    facilityId: createRequiredColumn(DataTypes.UUID),
    username: createRequiredColumn(DataTypes.TEXT),
    displayName: createRequiredColumn(DataTypes.TEXT),
    roles: createRequiredColumn(DataTypes.ARRAY(DataTypes.TEXT)),
    permissions: createRequiredColumn(DataTypes.ARRAY(DataTypes.TEXT)),
    passwordHash: DataTypes.TEXT,
    isActive: createRequiredColumn(DataTypes.BOOLEAN, true),
  });
}
