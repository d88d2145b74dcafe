import { randomUUID } from "node:crypto";

import { describe, expect, test } from "vitest";

import { database } from "../../../test/database.js";
import { buildCorrection, getInstantDaysAgo, setUpFacility } from "../../../test/entries.js";
import { createAnimal, createEnclosure, createParameter } from "../../../test/factories.js";
import { buildChangeLogWrites, lockChangeLog } from "../../changes/change-log.js";
import { executeWrites } from "../../database/queries.js";
import { historySchema } from "../schemas.js";

function listIds(entries: { id: string }[]) {
  return entries.map(({ id }) => id);
}

async function setUpHistory() {
  const facility = await setUpFacility();

  /** One reading per day, the newest first. */
  function buildDailyReadings(length: number) {
    return Array.from({ length }, (_, index) =>
      facility.buildReading({ sampledAt: getInstantDaysAgo(index + 1).toISOString() }),
    );
  }

  async function getPage(query = {}) {
    const response = await facility.api
      .get("/history")
      .query({ enclosureIds: facility.enclosure.id, ...query })
      .expect(200);
    return historySchema.parse(response.body);
  }

  async function listHistoryIds(enclosureIds = [facility.enclosure.id]) {
    return listIds((await getPage({ enclosureIds })).changes);
  }

  return { ...facility, buildDailyReadings, getPage, listHistoryIds };
}

test("has the 30 readings of each parameter that were sampled last", async () => {
  const { facilityId, buildReading, buildDailyReadings, postBatch, listHistoryIds } =
    await setUpHistory();
  const readings = buildDailyReadings(32);
  const rareReading = buildReading({
    parameterId: (await createParameter({ facilityId })).id,
    sampledAt: getInstantDaysAgo(400).toISOString(),
  });
  await postBatch([...readings, rareReading]);

  expect(await listHistoryIds()).toEqual(listIds([...readings.slice(0, 30), rareReading]));
});

test("counts a correction chain as one reading, and returns all of it", async () => {
  const { buildReading, buildDailyReadings, postBatch, listHistoryIds } = await setUpHistory();
  const original = buildReading();
  const entries = [
    ...buildDailyReadings(29),
    original,
    buildCorrection(original),
    buildCorrection(original),
  ];
  await postBatch(entries);

  expect(await listHistoryIds()).toEqual(listIds(entries));
});

test("does not count a voided reading", async () => {
  const { buildReading, buildDailyReadings, postBatch, listHistoryIds } = await setUpHistory();
  const readings = buildDailyReadings(30);
  const voided = buildReading();
  await postBatch([...readings, voided, buildCorrection(voided, { isVoid: true })]);

  expect(await listHistoryIds()).toEqual(listIds(readings));
});

test("ranks a reading that is dated in the future by its receipt time", async () => {
  const { buildReading, buildDailyReadings, storeEntries, postBatch, listHistoryIds } =
    await setUpHistory();
  await storeEntries([buildReading({ sampledAt: "2099-01-01T00:00:00Z" })], getInstantDaysAgo(40));
  const readings = buildDailyReadings(30);
  await postBatch(readings);

  expect(await listHistoryIds()).toEqual(listIds(readings));
});

test("has the last 5 assessments of each animal", async () => {
  const { facilityId, enclosure, buildAssessment, postBatch, listHistoryIds } =
    await setUpHistory();
  const assessments = [1, 2, 3, 4, 5, 6].map((dayCount) =>
    buildAssessment({ assessedAt: getInstantDaysAgo(dayCount).toISOString() }),
  );
  const otherAnimal = await createAnimal({ facilityId, enclosureId: enclosure.id });
  const oldAssessment = buildAssessment({
    animalIds: [otherAnimal.id],
    assessedAt: getInstantDaysAgo(400).toISOString(),
  });
  await postBatch([...assessments, oldAssessment]);

  expect(await listHistoryIds()).toEqual(listIds([...assessments.slice(0, 5), oldAssessment]));
});

