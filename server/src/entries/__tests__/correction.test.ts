import { randomUUID } from "node:crypto";

import { expect, test } from "vitest";

import { database } from "../../../test/database.js";
import { buildCorrection, setUpFacility } from "../../../test/entries.js";
import { createParameter } from "../../../test/factories.js";
import { selectRows } from "../../database/queries.js";

async function listCurrentValues(facilityId: string) {
  const rows = await selectRows<{ value: number }>(
    database,
    "SELECT value FROM current_water_readings WHERE facility_id = $facilityId",
    { facilityId },
  );
  return rows.map(({ value }) => value);
}

test("of two people's corrections, the one received last is current, and all are kept", async () => {
  const { app, facilityId, buildReading, postEntry, postBatch, listChanges } =
    await setUpFacility();
  const colleague = await app.signIn({ facilityId });
  const original = buildReading({ value: 8.1 });
  await postBatch([original, buildCorrection(original, { value: 8.2 })]);

  await postEntry(
    buildCorrection(original, { value: 8.3, userId: colleague.user.id }),
    colleague.api,
  );

  expect(await listCurrentValues(facilityId)).toEqual([8.3]);
  expect(await listChanges()).toHaveLength(3);
});

test("a correction that arrives before its original stays current", async () => {
  const { facilityId, buildReading, postBatch } = await setUpFacility();
  const original = buildReading({ value: 8.1 });

  await postBatch([buildCorrection(original, { value: 8.2 }), original]);

  expect(await listCurrentValues(facilityId)).toEqual([8.2]);
});

test("voiding an out-of-range reading needs a reason but no note", async () => {
  const { buildReading, postEntry } = await setUpFacility();
  const original = buildReading({ value: 8.7, note: "Retesting" });
  await postEntry(original);

  const response = await postEntry(buildCorrection(original, { isVoid: true, note: null }));

  expect(response.status).toBe(201);
});

test.each(["buildReading", "buildAssessment", "buildNote"] as const)(
  "a correction from %s is refused without a reason",
  async (builderName) => {
    const facility = await setUpFacility();
    const entry = facility[builderName]({ rootEntryId: randomUUID(), correctionReason: " " });

    const response = await facility.postEntry(entry);

    expect(response.body.errors).toMatchObject([{ field: "correctionReason" }]);
  },
);

test("an original cannot be void", async () => {
  const { buildReading, postEntry } = await setUpFacility();

  const response = await postEntry(buildReading({ isVoid: true }));

  expect(response.body.errors).toMatchObject([{ field: "rootEntryId" }]);
});

test("a correction cannot change the parameter", async () => {
  const { facilityId, buildReading, postBatch } = await setUpFacility();
  const original = buildReading();
  const parameterId = (await createParameter({ facilityId })).id;

  const { body } = await postBatch([original, buildCorrection(original, { parameterId })]);

  expect(body.results[1].problem.errors).toMatchObject([{ field: "rootEntryId" }]);
});

test("a note cannot correct a reading", async () => {
  const { buildReading, buildNote, postBatch } = await setUpFacility();
  const reading = buildReading();

  const { body } = await postBatch([reading, buildCorrection(buildNote({ id: reading.id }))]);

  expect(body.results[1].problem.errors).toMatchObject([{ field: "rootEntryId" }]);
});

test("a correction cannot be the root of another", async () => {
  const { buildReading, postBatch } = await setUpFacility();
  const correction = buildCorrection(buildReading());

  const { body } = await postBatch([correction, buildCorrection(correction)]);

  expect(body.results[1].problem.errors).toMatchObject([{ field: "rootEntryId" }]);
});
