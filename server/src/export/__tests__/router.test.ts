import { describe, expect, test } from "vitest";

import { database } from "../../../test/database.js";
import { buildCorrection, setUpFacility } from "../../../test/entries.js";
import { parseExport } from "../../../test/exports.js";
import {
  createAnimal,
  createEnclosure,
  createParameter,
  createWelfareProtocol,
} from "../../../test/factories.js";
import { EXPORT_KINDS } from "../schemas.js";

// The facility is in Los Angeles, where this date has 23 hours.
const DATE = "2026-03-08";
const NOON = "2026-03-08T19:00:00.000Z";

async function setUpExport(...setUpArguments: Parameters<typeof setUpFacility>) {
  const context = await setUpFacility(...setUpArguments);
  const requestExport = (kind: string, query = {}) =>
    context.api.get(`/exports/${kind}`).query({ from: DATE, to: DATE, ...query });
  const exportRows = async (kind: string, query = {}) =>
    parseExport((await requestExport(kind, query).expect(200)).text);
  return { ...context, requestExport, exportRows };
}

describe("readings", () => {
  test("carry local time, author, unit, qualifier, note and the range that the author saw", async () => {
    const { facilityId, enclosure, buildReading, postEntry, exportRows } = await setUpExport();
    const parameter = await createParameter({ facilityId, name: "Nitrate", unit: "mg/L", max: 50 });
    const range = { rangeMin: null, rangeMax: 20 };
    const reading = {
      parameterId: parameter.id,
      value: 200,
      qualifier: ">" as const,
      note: "Retesting",
    };
    await postEntry(buildReading({ ...reading, ...range, sampledAt: NOON })).expect(201);

    expect(await exportRows("readings")).toMatchObject([
      {
        Date: DATE,
        "Sampled at": "2026-03-08 12:00:00-07:00",
        Enclosure: enclosure.name,
        Parameter: "Nitrate",
        Qualifier: ">",
        Value: "200",
        Unit: "mg/L",
        "Range min": "",
        "Range max": "20",
        "Out of range": "Yes",
        Note: "Retesting",
        Author: "Keeper",
        Status: "current",
      },
    ]);
  });

  test("cover the facility's day from midnight to midnight", async () => {
    const { buildReading, postBatch, exportRows } = await setUpExport();
    const instants = ["08T07:59:59", "08T08:00:00", "09T06:59:59", "09T07:00:00"];
    await postBatch(instants.map((instant) => buildReading({ sampledAt: `2026-03-${instant}Z` })));

    expect((await exportRows("readings")).map((row) => row["Sampled at"])).toEqual([
      "2026-03-08 00:00:00-08:00",
      "2026-03-08 23:59:59-07:00",
    ]);
  });

  test("list every step of a correction chain", async () => {
    const { buildReading, postBatch, exportRows } = await setUpExport();
    const original = buildReading({ sampledAt: NOON });
    await postBatch([
      original,
      buildCorrection(original, { value: 8.2 }),
      buildCorrection(original, { isVoid: true, correctionReason: "Wrong tank" }),
    ]);

    expect(await exportRows("readings")).toMatchObject([
      { Status: "replaced", "Entry ID": original.id },
      { Status: "replaced", Value: "8.2", "Corrects entry ID": original.id },
      { Status: "void", "Correction reason": "Wrong tank", "Corrects entry ID": original.id },
    ]);
  });

  test("are complete across several cursor fetches", async () => {
    const { buildReading, postBatch, exportRows } = await setUpExport();
    const readings = Array.from({ length: 1000 }, () => buildReading({ sampledAt: NOON }));
    await postBatch(readings);

    expect((await exportRows("readings")).map((row) => row["Entry ID"])).toEqual(
      readings.map(({ id }) => id),
    );
  });

  test("have unquoted decimal commas with the semicolon delimiter", async () => {
    const { buildReading, postEntry, requestExport } = await setUpExport();
    await postEntry(buildReading({ sampledAt: NOON, value: -1.5, rangeMin: -2 }));

    expect((await requestExport("readings", { delimiter: "semicolon" })).text).toContain(
      ";pH;;-1,5;;-2;8,4;No;",
    );
  });
});

test("welfare rows carry each animal's weighted total", async () => {
  const { facilityId, animal, buildAssessment, postEntry, exportRows } = await setUpExport();
  const { protocol, criteria } = await createWelfareProtocol({ facilityId, weights: [0.55, 0.45] });
  const otherAnimal = await createAnimal({ facilityId, identifier: "007" });
  const assessment = buildAssessment({ assessedAt: NOON, animalIds: [otherAnimal.id, animal.id] });
  const scores = assessment.scores.map((score, index) => ({
    ...score,
    criterionId: String(criteria[index % 2]?.id),
    score: index === 1 ? 4 : 3,
  }));
  await postEntry({ ...assessment, protocolId: protocol.id, scores }).expect(201);

  expect(await exportRows("welfare")).toMatchObject([
    { Identifier: "007", Criterion: "Criterion 1", Score: "3", "Animal total": "3.5" },
    { Identifier: "007", Criterion: "Criterion 2", Score: "4", "Animal total": "3.5" },
    { Identifier: animal.identifier, "Animal total": "3" },
    { Identifier: animal.identifier, "Animal total": "3" },
  ]);
});

