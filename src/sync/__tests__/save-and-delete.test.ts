import { findDraft, saveDraft } from "@/db/repositories/drafts";
import type { Session } from "@/sync/open-session";

import {
  answerWithProblem,
  interceptRequests,
  loseResponse,
} from "../../../test/fixtures/network-faults";
import {
  readAllEntries,
  readEntry,
  readQueue,
  saveAndSync,
} from "../../../test/fixtures/sync-queries";
import { createTestFacility } from "../../../test/fixtures/test-facility";

const DRAFT_KEY = "water";

function storeDraft({ database, userId }: Session, key = DRAFT_KEY) {
  const draft = { userId, key, values: { ph: "8,1" }, updatedAt: 0 };
  return database.write((transaction) => saveDraft(transaction, draft));
}

function readDraft({ database, userId }: Session, key = DRAFT_KEY) {
  return database.read((connection) => findDraft(connection, { userId, key }));
}

function openOfflineSession() {
  return createTestFacility().openSession({ isOnline: false });
}

describe("saving entries", () => {
  it("stores the entry exactly as given", async () => {
    const { session, buildReading } = await openOfflineSession();
    const reading = buildReading({ value: 1e-7, note: `O'Neil said "50%" \\ ñ 🐠\n\u0000` });

    await saveAndSync(session, reading);

    expect((await readEntry(session, reading))?.entry).toEqual(reading);
  });

  it("deletes the draft", async () => {
    const { session, buildReading } = await openOfflineSession();
    await storeDraft(session);

    await session.saveEntries({ entries: [buildReading()], draftKey: DRAFT_KEY });

    expect(await readDraft(session)).toBeNull();
  });

  it("keeps the part of a draft that was not saved", async () => {
    const { session, buildReading } = await openOfflineSession();
    const remainingDraft = { salinity: "35" };

    await session.saveEntries({ entries: [buildReading()], draftKey: DRAFT_KEY, remainingDraft });

    expect((await readDraft(session))?.values).toEqual(remainingDraft);
  });

  it("saves once after a double tap", async () => {
    const { session, buildReading } = await openOfflineSession();
    const { id } = buildReading();

    await Promise.all([
      session.saveEntries({ entries: [buildReading({ id })] }),
      session.saveEntries({ entries: [buildReading({ id })] }),
    ]);

    expect(await readQueue(session)).toHaveLength(1);
  });

  it("refuses an id that is already saved with another value", async () => {
    const { session, buildReading } = await openOfflineSession();
    const reading = buildReading();
    await saveAndSync(session, reading);

    const save = session.saveEntries({ entries: [{ ...reading, value: 8.2 }] });

    await expect(save).rejects.toThrow("already saved with different values");
  });

  it("refuses an entry of another user", async () => {
    const facility = createTestFacility();
    const { session } = await facility.openSession();

    const save = session.saveEntries({ entries: [facility.getEntryFactory("keeper").buildNote()] });

    await expect(save).rejects.toThrow("is not the session's user");
  });

  it("failure scenario 7: reports a full disk and keeps the draft", async () => {
    const { session, device, buildReading } = await openOfflineSession();
    await storeDraft(session);
    device.disk.beforeStatement = (sql) => {
      if (sql === "COMMIT") throw new Error("database or disk is full");
    };

    const save = session.saveEntries({ entries: [buildReading()], draftKey: DRAFT_KEY });

    await expect(save).rejects.toThrow("disk is full");
    expect(await readAllEntries(session)).toEqual([]);
    expect(await readDraft(session)).toMatchObject({ values: { ph: "8,1" } });
  });
});

describe("deleting an entry", () => {
  it("removes one that was never sent", async () => {
    const { session, buildReading } = await openOfflineSession();
    const reading = buildReading();
    await saveAndSync(session, reading);

    expect(await session.deleteEntry(reading.id)).toBe(true);
    expect(await readAllEntries(session)).toEqual([]);
  });

  it("deletes the draft of its correction", async () => {
    const { session, buildReading } = await openOfflineSession();
    const reading = buildReading();
    await saveAndSync(session, reading);
    await storeDraft(session, `correction/${reading.id}`);

    await session.deleteEntry(reading.id);

    expect(await readDraft(session, `correction/${reading.id}`)).toBeNull();
  });

  it("keeps the user's other drafts", async () => {
    const { session, buildReading } = await openOfflineSession();
    const reading = buildReading();
    await saveAndSync(session, reading);
    await storeDraft(session);

    await session.deleteEntry(reading.id);

    expect(await readDraft(session)).toMatchObject({ values: { ph: "8,1" } });
  });

  it("removes one that the server rejected", async () => {
    const { session, device, buildReading } = await createTestFacility().openSession();
    const reading = buildReading();
    interceptRequests(device, /water-readings/, answerWithProblem(422, "validation_failed"));
    await saveAndSync(session, reading);

    expect(await session.deleteEntry(reading.id)).toBe(true);
  });

  it("failure scenario 9: is refused while the entry is in flight", async () => {
    const { session, device, buildReading } = await createTestFacility().openSession();
    const reading = buildReading();
    let wasDeleted: boolean | undefined;
    interceptRequests(device, /water-readings/, async (forward) => {
      wasDeleted = await session.deleteEntry(reading.id);
      return forward();
    });

    await saveAndSync(session, reading);

    expect(wasDeleted).toBe(false);
  });

  it("failure scenario 9: is refused after a request that got no response", async () => {
    const { session, device, buildReading } = await createTestFacility().openSession();
    const reading = buildReading();
    interceptRequests(device, /water-readings/, loseResponse);
    await saveAndSync(session, reading);

    expect(await session.deleteEntry(reading.id)).toBe(false);
    expect(await readQueue(session)).toHaveLength(1);
  });

  it("is refused once the entry is synced", async () => {
    const { session, buildReading } = await createTestFacility().openSession();
    const reading = buildReading();
    await saveAndSync(session, reading);

    expect(await session.deleteEntry(reading.id)).toBe(false);
  });

  it("is refused for another user's queued entry", async () => {
    const facility = createTestFacility();
    const { session, device, buildReading } = await facility.openSession({ isOnline: false });
    const reading = buildReading();
    await saveAndSync(session, reading);

    const keeper = await facility.openSession({ device, username: "keeper", isOnline: false });

    expect(await keeper.session.deleteEntry(reading.id)).toBe(false);
  });
});
