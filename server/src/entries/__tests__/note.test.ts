import { randomUUID } from "node:crypto";

import { expect, test } from "vitest";

import { setUpFacility } from "../../../test/entries.js";
import { createEnclosure } from "../../../test/factories.js";

test.each([
  ["2,000 characters", "x".repeat(2000), 201],
  ["2,001 characters", "x".repeat(2001), 422],
  ["only white space", " \n", 422],
])("a note of %s gets its status", async (_title, text, status) => {
  const { buildNote, postEntry } = await setUpFacility();

  expect((await postEntry(buildNote({ text }))).status).toBe(status);
});

test("a note can follow up a reading", async () => {
  const { buildReading, buildNote, postBatch, listChanges } = await setUpFacility();
  const reading = buildReading();

  await postBatch([reading, buildNote({ readingId: reading.id })]);

  expect((await listChanges())[1]).toMatchObject({ kind: "note", readingId: reading.id });
});

test("a note can follow up a reading that is still queued under another user", async () => {
  const { buildNote, postEntry } = await setUpFacility();

  expect((await postEntry(buildNote({ readingId: randomUUID() }))).status).toBe(201);
});

test("a note cannot follow up a reading of another enclosure", async () => {
  const { facilityId, buildReading, buildNote, postEntry } = await setUpFacility();
  const reading = buildReading({ enclosureId: (await createEnclosure({ facilityId })).id });
  await postEntry(reading);

  const response = await postEntry(buildNote({ readingId: reading.id }));

  expect(response.body.errors).toMatchObject([{ field: "readingId" }]);
});
