import { startApp } from "../../../test/fixtures/running-app";

test("the background task sends the active user's queue", async () => {
  const app = await startApp();
  await app.signIn("aquarist");
  app.setOnline(false);
  await app.saveReading();
  await app.restartProcess();
  app.device.lifecycle.setInForeground(false);
  app.setOnline(true);

  const isComplete = await app.runBackgroundTask();

  expect(isComplete).toBe(true);
  expect(app.getSession().syncStatus$.pendingCount.peek()).toBe(0);
});

test("the background task fails while offline, and keeps the queue", async () => {
  const app = await startApp();
  await app.signIn("aquarist");
  app.setOnline(false);
  await app.saveReading();

  const isComplete = await app.runBackgroundTask();

  expect(isComplete).toBe(false);
  expect(app.getSession().syncStatus$.pendingCount.peek()).toBe(1);
});

test("the background task sends nothing for a user who has signed out", async () => {
  const app = await startApp();
  await app.signIn("aquarist");
  app.setOnline(false);
  await app.saveReading();
  await app.auth.signOut();
  app.setOnline(true);
  const fetchSpy = jest.spyOn(app.device, "fetch");

  await app.runBackgroundTask();

  expect(fetchSpy).not.toHaveBeenCalled();
});

test("a headless start for a widget and the background task opens one session", async () => {
  const app = await startApp();
  await app.signIn("aquarist");
  await app.restartProcess();
  const statuses: string[] = [];
  app.auth.state$.onChange(({ value }) => statuses.push(value.status));

  const [snapshot] = await Promise.all([
    app.requestSnapshot(),
    app.runBackgroundTask(),
    app.requestSnapshot(),
  ]);

  expect(snapshot.counts).not.toBeNull();
  expect(statuses).toEqual(["signedIn"]);
});
