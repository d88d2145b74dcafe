import { type ChecklistEntry, type ChecklistValue, getChecklistBase } from "@/domain/entries";
import { isCurrentEntry, listStoredEntries } from "@/db/repositories/stored-entries";

import {
  getIds,
  getServerIds,
  readCurrentIds,
  readQueue,
  saveAndSync,
} from "../../../test/fixtures/sync-queries";
import { createTestFacility, type TestSession } from "../../../test/fixtures/test-facility";

/** Edits one cell as the checklist form does: on top of the value that the device shows. */
async function answerCell({ session, buildAnswer }: TestSession, value: ChecklistValue) {
  const [current] = await session.database.read((connection) =>
    listStoredEntries<ChecklistEntry>(connection, { where: isCurrentEntry }),
  );
  const answer = buildAnswer({ value, ...getChecklistBase(current) });
  await saveAndSync(session, answer);
  return answer;
}

async function reconnectAndSync({ session, setOnline }: TestSession) {
  setOnline(true);
  await session.waitUntilIdle();
}

async function arrangeTwoDevices() {
  const facility = createTestFacility();
  const offlineApp = await facility.openSession({ isOnline: false });
  const onlineApp = await facility.openSession({ username: "keeper" });
  return { server: facility.server, offlineApp, onlineApp };
}

async function arrangeConflict() {
  const devices = await arrangeTwoDevices();
  const ownAnswer = await answerCell(devices.offlineApp, 24);
  const otherAnswer = await answerCell(devices.onlineApp, 25);
  await reconnectAndSync(devices.offlineApp);
  return { ...devices, session: devices.offlineApp.session, ownAnswer, otherAnswer };
}

describe("edits of one checklist cell", () => {
  it("do not conflict when one person makes two of them offline", async () => {
    const { server, offlineApp } = await arrangeTwoDevices();
    const answers = [await answerCell(offlineApp, true), await answerCell(offlineApp, false)];

    await reconnectAndSync(offlineApp);

    expect(getServerIds(server)).toEqual(getIds(answers));
    expect(await readCurrentIds(offlineApp.session)).toEqual([answers[1]?.id]);
  });

  it("do not conflict when the middle one of three is deleted", async () => {
    const { server, offlineApp } = await arrangeTwoDevices();
    const first = await answerCell(offlineApp, 1);
    const second = await answerCell(offlineApp, 2);
    const third = await answerCell(offlineApp, 3);

    await offlineApp.session.deleteEntry(second.id);
    await reconnectAndSync(offlineApp);

    expect(getServerIds(server)).toEqual(getIds([first, third]));
  });

  it("do not conflict when two people give the same answer", async () => {
    const { server, offlineApp, onlineApp } = await arrangeTwoDevices();
    await answerCell(offlineApp, true);
    await answerCell(onlineApp, true);

    await reconnectAndSync(offlineApp);

    expect(await readQueue(offlineApp.session)).toEqual([]);
    expect(server.state.changes).toHaveLength(2);
  });

  it("show one conflict, for the author's newest value", async () => {
    const { offlineApp, onlineApp } = await arrangeTwoDevices();
    await answerCell(offlineApp, 1);
    const newestAnswer = await answerCell(offlineApp, 2);
    await answerCell(onlineApp, 3);

    await reconnectAndSync(offlineApp);

    expect(await readQueue(offlineApp.session)).toMatchObject([
      { entry: newestAnswer, syncState: "conflict" },
    ]);
  });

  it("show no conflict when the author's newest value equals the server's", async () => {
    const { offlineApp, onlineApp } = await arrangeTwoDevices();
    await answerCell(offlineApp, 1);
    await answerCell(offlineApp, 2);
    await answerCell(onlineApp, 2);

    await reconnectAndSync(offlineApp);

    expect(await readQueue(offlineApp.session)).toEqual([]);
  });

  it("show the next user's answer over one that is still queued on a shared device", async () => {
    const facility = createTestFacility();
    const aquarist = await facility.openSession({ isOnline: false });
    await answerCell(aquarist, true);
    const keeper = await facility.openSession({ device: aquarist.device, username: "keeper" });

    const answer = await answerCell(keeper, false);

    expect(await readCurrentIds(keeper.session)).toEqual([answer.id]);
  });
});

