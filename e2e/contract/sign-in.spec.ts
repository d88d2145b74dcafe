import { expect } from "@playwright/test";

import type { Schemas } from "../../dev/api-types";
import { findUser } from "../../dev/demo/facility-definitions";
import {
  authorizeUser,
  CLIENT_ID,
  createApiClient,
  exchangeCode,
  postForm,
  requestTokens,
} from "../support/api-client";
import { test } from "./contract-fixtures";

async function refreshTokens(serverUrl: string, refreshToken: string) {
  const response = await postForm(`${serverUrl}/oauth/token`, {
    grant_type: "refresh_token",
    client_id: CLIENT_ID,
    refresh_token: refreshToken,
  });
  const body = (await response.json()) as Schemas["TokenResponse"] & { error?: string };
  return { status: response.status, ...body };
}

test("reports its time in the health response and in a header", async ({ target }) => {
  const { data, response } = await createApiClient(target.url).GET("/health");

  const instant = expect.stringMatching(/^\d{4}-\d\d-\d\dT[\d:.]{12}Z$/);
  expect(data).toEqual({ status: "ok", time: instant });
  expect(response.headers.get("Server-Time")).toEqual(instant);
});

test("finds a facility regardless of case, accents and extra spaces", async ({ target }) => {
  const query = { name: "  démo   AQUARIUM " };

  const { data } = await createApiClient(target.url).GET("/facilities/resolve", {
    params: { query },
  });

  expect(data).toMatchObject(target.definitions.facility);
});

test("answers 404 for an unknown facility", async ({ target }) => {
  const query = { name: "Unknown Zoo" };

  const { error } = await createApiClient(target.url).GET("/facilities/resolve", {
    params: { query },
  });

  expect(error).toMatchObject({ status: 404, code: "facility_not_found" });
});

test("returns the state with the redirect", async ({ target }) => {
  const { redirectQuery, state } = await authorizeUser(target.url, "keeper");

  expect(redirectQuery.get("state")).toBe(state);
});

test("issues tokens that name the user and the facility", async ({ target }) => {
  const tokens = await requestTokens(target.url, "keeper");

  expect(tokens).toMatchObject({
    token_type: "Bearer",
    user_id: findUser(target.definitions, "keeper").id,
    facility_id: target.definitions.facility.id,
  });
});

test("does not redirect after a wrong password", async ({ target }) => {
  const { status } = await authorizeUser(target.url, "keeper", "not-the-password");

  expect(status).toBe(400);
});

test("redirects with an error for a user without field access", async ({ target }) => {
  const { redirectQuery, state } = await authorizeUser(target.url, "registrar");

  expect(Object.fromEntries(redirectQuery)).toEqual({ error: "no_field_access", state });
});

test("refuses a code with another verifier", async ({ target }) => {
  const authorization = await authorizeUser(target.url, "keeper");

  const response = await exchangeCode(target.url, {
    ...authorization,
    codeVerifier: "a".repeat(43),
  });

  expect(await response.json()).toMatchObject({ error: "invalid_grant" });
});

test("refuses a code the second time", async ({ target }) => {
  const authorization = await authorizeUser(target.url, "keeper");
  await exchangeCode(target.url, authorization);

  const response = await exchangeCode(target.url, authorization);

  expect(await response.json()).toMatchObject({ error: "invalid_grant" });
});

test("accepts a refresh token again while its successor is unused", async ({ target }) => {
  const { refresh_token } = await requestTokens(target.url, "keeper");
  await refreshTokens(target.url, refresh_token);

  expect(await refreshTokens(target.url, refresh_token)).toMatchObject({ status: 200 });
});

test("refuses a refresh token after its successor was used", async ({ target }) => {
  const { refresh_token } = await requestTokens(target.url, "keeper");
  const successor = await refreshTokens(target.url, refresh_token);
  await refreshTokens(target.url, successor.refresh_token);

  expect(await refreshTokens(target.url, refresh_token)).toMatchObject({ error: "invalid_grant" });
});

test("answers 401 to the access token of a revoked login", async ({ target }) => {
  const { access_token, refresh_token } = await requestTokens(target.url, "keeper");
  await postForm(`${target.url}/oauth/revoke`, { token: refresh_token });

  const { error } = await createApiClient(target.url, access_token).GET("/reference");

  expect(error).toMatchObject({ status: 401, code: "unauthenticated" });
});
