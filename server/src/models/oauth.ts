import { DataTypes, type Sequelize } from "sequelize";

import { createIdColumn, createRequiredColumn, type ModelOf } from "./columns.js";

export interface AuthorizationCode {
  codeHash: string;
  userId: string;
  redirectUri: string;
  codeChallenge: string;
  expiresAt: Date;
}

/** One sign-in on one device. It outlives the token pairs that each refresh replaces. */
export interface Login {
  id: string;
  userId: string;
  isRevoked: boolean;
}

export interface TokenPair {
  id: string;
  loginId: string;
  /** The pair whose refresh token produced this one. */
  predecessorId: string | null;
  accessTokenHash: string;
  accessTokenExpiresAt: Date;
  refreshTokenHash: string;
  refreshTokenExpiresAt: Date;
}

export function defineAuthorizationCode(sequelize: Sequelize): ModelOf<AuthorizationCode> {
  return sequelize.define("authorizationCode", {
    codeHash: { type: DataTypes.TEXT, primaryKey: true },
    userId: createRequiredColumn(DataTypes.UUID),
    redirectUri: createRequiredColumn(DataTypes.TEXT),
    codeChallenge: createRequiredColumn(DataTypes.TEXT),
    expiresAt: createRequiredColumn(DataTypes.DATE),
  });
}

export function defineLogin(sequelize: Sequelize): ModelOf<Login, "id" | "isRevoked"> {
  return sequelize.define("login", {
    id: createIdColumn(),
    userId: createRequiredColumn(DataTypes.UUID),
    isRevoked: createRequiredColumn(DataTypes.BOOLEAN, false),
  });
}

export function defineTokenPair(sequelize: Sequelize): ModelOf<TokenPair, "id"> {
  return sequelize.define("tokenPair", {
    id: createIdColumn(),
    loginId: createRequiredColumn(DataTypes.UUID),
    predecessorId: DataTypes.UUID,
    accessTokenHash: createRequiredColumn(DataTypes.TEXT),
    accessTokenExpiresAt: createRequiredColumn(DataTypes.DATE),
    refreshTokenHash: createRequiredColumn(DataTypes.TEXT),
    refreshTokenExpiresAt: createRequiredColumn(DataTypes.DATE),
  });
}
