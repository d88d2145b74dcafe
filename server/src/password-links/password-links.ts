import { Op } from "sequelize";

import type { Database } from "../database/connect.js";
import { DAY_MS } from "../durations.js";
import type { User } from "../models/user.js";
import { generateToken, hashToken } from "../oauth/tokens.js";
import { replacePassword } from "../users/manage-users.js";
import { hashPassword } from "../users/password.js";

export const PASSWORD_LINK_PATH = "/set-password";
export const PASSWORD_LINK_LIFETIME_DAYS = 7;

export async function issuePasswordLink(
  { models }: Database,
  publicUrl: string,
  userId: string,
): Promise<string> {
  const token = generateToken();
  const expiresAt = new Date(Date.now() + PASSWORD_LINK_LIFETIME_DAYS * DAY_MS);
  await models.PasswordLink.upsert({ userId, tokenHash: hashToken(token), expiresAt });
  return `${publicUrl}${PASSWORD_LINK_PATH}?token=${token}`;
}

/** The users who cannot sign in until they get a link: active, with no password and no valid link. */
export async function filterUsersNeedingLink({ models }: Database, users: User[]): Promise<User[]> {
  const candidates = users.filter((user) => user.isActive && user.passwordHash === null);
  const links = await models.PasswordLink.findAll({
    where: { userId: candidates.map((user) => user.id), expiresAt: { [Op.gt]: new Date() } },
  });
  const linkedUserIds = new Set(links.map((link) => link.userId));
  return candidates.filter((user) => !linkedUserIds.has(user.id));
}

/** Does not consume the link, because mail scanners open links before the recipient does. */
export async function findLinkUser({ models }: Database, token: string): Promise<User | null> {
  const link = await models.PasswordLink.findOne({
    where: { tokenHash: hashToken(token), expiresAt: { [Op.gt]: new Date() } },
  });
  return link && models.User.findOne({ where: { id: link.userId, isActive: true } });
}

/** Returns false if another request has used the link first. */
export async function redeemPasswordLink(
  database: Database,
  { userId, token, password }: { userId: string; token: string; password: string },
): Promise<boolean> {
  const passwordHash = await hashPassword(password);
  return database.sequelize.transaction(async (transaction) => {
    const deletedCount = await database.models.PasswordLink.destroy({
      where: { userId, tokenHash: hashToken(token) },
      transaction,
    });
    if (deletedCount > 0) await replacePassword(database, userId, passwordHash, transaction);
    return deletedCount > 0;
  });
}

export async function deleteExpiredPasswordLinks({ models }: Database): Promise<void> {
  await models.PasswordLink.destroy({ where: { expiresAt: { [Op.lt]: new Date() } } });
}
