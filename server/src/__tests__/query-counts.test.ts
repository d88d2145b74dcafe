import { expect, test, vi } from "vitest";

import { database } from "../../test/database.js";
import { setUpFacility } from "../../test/entries.js";

async function countQueries(sendRequest: () => Promise<unknown>) {
  const query = vi.spyOn(database.sequelize, "query");
  await sendRequest();
  const queryCount = query.mock.calls.length;
  query.mockRestore();
  return queryCount;
}

test("a batch of 200 entries takes as many queries as one of 4", async () => {
  const { buildEntry, postBatch } = await setUpFacility();
  const kinds = ["checklist", "reading", "welfare", "note"] as const;
  const buildEntries = () => kinds.map(buildEntry);

  const smallCount = await countQueries(() => postBatch(buildEntries()));
  const largeCount = await countQueries(() =>
    postBatch(Array.from({ length: 50 }, buildEntries).flat()),
  );

  expect(largeCount).toBe(smallCount);
});

test("a poll takes one query for the token and one for the page", async () => {
  const { api, buildReading, postEntry } = await setUpFacility();
  await postEntry(buildReading());

  expect(await countQueries(() => api.get("/changes?cursor=0").expect(200))).toBe(2);
});
