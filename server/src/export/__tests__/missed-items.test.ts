import { randomUUID } from "node:crypto";

import { afterEach, expect, test, vi } from "vitest";

import { setUpImport } from "../../../test/admin.js";
import { database } from "../../../test/database.js";
import { parseExport } from "../../../test/exports.js";
import { createUser } from "../../../test/factories.js";
import { submitEntries } from "../../entries/submit-entries.js";
import { exportRecords } from "../export-records.js";

const pumps = { label: "Pumps", kind: "bool" as const };
const leaks = { label: "Leaks", kind: "bool" as const };

afterEach(() => {
  vi.useRealTimers();
});

/** In June 2026, whose first day is a Monday. */
function toDate(day: number) {
  return `2026-06-0${day}`;
}

function setToday(day: number) {
  vi.setSystemTime(`${toDate(day)}T19:00:00Z`);
}

async function setUpChecklist(checklist: object = {}) {
  const { facility, importDocument, readStored } = await setUpImport();
  const user = await createUser({ facilityId: facility.id });

  function importChecklist(fields: object) {
    const checklists = [{ name: "Morning", enclosures: ["Reef"], items: [pumps], ...fields }];
    return importDocument(
      { enclosures: [{ name: "Reef" }], checklists },
      { shouldArchiveMissing: true },
    );
  }

  async function answerPumps(day: number, value: boolean | null, baseVersion = 0) {
    const { enclosures, items } = await readStored();
    const item = items.find(({ label }) => label === "Pumps");
    const entry = {
      kind: "checklist",
      id: randomUUID(),
      userId: user.id,
      recordedAt: new Date().toISOString(),
      templateId: item?.templateId,
      itemId: item?.id,
      enclosureId: enclosures[0]?.id,
      date: toDate(day),
      value,
      baseVersion,
      supersedesId: null,
    };
    expect(await submitEntries(database, user, [entry], new Date())).toMatchObject([
      { status: 201 },
    ]);
  }

  /** Each row as "day item status". */
  async function exportStatuses() {
    const query = { from: "2026-05-25", to: "2026-06-30", delimiter: "comma" as const };
    let text = "";
    for await (const chunk of exportRecords(database, facility, "checklists", query)) text += chunk;
    return parseExport(text).map(
      (row) => `${Number(row.Date?.slice(-2))} ${row.Item} ${row.Status}`,
    );
  }

  setToday(1);
  await importChecklist(checklist);
  return { importChecklist, answerPumps, exportStatuses };
}

test("a required item is missed on past days since the import, and open today", async () => {
  const { exportStatuses } = await setUpChecklist({
    items: [pumps, { ...leaks, required: false }],
  });
  setToday(3);

  expect(await exportStatuses()).toEqual(["1 Pumps missed", "2 Pumps missed", "3 Pumps open"]);
});

test("No is an answer", async () => {
  const { answerPumps, exportStatuses } = await setUpChecklist();
  await answerPumps(1, false);

  expect(await exportStatuses()).toEqual(["1 Pumps done"]);
});

test("a cleared answer leaves the item open", async () => {
  const { answerPumps, exportStatuses } = await setUpChecklist();
  await answerPumps(1, true);
  await answerPumps(1, null, 1);

  expect(await exportStatuses()).toEqual(["1 Pumps replaced", "1 Pumps cleared", "1 Pumps open"]);
});

test("an answer that arrived before its date does not count", async () => {
  const { answerPumps, exportStatuses } = await setUpChecklist({ weekdays: [2] });
  await answerPumps(2, true);
  setToday(3);

  expect(await exportStatuses()).toEqual(["2 Pumps dated ahead", "2 Pumps missed"]);
});

test("a weekly item is missed only on its weekday", async () => {
  const { exportStatuses } = await setUpChecklist({ weekdays: [3] });
  setToday(9);

  expect(await exportStatuses()).toEqual(["3 Pumps missed"]);
});

test("a change to the checklist does not rewrite earlier days", async () => {
  const { importChecklist, exportStatuses } = await setUpChecklist();
  setToday(2);
  await importChecklist({ items: [leaks] });
  setToday(4);

  expect(await exportStatuses()).toEqual(["1 Pumps missed", "3 Leaks missed", "4 Leaks open"]);
});

test("an answer dated before the import starts the period", async () => {
  const { importChecklist, answerPumps, exportStatuses } = await setUpChecklist({ enclosures: [] });
  setToday(3);
  await importChecklist({ items: [pumps, leaks] });
  await answerPumps(2, true);

  expect(await exportStatuses()).toEqual([
    "2 Pumps done",
    "2 Leaks missed",
    "3 Pumps open",
    "3 Leaks open",
  ]);
});
