import { randomUUID } from "node:crypto";

import { expect, test } from "vitest";

import { setUpFacility } from "../../../test/entries.js";
import { createEnclosure } from "../../../test/factories.js";

test.each([
  ["2,000 characters", 201, "x".repeat(2000)],
  ["2,001 characters", 422, "x".repeat(2001)],
  ["only white space", 422, " \n"],
])("a note of %s gets the status %i", async (_title, status, text) => {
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
