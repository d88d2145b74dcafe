import { describe, expect, test } from "vitest";

import { database } from "../../test/database.js";
import { buildCorrection, setUpFacility } from "../../test/entries.js";
import { setUpOAuthClient } from "../../test/oauth.js";
import { authenticatedRoutes } from "../../test/routes.js";

// The media and export routes have the same tests beside their routers.

/** `otherFacility` has one stored entry of each kind. `ownFacility` makes the requests. */
async function setUpFacilities() {
  const [ownFacility, otherFacility] = [await setUpFacility(), await setUpFacility()];
  const otherReading = otherFacility.buildReading();
  await otherFacility.postBatch([
    otherReading,
    otherFacility.buildAnswer(),
    otherFacility.buildAssessment(),
    otherFacility.buildNote(),
  ]);
  return { ownFacility, otherFacility, otherReading };
}

describe("another facility's token reads nothing", () => {
  test("from /reference", async () => {
    const { ownFacility, otherFacility } = await setUpFacilities();
    const { user, enclosure, animal, parameter, template, item, protocol, criteria } =
      otherFacility;
    const records = [user, enclosure, animal, parameter, template, item, protocol, ...criteria];

    const { text } = await ownFacility.api.get("/reference").expect(200);

    expect(records.filter(({ id }) => text.includes(id))).toEqual([]);
  });

  test("from /changes", async () => {
    const { ownFacility } = await setUpFacilities();

    expect(await ownFacility.listChanges()).toEqual([]);
  });

  test("from /changes with that facility's cursor", async () => {
    const { ownFacility, otherFacility } = await setUpFacilities();
    const { cursor } = (await otherFacility.api.get("/changes?limit=1")).body;

    expect((await ownFacility.api.get("/changes").query({ cursor })).status).toBe(410);
  });

  test("from /history", async () => {
    const { ownFacility, otherFacility } = await setUpFacilities();

    const { body } = await ownFacility.api
      .get("/history")
      .query({ enclosureIds: otherFacility.enclosure.id });

    expect(body).toEqual({ changes: [], nextCursor: null });
  });

  test("from /history with a cursor that names that facility's entry", async () => {
    const { ownFacility, otherReading } = await setUpFacilities();
    const query = { enclosureIds: ownFacility.enclosure.id, cursor: `${otherReading.id}:1` };

    const { body } = await ownFacility.api.get("/history").query(query);

    expect(body.changes).toEqual([]);
  });

  test("from a checklist conflict", async () => {
    const { ownFacility, otherFacility } = await setUpFacilities();

    const { body } = await ownFacility.postEntry(
      otherFacility.buildAnswer({ userId: ownFacility.user.id, value: false }),
    );

    expect(body.code).toBe("unknown_reference");
    expect(body).not.toHaveProperty("current");
  });

  test("from reusing an entry's id", async () => {
    const { ownFacility, otherReading } = await setUpFacilities();

    const response = await ownFacility.postEntry(ownFacility.buildReading({ id: otherReading.id }));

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
    const { ownFacility, otherFacility } = await setUpFacilities();
    const entry = {
      ...ownFacility.buildEntry(kind),
      [field]: Reflect.get(otherFacility.buildEntry(kind), field),
    };

    const problems = [
      (await ownFacility.postEntry(entry)).body,
      (await ownFacility.postBatch([entry])).body.results[0].problem,
    ];

    expect(problems).toMatchObject(
      Array(2).fill({ code: "unknown_reference", errors: [{ field }] }),
    );
    expect(await ownFacility.listChanges()).toEqual([]);
    expect(await otherFacility.listChanges()).toHaveLength(4);
  });

  test("by posting an entry under that facility's user", async () => {
    const { ownFacility, otherFacility } = await setUpFacilities();

    expect((await ownFacility.postEntry(otherFacility.buildReading())).status).toBe(403);
  });

  test("by voiding that facility's reading", async () => {
    const { ownFacility, otherFacility, otherReading } = await setUpFacilities();
    const getOtherHistory = async () =>
      (await otherFacility.api.get("/history").query({ enclosureIds: otherFacility.enclosure.id }))
        .body;
    const historyBefore = await getOtherHistory();

    await ownFacility.postEntry(
      buildCorrection(ownFacility.buildReading({ id: otherReading.id }), { isVoid: true }),
    );

    expect(await getOtherHistory()).toEqual(historyBefore);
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
