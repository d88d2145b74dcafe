import {
  answerWithPortalPage,
  answerWithProblem,
  interceptRequests,
  loseResponse,
  recordRequestPaths,
} from "../../../test/fixtures/network-faults";
import { type SharedDevice, startSharedDevice } from "../../../test/fixtures/shared-device";
import { getServerIds } from "../../../test/fixtures/sync-queries";
import { waitUntil } from "../../../test/fixtures/wait-until";

let tablet: SharedDevice;

/** Lets the server answer the next token request, and withholds that answer until `release`. */
function holdTokenResponse() {
  const heldResponse = { isHolding: false, release: () => {} };
  const restore = interceptRequests(tablet.device, /oauth\/token/, async (forward) => {
    restore();
    const response = await forward();
    heldResponse.isHolding = true;
    await new Promise<void>((resolve) => (heldResponse.release = resolve));
    return response;
  });
  return heldResponse;
}

beforeEach(async () => {
  tablet = await startSharedDevice();
  await tablet.signIn("aquarist");
});

describe("an expired access token", () => {
  beforeEach(() => tablet.server.state.accessTokens.clear());

  it("is refreshed, and the entry syncs", async () => {
    const reading = await tablet.saveReading();

    await tablet.sync();

    expect(getServerIds(tablet.server)).toEqual([reading.id]);
  });

  it.each([
    ["a lost response", loseResponse],
    ["a captive portal's page", answerWithPortalPage],
    ["a captive portal's JSON", async () => Response.json({ accepted: false })],
    ["a server error", answerWithProblem(500, "internal_error")],
  ])("is refreshed on the next attempt after %s", async (_, handler) => {
    const restore = interceptRequests(tablet.device, /oauth\/token/, handler);
    const reading = await tablet.saveReading();
    await tablet.sync();
    restore();

    await tablet.sync();

    expect(getServerIds(tablet.server)).toEqual([reading.id]);
  });
});

describe("failure scenario 15: a colleague takes over while a token refresh is in flight", () => {
  async function switchDuringRefresh() {
    tablet.server.state.accessTokens.clear();
    const heldResponse = holdTokenResponse();
    await tablet.saveReading();
    await waitUntil(() => heldResponse.isHolding);
    await tablet.auth.signOut();
    return heldResponse;
  }

  it("sends none of the previous user's entries with the colleague's own", async () => {
    const heldResponse = await switchDuringRefresh();
    const paths = recordRequestPaths(tablet.device);
    await tablet.signIn("keeper");
    heldResponse.release();

    const reading = await tablet.saveReading();
    await tablet.sync();

    // This route carries one entry, and the server has stored the colleague's.
    expect(paths.filter((path) => /readings|batch/.test(path))).toEqual(["/water-readings"]);
    expect(getServerIds(tablet.server)).toEqual([reading.id]);
  });

  it("keeps the colleague's login when the late response arrives", async () => {
    const heldResponse = await switchDuringRefresh();
    await tablet.signIn("keeper");
    heldResponse.release();
    await tablet.sync();

    await tablet.saveReading();
    await tablet.sync();

    expect(tablet.server.state.changes).toMatchObject([{ userId: tablet.getUser("keeper").id }]);
  });

  it("keeps the colleague signed in when the late response is a rejection", async () => {
    tablet.getUser("aquarist").isActive = false;
    const heldResponse = await switchDuringRefresh();
    await tablet.signIn("keeper");

    heldResponse.release();
    await waitUntil(() => tablet.getAccount("aquarist").rejection !== null);
    await tablet.sync();

    expect(tablet.getSession().userId).toBe(tablet.getUser("keeper").id);
  });

  it("ignores a late rejection of a login that the user has since replaced", async () => {
    tablet.server.state.refreshTokens.clear();
    const heldResponse = await switchDuringRefresh();
    await tablet.signIn("aquarist");

    heldResponse.release();
    await tablet.sync();

    expect(tablet.getState().status).toBe("signedIn");
  });
});

describe("a rejected login", () => {
  async function queueReadingAndDeactivate() {
    tablet.setOnline(false);
    const reading = await tablet.saveReading();
    tablet.getUser("aquarist").isActive = false;
    tablet.setOnline(true);
    await tablet.sync();
    return reading;
  }

  it("signs a deactivated user out at the next contact", async () => {
    await queueReadingAndDeactivate();

    expect(tablet.getState()).toEqual({ status: "signedOut", rejection: "accountDeactivated" });
  });

  it("signs out a user who has lost field access", async () => {
    tablet.getUser("aquarist").permissions = [];

    await tablet.sync();

    expect(tablet.getState()).toEqual({ status: "signedOut", rejection: "noFieldAccess" });
  });

  it("cannot be resumed with the PIN, also after a restart", async () => {
    await queueReadingAndDeactivate();
    await tablet.restart();

    expect(await tablet.enterPin("aquarist")).toEqual({
      status: "refused",
      refusal: "accountDeactivated",
    });
  });

  it("keeps the queue, which syncs after reactivation", async () => {
    const reading = await queueReadingAndDeactivate();
    tablet.getUser("aquarist").isActive = true;

    await tablet.signIn("aquarist");

    expect(getServerIds(tablet.server)).toEqual([reading.id]);
  });
});

describe("a secure storage read that throws", () => {
  function failSecureReads() {
    return jest
      .spyOn(tablet.device.secureStorage, "getItem")
      .mockRejectedValue(new Error("User interaction is not allowed"));
  }

  it("leaves the active user signed in across a restart", async () => {
    failSecureReads();

    await tablet.restart();
    await tablet.sync();

    expect(tablet.getState().status).toBe("signedIn");
  });

  it("delays the sync only until the storage is readable", async () => {
    const getItem = failSecureReads();
    const reading = await tablet.saveReading();
    await tablet.sync();
    getItem.mockRestore();

    await tablet.sync();

    expect(getServerIds(tablet.server)).toEqual([reading.id]);
  });

  it("fails a PIN sign-in without locking the PIN", async () => {
    await tablet.auth.signOut();
    const getItem = failSecureReads();
    await expect(tablet.enterPin("aquarist")).rejects.toThrow("User interaction is not allowed");
    getItem.mockRestore();

    expect(await tablet.enterPin("aquarist")).toEqual({ status: "correct" });
  });
});
