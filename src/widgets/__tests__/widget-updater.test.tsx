import { waitFor } from "@testing-library/react-native";

import { countOpenItems } from "@/domain/checklist";
import { getNextMidnight } from "@/domain/facility-time";
import { useHome } from "@/hooks/home/use-home";
import { createI18n } from "@/i18n/create-i18n";
import { buildWidgetSnapshot } from "@/widgets/build-widget-snapshot";
import { getCurrentCounts } from "@/widgets/widget-snapshot";

import { openScreenSession, renderHookSignedIn } from "../../../test/fixtures/render-signed-in";
import { type RunningApp, startApp } from "../../../test/fixtures/running-app";
import { createTestFacility } from "../../../test/fixtures/test-facility";
import { waitUntil } from "../../../test/fixtures/wait-until";

const HOUR_MS = 3_600_000;

async function startSignedInApp() {
  const app = await startApp();
  await app.signIn("aquarist");
  await waitUntil(() => Boolean(app.getPublishedSnapshot()?.counts));
  return app;
}

async function waitForNextSnapshot(app: RunningApp, change: () => Promise<unknown>) {
  const previousSnapshot = app.getPublishedSnapshot();
  await change();
  await waitUntil(() => app.getPublishedSnapshot() !== previousSnapshot);
  return app.getPublishedSnapshot()!;
}

function saveAlert(app: RunningApp) {
  const reading = app.getEntryFactory().buildReading({ value: 8.7, note: "Dosing pump stuck" });
  return app.getSession().saveEntries({ entries: [reading] });
}

test.each(["aquarist", "keeper", "curator"] as const)(
  "the counts of the %s equal Home's",
  async (username) => {
    const facility = createTestFacility();
    const { session, buildAnswer, buildReading } = await facility.openSession({
      username: "relief",
    });
    await session.saveEntries({ entries: [buildAnswer(), buildReading({ value: 8.7 })] });
    await session.syncNow();
    const signedIn = await openScreenSession(facility, { username });
    const { result } = await renderHookSignedIn(signedIn, useHome);
    await waitFor(() =>
      expect([result.current.round.status, result.current.openAlerts.status]).toEqual([
        "success",
        "success",
      ]),
    );

    const { counts } = await buildWidgetSnapshot(
      { status: "signedIn", session: signedIn.session },
      signedIn.clock,
      createI18n("en"),
    );

    expect(counts).toMatchObject({
      checklist: { count: countOpenItems(result.current.totalProgress) },
      alerts: { count: result.current.openAlerts.alerts.length },
    });
  },
);

test("before the first sign-in, the widget asks for one", async () => {
  const app = await startApp("es");

  await waitUntil(() => app.getPublishedSnapshot() !== undefined);

  expect(app.getPublishedSnapshot()).toMatchObject({
    counts: null,
    message: "Inicia sesión para ver lo pendiente de hoy.",
  });
});

test("an answer saved offline lowers the count of open items", async () => {
  const app = await startSignedInApp();
  const openItemCount = app.getPublishedSnapshot()!.counts!.checklist.count;
  app.setOnline(false);

  const { counts } = await waitForNextSnapshot(app, () =>
    app.getSession().saveEntries({ entries: [app.getEntryFactory().buildAnswer()] }),
  );

  expect(counts?.checklist.count).toBe(openItemCount - 1);
});

test("a colleague's reading raises the alert count after a pull", async () => {
  const app = await startSignedInApp();
  const colleague = await startApp();
  colleague.server = app.server;
  await colleague.signIn("relief");
  await saveAlert(colleague);
  await colleague.sync();

  const { counts } = await waitForNextSnapshot(app, app.sync);

  expect(counts?.alerts).toMatchObject({ count: 1, label: "alert", url: "app.tidefern://alerts" });
});

test("the snapshot holds no names and no entry values", async () => {
  const app = await startSignedInApp();

  const snapshot = await waitForNextSnapshot(app, () => saveAlert(app));

  expect(JSON.stringify(snapshot)).not.toMatch(/Demo|Coral|pH|8\.7|Dosing/);
});

test("signing out removes the counts", async () => {
  const app = await startSignedInApp();

  const snapshot = await waitForNextSnapshot(app, app.auth.signOut);

  expect(snapshot).toMatchObject({ counts: null, message: "Sign in to see what’s open today." });
});

test("after a user switch, the counts are the new user's", async () => {
  const app = await startSignedInApp();
  await saveAlert(app);
  await waitForNextSnapshot(app, app.auth.signOut);

  await app.signIn("trainee");

  await waitUntil(() => Boolean(app.getPublishedSnapshot()?.counts));
  expect(app.getPublishedSnapshot()?.counts).toMatchObject({
    checklist: { count: 0, detail: "None due" },
    alerts: { count: 0 },
  });
});

test("the counts expire at the facility's midnight, on a device whose clock is ahead", async () => {
  const facility = createTestFacility({ time: "2027-01-11T01:30:00Z" });
  const { session, device, clock } = await facility.openSession();
  const midnightMs = getNextMidnight(
    new Date(clock.now()),
    facility.server.state.facility.timezone,
  ).getTime();
  device.clock.advanceBy(26 * HOUR_MS);
  await session.syncNow();

  const snapshot = await buildWidgetSnapshot(
    { status: "signedIn", session },
    clock,
    createI18n("en"),
  );

  const deviceMidnightMs = midnightMs + 26 * HOUR_MS;
  expect(getCurrentCounts(snapshot, deviceMidnightMs - 5000)).not.toBeNull();
  expect(getCurrentCounts(snapshot, deviceMidnightMs + 5000)).toBeNull();
});

test("after midnight, yesterday's answers no longer count but its alert does", async () => {
  const app = await startSignedInApp();
  await app.getSession().saveEntries({ entries: [app.getEntryFactory().buildAnswer()] });
  await saveAlert(app);
  const yesterday = (await app.requestSnapshot()).counts!;

  app.device.clock.setTime(yesterday.expiresAt + 1000);
  const today = (await app.requestSnapshot()).counts!;

  expect(yesterday.progress).toBeGreaterThan(0);
  expect(today).toMatchObject({ progress: 0, alerts: { count: 1 } });
  expect(today.dateLabel).not.toBe(yesterday.dateLabel);
});

test("a failed query removes the counts", async () => {
  const app = await startSignedInApp();
  jest.spyOn(app.getSession().database, "read").mockRejectedValue(new Error("disk I/O error"));

  const snapshot = await app.requestSnapshot();

  expect(snapshot).toMatchObject({ counts: null, message: "Open Tidefern to see today’s counts." });
});
