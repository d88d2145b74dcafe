import { randomUUID } from "node:crypto";

import { expect, test } from "vitest";

import { database } from "../../../test/database.js";
import { setUpFacility } from "../../../test/entries.js";
import {
  createEnclosure,
  createEnclosureParameter,
  createParameter,
  createUser,
} from "../../../test/factories.js";

test("has the user and every kind of definition, also archived ones", async () => {
  const { api, user, facilityId, enclosure, animal, parameter, item, criteria } =
    await setUpFacility();
  await item.update({ isArchived: true, expectedValue: true });

  const { body } = await api.get("/reference");

  expect(body).toMatchObject({
    facility: { id: facilityId, timezone: "America/Los_Angeles" },
    user: { id: user.id, permissions: user.permissions },
    enclosures: [{ id: enclosure.id, parameters: [] }],
    animals: [{ id: animal.id, commonName: null }],
    parameters: [{ id: parameter.id, min: 7.8, max: 8.4 }],
    templates: [{ items: [{ id: item.id, isArchived: true, expectedValue: true }] }],
    protocols: [{ criteria: criteria.map(({ id }) => ({ id, weight: 1 })) }],
  });
});

test("has only the id and display name of a colleague", async () => {
  const { api, facilityId } = await setUpFacility();
  const colleague = await createUser({
    facilityId,
    displayName: "Aquarist",
    password: "a password",
  });

  const { body } = await api.get("/reference");

  expect(body.colleagues[0]).toEqual({ id: colleague.id, displayName: "Aquarist" });
});

test("omits the user's password hash", async () => {
  const { api, user } = await setUpFacility();
  await user.update({ passwordHash: "stored-hash" });

  const { text } = await api.get("/reference").expect(200);

  expect(text).not.toContain("stored-hash");
});

test("lists enclosures in walking order", async () => {
  const { api, facilityId, enclosure } = await setUpFacility();
  const last = await createEnclosure({ facilityId, sortOrder: 10 });
  const middle = await createEnclosure({ facilityId, sortOrder: 2 });

  const { body } = await api.get("/reference");

  expect(body.enclosures).toMatchObject([{ id: enclosure.id }, { id: middle.id }, { id: last.id }]);
});

test("gives an enclosure's own range, or the default range if it sets no bound", async () => {
  const { api, facilityId, enclosure, parameter } = await setUpFacility();
  const scope = { facilityId, enclosureId: enclosure.id };
  const second = await createParameter({ facilityId, min: 1, max: 10, sortOrder: 1 });
  await createEnclosureParameter({ ...scope, parameterId: second.id, max: 25 });
  await createEnclosureParameter({ ...scope, parameterId: parameter.id, intervalDays: 7 });

  const { body } = await api.get("/reference");

  expect(body.enclosures[0].parameters).toEqual([
    { parameterId: parameter.id, min: 7.8, max: 8.4, intervalDays: 7 },
    { parameterId: second.id, min: null, max: 25, intervalDays: null },
  ]);
});

async function setUpRevision() {
  const facility = await setUpFacility();
  const since = (await facility.api.get("/reference")).body.revision;
  return {
    ...facility,
    getStatus: async (api = facility.api) => (await api.get("/reference").query({ since })).status,
  };
}

test("answers 204 for the current revision", async () => {
  const { getStatus } = await setUpRevision();

  expect(await getStatus()).toBe(204);
});

test("answers 200 after the configuration changes", async () => {
  const { facilityId, getStatus } = await setUpRevision();

  await database.models.Facility.update(
    { referenceRevision: randomUUID() },
    { where: { id: facilityId } },
  );

  expect(await getStatus()).toBe(200);
});

test("answers 200 after the user's permissions change", async () => {
  const { user, getStatus } = await setUpRevision();

  await user.update({ permissions: ["field.access"] });

  expect(await getStatus()).toBe(200);
});

test("answers 200 for another user's revision", async () => {
  const { app, facilityId, getStatus } = await setUpRevision();
  const colleague = await app.signIn({ facilityId });

  expect(await getStatus(colleague.api)).toBe(200);
});
