import {
  answerWithPortalPage,
  answerWithProblem,
  interceptRequests,
  loseResponse,
  recordRequestPaths,
  resetConnection,
} from "../../../test/fixtures/network-faults";
import {
  getIds,
  getServerIds,
  readEntry,
  readQueue,
  saveAndSync,
} from "../../../test/fixtures/sync-queries";
import { createTestFacility } from "../../../test/fixtures/test-facility";

/** Holds the first batch until the server has answered the second. */
function delayFirstBatch(device: Parameters<typeof interceptRequests>[0]) {
  let releaseFirstBatch: (() => void) | undefined;
  interceptRequests(device, /batch/, (forward) => {
    if (releaseFirstBatch) return forward().finally(releaseFirstBatch);
    return new Promise<void>((resolve) => (releaseFirstBatch = resolve)).then(forward);
  });
}

describe("pushing entries", () => {
  it("keeps an entry local, and sends no request, while offline", async () => {
    const { session, device, buildReading } = await createTestFacility().openSession({
      isOnline: false,
    });
    const paths = recordRequestPaths(device);

    await saveAndSync(session, buildReading());

    expect(await readQueue(session)).toMatchObject([{ syncState: "local" }]);
    expect(session.syncStatus$.get()).toMatchObject({ pendingCount: 1, isOnline: false });
    expect(paths).toEqual([]);
  });

  it("sends entries of every kind in one batch, in order, on reconnect", async () => {
    const facility = createTestFacility();
    const { session, setOnline, ...factory } = await facility.openSession({ isOnline: false });
    const entries = [
      factory.buildNote(),
      factory.buildAnswer(),
      factory.buildAssessment(),
      factory.buildReading(),
    ];
    await saveAndSync(session, ...entries);

    setOnline(true);
    await session.waitUntilIdle();

    expect(getServerIds(facility.server)).toEqual(getIds(entries));
    expect(session.syncStatus$.get()).toMatchObject({ pendingCount: 0, isOnline: true });
  });

  it.each([
    ["buildAnswer", "/checklist-entries"],
    ["buildReading", "/water-readings"],
    ["buildAssessment", "/welfare-assessments"],
    ["buildNote", "/enclosure-notes"],
  ] as const)("sends a single entry from %s to %s", async (builder, path) => {
    const app = await createTestFacility().openSession();
    const paths = recordRequestPaths(app.device);

    await saveAndSync(app.session, app[builder]());

    expect(paths).toEqual([path, "/changes"]);
    expect(await readQueue(app.session)).toEqual([]);
  });

  it("splits 2,500 entries into three batches and keeps their order", async () => {
    const facility = createTestFacility();
    const { session, device, buildReading } = await facility.openSession();
    const paths = recordRequestPaths(device);
    const readings = Array.from({ length: 2500 }, () => buildReading());

    await saveAndSync(session, ...readings);

    expect(paths.filter((path) => path === "/entries/batch")).toHaveLength(3);
    expect(getServerIds(facility.server)).toEqual(getIds(readings));
  });

  it("keeps the order when a batch overtakes the previous one", async () => {
    const facility = createTestFacility();
    const { session, device, buildReading } = await facility.openSession();
    const readings = Array.from({ length: 1500 }, () => buildReading());
    delayFirstBatch(device);

    await saveAndSync(session, ...readings);

    expect(getServerIds(facility.server)).toEqual(getIds(readings));
  });

  it("repeats only the batches in flight after one overtakes the previous one", async () => {
    const facility = createTestFacility();
    const { session, device, buildReading } = await facility.openSession();
    const readings = Array.from({ length: 7000 }, () => buildReading());
    const statuses: number[] = [];
    interceptRequests(device, /batch/, async (forward) => {
      const response = await forward();
      statuses.push(response.status);
      return response;
    });
    delayFirstBatch(device);

    await saveAndSync(session, ...readings);

    const refusalCount = statuses.filter((status) => status === 409).length;
    expect(refusalCount).toBeGreaterThan(0);
    expect(refusalCount).toBeLessThanOrEqual(3);
    expect(getServerIds(facility.server)).toEqual(getIds(readings));
  });

  it.each([
    ["request", resetConnection],
    ["response", loseResponse],
  ])(
    "stores each entry once, in order, after the first of two batches loses its %s",
    async (_, fault) => {
      const facility = createTestFacility();
      const { session, device, buildReading } = await facility.openSession();
      const readings = Array.from({ length: 1500 }, () => buildReading());
      let requestCount = 0;
      interceptRequests(device, /batch/, (forward, url) =>
        ++requestCount === 1 ? fault(forward, url) : forward(),
      );
      await saveAndSync(session, ...readings);

      await session.syncNow();

      expect(getServerIds(facility.server)).toEqual(getIds(readings));
      expect(await readQueue(session)).toEqual([]);
    },
  );

  it("sends no fourth batch after the first has failed", async () => {
    const { session, device, buildReading } = await createTestFacility().openSession();
    interceptRequests(device, /batch/, resetConnection);
    const paths = recordRequestPaths(device);

    await saveAndSync(session, ...Array.from({ length: 3500 }, () => buildReading()));

    expect(paths).toEqual(["/entries/batch", "/entries/batch", "/entries/batch"]);
  });

  it("sends the second batch when the first is rejected", async () => {
    const facility = createTestFacility();
    const { session, buildReading, buildNote } = await facility.openSession();
    const author = facility.server.state.users.find(({ id }) => id === session.userId)!;
    author.permissions = ["field.access", "note.write"];
    const readings = Array.from({ length: 1000 }, () => buildReading());
    const note = buildNote();

    await saveAndSync(session, ...readings, note);

    expect(getServerIds(facility.server)).toEqual([note.id]);
  });

  it("failure scenario 1: keeps a reading through a 500, a portal page and a reset, then syncs it once", async () => {
    const facility = createTestFacility();
    const { session, device, buildReading } = await facility.openSession({ isOnline: false });
    const reading = buildReading();
    await saveAndSync(session, reading);
    device.fetch = facility.server.fetch;

    const errorCodes = [];
    for (const fault of [
      answerWithProblem(500, "internal_error"),
      answerWithPortalPage,
      resetConnection,
    ]) {
      const removeFault = interceptRequests(device, /water-readings/, fault);
      await session.syncNow();
      errorCodes.push((await readQueue(session))[0]?.lastError);
      removeFault();
    }
    await session.syncNow();

    expect(errorCodes).toEqual(["unavailable", "unexpectedResponse", "network"]);
    expect(getServerIds(facility.server)).toEqual([reading.id]);
    expect(await readQueue(session)).toEqual([]);
  });

  it.each([
    ["JSON without the uuid", 200, '{"status":"ok"}'],
    ["JSON null", 200, "null"],
    ["an empty body", 200, ""],
    ["a proxy's 403 page", 403, "<html>Blocked</html>"],
  ])("retries a batch that was answered with %s", async (_, status, body) => {
    const { session, device, buildReading } = await createTestFacility().openSession();
    interceptRequests(device, /batch/, async () => new Response(body, { status }));

    await saveAndSync(session, buildReading(), buildReading());

    const failure = { syncState: "failed", lastError: "unexpectedResponse", isRejected: false };
    expect(await readQueue(session)).toMatchObject([failure, failure]);
  });

  it("failure scenario 18: resends an entry whose acknowledgement was not stored, and it exists once", async () => {
    const facility = createTestFacility();
    const { session, device, buildReading } = await facility.openSession();
    const reading = buildReading();
    interceptRequests(device, /water-readings/, async (forward) => {
      const response = await forward();
      device.disk.beforeStatement = () => {
        throw new Error("The process was killed");
      };
      return response;
    });
    await saveAndSync(session, reading);
    device.disk.beforeStatement = () => {};

    const restarted = await facility.openSession({ device, isOnline: false });
    const queueAtStartup = await readQueue(restarted.session);
    restarted.setOnline(true);
    await restarted.session.waitUntilIdle();

    expect(queueAtStartup).toMatchObject([{ syncState: "local", isDeletable: false }]);
    expect(getServerIds(facility.server)).toEqual([reading.id]);
    expect(await readEntry(restarted.session, reading)).toMatchObject({ syncState: "synced" });
  });

  it("failure scenario 19: syncs the other four entries when one causes a 422 for its batch", async () => {
    const facility = createTestFacility();
    const { session, device, buildReading, buildNote } = await facility.openSession();
    const [first, second, third, fourth] = [
      buildReading(),
      buildReading(),
      buildReading(),
      buildReading(),
    ];
    const note = buildNote();
    interceptRequests(device, /batch|enclosure-notes/, answerWithProblem(422, "validation_failed"));

    await saveAndSync(session, first, second, note, third, fourth);

    expect(getServerIds(facility.server)).toEqual(getIds([first, second, third, fourth]));
    expect(await readQueue(session)).toMatchObject([
      {
        entry: note,
        syncState: "failed",
        errorDetail: "detail of validation_failed",
        nextAttemptAt: null,
      },
    ]);
  });

  it("refreshes an expired token and sends the entry in the same pass", async () => {
    const facility = createTestFacility();
    const { session, buildReading } = await facility.openSession();
    const reading = buildReading();
    facility.server.state.accessTokens.clear();

    await saveAndSync(session, reading);

    expect(getServerIds(facility.server)).toEqual([reading.id]);
  });

  it("leaves another user's entries queued until that user signs in again", async () => {
    const facility = createTestFacility();
    const { session, device, buildReading } = await facility.openSession({ isOnline: false });
    const reading = buildReading();
    await saveAndSync(session, reading);

    const keeper = await facility.openSession({ device, username: "keeper" });
    expect(getServerIds(facility.server)).toEqual([]);
    expect(await readQueue(keeper.session)).toEqual([]);

    await facility.openSession({ device });
    expect(getServerIds(facility.server)).toEqual([reading.id]);
  });

  it("dequeues another user's entry when the feed shows that it arrived", async () => {
    const facility = createTestFacility();
    const { session, device, buildReading } = await facility.openSession();
    const reading = buildReading();
    interceptRequests(device, /water-readings/, loseResponse);
    await saveAndSync(session, reading);

    const keeper = await facility.openSession({ device, username: "keeper" });

    expect(await readEntry(keeper.session, reading)).toMatchObject({ syncState: "synced" });
  });

  it("does not replace a queued entry with the server's other entry of that id", async () => {
    const facility = createTestFacility();
    const { session, buildReading } = await facility.openSession();
    const reading = buildReading({ value: 8.2 });
    facility.server.commitEntry({ ...reading, value: 8.3 });

    await saveAndSync(session, reading);

    expect(await readQueue(session)).toMatchObject([{ entry: reading, lastError: "id_reused" }]);
  });
});

