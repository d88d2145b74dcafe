import { randomUUID } from "node:crypto";
import { gzipSync } from "node:zlib";

import { describe, expect, test } from "vitest";

import { database } from "../../../test/database.js";
import { setUpFacility } from "../../../test/entries.js";
import { batchResponseSchema } from "../batch-schemas.js";

const { models } = database;

describe.each([
  ["checklist", "checklist.write"],
  ["reading", "water.write"],
  ["welfare", "welfare.write"],
  ["note", "note.write"],
] as const)("a %s entry", (kind, permission) => {
  test("reaches the feed unchanged, with its acknowledgement's receipt", async () => {
    const { buildEntry, postEntry, listChanges } = await setUpFacility();
    const entry = buildEntry(kind);

    const { status, body } = await postEntry(entry);

    expect(status).toBe(201);
    expect(await listChanges()).toMatchObject([
      { ...entry, sequence: 1, receivedAt: body.receivedAt },
    ]);
  });

  test("gets its first acknowledgement again after the permission is withdrawn", async () => {
    const { user, buildEntry, postEntry } = await setUpFacility();
    const entry = buildEntry(kind);
    const first = await postEntry(entry);
    await user.update({ permissions: ["field.access"] });

    const repeat = await postEntry(entry);

    expect([repeat.status, repeat.body]).toEqual([201, first.body]);
  });

  test("is forbidden without its write permission", async () => {
    const { user, buildEntry, postEntry } = await setUpFacility();
    const permissions = user.permissions.filter((name) => name !== permission);
    await user.update({ permissions });

    const response = await postEntry(buildEntry(kind));

    expect(response.status).toBe(403);
    expect(response.body.code).toBe("forbidden");
  });

  test("is forbidden under a colleague's token", async () => {
    const { app, facilityId, buildEntry, postEntry } = await setUpFacility();
    const colleague = await app.signIn({ facilityId });

    const response = await postEntry(buildEntry(kind), colleague.api);

    expect(response.body).toMatchObject({ status: 403, code: "forbidden" });
  });
});

describe("a repeated id", () => {
  test("failure scenario 8: 20 parallel posts store one assessment and get equal acknowledgements", async () => {
    const { facilityId, buildAssessment, postEntry } = await setUpFacility();
    const assessment = buildAssessment();

    const responses = await Promise.all(Array.from({ length: 20 }, () => postEntry(assessment)));

    expect(responses.map(({ status, body }) => [status, body])).toEqual(
      Array(20).fill([201, responses[0]?.body]),
    );
    expect(await models.WelfareAssessment.count({ where: { facilityId } })).toBe(1);
    expect(await models.WelfareScore.count({ where: { facilityId } })).toBe(2);
  });

  test("is refused with different content", async () => {
    const { buildReading, postEntry } = await setUpFacility();
    const reading = buildReading({ value: 8.1 });
    await postEntry(reading);

    const response = await postEntry({ ...reading, value: 8.2 });

    expect(response.body).toMatchObject({ status: 422, code: "id_reused" });
  });

  test("is refused for an entry of another kind", async () => {
    const { buildReading, buildNote, postEntry } = await setUpFacility();
    const reading = buildReading();
    await postEntry(reading);

    const response = await postEntry(buildNote({ id: reading.id }));

    expect(response.body.code).toBe("id_reused");
  });

  test("is recognized in upper case and with its time in another zone", async () => {
    const { buildReading, postEntry } = await setUpFacility();
    const reading = buildReading({ sampledAt: "2027-01-10T08:00:00.000Z" });
    const first = await postEntry(reading);

    const repeat = await postEntry({
      ...reading,
      id: reading.id.toUpperCase(),
      sampledAt: "2027-01-10T00:00:00-08:00",
    });

    expect(repeat.body).toEqual(first.body);
  });

  test("is stored once when one batch holds it twice", async () => {
    const { buildReading, postBatch, listChanges } = await setUpFacility();
    const reading = buildReading();

    const { body } = await postBatch([reading, reading]);

    expect(body.results[1]).toEqual(body.results[0]);
    expect(await listChanges()).toHaveLength(1);
  });
});

describe("a batch", () => {
  test("gives each entry the status of its own route, so that a bad one blocks no other", async () => {
    const { buildAnswer, buildReading, buildNote, buildAssessment, postBatch } =
      await setUpFacility();
    const invalidNote = buildNote({ text: "a\0b" });

    const { body } = await postBatch([
      buildAnswer({ value: true }),
      invalidNote,
      buildAnswer({ value: false }),
      "not an entry",
      buildReading(),
      buildAssessment(),
    ]);

    expect(batchResponseSchema.parse(body).results).toMatchObject([
      { status: 201, acknowledgement: { sequence: 1 } },
      { status: 422, id: invalidNote.id },
      { status: 409 },
      { status: 422, id: null },
      { status: 201, acknowledgement: { sequence: 2 } },
      { status: 201, acknowledgement: { sequence: 3 } },
    ]);
  });

  test("stores 1,000 gzipped readings", async () => {
    const { api, facilityId, buildReading } = await setUpFacility();
    const entries = Array.from({ length: 1000 }, () => buildReading());

    await api
      .post("/entries/batch")
      .set({ "Content-Type": "application/json", "Content-Encoding": "gzip" })
      .serialize((body) => body)
      .send(gzipSync(JSON.stringify({ entries })))
      .expect(200);

    expect(await models.WaterReading.count({ where: { facilityId } })).toBe(1000);
  });

  test("is refused whole with 1,001 entries", async () => {
    const { buildReading, postBatch, listChanges } = await setUpFacility();

    const response = await postBatch(Array.from({ length: 1001 }, () => buildReading()));

    expect(response.body.detail).toBe("entries: must have at most 1000 elements, but has 1001");
    expect(await listChanges()).toEqual([]);
  });

  test("stores nothing when the write to the change log fails", async () => {
    const { facilityId, buildReading, postBatch } = await setUpFacility();
    const conflictingRow = { facilityId, sequence: "1", id: randomUUID(), parentId: null };
    await models.Change.create({ ...conflictingRow, receivedAt: new Date(), payload: "{}" });

    const response = await postBatch([buildReading()]);

    expect(response.body).toMatchObject({ status: 500, code: "internal_error" });
    expect(await models.WaterReading.count({ where: { facilityId } })).toBe(0);
    expect(await models.ChangeCounter.findByPk(facilityId)).toMatchObject({ lastSequence: "0" });
  });
});

test("a route refuses an entry of another kind", async () => {
  const { api, buildNote } = await setUpFacility();

  const response = await api.post("/water-readings").send(buildNote());

  expect(response.body).toMatchObject({ status: 422, errors: [{ field: "kind" }] });
});

describe("a batch that names a predecessor", () => {
  test("is stored after it", async () => {
    const { api, buildReading, postEntry, listChanges } = await setUpFacility();
    const [first, second] = [buildReading(), buildReading()];
    await postEntry(first);

    await api.post("/entries/batch").send({ entries: [second], predecessorId: first.id });

    expect(await listChanges()).toMatchObject([first, second]);
  });

  test("is refused as a whole while the predecessor is not stored", async () => {
    const { api, buildReading, listChanges } = await setUpFacility();
    const [first, second] = [buildReading(), buildReading()];

    const response = await api
      .post("/entries/batch")
      .send({ entries: [second], predecessorId: first.id });

    expect(response.body).toMatchObject({ status: 409, code: "predecessor_missing" });
    expect(await listChanges()).toEqual([]);
  });
});
