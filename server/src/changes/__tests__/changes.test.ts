import { randomUUID } from "node:crypto";

import { describe, expect, test } from "vitest";

import { database } from "../../../test/database.js";
import { getInstantDaysAgo, setUpFacility } from "../../../test/entries.js";
import { type ChangePage, changePageSchema } from "../schemas.js";

const { models } = database;

async function setUpFeed() {
  const facility = await setUpFacility();
  return {
    ...facility,
    buildReadings: (count: number) => Array.from({ length: count }, () => facility.buildReading()),
    getPage: async (query = {}) =>
      changePageSchema.parse((await facility.api.get("/changes").query(query).expect(200)).body),
  };
}

function listSequences({ changes }: ChangePage) {
  return changes.map(({ sequence }) => sequence);
}

describe("paging", () => {
  test("pages follow each other in commit order", async () => {
    const { buildReadings, postBatch, getPage } = await setUpFeed();
    await postBatch(buildReadings(4));

    const first = await getPage({ limit: 2 });
    const second = await getPage({ limit: 2, cursor: first.cursor });

    expect([listSequences(first), first.hasMore]).toEqual([[1, 2], true]);
    expect([listSequences(second), second.hasMore]).toEqual([[3, 4], false]);
  });

  test("a poll with nothing new returns its cursor", async () => {
    const { buildReadings, postBatch, getPage } = await setUpFeed();
    await postBatch(buildReadings(1));
    const { cursor } = await getPage();

    expect(await getPage({ cursor })).toEqual({ changes: [], cursor, hasMore: false });
  });

  test("skip selects a later page of the same cursor", async () => {
    const { buildReadings, postBatch, getPage } = await setUpFeed();
    await postBatch(buildReadings(6));
    const { cursor } = await getPage({ limit: 1 });

    expect(listSequences(await getPage({ cursor, skip: 2, limit: 2 }))).toEqual([4, 5]);
  });

  test("a page ends at the byte limit", async () => {
    const { buildNote, postBatch, getPage } = await setUpFeed();
    const buildNotes = () =>
      Array.from({ length: 500 }, () => buildNote({ text: "水".repeat(2000) }));
    await Promise.all([postBatch(buildNotes()), postBatch(buildNotes())]);

    const first = await getPage();
    const second = await getPage({ cursor: first.cursor });

    expect(first.hasMore).toBe(true);
    expect(first.changes.length + second.changes.length).toBe(1000);
  });

  test("a reader that polls during 50 concurrent writes misses none", async () => {
    const { buildReadings, postEntry, getPage } = await setUpFeed();
    const readings = buildReadings(50);
    const pulledIds: string[] = [];
    let isWriting = true;
    const writes = Promise.all(readings.map((reading) => postEntry(reading))).finally(() => {
      isWriting = false;
    });

    for (let cursor = "0", isLastPoll = false; !isLastPoll;) {
      isLastPoll = !isWriting;
      const page = await getPage({ cursor });
      pulledIds.push(...page.changes.map(({ id }) => id));
      cursor = page.cursor;
    }
    await writes;

    expect(pulledIds.sort()).toEqual(readings.map(({ id }) => id).sort());
  });
});

describe("without a cursor", () => {
  test("the feed starts 7 days ago", async () => {
    const { buildReadings, storeEntries, getPage } = await setUpFeed();
    await storeEntries(buildReadings(2), getInstantDaysAgo(7.1));
    await storeEntries(buildReadings(1), getInstantDaysAgo(6.9));

    expect(listSequences(await getPage())).toEqual([3]);
  });

  test("a week without entries gives a cursor at the end of the feed", async () => {
    const { buildReadings, storeEntries, postBatch, getPage } = await setUpFeed();
    await storeEntries(buildReadings(2), getInstantDaysAgo(8));
    const { cursor } = await getPage();

    await postBatch(buildReadings(1));

    expect(listSequences(await getPage({ cursor }))).toEqual([3]);
  });

  test("an empty facility gives a cursor that misses nothing, however late it is used", async () => {
    const { buildReadings, storeEntries, getPage } = await setUpFeed();
    const { cursor } = await getPage();

    await storeEntries(buildReadings(1), getInstantDaysAgo(30));

    expect(listSequences(await getPage({ cursor }))).toEqual([1]);
  });
});

describe("after a restore", () => {
  async function setUpRestoredFeed() {
    const feed = await setUpFeed();
    const lostReading = feed.buildReading();
    await feed.storeEntries([lostReading], getInstantDaysAgo(1));
    const { cursor } = await feed.getPage();

    const where = { facilityId: feed.facilityId };
    await models.Change.destroy({ where });
    await models.WaterReading.destroy({ where });
    await models.ChangeCounter.update({ lastSequence: "0" }, { where });
    return { ...feed, lostReading, poll: () => feed.api.get("/changes").query({ cursor }) };
  }

  test("a cursor beyond the end is gone", async () => {
    const { poll } = await setUpRestoredFeed();

    expect((await poll()).body).toMatchObject({ status: 410, code: "cursor_unknown" });
  });

  test("a cursor whose sequence another entry has taken is gone", async () => {
    const { lostReading, postEntry, poll } = await setUpRestoredFeed();
    await postEntry({ ...lostReading, id: randomUUID() });

    expect((await poll()).status).toBe(410);
  });

  test("a cursor whose entry was resent to the same sequence is gone", async () => {
    const { lostReading, postEntry, poll } = await setUpRestoredFeed();
    await postEntry(lostReading);

    expect((await poll()).status).toBe(410);
  });
});

test("a page is compressed", async () => {
  const { api, buildReadings, postBatch } = await setUpFeed();
  await postBatch(buildReadings(20));

  const response = await api.get("/changes").set("Accept-Encoding", "gzip");

  expect(response.get("Content-Encoding")).toBe("gzip");
});
