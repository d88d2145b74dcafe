import { findByName } from "../../../dev/demo/facility-definitions";
import {
  interceptRequests,
  recordRequestPaths,
  resetConnection,
} from "../../../test/fixtures/network-faults";
import {
  getIds,
  getServerIds,
  readAllEntries,
  readEntry,
  saveAndSync,
} from "../../../test/fixtures/sync-queries";
import { createTestFacility, type TestFacility } from "../../../test/fixtures/test-facility";

const DAY_MS = 86_400_000;

function commitReadings(facility: TestFacility, readingCount: number) {
  const { buildReading } = facility.getEntryFactory("keeper");
  for (let index = 0; index < readingCount; index++) facility.server.commitEntry(buildReading());
}

describe("pulling changes", () => {
  it("failure scenario 5: holds all 250 changes after a failure at any SQL statement and a restart", async () => {
    const storedCounts = [];
    for (let failingIndex = 0, hasFailed = true; hasFailed; failingIndex++) {
      const facility = createTestFacility();
      const { session, device } = await facility.openSession();
      commitReadings(facility, 250);
      let statementCount = 0;
      device.disk.beforeStatement = () => {
        if (statementCount++ >= failingIndex) throw new Error("The process was killed");
      };

      hasFailed = !(await session.syncNow());
      await session.close();
      device.disk.beforeStatement = () => {};
      const restarted = await facility.openSession({ device });
      storedCounts.push((await readAllEntries(restarted.session)).length);
    }

    expect(storedCounts.length).toBeGreaterThan(10);
    expect(new Set(storedCounts)).toEqual(new Set([250]));
  });

  it("failure scenario 7: commits a reading that is saved during a pull that rolls back", async () => {
    const facility = createTestFacility();
    const { session, device, buildReading, setOnline } = await facility.openSession();
    const reading = buildReading();
    commitReadings(facility, 10);
    let save: Promise<void> | undefined;
    device.disk.beforeStatement = (sql) => {
      if (save || !sql.includes('insert into "feed_state"')) return;
      setOnline(false);
      save = session.saveEntries({ entries: [reading] });
      throw new Error("disk I/O error");
    };

    await session.syncNow();
    await save;

    expect(await readAllEntries(session)).toMatchObject([{ entry: reading, syncState: "local" }]);
  });

  it("stores every page of a long feed, with requests that overlap", async () => {
    const facility = createTestFacility();
    const { session, device } = await facility.openSession();
    commitReadings(facility, 6500);
    const skipValues: (string | null)[] = [];
    interceptRequests(device, /changes/, (forward, url) => {
      skipValues.push(url.searchParams.get("skip"));
      return forward();
    });

    await session.syncNow();

    const stored = await readAllEntries(session);
    expect(getIds(stored.map(({ entry }) => entry))).toEqual(getServerIds(facility.server));
    expect(skipValues.slice(0, 5)).toEqual([null, "0", "1000", "2000", "3000"]);
  });

  it("skips nothing when the server shortens a page", async () => {
    const facility = createTestFacility();
    const { session, device } = await facility.openSession();
    commitReadings(facility, 3500);
    let requestCount = 0;
    interceptRequests(device, /changes/, (_, url) => {
      if (++requestCount === 2) url.searchParams.set("limit", "400");
      const { access_token } = facility.server.issueTokens(session.userId);
      return facility.server.fetch(url.href, {
        headers: { Authorization: `Bearer ${access_token}` },
      });
    });

    await session.syncNow();

    expect(await readAllEntries(session)).toHaveLength(3500);
  });

  it("skips nothing when a prefetch fails", async () => {
    const facility = createTestFacility();
    const { session, device } = await facility.openSession();
    commitReadings(facility, 3500);
    let requestCount = 0;
    interceptRequests(device, /changes/, (forward, url) =>
      ++requestCount === 3 ? resetConnection(forward, url) : forward(),
    );

    await session.syncNow();

    expect(await readAllEntries(session)).toHaveLength(3500);
  });

  it("caps a reading's time at the server's receipt time", async () => {
    const facility = createTestFacility();
    const sampledAt = new Date(facility.serverClock.now() + DAY_MS).toISOString();
    const change = facility.server.commitEntry(
      facility.getEntryFactory("keeper").buildReading({ sampledAt }),
    );

    const { session } = await facility.openSession();

    expect((await readEntry(session, change))?.occurredAt).toBe(Date.parse(change.receivedAt));
  });

  it("refreshes the reference data when a change names an unknown enclosure", async () => {
    const facility = createTestFacility();
    const { session } = await facility.openSession();
    const { enclosures } = facility.server.state;
    enclosures.push({ ...enclosures[0]!, id: crypto.randomUUID(), name: "New Tank" });
    const enclosureId = findByName(enclosures, "New Tank").id;
    facility.server.commitEntry(facility.getEntryFactory("keeper").buildNote({ enclosureId }));

    await session.syncNow();

    expect(session.reference$.get().enclosuresById.get(enclosureId)?.name).toBe("New Tank");
  });
});

