import { interceptRequests, resetConnection } from "../../../test/fixtures/network-faults";
import {
  getIds,
  getServerIds,
  readCurrentIds,
  readEntry,
  readQueue,
  saveAndSync,
} from "../../../test/fixtures/sync-queries";
import { createTestFacility, type TestFacility } from "../../../test/fixtures/test-facility";

function restoreBackup({ server, serverClock }: TestFacility, changeCount: number) {
  server.state.changes.length = changeCount;
  serverClock.advanceBy(1000);
}

async function arrangeTenReadings() {
  const facility = createTestFacility();
  const app = await facility.openSession();
  const readings = Array.from({ length: 10 }, () => app.buildReading());
  for (const reading of readings) await saveAndSync(app.session, reading);
  return { ...app, facility, readings };
}

describe("after the server is restored from a backup", () => {
  it("failure scenario 6: the device resends the lost readings, and the server has exactly 10", async () => {
    const { facility, session, readings } = await arrangeTenReadings();
    restoreBackup(facility, 6);

    await session.syncNow();

    expect(getServerIds(facility.server)).toEqual(getIds(readings));
    expect(await readQueue(session)).toEqual([]);
  });

  it("the device resends them although new writes have passed its cursor", async () => {
    const { facility, session, readings } = await arrangeTenReadings();
    restoreBackup(facility, 6);
    const notes = Array.from({ length: 8 }, () => facility.getEntryFactory("keeper").buildNote());
    notes.forEach(facility.server.commitEntry);

    await session.syncNow();

    const expectedEntries = [...readings.slice(0, 6), ...notes, ...readings.slice(6)];
    expect(getServerIds(facility.server)).toEqual(getIds(expectedEntries));
    expect(await readCurrentIds(session)).toHaveLength(18);
  });

  it("the device resends them although it has pushed newer entries since", async () => {
    const { facility, session, readings, buildNote } = await arrangeTenReadings();
    restoreBackup(facility, 6);
    const notes = [buildNote(), buildNote()];

    await saveAndSync(session, ...notes);

    const expectedEntries = [...readings.slice(0, 6), ...notes, ...readings.slice(6)];
    expect(getServerIds(facility.server)).toEqual(getIds(expectedEntries));
  });

  it("surviving entries from before the start of the feed are not sent again", async () => {
    const { facility, session, device, buildNote } = await arrangeTenReadings();
    facility.serverClock.advanceBy(10 * 86_400_000);
    const lostNote = buildNote();
    await saveAndSync(session, buildNote(), lostNote);
    restoreBackup(facility, 11);
    interceptRequests(device, /batch|enclosure-notes/, resetConnection);

    await session.syncNow();

    expect(await readQueue(session)).toMatchObject([{ entry: lostNote }]);
  });

  it("only the lost readings are queued again", async () => {
    const { facility, session, device, readings } = await arrangeTenReadings();
    restoreBackup(facility, 6);
    interceptRequests(device, /batch/, resetConnection);

    await session.syncNow();

    const queue = await readQueue(session);
    expect(queue.map(({ entry }) => entry)).toEqual(readings.slice(6));
  });

  it("the device resends an acknowledged reading that its cursor had not reached", async () => {
    const facility = createTestFacility();
    const { session, device, buildReading } = await facility.openSession();
    const reading = buildReading();
    const removeFault = interceptRequests(device, /changes/, resetConnection);
    await saveAndSync(session, reading);
    removeFault();
    restoreBackup(facility, 0);

    await session.syncNow();

    expect(getServerIds(facility.server)).toEqual([reading.id]);
  });

  it.each([
    ["had reached", true],
    ["had not reached", false],
  ])("the device uploads again a lost photo that its cursor %s", async (_, isPulled) => {
    const facility = createTestFacility();
    const { session, device, buildNote } = await facility.openSession();
    const note = buildNote();
    await saveAndSync(session, note);
    const uri = device.media.files.writeCacheFile(Uint8Array.of(0xff, 0xd8, 0xff));
    const photoId = await session.media.addAttachment(
      { parentType: "note", parentId: note.id },
      { kind: "photo", mimeType: "image/jpeg", durationMs: null, uri },
    );
    await session.waitUntilIdle();
    await session.media.waitUntilIdle();
    if (isPulled) await session.syncNow();
    restoreBackup(facility, 1);

    await session.syncNow();
    await session.media.waitUntilIdle();

    expect(getServerIds(facility.server)).toEqual([note.id, photoId]);
  });

  it("each entry waits for its own author's login", async () => {
    const { facility, device, readings } = await arrangeTenReadings();
    restoreBackup(facility, 6);

    await facility.openSession({ device, username: "keeper" });
    expect(facility.server.state.changes).toHaveLength(6);

    await facility.openSession({ device });
    expect(getServerIds(facility.server)).toEqual(getIds(readings));
  });

  it("a colleague's lost entry stays on the device, and is resent if they sign in there", async () => {
    const facility = createTestFacility();
    const note = facility.getEntryFactory("keeper").buildNote();
    facility.server.commitEntry(note);
    const { session, device } = await facility.openSession();
    restoreBackup(facility, 0);

    await session.syncNow();
    expect(await readEntry(session, note)).toMatchObject({ isCurrent: true });

    await facility.openSession({ device, username: "keeper" });
    expect(getServerIds(facility.server)).toEqual([note.id]);
  });

  it("an entry that is older than the feed is resent once, without a loop", async () => {
    const { facility, session, device, readings } = await arrangeTenReadings();
    const answer = facility.getEntryFactory("aquarist").buildAnswer();
    await saveAndSync(session, answer);
    await saveAndSync(session, facility.getEntryFactory("aquarist").buildNote());
    facility.serverClock.advanceBy(10 * 86_400_000);
    restoreBackup(facility, readings.length + 1);
    let pushCount = 0;
    interceptRequests(device, /batch/, (forward) => (pushCount++, forward()));

    await session.syncNow();
    await session.syncNow();
    await session.syncNow();

    expect(pushCount).toBe(1);
    expect(facility.server.state.changes).toHaveLength(12);
  });
});
