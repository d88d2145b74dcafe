import { countChecklistAnswers, listChecklistAnswers } from "@/db/repositories/checklists";
import type { ChecklistEntry } from "@/domain/entries";
import type { Session } from "@/sync/open-session";

import { createTestFacility } from "../../../../test/fixtures/test-facility";

async function readAnswer(session: Session, { date, enclosureId, itemId }: ChecklistEntry) {
  const { timezone } = session.reference$.peek().facility;
  const answers = await session.database.read((connection) =>
    listChecklistAnswers(connection, { date, timezone, enclosureIds: [enclosureId] }),
  );
  return answers[enclosureId]?.[itemId];
}

function countAnswers(session: Session, { date, enclosureId, itemId }: ChecklistEntry) {
  const { timezone } = session.reference$.peek().facility;
  const query = { date, timezone, enclosureIds: [enclosureId], itemIds: [itemId] };
  return session.database.read((connection) => countChecklistAnswers(connection, query));
}

test("includes another user's unsynced answer on a shared device", async () => {
  const facility = createTestFacility();
  const { session, device, buildAnswer } = await facility.openSession({ isOnline: false });
  const entry = buildAnswer();
  await session.saveEntries({ entries: [entry] });

  const relief = await facility.openSession({ username: "relief", device, isOnline: false });

  expect(await readAnswer(relief.session, entry)).toMatchObject({ value: true });
});

test("omits a rejected answer", async () => {
  const facility = createTestFacility();
  const { session, buildAnswer } = await facility.openSession();
  const entry = buildAnswer();
  facility.server.state.switches.forbidden = true;

  await session.saveEntries({ entries: [entry] });
  await session.waitUntilIdle();

  expect(await readAnswer(session, entry)).toBeUndefined();
});

test("an answer dated after the day of its receipt has no value", async () => {
  const facility = createTestFacility({ time: "2027-01-10T20:00:00Z" });
  const entry = facility.getEntryFactory("relief").buildAnswer({ date: "2027-01-12" });
  facility.server.commitEntry(entry);

  const { session } = await facility.openSession();

  expect(await readAnswer(session, entry)).toMatchObject({ value: null, version: 1 });
});

describe("countChecklistAnswers", () => {
  test.each([
    [false, 1],
    [0, 1],
    ["Keen", 1],
    [" ", 0],
    [null, 0],
  ])("counts the value %j as %i", async (value, expectedCount) => {
    const { session, buildAnswer } = await createTestFacility().openSession({ isOnline: false });
    const entry = buildAnswer({ value });

    await session.saveEntries({ entries: [entry] });

    expect(await countAnswers(session, entry)).toBe(expectedCount);
  });

  test("counts a cell that was answered twice once", async () => {
    const facility = createTestFacility();
    const { buildAnswer } = facility.getEntryFactory("relief");
    const entry = buildAnswer();
    facility.server.commitEntry(entry);
    facility.server.commitEntry(buildAnswer({ value: false, baseVersion: 1 }));

    const { session } = await facility.openSession();

    expect(await countAnswers(session, entry)).toBe(1);
  });

  test("omits an answer dated after the day of its receipt", async () => {
    const facility = createTestFacility({ time: "2027-01-10T20:00:00Z" });
    const entry = facility.getEntryFactory("relief").buildAnswer({ date: "2027-01-12" });
    facility.server.commitEntry(entry);

    const { session } = await facility.openSession();

    expect(await countAnswers(session, entry)).toBe(0);
  });
});