describe("a forbidden entry", () => {
  async function arrangeForbiddenAssessment() {
    const facility = createTestFacility();
    const app = await facility.openSession({ username: "volunteer" });
    const assessment = app.buildAssessment();
    await saveAndSync(app.session, assessment);
    const user = facility.server.state.users.find(({ id }) => id === app.session.userId)!;
    const grantPermission = () => (user.permissions = [...user.permissions, "welfare.write"]);
    return { ...app, server: facility.server, assessment, grantPermission };
  }

  it("fails with the reason forbidden, and is not current", async () => {
    const { session } = await arrangeForbiddenAssessment();

    expect(await readQueue(session)).toMatchObject([
      { syncState: "failed", lastError: "forbidden", isCurrent: false },
    ]);
  });

  it("is not sent again by a sync", async () => {
    const { session, device } = await arrangeForbiddenAssessment();
    const paths = recordRequestPaths(device);

    await session.syncNow();

    expect(paths).toEqual(["/changes"]);
  });

  it("is sent again when the user retries it", async () => {
    const { session, server, assessment, grantPermission } = await arrangeForbiddenAssessment();
    grantPermission();

    await session.retryEntry(assessment.id);
    await session.waitUntilIdle();

    expect(getServerIds(server)).toEqual([assessment.id]);
  });

  it("is sent again when the user's permissions change", async () => {
    const { session, server, assessment, grantPermission } = await arrangeForbiddenAssessment();
    grantPermission();

    await session.refreshReference();

    expect(getServerIds(server)).toEqual([assessment.id]);
  });
});