test("a note comes with a correction that was made after the period", async () => {
  const { buildNote, postBatch, exportRows } = await setUpExport();
  const original = buildNote({ recordedAt: NOON, text: "Fed 2 kg" });
  const correction = buildCorrection(original, {
    recordedAt: "2026-03-12T19:00:00.000Z",
    text: "Fed 3 kg",
  });
  await postBatch([original, correction]);

  expect(await exportRows("notes")).toMatchObject([
    { Date: DATE, Note: "Fed 2 kg", Status: "replaced" },
    { Date: DATE, Note: "Fed 3 kg", Status: "current", "Recorded at": "2026-03-12 12:00:00-07:00" },
  ]);
});

test.each(["=1+1", "+1", "-1", "@SUM(A1)", "\t=1"])(
  "the text %j does not become a formula",
  async (text) => {
    const { buildNote, postEntry, exportRows } = await setUpExport();
    await postEntry(buildNote({ recordedAt: NOON, text }));

    expect(await exportRows("notes")).toMatchObject([{ Note: `'${text}` }]);
  },
);

test("text with quotes, delimiters and line breaks stays in one cell", async () => {
  const { buildNote, postEntry, exportRows } = await setUpExport();
  const text = 'Ñu "Grande", tank 2;\nfed $1';
  await postEntry(buildNote({ recordedAt: NOON, text }));

  expect(await exportRows("notes")).toMatchObject([{ Note: text }]);
});

test("an empty export is a CSV attachment with a byte-order mark and a header", async () => {
  const { requestExport } = await setUpExport();

  const response = await requestExport("notes");

  expect(response.text).toMatch(/^\ufeffDate,Enclosure,Note,[^\n]*\r\n$/);
  expect(response.get("Content-Type")).toBe("text/csv; charset=utf-8");
  expect(response.get("Content-Disposition")).toContain("notes-2026-03-08-to-2026-03-08.csv");
});

describe.each(EXPORT_KINDS)("the %s export", (kind) => {
  async function setUpRecords() {
    const context = await setUpExport();
    await context.postBatch([
      context.buildReading({ sampledAt: NOON }),
      context.buildAnswer({ date: DATE }),
      context.buildAssessment({ assessedAt: NOON }),
      context.buildNote({ recordedAt: NOON }),
    ]);
    return context;
  }

  test("has only the selected enclosures", async () => {
    const { facilityId, enclosure, exportRows } = await setUpRecords();
    const otherEnclosure = await createEnclosure({ facilityId });

    expect(await exportRows(kind, { enclosureIds: enclosure.id })).not.toEqual([]);
    expect(await exportRows(kind, { enclosureIds: otherEnclosure.id })).toEqual([]);
  });

  test("gives another facility's token nothing", async () => {
    const [otherFacility, ownFacility] = [await setUpRecords(), await setUpExport()];

    expect(await ownFacility.exportRows(kind)).toEqual([]);
    expect(
      (await ownFacility.requestExport(kind, { enclosureIds: otherFacility.enclosure.id })).status,
    ).toBe(422);
  });
});

test("needs the permission records.export", async () => {
  const { user, requestExport } = await setUpExport();
  await user.update({ permissions: ["field.access"] });

  expect((await requestExport("readings")).body.code).toBe("forbidden");
});

test.each(["2026-03-07", "2037-01-01"])("refuses a period that ends on %s", async (to) => {
  const { requestExport } = await setUpExport();

  expect((await requestExport("readings", { to })).body.errors).toMatchObject([{ field: "to" }]);
});

describe("with one export allowed at a time", () => {
  /** Starts two exports while a table lock blocks the first, then aborts that one. */
  async function runCompetingExports() {
    const context = await setUpExport({ database: { url: "", poolSize: 3 } });
    const transaction = await database.sequelize.transaction();
    await database.sequelize.query("LOCK TABLE enclosure_notes", { transaction });
    const requests = [context.requestExport("notes"), context.requestExport("notes")];
    const refusal = await Promise.race(requests).finally(() =>
      requests.forEach((request) => void request.abort()),
    );
    await transaction.rollback();
    return { ...context, refusal };
  }

  test("a second export is refused with Retry-After", async () => {
    const { refusal } = await runCompetingExports();

    expect([refusal.status, refusal.get("Retry-After")]).toEqual([429, "10"]);
  });

  test("an aborted export frees its slot", async () => {
    const { requestExport } = await runCompetingExports();

    await expect
      .poll(async () => (await requestExport("notes")).status, { timeout: 10_000 })
      .toBe(200);
  });
});
