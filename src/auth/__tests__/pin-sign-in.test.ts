import {
  PIN,
  type SharedDevice,
  startSharedDevice,
  WRONG_PIN,
} from "../../../test/fixtures/shared-device";

const DAY_MS = 86_400_000;

let tablet: SharedDevice;

async function enterWrongPins(attemptCount: number): Promise<void> {
  for (let index = 0; index < attemptCount; index++) await tablet.enterPin("aquarist", WRONG_PIN);
}

beforeEach(async () => {
  tablet = await startSharedDevice();
  await tablet.signIn("aquarist");
  tablet.setOnline(false);
  await tablet.saveReading();
  await tablet.auth.signOut();
});

it("resumes the cached login offline", async () => {
  await tablet.enterPin("aquarist");

  expect(tablet.getSession().userId).toBe(tablet.getUser("aquarist").id);
});

describe("the attempt limit", () => {
  it("counts down the remaining attempts", async () => {
    const result = await tablet.enterPin("aquarist", WRONG_PIN);

    expect(result).toEqual({ status: "incorrect", remainingAttemptCount: 4 });
    expect(tablet.getState().status).toBe("signedOut");
  });

  it("accepts the right PIN as the fifth attempt", async () => {
    await enterWrongPins(4);

    expect(await tablet.enterPin("aquarist")).toEqual({ status: "correct" });
  });

  it("holds across a restart", async () => {
    await enterWrongPins(3);
    await tablet.restart();
    await enterWrongPins(2);

    expect(await tablet.enterPin("aquarist")).toEqual({
      status: "refused",
      refusal: "tooManyAttempts",
    });
  });

  it("counts concurrent attempts", async () => {
    const { id } = tablet.getAccount("aquarist");
    await Promise.all(Array.from({ length: 5 }, () => tablet.auth.verifyPin(id, WRONG_PIN)));

    expect(await tablet.auth.verifyPin(id, PIN)).toEqual({ status: "locked" });
  });

  it("starts again after a correct PIN", async () => {
    await enterWrongPins(4);
    await tablet.enterPin("aquarist");
    await tablet.auth.signOut();

    expect(await tablet.enterPin("aquarist", WRONG_PIN)).toMatchObject({
      remainingAttemptCount: 4,
    });
  });

  it("asks for a new PIN after the sign-in page", async () => {
    await enterWrongPins(5);
    tablet.setOnline(true);

    await tablet.signInWithBrowser("aquarist");

    expect(tablet.getState().status).toBe("choosingPin");
  });

  it("keeps the queue, which syncs after the sign-in page", async () => {
    await enterWrongPins(5);
    tablet.setOnline(true);

    await tablet.signIn("aquarist");

    expect(tablet.server.state.changes).toHaveLength(1);
  });
});

describe("the offline period", () => {
  it("ends 7 days after the server's last confirmation", async () => {
    tablet.device.clock.advanceBy(7 * DAY_MS);

    expect(await tablet.enterPin("aquarist")).toEqual({
      status: "refused",
      refusal: "offlinePeriodEnded",
    });
  });

  it("is not extended by an offline sign-in", async () => {
    tablet.device.clock.advanceBy(6 * DAY_MS);
    await tablet.enterPin("aquarist");
    await tablet.auth.signOut();
    tablet.device.clock.advanceBy(DAY_MS);

    expect(await tablet.enterPin("aquarist")).toMatchObject({ refusal: "offlinePeriodEnded" });
  });

  it("starts again at each sync", async () => {
    tablet.device.clock.advanceBy(6 * DAY_MS);
    tablet.setOnline(true);
    await tablet.enterPin("aquarist");
    await tablet.sync();
    await tablet.auth.signOut();
    tablet.device.clock.advanceBy(6 * DAY_MS);

    expect(await tablet.enterPin("aquarist")).toEqual({ status: "correct" });
  });

  it("cannot be reopened by setting the clock back", async () => {
    tablet.device.clock.advanceBy(8 * DAY_MS);
    await tablet.restart();
    tablet.device.clock.advanceBy(-5 * DAY_MS);

    expect(await tablet.enterPin("aquarist")).toEqual({
      status: "refused",
      refusal: "clockSetBack",
    });
  });

  it("is renewed by the sign-in page, which keeps the PIN", async () => {
    tablet.device.clock.advanceBy(8 * DAY_MS);
    tablet.setOnline(true);
    await tablet.signInWithBrowser("aquarist");
    await tablet.auth.signOut();

    expect(await tablet.enterPin("aquarist")).toEqual({ status: "correct" });
  });

  it("does not apply to the active user, who records after a restart a month later", async () => {
    await tablet.enterPin("aquarist");
    tablet.device.clock.advanceBy(30 * DAY_MS);
    await tablet.restart();

    await tablet.saveReading();

    const counts = await tablet.auth.getWorkCounts(tablet.getAccount("aquarist").id);
    expect(counts.entryCount).toBe(2);
  });
});

describe("a new PIN", () => {
  beforeEach(() => tablet.setOnline(true));

  it("replaces a forgotten one after the sign-in page", async () => {
    await tablet.signInWithBrowser("aquarist", {
      pinResetAccountId: tablet.getAccount("aquarist").id,
    });
    await tablet.auth.completeSignIn("135791");
    await tablet.auth.signOut();

    expect(await tablet.enterPin("aquarist", "135791")).toEqual({ status: "correct" });
  });

  it("cannot be set by a colleague who signs in on the page instead", async () => {
    await tablet.signInWithBrowser("keeper", {
      pinResetAccountId: tablet.getAccount("aquarist").id,
    });
    await tablet.auth.completeSignIn("135791");
    await tablet.auth.signOut();

    expect(await tablet.enterPin("aquarist", "135791")).toMatchObject({ status: "incorrect" });
  });

  it("must have exactly 6 digits", async () => {
    const change = tablet.auth.changePin(tablet.getAccount("aquarist").id, "12345");

    await expect(change).rejects.toThrow("pin must be exactly 6 digits");
  });
});
