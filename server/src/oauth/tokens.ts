import { createHash, randomBytes } from "node:crypto";

import { Op, type Transaction } from "sequelize";

import type { Database } from "../database/connect.js";
import { selectRows } from "../database/queries.js";
import type { Permission } from "../models/enums.js";
import type { TokenPair } from "../models/oauth.js";

export interface IssuedTokens {
  accessToken: string;
  accessTokenExpiresAt: Date;
  refreshToken: string;
  refreshTokenExpiresAt: Date;
}

export interface AccessTokenRow {
  userId: string;
  facilityId: string;
  permissions: Permission[];
  isActive: boolean;
  isRevoked: boolean;
  expiresAt: Date;
}

export function generateToken(): string {
  return randomBytes(32).toString("base64url");
}

/** Tokens have 256 random bits, so a fast hash without a salt is enough. */
export function hashToken(token: string): string {
  return createHash("sha256").update(token).digest("hex");
}

function toTokenColumns(tokens: IssuedTokens): Omit<TokenPair, "id" | "loginId" | "predecessorId"> {
  return {
    accessTokenHash: hashToken(tokens.accessToken),
    accessTokenExpiresAt: tokens.accessTokenExpiresAt,
    refreshTokenHash: hashToken(tokens.refreshToken),
    refreshTokenExpiresAt: tokens.refreshTokenExpiresAt,
  };
}

/** Reads the user on every call, so that a changed permission applies to the next request. */
export async function findAccessToken(
  database: Database,
  accessToken: string,
): Promise<AccessTokenRow | undefined> {
  // OFFSET 0 fixes the join order. Choosing one takes PostgreSQL longer than the three lookups.
  const rows = await selectRows<AccessTokenRow>(
    database,
    `SELECT users.id AS "userId", facility_id AS "facilityId", permissions,
       is_active AS "isActive", is_revoked AS "isRevoked", access_token_expires_at AS "expiresAt"
     FROM token_pairs,
       LATERAL (SELECT * FROM logins WHERE id = login_id OFFSET 0) AS logins,
       LATERAL (SELECT * FROM users WHERE id = user_id OFFSET 0) AS users
     WHERE access_token_hash = $hash`,
    { hash: hashToken(accessToken) },
  );
  return rows[0];
}

export async function createLogin(
  { sequelize, models }: Database,
  userId: string,
  tokens: IssuedTokens,
): Promise<void> {
  await sequelize.transaction(async (transaction) => {
    const login = await models.Login.create({ userId }, { transaction });
    await models.TokenPair.create(
      { loginId: login.id, ...toTokenColumns(tokens) },
      { transaction },
    );
  });
}

export async function addSuccessorPair(
  { models }: Database,
  { id: predecessorId, loginId }: TokenPair,
  tokens: IssuedTokens,
): Promise<void> {
  await models.TokenPair.create({ loginId, predecessorId, ...toTokenColumns(tokens) });
}

/**
 * Deletes the login's pairs except `usedPair` and its successors. `usedPair` stays valid until a
 * successor is used, so a client that lost the response to a refresh can repeat the request.
 */
export async function deleteSupersededPairs(
  { sequelize }: Database,
  usedPair: TokenPair,
): Promise<void> {
  await sequelize.query(
    `DELETE FROM token_pairs
     WHERE login_id = $loginId AND id <> $id AND predecessor_id IS DISTINCT FROM $id
       AND EXISTS (SELECT FROM token_pairs WHERE id = $id)`,
    { bind: { id: usedPair.id, loginId: usedPair.loginId } },
  );
}

/** Revokes the login of an access token or a refresh token. An unknown token is ignored. */
export async function revokeLogin({ models }: Database, token: string): Promise<void> {
  const hash = hashToken(token);
  const pair = await models.TokenPair.findOne({
    where: { [Op.or]: [{ accessTokenHash: hash }, { refreshTokenHash: hash }] },
  });
  if (pair) await models.Login.update({ isRevoked: true }, { where: { id: pair.loginId } });
}

/** Keeps the rows, so that a deactivated user's device is still told why it was signed out. */
export async function revokeUserTokens(
  { models }: Database,
  userId: string,
  transaction?: Transaction,
): Promise<void> {
  await models.Login.update({ isRevoked: true }, { where: { userId }, transaction });
  await models.AuthorizationCode.destroy({ where: { userId }, transaction });
}

/** Also deletes expired authorization codes and sign-in attempt counters. */
export async function deleteExpiredTokens({ sequelize, models }: Database): Promise<void> {
  const isPast = { [Op.lt]: new Date() };
  await models.AuthorizationCode.destroy({ where: { expiresAt: isPast } });
  await models.TokenPair.destroy({ where: { refreshTokenExpiresAt: isPast } });
  await sequelize.query(
    "DELETE FROM logins WHERE NOT EXISTS (SELECT FROM token_pairs WHERE login_id = logins.id)",
  );
  await sequelize.query("DELETE FROM rate_limits WHERE expire < $1", { bind: [Date.now()] });
}
