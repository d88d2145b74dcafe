import { describe, expect, onTestFinished, test, vi } from "vitest";

import { database } from "../../../test/database.js";
import { setUpOAuthClient } from "../../../test/oauth.js";
import { DAY_MS, MINUTE_MS } from "../../durations.js";
import { tokenResponseSchema } from "../schemas.js";
import { deleteExpiredTokens, generateToken, revokeUserTokens } from "../tokens.js";

const { models } = database;

function advanceClock(durationMs: number) {
  vi.setSystemTime(Date.now() + durationMs);
  onTestFinished(() => void vi.useRealTimers());
}

describe("an authorization code", () => {
  test("gives tokens that name the user and the facility, and that the API accepts", async () => {
    const { user, signIn, getReference } = await setUpOAuthClient();

    const tokens = tokenResponseSchema.parse(await signIn());

    expect(tokens).toMatchObject({ user_id: user.id, facility_id: user.facilityId });
    expect((await getReference(tokens.access_token)).body.user.id).toBe(user.id);
  });

  test("works once", async () => {
    const { getRedirectParameters, exchangeCode } = await setUpOAuthClient();
    const { code } = await getRedirectParameters();

    const responses = await Promise.all([exchangeCode(code), exchangeCode(code)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  test.each([
    ["another verifier", { code_verifier: generateToken() }, "invalid_grant"],
    ["no verifier", { code_verifier: undefined }, "invalid_request"],
    ["another redirect URI", { redirect_uri: "app.tidefern://other" }, "invalid_request"],
    ["another client", { client_id: "other" }, "invalid_client"],
    ["another grant type", { grant_type: "password" }, "unsupported_grant_type"],
  ])("is refused with %s", async (_title, fields, error) => {
    const { getRedirectParameters, exchangeCode } = await setUpOAuthClient();
    const { code } = await getRedirectParameters();

    const response = await exchangeCode(code, fields);

    expect([response.status, response.body.error]).toEqual([400, error]);
  });

  test("expires after 5 minutes", async () => {
    const { getRedirectParameters, exchangeCode } = await setUpOAuthClient();
    const { code } = await getRedirectParameters();
    advanceClock(5 * MINUTE_MS + 1000);

    expect((await exchangeCode(code)).body.error).toBe("invalid_grant");
  });
});

describe("a refresh token", () => {
  test("replaces an access token, which expires after an hour", async () => {
    const { signIn, refreshTokens, getReference } = await setUpOAuthClient();
    const tokens = await signIn();
    advanceClock(61 * MINUTE_MS);

    const { body: successor } = await refreshTokens(tokens.refresh_token);

    expect((await getReference(tokens.access_token)).body.code).toBe("unauthenticated");
    expect((await getReference(successor.access_token)).status).toBe(200);
  });

  test("works again after a lost response", async () => {
    const { signIn, refreshTokens } = await setUpOAuthClient();
    const tokens = await signIn();
    await refreshTokens(tokens.refresh_token);

    const { body: successor } = await refreshTokens(tokens.refresh_token);

    expect((await refreshTokens(successor.refresh_token)).status).toBe(200);
  });

  test("stops working once its successor is used", async () => {
    const { signIn, refreshTokens } = await setUpOAuthClient();
    const tokens = await signIn();
    const { body: successor } = await refreshTokens(tokens.refresh_token);

    await refreshTokens(successor.refresh_token);

    expect((await refreshTokens(tokens.refresh_token)).body.error).toBe("invalid_grant");
  });

  test("expires after 60 days", async () => {
    const { signIn, refreshTokens } = await setUpOAuthClient();
    const tokens = await signIn();
    advanceClock(61 * DAY_MS);

    expect((await refreshTokens(tokens.refresh_token)).body.error).toBe("invalid_grant");
  });

  test("gets a 500, and no rejection, when the database fails", async () => {
    const { signIn, refreshTokens } = await setUpOAuthClient();
    const tokens = await signIn();
    vi.spyOn(models.TokenPair, "findOne").mockRejectedValueOnce(new Error("connection reset"));

    expect((await refreshTokens(tokens.refresh_token)).status).toBe(500);
  });
});

describe("a signed-in user", () => {
  test("who is deactivated gets account_deactivated from the API and on refresh", async () => {
    const { user, signIn, refreshTokens, getReference } = await setUpOAuthClient();
    const tokens = await signIn();

    await user.update({ isActive: false });
    await revokeUserTokens(database, user.id);

    expect((await getReference(tokens.access_token)).body).toMatchObject({
      status: 401,
      code: "account_deactivated",
    });
    expect((await refreshTokens(tokens.refresh_token)).body.error).toBe("account_deactivated");
  });

  test("who loses field access gets no_field_access from the API and on refresh", async () => {
    const { user, signIn, refreshTokens, getReference } = await setUpOAuthClient();
    const tokens = await signIn();

    await user.update({ permissions: ["water.write"] });

    expect((await getReference(tokens.access_token)).body).toMatchObject({
      status: 403,
      code: "no_field_access",
    });
    expect((await refreshTokens(tokens.refresh_token)).body.error).toBe("no_field_access");
  });
});

describe("revocation", () => {
  test.each(["access_token", "refresh_token"])("by %s ends the login", async (tokenName) => {
    const { api, signIn, refreshTokens, getReference } = await setUpOAuthClient();
    const tokens = await signIn();

    await api.post("/oauth/revoke").type("form").send({ token: tokens[tokenName] }).expect(200);

    expect((await getReference(tokens.access_token)).status).toBe(401);
    expect((await refreshTokens(tokens.refresh_token)).body.error).toBe("invalid_grant");
  });

  test("leaves the user's login on another device", async () => {
    const { api, signIn, getReference } = await setUpOAuthClient();
    const [tabletTokens, phoneTokens] = [await signIn(), await signIn()];

    await api.post("/oauth/revoke").type("form").send({ token: tabletTokens.refresh_token });

    expect((await getReference(phoneTokens.access_token)).status).toBe(200);
  });
});

test("the database holds no token in plain text", async () => {
  const tokens = await (await setUpOAuthClient()).signIn();

  const storedText = JSON.stringify(await models.TokenPair.findAll());

  expect(storedText).not.toContain(tokens.access_token);
  expect(storedText).not.toContain(tokens.refresh_token);
});

test("deleteExpiredTokens deletes an expired login and keeps a valid one", async () => {
  const { user, signIn, getReference } = await setUpOAuthClient();
  advanceClock(-61 * DAY_MS);
  await signIn();
  vi.useRealTimers();
  const validTokens = await signIn();

  await deleteExpiredTokens(database);

  expect(await models.Login.count({ where: { userId: user.id } })).toBe(1);
  expect((await getReference(validTokens.access_token)).status).toBe(200);
});
