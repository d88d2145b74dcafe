import { randomUUID } from "node:crypto";

import {
  getLatestReadings,
  listAlertReadings,
  listReadingVersions,
  listRecentReadings,
} from "@/db/repositories/readings";
import { createCorrection, groupIntoChains } from "@/domain/corrections";
import type { WaterReading } from "@/domain/entries";
import type { Session } from "@/sync/open-session";

import { saveAndSync } from "../../../../test/fixtures/sync-queries";
import { createTestFacility } from "../../../../test/fixtures/test-facility";

const NOW_MS = Date.parse("2027-01-10T18:00Z");
const HOUR_MS = 3_600_000;

function getTimeBefore(hourCount: number) {
  return new Date(NOW_MS - hourCount * HOUR_MS).toISOString();
}

function buildCorrection(session: Session, reading: WaterReading, changes: Partial<WaterReading>) {
  return createCorrection(
    { ...reading, ...changes },
    {
      id: randomUUID(),
      userId: session.userId,
      recordedAt: getTimeBefore(0),
      correctionReason: "Typing mistake",
      isVoid: changes.isVoid ?? false,
    },
  );
}

async function readAlertValues(session: Session) {
  const alerts = await session.database.read(listAlertReadings);
  return alerts.map(({ reading }) => reading.entry.value);
}

async function readRecentValues(session: Session, reading: WaterReading) {
  const readings = await session.database.read((connection) =>
    listRecentReadings(connection, [reading]),
  );
  return readings.map(({ entry }) => entry.value);
}

function openSession(isOnline = true) {
  return createTestFacility({ time: NOW_MS }).openSession({ isOnline });
}

describe("listAlertReadings", () => {
  it("includes a reading that has not synced", async () => {
    const { session, buildReading } = await openSession(false);

    await saveAndSync(session, buildReading({ value: 8.7 }));

    expect(await readAlertValues(session)).toEqual([8.7]);
  });

  it("closes an alert after an in-range retest", async () => {
    const { session, buildReading } = await openSession();

    await saveAndSync(
      session,
      buildReading({ value: 8.7, sampledAt: getTimeBefore(1) }),
      buildReading(),
    );

    expect(await readAlertValues(session)).toEqual([]);
  });

  it("keeps an alert open when an older in-range reading arrives later", async () => {
    const { session, buildReading } = await openSession();

    await saveAndSync(
      session,
      buildReading({ value: 8.7 }),
      buildReading({ sampledAt: getTimeBefore(1) }),
    );

    expect(await readAlertValues(session)).toEqual([8.7]);
  });

  it("lets a retest close the alert of a reading dated in the future", async () => {
    const facility = createTestFacility({ time: NOW_MS });
    const { session, buildReading } = await facility.openSession();
    await saveAndSync(session, buildReading({ value: 8.7, sampledAt: getTimeBefore(-26) }));
    facility.serverClock.setTime(NOW_MS + HOUR_MS);

    await saveAndSync(session, buildReading({ sampledAt: getTimeBefore(-1) }));

    expect(await readAlertValues(session)).toEqual([]);
  });

  it("reopens an alert when its retest is voided", async () => {
    const { session, buildReading } = await openSession();
    const retest = buildReading();
    await saveAndSync(session, buildReading({ value: 8.7, sampledAt: getTimeBefore(1) }), retest);

    await saveAndSync(session, buildCorrection(session, retest, { isVoid: true }));

    expect(await readAlertValues(session)).toEqual([8.7]);
  });

  it("dates an alert from the first reading of its unbroken run", async () => {
    const { session, buildReading } = await openSession();
    const readings = [8.9, 8.1, 8.6, 8.7].map((value, index) =>
      buildReading({ value, sampledAt: getTimeBefore(4 - index) }),
    );
    await saveAndSync(session, ...readings);

    const [alert] = await session.database.read(listAlertReadings);

    expect(alert?.openedAt).toBe(NOW_MS - 2 * HOUR_MS);
  });
});

describe("reading history", () => {
  it("returns the latest value with its qualifier", async () => {
    const { session, buildReading } = await openSession();
    const latest = buildReading({ value: 8.2, qualifier: ">" });
    await saveAndSync(session, latest, buildReading({ sampledAt: getTimeBefore(1) }));

    const readings = await session.database.read((connection) =>
      getLatestReadings(connection, [latest]),
    );

    expect(Object.values(readings)).toMatchObject([{ id: latest.id, value: 8.2, qualifier: ">" }]);
  });

  it("lists only the newest 30 readings", async () => {
    const { session, buildReading } = await openSession();
    const values = Array.from({ length: 35 }, (_, index) => index);
    await saveAndSync(
      session,
      ...values.map((value) => buildReading({ value, sampledAt: getTimeBefore(value) })),
    );

    expect(await readRecentValues(session, buildReading())).toEqual(values.slice(0, 30));
  });

  it("keeps a voided reading in the list of versions", async () => {
    const { session, buildReading } = await openSession();
    const reading = buildReading();
    await saveAndSync(session, reading, buildCorrection(session, reading, { isVoid: true }));

    const versions = await session.database.read((connection) =>
      listReadingVersions(connection, reading),
    );

    expect(groupIntoChains(versions)).toMatchObject([
      { id: reading.id, head: { entry: { isVoid: true } } },
    ]);
  });

  it("shows one current value on two devices that corrected one reading offline", async () => {
    const facility = createTestFacility({ time: NOW_MS });
    const reading = facility.getEntryFactory("keeper").buildReading({ value: 8.3 });
    facility.server.commitEntry(reading);
    const first = await facility.openSession();
    const second = await facility.openSession({ username: "curator" });
    for (const [device, value] of [
      [first, 8.1],
      [second, 8.2],
    ] as const) {
      device.setOnline(false);
      await saveAndSync(device.session, buildCorrection(device.session, reading, { value }));
    }

    for (const device of [second, first, second]) {
      device.setOnline(true);
      await device.session.syncNow();
    }

    expect(await readRecentValues(first.session, reading)).toEqual([8.1]);
    expect(await readRecentValues(second.session, reading)).toEqual([8.1]);
  });
});
