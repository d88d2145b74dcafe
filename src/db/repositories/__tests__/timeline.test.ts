import { listTimeline, type TimelineQuery } from "@/db/repositories/timeline";
import { ENTRY_KINDS } from "@/domain/entries";

import { createTestFacility } from "../../../../test/fixtures/test-facility";

/** One entry of each kind on Coral Reef, a minute apart, and a note on another enclosure. */
async function readTimeline(overrides: Partial<TimelineQuery> = {}) {
  const { session, device, ...factory } = await createTestFacility().openSession({
    isOnline: false,
  });
  const assessment = factory.buildAssessment();
  const laterEntries = [factory.buildAnswer, factory.buildReading, factory.buildNote].map(
    (buildEntry) => {
      device.clock.advanceBy(60_000);
      return buildEntry();
    },
  );
  const { enclosureId } = factory.buildNote();
  const otherEnclosure = session.reference$.peek().enclosures.find(({ id }) => id !== enclosureId)!;
  await session.saveEntries({
    entries: [assessment, ...laterEntries, factory.buildNote({ enclosureId: otherEnclosure.id })],
  });

  const query = {
    enclosureId,
    animalIds: assessment.animalIds,
    kinds: ENTRY_KINDS,
    limit: 20,
    ...overrides,
  };
  const timeline = await session.database.read((connection) => listTimeline(connection, query));
  return timeline.map(({ entry }) => entry.kind);
}

test("lists the enclosure's entries of every kind, newest first", async () => {
  expect(await readTimeline()).toEqual(["note", "reading", "checklist", "welfare"]);
});

test("filters by kind", async () => {
  expect(await readTimeline({ kinds: ["reading"] })).toEqual(["reading"]);
});

test("applies the limit across kinds", async () => {
  expect(await readTimeline({ limit: 2 })).toEqual(["note", "reading"]);
});
