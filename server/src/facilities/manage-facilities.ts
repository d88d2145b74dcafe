import { Transaction } from "sequelize";

import { AdminError } from "../admin-error.js";
import type { Models } from "../models/define-models.js";
import type { Facility } from "../models/facility.js";
import { toNameKey } from "../name-key.js";

/** In a transaction, the row stays locked against other changes to the configuration. */
export function findFacilityByName(
  models: Models,
  name: string,
  transaction?: Transaction,
): Promise<Facility | null> {
  // NO KEY UPDATE lets entries, which hold a foreign key to the row, be written meanwhile.
  const lock = transaction && Transaction.LOCK.NO_KEY_UPDATE;
  return models.Facility.findOne({ where: { nameKey: toNameKey(name) }, lock, transaction });
}

export async function getFacilityByName(
  models: Models,
  name: string,
  transaction?: Transaction,
): Promise<Facility> {
  const facility = await findFacilityByName(models, name, transaction);
  if (facility) return facility;
  throw new AdminError(`Facility "${name}" does not exist. Create it with create-facility.`);
}

export async function createFacility(
  models: Models,
  { name, timezone }: Pick<Facility, "name" | "timezone">,
  transaction: Transaction,
): Promise<Facility> {
  const existing = await findFacilityByName(models, name, transaction);
  if (existing) throw new AdminError(`Facility "${existing.name}" already exists.`);
  const facility = await models.Facility.create(
    { name, nameKey: toNameKey(name), timezone },
    { transaction },
  );
  await models.ChangeCounter.create({ facilityId: facility.id }, { transaction });
  return facility;
}