describe("the history download", () => {
  it("brings entries that are older than the start of the feed", async () => {
    const facility = createTestFacility();
    const reading = facility.getEntryFactory("keeper").buildReading();
    facility.server.commitEntry(reading);
    facility.serverClock.advanceBy(20 * DAY_MS);

    const { session } = await facility.openSession();

    expect(await readEntry(session, reading)).toMatchObject({ entry: reading, isCurrent: true });
    expect(session.syncStatus$.historyProgress.get()).toBeNull();
  });

  it("starts with the user's own enclosures", async () => {
    const facility = createTestFacility();
    const { session, device } = await facility.openSession({ username: "keeper", isOnline: false });
    const requestedIds: string[] = [];
    device.fetch = facility.server.fetch;
    interceptRequests(device, /history/, (forward, url) => {
      requestedIds.push(...url.searchParams.get("enclosureIds")!.split(","));
      return forward();
    });

    await session.syncNow();
    await session.waitUntilIdle();

    const assignedIds = getIds(session.reference$.get().assignedEnclosures);
    expect(requestedIds.slice(0, assignedIds.length)).toEqual(assignedIds);
  });

  it("reports its progress when it is interrupted", async () => {
    const facility = createTestFacility();
    const { session, device } = await facility.openSession({ isOnline: false });
    let requestCount = 0;
    device.fetch = facility.server.fetch;
    interceptRequests(device, /history/, (forward, url) =>
      ++requestCount === 1 ? forward() : resetConnection(forward, url),
    );

    await session.syncNow();
    await session.waitUntilIdle();

    expect(session.syncStatus$.historyProgress.get()).toEqual({
      completedCount: 10,
      totalCount: facility.server.state.enclosures.length,
    });
  });

  it("is not repeated after a restart", async () => {
    const facility = createTestFacility();
    const { device } = await facility.openSession();
    const { session } = await facility.openSession({ device, isOnline: false });
    device.fetch = facility.server.fetch;
    const paths = recordRequestPaths(device);

    await session.syncNow();
    await session.waitUntilIdle();

    expect(paths).toEqual(["/health", "/changes"]);
  });
});

describe("a device clock that is 26 hours ahead", () => {
  async function arrangeSkewedDevice() {
    const facility = createTestFacility({ time: "2027-01-10T18:00:00Z" });
    const app = await facility.openSession({ isOnline: false });
    app.device.clock.advanceBy(26 * 3_600_000);
    const earlyAnswer = app.buildAnswer();
    await saveAndSync(app.session, earlyAnswer);
    app.setOnline(true);
    await app.session.waitUntilIdle();
    return { ...app, server: facility.server, earlyAnswer };
  }

  it("failure scenario 14: dates new entries correctly after a server contact", async () => {
    const { buildAnswer, earlyAnswer } = await arrangeSkewedDevice();

    expect([earlyAnswer.date, buildAnswer().date]).toEqual(["2027-01-11", "2027-01-10"]);
  });

  it("failure scenario 14: still syncs the entries from before that contact", async () => {
    const { server, earlyAnswer } = await arrangeSkewedDevice();

    expect(server.state.changes).toMatchObject([earlyAnswer]);
  });

  it("is reported in the sync status", async () => {
    const { session } = await arrangeSkewedDevice();

    expect(session.syncStatus$.clockSkewMs.get()! / 3_600_000).toBeCloseTo(26);
  });
});
