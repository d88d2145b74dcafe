import { listChecklistAnswers } from "@/db/repositories/checklists";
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
