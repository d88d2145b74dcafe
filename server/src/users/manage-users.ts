import { randomUUID } from "node:crypto";

import { AdminError } from "../admin-error.js";
import type { Database } from "../database/connect.js";
import { getFacilityByName } from "../facilities/manage-facilities.js";
import type { Models } from "../models/define-models.js";
import type { User } from "../models/user.js";
import { toNameKey } from "../name-key.js";

export async function listUsers(models: Models, facilityName: string): Promise<User[]> {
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

export async function setUserActive(
  { sequelize, models }: Database,
  user: User,
  isActive: boolean,
): Promise<void> {
  await sequelize.transaction(async (transaction) => {
    // Updating the facility first waits for a running import, which holds that row's lock.
    await models.Facility.update(
      { referenceRevision: randomUUID() },
      { where: { id: user.facilityId }, transaction },
    );
    await models.User.update({ isActive }, { where: { id: user.id }, transaction });
  });
}
