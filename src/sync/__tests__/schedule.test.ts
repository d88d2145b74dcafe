import {
  answerWithProblem,
  interceptRequests,
  neverAnswer,
  recordRequestPaths,
  type RequestHandler,
  resetConnection,
} from "../../../test/fixtures/network-faults";
import {
  getServerIds,
  readEntry,
  readQueue,
  saveAndSync,
} from "../../../test/fixtures/sync-queries";
import { createTestFacility } from "../../../test/fixtures/test-facility";

const SECOND_MS = 1000;
const MINUTE_MS = 60_000;
const HOUR_MS = 3_600_000;

beforeEach(() => jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] }));
afterEach(() => jest.useRealTimers());

/** Lets each pass end before the clock moves on. */
async function advanceTime(session: { waitUntilIdle(): Promise<void> }, durationMs: number) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 10 * SECOND_MS) {
    jest.advanceTimersByTime(10 * SECOND_MS);
    await session.waitUntilIdle();
  }
}

async function arrangeFailingReading(fault: RequestHandler) {
  const facility = createTestFacility();
  const app = await facility.openSession();
  const startedAt = Date.now();
  const attemptTimes: number[] = [];
  const removeFault = interceptRequests(app.device, /water-readings|batch/, (forward, url) => {
    attemptTimes.push(Date.now() - startedAt);
    return fault(forward, url);
  });
  const reading = app.buildReading();
  await saveAndSync(app.session, reading);
  return { ...app, ...facility, reading, attemptTimes, removeFault };
}

describe("retries", () => {
  it("wait 30 s, 2 min, 10 min and then 30 min each", async () => {
    const { session, attemptTimes } = await arrangeFailingReading(resetConnection);

    await advanceTime(session, 75 * MINUTE_MS);

    expect(attemptTimes.map((time) => time / MINUTE_MS)).toEqual([0, 0.5, 2.5, 12.5, 42.5, 72.5]);
  });

  it("wait for Retry-After, even if another entry is saved meanwhile", async () => {
    const fault = answerWithProblem(429, "rate_limited", { "Retry-After": "90" });
    const { session, attemptTimes, buildReading } = await arrangeFailingReading(fault);

    await saveAndSync(session, buildReading());
    await advanceTime(session, 100 * SECOND_MS);

    expect(attemptTimes).toEqual([0, 90 * SECOND_MS]);
  });

  it.each(["reconnect", "foreground"])("start at once on %s", async (trigger) => {
    const { session, device, server, reading, removeFault } =
      await arrangeFailingReading(resetConnection);
    removeFault();

    if (trigger === "reconnect") device.network.setConnected(true);
    else device.lifecycle.setInForeground(true);
    await session.waitUntilIdle();

    expect(getServerIds(server)).toEqual([reading.id]);
  });

  it("are not postponed by a clock that moves back", async () => {
    const { session, device, server, reading, removeFault } =
      await arrangeFailingReading(resetConnection);
    removeFault();

    device.clock.advanceBy(-26 * HOUR_MS);
    await advanceTime(session, 30 * SECOND_MS);

    expect(getServerIds(server)).toEqual([reading.id]);
  });
});

describe("the engine", () => {
  it("failure scenario 17: drains the queue while the network listener is stuck on offline", async () => {
    const facility = createTestFacility();
    const { session, device, buildReading } = await facility.openSession({ isOnline: false });
    const reading = buildReading();
    await saveAndSync(session, reading);
    device.fetch = facility.server.fetch;

    await advanceTime(session, 30 * SECOND_MS);

    expect(getServerIds(facility.server)).toEqual([reading.id]);
  });

  it("pulls a colleague's entry within a minute", async () => {
    const facility = createTestFacility();
    const { session } = await facility.openSession();
    const note = facility.getEntryFactory("keeper").buildNote();
    facility.server.commitEntry(note);

    await advanceTime(session, MINUTE_MS);

    expect(await readEntry(session, note)).toMatchObject({ entry: note });
  });

  it("does not poll in the background", async () => {
    const { session, device } = await createTestFacility().openSession();
    const paths = recordRequestPaths(device);

    device.lifecycle.setInForeground(false);
    await advanceTime(session, 5 * MINUTE_MS);

    expect(paths).toEqual([]);
  });

  it("refreshes the reference data after 6 hours and not before", async () => {
    const facility = createTestFacility();
    const { session } = await facility.openSession();
    const getName = () => session.reference$.get().facility.name;
    facility.server.state.facility.name = "Renamed Aquarium";

    jest.setSystemTime(Date.now() + 6 * HOUR_MS - 2 * MINUTE_MS);
    await advanceTime(session, MINUTE_MS);
    const nameBefore = getName();
    await advanceTime(session, MINUTE_MS);

    expect([nameBefore, getName()]).toEqual(["Demo Aquarium", "Renamed Aquarium"]);
  });

  it("closes without waiting for a request in flight", async () => {
    const { session, device, buildReading } = await createTestFacility().openSession();
    const requestStarted = new Promise<void>((resolve) =>
      interceptRequests(device, /water-readings/, (forward, url) => {
        resolve();
        return neverAnswer(forward, url);
      }),
    );
    await session.saveEntries({ entries: [buildReading()] });
    await requestStarted;

    await session.close();

    expect(await readQueue(session)).toMatchObject([{ syncState: "failed", isRejected: false }]);
  });
});
