import { randomUUID } from "node:crypto";

import type { Animal } from "../src/models/animal.js";
import type { ChecklistItem, ChecklistTemplate } from "../src/models/checklist-template.js";
import type { Enclosure } from "../src/models/enclosure.js";
import { PERMISSIONS } from "../src/models/enums.js";
import type { Facility } from "../src/models/facility.js";
import type { EnclosureParameter, Parameter } from "../src/models/parameter.js";
import type { User } from "../src/models/user.js";
import type { WelfareProtocol } from "../src/models/welfare-protocol.js";
import { toNameKey } from "../src/name-key.js";
import { hashPassword } from "../src/users/password.js";
import { database } from "./database.js";

const { models } = database;

function createUniqueName(prefix: string) {
  return `${prefix} ${randomUUID().slice(0, 8)}`;
}

async function resolveFacilityId(overrides: { facilityId?: string }) {
  return overrides.facilityId ?? (await createFacility()).id;
}

export async function createFacility(overrides: Partial<Facility> = {}) {
  const name = overrides.name ?? createUniqueName("Aquarium");
  const facility = await models.Facility.create({
    name,
    nameKey: toNameKey(name),
    timezone: "America/Los_Angeles",
    ...overrides,
  });
  await models.ChangeCounter.create({ facilityId: facility.id });
  return facility;
}

/** The user has every permission, and no password unless `password` is given. */
export async function createUser({
  password,
  ...overrides
}: Partial<User> & { password?: string } = {}) {
  return models.User.create({
    facilityId: await resolveFacilityId(overrides),
    username: createUniqueName("keeper").replace(" ", "-"),
    displayName: "Keeper",
    roles: ["Keeper"],
    permissions: [...PERMISSIONS],
    passwordHash: password === undefined ? null : await hashPassword(password),
    ...overrides,
  });
}

export async function createEnclosure(overrides: Partial<Enclosure> = {}) {
  return models.Enclosure.create({
    facilityId: await resolveFacilityId(overrides),
    name: createUniqueName("Tank"),
    type: "tank",
    sortOrder: 0,
    assignedUserIds: [],
    ...overrides,
  });
}

export async function createAnimal(overrides: Partial<Animal> = {}) {
  const facilityId = await resolveFacilityId(overrides);
  return models.Animal.create({
    facilityId,
    enclosureId: overrides.enclosureId ?? (await createEnclosure({ facilityId })).id,
    identifier: createUniqueName("Penguin"),
    taxon: "Spheniscus demersus",
    isGroup: false,
    count: 1,
    ...overrides,
  });
}

export async function createParameter(overrides: Partial<Parameter> = {}) {
  return models.Parameter.create({
    facilityId: await resolveFacilityId(overrides),
    name: "pH",
    unit: "",
    min: 7.8,
    max: 8.4,
    decimals: 2,
    sortOrder: 0,
    ...overrides,
  });
}

export async function createEnclosureParameter(overrides: Partial<EnclosureParameter> = {}) {
  const facilityId = await resolveFacilityId(overrides);
  return models.EnclosureParameter.create({
    facilityId,
    enclosureId: overrides.enclosureId ?? (await createEnclosure({ facilityId })).id,
    parameterId: overrides.parameterId ?? (await createParameter({ facilityId })).id,
    ...overrides,
  });
}

export async function createChecklistTemplate(overrides: Partial<ChecklistTemplate> = {}) {
  const facilityId = await resolveFacilityId(overrides);
  return models.ChecklistTemplate.create({
    facilityId,
    name: createUniqueName("Morning"),
    enclosureIds: overrides.enclosureIds ?? [(await createEnclosure({ facilityId })).id],
    sortOrder: 0,
    ...overrides,
  });
}

export async function createChecklistItem(overrides: Partial<ChecklistItem> = {}) {
  const facilityId = await resolveFacilityId(overrides);
  return models.ChecklistItem.create({
    facilityId,
    templateId: overrides.templateId ?? (await createChecklistTemplate({ facilityId })).id,
    label: "Pumps running",
    kind: "bool",
    required: true,
    sortOrder: 0,
    ...overrides,
  });
}

/** Creates one criterion per element of `weights`. */
export async function createWelfareProtocol({
  weights = [1, 1],
  ...overrides
}: Partial<WelfareProtocol> & { weights?: number[] } = {}) {
  const facilityId = await resolveFacilityId(overrides);
  const protocol = await models.WelfareProtocol.create({
    facilityId,
    name: createUniqueName("Protocol"),
    scaleMin: 1,
    scaleMax: 5,
    scoreDirection: "higherIsBetter",
    sortOrder: 0,
    ...overrides,
  });
  const criteria = await models.WelfareCriterion.bulkCreate(
    weights.map((weight, index) => ({
      facilityId,
      protocolId: protocol.id,
      label: `Criterion ${index + 1}`,
      weight,
      sortOrder: index,
    })),
  );
  return { protocol, criteria };
}
