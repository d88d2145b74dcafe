import { randomUUID } from "node:crypto";

import type { Transaction } from "sequelize";

import { AdminError } from "../admin-error.js";
import type { Database } from "../database/connect.js";
import { getFacilityByName } from "../facilities/manage-facilities.js";
import type { Models } from "../models/define-models.js";
import type { User } from "../models/user.js";
import { toNameKey } from "../name-key.js";
import { revokeUserTokens } from "../oauth/tokens.js";
import { hashPassword, verifyPassword } from "./password.js";

export async function listUsers(
  models: Models,
  facilityName: string,
): Promise<InstanceType<Models["User"]>[]> {
  const facility = await getFacilityByName(models, facilityName);
  return models.User.findAll({ where: { facilityId: facility.id }, order: ["username"] });
}

export async function getUserByName(
  models: Models,
  facilityName: string,
  username: string,
): Promise<User> {
  const facility = await getFacilityByName(models, facilityName);
  const user = await models.User.findOne({
    where: { facilityId: facility.id, username: toNameKey(username) },
  });
  if (user) return user;
  throw new AdminError(`Facility "${facility.name}" has no user "${username}". See list-users.`);
}

/** Revokes the user's tokens, authorization codes and password link. */
export async function revokeLogins(
  database: Database,
  userId: string,
  transaction?: Transaction,
): Promise<void> {
  await revokeUserTokens(database, userId, transaction);
  await database.models.PasswordLink.destroy({ where: { userId }, transaction });
}

/** Also revokes the user's logins, which may have been made with a leaked password. */
export async function replacePassword(
  database: Database,
  userId: string,
  passwordHash: string,
  transaction: Transaction,
): Promise<void> {
  await database.models.User.update({ passwordHash }, { where: { id: userId }, transaction });
  await revokeLogins(database, userId, transaction);
}

/** Setting the current password again changes nothing, so a provisioning script can be repeated. */
export async function setPassword(database: Database, user: User, password: string): Promise<void> {
  if (user.passwordHash && (await verifyPassword(user.passwordHash, password))) return;
  const passwordHash = await hashPassword(password);
  await database.sequelize.transaction((transaction) =>
    replacePassword(database, user.id, passwordHash, transaction),
  );
}

export async function setUserActive(
  database: Database,
  user: User,
  isActive: boolean,
): Promise<void> {
  const { sequelize, models } = database;
  await sequelize.transaction(async (transaction) => {
    // Updating the facility first waits for a running import, which holds that row's lock.
    await models.Facility.update(
      { referenceRevision: randomUUID() },
      { where: { id: user.facilityId }, transaction },
    );
    await models.User.update({ isActive }, { where: { id: user.id }, transaction });
    if (!isActive) await revokeLogins(database, user.id, transaction);
  });
}