test("follows an animal to its new enclosure", async () => {
  const { facilityId, animal, buildAssessment, postEntry, listHistoryIds } = await setUpHistory();
  const assessment = buildAssessment();
  await postEntry(assessment);
  const newEnclosure = await createEnclosure({ facilityId });

  await animal.update({ enclosureId: newEnclosure.id });

  expect(await listHistoryIds([newEnclosure.id])).toEqual([assessment.id]);
});

test("has 30 days of notes", async () => {
  const { buildNote, storeEntries, listHistoryIds } = await setUpHistory();
  const recentNote = buildNote();
  await storeEntries([buildNote()], getInstantDaysAgo(31));
  await storeEntries([recentNote], getInstantDaysAgo(29));

  expect(await listHistoryIds()).toEqual([recentNote.id]);
});

test("has only the requested enclosures", async () => {
  const { facilityId, enclosure, buildReading, postBatch, listHistoryIds } = await setUpHistory();
  const [second, third] = [
    await createEnclosure({ facilityId }),
    await createEnclosure({ facilityId }),
  ];
  const readings = [enclosure, second, third].map(({ id }) => buildReading({ enclosureId: id }));
  await postBatch(readings);

  expect(await listHistoryIds([enclosure.id, second.id])).toEqual(listIds(readings.slice(0, 2)));
});

test("has the finished uploads of an original and of its correction", async () => {
  const { facilityId, user, buildNote, postBatch, listHistoryIds } = await setUpHistory();
  const original = buildNote();
  const notes = [original, buildCorrection(original)];
  await postBatch(notes);

  const uploads = await database.sequelize.transaction(async (transaction) => {
    const lastSequence = await lockChangeLog(database, facilityId, transaction);
    const changes = notes.map(({ id: parentId, recordedAt }, index) => ({
      kind: "media" as const,
      parentType: "note" as const,
      mediaKind: "photo" as const,
      id: randomUUID(),
      userId: user.id,
      parentId,
      recordedAt,
      receivedAt: recordedAt,
      mimeType: "image/jpeg",
      bytes: 1,
      sha256: "0".repeat(64),
      durationMs: null,
      remoteKey: "key",
      sequence: lastSequence + index + 1,
    }));
    await executeWrites(database, buildChangeLogWrites(database, facilityId, changes), transaction);
    return changes;
  });

  expect(await listHistoryIds()).toEqual(listIds([...notes, ...uploads]));
});

describe("a history over the byte limit", () => {
  // 6 kB in UTF-8, so that 1,000 entries with this text need two pages.
  const LONG_TEXT = "水".repeat(2000);

  test("has each change on exactly one page", async () => {
    const { buildNote, postBatch, getPage } = await setUpHistory();
    const notes = Array.from({ length: 1000 }, () => buildNote({ text: LONG_TEXT }));
    await postBatch(notes);

    const first = await getPage();
    const second = await getPage({ cursor: first.nextCursor });

    expect(listIds([...first.changes, ...second.changes]).sort()).toEqual(listIds(notes).sort());
    expect(second.nextCursor).toBeNull();
  });

  test("completes a correction chain that newer readings displace between two pages", async () => {
    const { buildReading, buildDailyReadings, postBatch, getPage } = await setUpHistory();
    const original = buildReading({
      note: LONG_TEXT,
      sampledAt: getInstantDaysAgo(40).toISOString(),
    });
    const chain = [original, ...Array.from({ length: 999 }, () => buildCorrection(original))];
    await postBatch(chain);

    const first = await getPage();
    await postBatch(buildDailyReadings(30));
    const second = await getPage({ cursor: first.nextCursor });

    expect(listIds([...first.changes, ...second.changes])).toEqual(
      expect.arrayContaining(listIds(chain)),
    );
  });
});

test("refuses 51 enclosures", async () => {
  const { api } = await setUpHistory();
  const enclosureIds = Array.from({ length: 51 }, () => randomUUID()).join(",");

  const response = await api.get("/history").query({ enclosureIds });

  expect(response.body).toMatchObject({ status: 422, errors: [{ field: "enclosureIds" }] });
});
