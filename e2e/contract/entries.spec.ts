import { gzipSync } from "node:zlib";

import { expect } from "@playwright/test";

import { signInToApi } from "../support/api-client";
import { buildAnswer, buildAssessment, buildNote, buildReading } from "../support/entry-builders";
import { test } from "./contract-fixtures";

const PH = { user: "aquarist", enclosure: "Coral Reef", parameter: "pH", value: 8.1 } as const;
const PUMPS = { user: "aquarist", enclosure: "Coral Reef", item: "Pumps running" } as const;

test("acknowledges a reading", async ({ api, target }) => {
  const body = buildReading(target.definitions, PH);

  const { data, response } = await api.POST("/water-readings", { body });

  expect(response.status).toBe(201);
  expect(data).toEqual({ id: body.id, sequence: 1, receivedAt: expect.any(String), version: null });
});

test("repeats the first acknowledgement for a repeated entry", async ({ api, target }) => {
  const body = buildReading(target.definitions, PH);
  const first = await api.POST("/water-readings", { body });

  const second = await api.POST("/water-readings", { body });

  expect(second.response.status).toBe(201);
  expect(second.data).toEqual(first.data);
});

test("refuses other content under a stored id", async ({ api, target }) => {
  const body = buildReading(target.definitions, PH);
  await api.POST("/water-readings", { body });

  const { error } = await api.POST("/water-readings", { body: { ...body, value: 8.2 } });

  expect(error).toMatchObject({ status: 422, code: "id_reused" });
});

test("refuses another user's entry", async ({ api, target }) => {
  const body = buildNote(target.definitions, {
    user: "keeper",
    enclosure: "Coral Reef",
    text: "Fed",
  });

  const { error } = await api.POST("/enclosure-notes", { body });

  expect(error).toMatchObject({ status: 403, code: "forbidden" });
});

test("refuses an assessment from a user without welfare.write", async ({ target }) => {
  const api = await signInToApi(target.url, "volunteer");
  const body = buildAssessment(target.definitions, {
    user: "volunteer",
    protocol: "Quarterly review",
    animals: ["PEN-001"],
    score: 4,
  });

  const { error } = await api.POST("/welfare-assessments", { body });

  expect(error).toMatchObject({ status: 403, code: "forbidden" });
});

test("accepts a gzip batch, with one result per entry in order", async ({ api, target }) => {
  const entries = [
    buildReading(target.definitions, PH),
    buildReading(target.definitions, { ...PH, user: "keeper" }),
    buildAnswer(target.definitions, { ...PUMPS, value: true }),
  ];

  const { data } = await api.POST("/entries/batch", {
    body: { entries },
    bodySerializer: (body) => gzipSync(JSON.stringify(body)),
    headers: { "Content-Encoding": "gzip" },
  });

  expect(data?.results).toMatchObject([
    { id: entries[0]?.id, status: 201, acknowledgement: { sequence: 1 }, problem: null },
    { id: entries[1]?.id, status: 403, acknowledgement: null, problem: { code: "forbidden" } },
    { id: entries[2]?.id, status: 201, acknowledgement: { sequence: 2 }, problem: null },
  ]);
});

test.describe("a checklist cell at version 1", () => {
  const FIRST_ID = "0b0e6f0e-5d1c-4c57-9d55-3f4f4c1a7e01";

  test.beforeEach(async ({ api, target }) => {
    const body = buildAnswer(target.definitions, { ...PUMPS, id: FIRST_ID, value: true });
    await api.POST("/checklist-entries", { body });
  });

  test("moves to version 2 on an edit of version 1", async ({ api, target }) => {
    const body = buildAnswer(target.definitions, { ...PUMPS, value: false, baseVersion: 1 });

    expect((await api.POST("/checklist-entries", { body })).data).toMatchObject({ version: 2 });
  });

  test("keeps its version on the same value from a stale base", async ({ api, target }) => {
    const body = buildAnswer(target.definitions, { ...PUMPS, value: true });

    expect((await api.POST("/checklist-entries", { body })).data).toMatchObject({ version: 1 });
  });

  test("accepts a follow-up to its current entry", async ({ api, target }) => {
    const body = buildAnswer(target.definitions, {
      ...PUMPS,
      value: false,
      supersedesId: FIRST_ID,
    });

    expect((await api.POST("/checklist-entries", { body })).data).toMatchObject({ version: 2 });
  });

  test("answers 409 to another value from a stale base", async ({ api, target }) => {
    const body = buildAnswer(target.definitions, { ...PUMPS, value: false });

    expect((await api.POST("/checklist-entries", { body })).error).toMatchObject({
      status: 409,
      code: "version_conflict",
      current: { id: FIRST_ID, value: true, version: 1 },
    });
  });
});

test("refuses a batch whose predecessor is not stored", async ({ api, target }) => {
  const predecessor = buildReading(target.definitions, PH);
  const body = { entries: [buildReading(target.definitions, PH)], predecessorId: predecessor.id };

  const { error } = await api.POST("/entries/batch", { body });

  expect(error).toMatchObject({ status: 409, code: "predecessor_missing" });
});
