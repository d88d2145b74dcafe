import { attachments } from "@/db/schema";
import type { Entry } from "@/domain/entries";

import { getIds, readAllEntries, saveAndSync } from "../../../test/fixtures/sync-queries";
import { createTestFacility } from "../../../test/fixtures/test-facility";

const DAY_MS = 86_400_000;

async function arrangeDevice() {
  const facility = createTestFacility();
  const app = await facility.openSession();
  const { session } = app;
  return {
    ...app,
    facility,
    /** Saves the entries a minute apart, oldest first. */
    async saveSeries(count: number, buildEntry: () => Entry) {
      const entries = Array.from({ length: count }, () => {
        app.device.clock.advanceBy(60_000);
        facility.serverClock.advanceBy(60_000);
        return buildEntry();
      });
      await saveAndSync(session, ...entries);
      return entries;
    },
    async syncAfterDays(dayCount: number) {
      facility.serverClock.advanceBy(dayCount * DAY_MS);
      await session.syncNow();
      await session.waitUntilIdle();
      return (await readAllEntries(session)).map(({ entry }) => entry.id);
    },
  };
}

describe("pruning", () => {
  it("keeps notes and checklist answers for 30 days", async () => {
    const { session, buildNote, buildAnswer, syncAfterDays } = await arrangeDevice();
    await saveAndSync(session, buildNote(), buildAnswer());

    expect(await syncAfterDays(29)).toHaveLength(2);
    expect(await syncAfterDays(2)).toEqual([]);
  });

  it("keeps the last 30 readings of a parameter", async () => {
    const { saveSeries, buildReading, syncAfterDays } = await arrangeDevice();
    const readings = await saveSeries(35, buildReading);

    expect(await syncAfterDays(31)).toEqual(getIds(readings.slice(5)));
  });

  it("keeps the last 5 assessments of an animal", async () => {
    const { saveSeries, buildAssessment, syncAfterDays } = await arrangeDevice();
    const assessments = await saveSeries(7, buildAssessment);

    expect(await syncAfterDays(31)).toEqual(getIds(assessments.slice(2)));
  });

  it("keeps an old original while its correction is kept", async () => {
    const { session, buildNote, syncAfterDays } = await arrangeDevice();
    const note = buildNote();
    await saveAndSync(session, note);
    await syncAfterDays(20);
    const correction = buildNote({ rootEntryId: note.id, correctionReason: "Typo" });
    await saveAndSync(session, correction);

    expect(await syncAfterDays(20)).toEqual(getIds([note, correction]));
  });

  it("keeps an unsynced entry of any age", async () => {
    const { session, facility, buildNote, syncAfterDays } = await arrangeDevice();
    const note = buildNote();
    facility.server.state.switches.forbidden = true;
    await saveAndSync(session, note);

    expect(await syncAfterDays(400)).toEqual([note.id]);
  });

  it("keeps the parent of an attachment that is not uploaded", async () => {
    const { session, buildNote, syncAfterDays } = await arrangeDevice();
    const note = buildNote();
    await saveAndSync(session, note);
    await session.database.write((transaction) =>
      transaction.insert(attachments).values({
        id: crypto.randomUUID(),
        userId: crypto.randomUUID(),
        parentType: "note",
        parentId: note.id,
        kind: "photo",
        mimeType: "image/jpeg",
        bytes: 1,
        sha256: "",
        recordedAt: note.recordedAt,
        uploadState: "pending",
      }),
    );

    expect(await syncAfterDays(31)).toEqual([note.id]);
  });

  it("goes by the server's time, not by a device clock that is a year ahead", async () => {
    const { session, device, buildNote, syncAfterDays } = await arrangeDevice();
    const note = buildNote();
    await saveAndSync(session, note);

    device.clock.advanceBy(365 * DAY_MS);

    expect(await syncAfterDays(2)).toEqual([note.id]);
  });
});
