import { describe, expect, test } from "vitest";

import { database } from "../../test/database.js";
import { buildCorrection, setUpFacility } from "../../test/entries.js";
import { setUpOAuthClient } from "../../test/oauth.js";
import { authenticatedRoutes } from "../../test/routes.js";

// The media and export routes have the same tests beside their routers.

/** `theirs` has one stored entry of each kind. `ours` makes the requests. */
async function setUpFacilities() {
  const [ours, theirs] = [await setUpFacility(), await setUpFacility()];
  const theirReading = theirs.buildReading();
  await theirs.postBatch([
    theirReading,
    theirs.buildAnswer(),
    theirs.buildAssessment(),
    theirs.buildNote(),
  ]);
  return { ours, theirs, theirReading };
}

describe("another facility's token reads nothing", () => {
  test("from /reference", async () => {
    const { ours, theirs } = await setUpFacilities();
    const { user, enclosure, animal, parameter, template, item, protocol, criteria } = theirs;
    const records = [user, enclosure, animal, parameter, template, item, protocol, ...criteria];

    const { text } = await ours.api.get("/reference").expect(200);

    expect(records.filter(({ id }) => text.includes(id))).toEqual([]);
  });

  test("from /changes", async () => {
    const { ours } = await setUpFacilities();

    expect(await ours.listChanges()).toEqual([]);
  });

  test("from /changes with that facility's cursor", async () => {
    const { ours, theirs } = await setUpFacilities();
    const { cursor } = (await theirs.api.get("/changes?limit=1")).body;

    expect((await ours.api.get("/changes").query({ cursor })).status).toBe(410);
  });

  test("from /history", async () => {
    const { ours, theirs } = await setUpFacilities();

    const { body } = await ours.api.get("/history").query({ enclosureIds: theirs.enclosure.id });

    expect(body).toEqual({ changes: [], nextCursor: null });
  });

  test("from a checklist conflict", async () => {
    const { ours, theirs } = await setUpFacilities();

    const { body } = await ours.postEntry(
      theirs.buildAnswer({ userId: ours.user.id, value: false }),
    );

    expect(body.code).toBe("unknown_reference");
    expect(body).not.toHaveProperty("current");
  });

  test("from reusing an entry's id", async () => {
    const { ours, theirReading } = await setUpFacilities();

    const response = await ours.postEntry(ours.buildReading({ id: theirReading.id }));

    expect(response.status).toBe(201);
  });
});

describe("another facility's token writes nothing", () => {
  test.each([
    ["checklist", "enclosureId"],
    ["checklist", "itemId"],
    ["reading", "enclosureId"],
    ["reading", "parameterId"],
    ["welfare", "protocolId"],
    ["welfare", "animalIds"],
    ["note", "enclosureId"],
  ] as const)("through a %s entry's %s, alone or in a batch", async (kind, field) => {
    const { ours, theirs } = await setUpFacilities();
    const entry = {
      ...ours.buildEntry(kind),
      [field]: Reflect.get(theirs.buildEntry(kind), field),
    };

    const problems = [
      (await ours.postEntry(entry)).body,
      (await ours.postBatch([entry])).body.results[0].problem,
    ];

    expect(problems).toMatchObject(
      Array(2).fill({ code: "unknown_reference", errors: [{ field }] }),
    );
    expect(await ours.listChanges()).toEqual([]);
    expect(await theirs.listChanges()).toHaveLength(4);
  });

  test("by posting an entry under that facility's user", async () => {
    const { ours, theirs } = await setUpFacilities();

    expect((await ours.postEntry(theirs.buildReading())).status).toBe(403);
  });

  test("by voiding that facility's reading", async () => {
    const { ours, theirs, theirReading } = await setUpFacilities();
    const getTheirHistory = async () =>
      (await theirs.api.get("/history").query({ enclosureIds: theirs.enclosure.id })).body;
    const historyBefore = await getTheirHistory();

    await ours.postEntry(
      buildCorrection(ours.buildReading({ id: theirReading.id }), { isVoid: true }),
    );

    expect(await getTheirHistory()).toEqual(historyBefore);
  });
});

test("credentials do not sign in to another facility", async () => {
  const { user, submitForm } = await setUpOAuthClient();
  const { facilityId } = await setUpFacility();

  await submitForm({}, { facility_id: facilityId }).expect(400);

  expect(await database.models.AuthorizationCode.count({ where: { userId: user.id } })).toBe(0);
});

// A new route fails this test. Write its isolation test, then add it to the list.
test("the isolation tests cover every route that takes a token", () => {
  expect(authenticatedRoutes.map((route) => route.title).sort()).toEqual([
    "GET /changes",
    "GET /exports/{kind}",
    "GET /history",
    "GET /media/{id}",
    "GET /reference",
    "POST /checklist-entries",
    "POST /enclosure-notes",
    "POST /entries/batch",
    "POST /media",
    "POST /water-readings",
    "POST /welfare-assessments",
  ]);
});
