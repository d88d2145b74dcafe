import {
  answerWithPortalPage,
  answerWithProblem,
  interceptRequests,
  recordRequestPaths,
} from "../../../test/fixtures/network-faults";
import { PIN, type SharedDevice, startSharedDevice } from "../../../test/fixtures/shared-device";
import { waitUntil } from "../../../test/fixtures/wait-until";

let tablet: SharedDevice;

beforeEach(async () => {
  tablet = await startSharedDevice();
});

describe("a first sign-in", () => {
  it("asks for a PIN before it opens a session", async () => {
    await tablet.signInWithBrowser("aquarist");

    expect(tablet.getState()).toMatchObject({
      status: "choosingPin",
      profile: { displayName: "Demo Aquarist" },
    });
  });

  it("opens the user's session once the PIN is chosen", async () => {
    await tablet.signIn("aquarist");

    expect(tablet.getSession().reference$.peek().user.username).toBe("aquarist");
  });

  it("keeps tokens out of the unencrypted storage", async () => {
    const set = jest.spyOn(tablet.device.keyValueStorage, "set");

    await tablet.signIn("aquarist");

    const { accessTokens, refreshTokens } = tablet.server.state;
    const tokenPattern = [...accessTokens.keys(), ...refreshTokens.keys()].join("|");
    expect(JSON.stringify(set.mock.calls)).not.toMatch(new RegExp(tokenPattern));
  });

  it("stores no PIN in plain text", async () => {
    const setItem = jest.spyOn(tablet.device.secureStorage, "setItem");

    await tablet.signIn("aquarist");

    expect(JSON.stringify(setItem.mock.calls)).not.toMatch(new RegExp(`\\b${PIN}\\b`));
  });

  it("revokes the login when the user leaves without choosing a PIN", async () => {
    await tablet.signInWithBrowser("aquarist");

    await tablet.auth.cancelSignIn();

    await waitUntil(() => tablet.server.state.refreshTokens.size === 0);
    expect(tablet.auth.accounts$.peek()).toEqual([]);
  });
});

describe("a failed sign-in", () => {
  it("reports an unknown facility", async () => {
    const failure = await tablet.signInWithBrowser("aquarist", { facilityName: "Atlantis" });

    expect(failure).toBe("facilityNotFound");
  });

  it("reports a user without field access", async () => {
    expect(await tablet.signInWithBrowser("registrar")).toBe("noFieldAccess");
  });

  it("reports a deactivated user", async () => {
    tablet.getUser("aquarist").isActive = false;

    expect(await tablet.signInWithBrowser("aquarist")).toBe("accountDeactivated");
  });

  it("reports a missing connection", async () => {
    tablet.setOnline(false);

    expect(await tablet.signInWithBrowser("aquarist")).toBe("offline");
  });

  it("reports a captive portal as a missing connection", async () => {
    interceptRequests(tablet.device, /./, answerWithPortalPage);

    expect(await tablet.signInWithBrowser("aquarist")).toBe("offline");
  });

  it.each([
    [429, "rate_limited"],
    [500, "internal_error"],
    [503, "unavailable"],
  ])("reports status %i as an unavailable server", async (status, code) => {
    interceptRequests(tablet.device, /./, answerWithProblem(status, code));

    expect(await tablet.signInWithBrowser("aquarist")).toBe("serverUnavailable");
  });

  it("reports that the user closed the page", async () => {
    expect(await tablet.auth.signInWithBrowser({ facilityName: "Demo Aquarium" })).toBe("canceled");
  });

  it("does not exchange a code that returns with another state", async () => {
    tablet.device.signInBrowser.open = async () => "app.tidefern://oauth/callback?code=a&state=b";
    const paths = recordRequestPaths(tablet.device);

    const failure = await tablet.auth.signInWithBrowser({ facilityName: "Demo Aquarium" });

    expect(failure).toBe("invalidResponse");
    expect(paths).not.toContain("/oauth/token");
  });
});

describe("a plain HTTP address", () => {
  it("is refused before any request in a release build", async () => {
    tablet.device.buildSettings.apiUrl = "http://api.tidefern.test";
    const paths = recordRequestPaths(tablet.device);

    expect(await tablet.signInWithBrowser("aquarist")).toBe("insecureAddress");
    expect(paths).toEqual([]);
  });

  it("is refused as the sign-in page in a release build", async () => {
    interceptRequests(tablet.device, /resolve/, async (forward) => {
      const body = await (await forward()).text();
      return new Response(body.replace("https://", "http://"));
    });

    expect(await tablet.signInWithBrowser("aquarist")).toBe("insecureAddress");
  });

  it("is accepted in a development build", async () => {
    tablet.device.buildSettings.apiUrl = "http://api.tidefern.test";
    tablet.device.buildSettings.isDevelopment = true;

    expect(await tablet.signInWithBrowser("aquarist")).toBeNull();
  });
});