describe("a conflict", () => {
  it("holds both values, and the server's is current", async () => {
    const { session, ownAnswer, otherAnswer } = await arrangeConflict();

    expect(await readQueue(session)).toMatchObject([
      { entry: ownAnswer, syncState: "conflict", conflict: { ...otherAnswer, version: 1 } },
    ]);
    expect(await readCurrentIds(session)).toEqual([otherAnswer.id]);
  });

  it("replaces the server's value when the user retries", async () => {
    const { session, server, ownAnswer } = await arrangeConflict();

    await session.retryConflict(ownAnswer.id);
    await session.waitUntilIdle();

    expect(server.state.changes.at(-1)).toMatchObject({ id: ownAnswer.id, value: 24, version: 2 });
    expect(await readCurrentIds(session)).toEqual([ownAnswer.id]);
  });

  it("leaves the server's value when the user discards theirs", async () => {
    const { session, ownAnswer, otherAnswer } = await arrangeConflict();

    await session.deleteEntry(ownAnswer.id);

    expect(await readQueue(session)).toEqual([]);
    expect(await readCurrentIds(session)).toEqual([otherAnswer.id]);
  });

  it("returns with the newer value if the cell changed while the user was choosing", async () => {
    const { session, onlineApp, ownAnswer } = await arrangeConflict();
    await answerCell(onlineApp, 26);
    await session.syncNow();

    await session.retryConflict(ownAnswer.id);
    await session.waitUntilIdle();

    expect(await readQueue(session)).toMatchObject([
      { syncState: "conflict", conflict: { value: 26 } },
    ]);
  });

  it("ends when the user answers the item again", async () => {
    const { session, offlineApp } = await arrangeConflict();

    const answer = await answerCell(offlineApp, 27);

    expect(await readQueue(session)).toEqual([]);
    expect(await readCurrentIds(session)).toEqual([answer.id]);
  });
});

describe("corrections", () => {
  async function arrangeSharedReading() {
    const facility = createTestFacility();
    const reading = facility.getEntryFactory("curator").buildReading();
    facility.server.commitEntry(reading);
    const correction = { rootEntryId: reading.id, correctionReason: "Misread" };
    return { facility, reading, correction, app: await facility.openSession() };
  }

  it("from two devices leave one current value on both", async () => {
    const { facility, app, correction } = await arrangeSharedReading();
    const otherApp = await facility.openSession({ username: "keeper" });
    const lateCorrection = app.buildReading({ ...correction, value: 8.2 });
    app.setOnline(false);
    await saveAndSync(app.session, lateCorrection);
    await saveAndSync(otherApp.session, otherApp.buildReading({ ...correction, value: 8.3 }));

    await reconnectAndSync(app);
    await otherApp.session.syncNow();

    expect(await readCurrentIds(app.session)).toEqual([lateCorrection.id]);
    expect(await readCurrentIds(otherApp.session)).toEqual([lateCorrection.id]);
  });

  it("leave no current value after a void", async () => {
    const { app, correction } = await arrangeSharedReading();

    await saveAndSync(app.session, app.buildReading({ ...correction, isVoid: true }));

    expect(await readCurrentIds(app.session)).toEqual([]);
  });

  it("leave the original current when the server rejects them", async () => {
    const { facility, app, reading, correction } = await arrangeSharedReading();
    facility.server.state.switches.forbidden = true;

    await saveAndSync(app.session, app.buildReading(correction));

    expect(await readCurrentIds(app.session)).toEqual([reading.id]);
  });

  it("outrank an original that reaches the server after them", async () => {
    const facility = createTestFacility();
    const { buildReading } = facility.getEntryFactory("keeper");
    const reading = buildReading();
    const correction = buildReading({ rootEntryId: reading.id, correctionReason: "Misread" });
    facility.server.commitEntry(correction);
    facility.server.commitEntry(reading);

    const { session } = await facility.openSession();

    expect(await readCurrentIds(session)).toEqual([correction.id]);
  });
});
