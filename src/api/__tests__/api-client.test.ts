import { setTimeout as delay } from "node:timers/promises";
import { gunzipSync } from "node:zlib";

import { createApiClient } from "@/api/api-client";
import { createResponseError } from "@/api/api-error";
import { LoginRejectedError } from "@/api/token-source";
import type { CoreServices } from "@/device/core-services";

import { createTestCoreServices } from "../../../test/stand-ins/create-test-core-services";

const UNAUTHENTICATED = { status: 401, code: "unauthenticated" };

const acceptOnlyNewToken: CoreServices["fetch"] = async (_, options) =>
  new Headers(options?.headers).get("Authorization") === "Bearer new"
    ? Response.json({ status: "ok" })
    : Response.json(UNAUTHENTICATED, { status: 401 });

function arrangeClient(fetch: CoreServices["fetch"], refreshAccessToken = async () => "new") {
  const api = createApiClient({
    device: createTestCoreServices({ fetch }),
    tokenSource: { getAccessToken: async () => "old", refreshAccessToken },
  });
  const requestHealth = (timeoutMs?: number) =>
    api.request((client) => client.GET("/health"), { timeoutMs });
  return { api, requestHealth };
}

describe("the API client", () => {
  it("shares one token refresh between concurrent requests", async () => {
    const refresh = jest.fn(() => delay(20, "new"));
    const { requestHealth } = arrangeClient(acceptOnlyNewToken, refresh);

    const responses = await Promise.all([requestHealth(), requestHealth()]);

    expect(responses).toEqual([{ status: "ok" }, { status: "ok" }]);
    expect(refresh).toHaveBeenCalledTimes(1);
  });

  it.each([
    [new LoginRejectedError(), "signInRequired"],
    [new Error("The keychain is locked"), "network"],
  ])("reports a refresh that throws %s as %s", async (error, code) => {
    const { requestHealth } = arrangeClient(acceptOnlyNewToken, () => Promise.reject(error));

    await expect(requestHealth()).rejects.toMatchObject({ code, isRejection: false });
  });

  it("does not refresh the token after a captive portal's 401", async () => {
    const refresh = jest.fn();
    const { requestHealth } = arrangeClient(
      async () => new Response("Log in", { status: 401 }),
      refresh,
    );

    await expect(requestHealth()).rejects.toMatchObject({ code: "unexpectedResponse" });
    expect(refresh).not.toHaveBeenCalled();
  });

  it("times out when the response body stalls", async () => {
    const { requestHealth } = arrangeClient(async () => new Response(new ReadableStream()));

    await expect(requestHealth(10)).rejects.toMatchObject({ code: "timeout" });
  });

  it("sends nothing once it is closed", async () => {
    const fetch = jest.fn(acceptOnlyNewToken);
    const { api, requestHealth } = arrangeClient(fetch);
    const request = requestHealth();

    api.close();

    await expect(request).rejects.toMatchObject({ code: "network" });
    await delay(0);
    expect(fetch).not.toHaveBeenCalled();
  });

  it("sends nothing to a cleartext address outside development", async () => {
    const fetch = jest.fn();
    const buildSettings = { apiUrl: "http://api.tidefern.test", isDevelopment: false };
    const api = createApiClient({ device: createTestCoreServices({ fetch, buildSettings }) });

    const request = api.request((client) => client.GET("/health"));

    await expect(request).rejects.toMatchObject({ code: "https_required", isRejection: false });
    expect(fetch).not.toHaveBeenCalled();
  });

  it("compresses a body that is marked as gzip", async () => {
    const fetch = jest.fn(async (_: string, __?: RequestInit) => Response.json({ results: [] }));
    const { api } = arrangeClient(fetch);

    await api.request((client) =>
      client.POST("/entries/batch", {
        body: { entries: [] },
        headers: { "Content-Encoding": "gzip" },
      }),
    );

    expect(gunzipSync(fetch.mock.calls[0]?.[1]?.body as Uint8Array).toString()).toBe(
      '{"entries":[]}',
    );
  });
});

describe("a response error", () => {
  it.each([
    [408, "rate_limited", false],
    [429, "rate_limited", false],
    [500, "internal_error", false],
    [503, "unavailable", false],
    [401, "unauthenticated", false],
    [403, "no_field_access", false],
    [403, "forbidden", true],
    [409, "version_conflict", true],
    [422, "validation_failed", true],
  ])("with status %i and code %s has isRejection %s", (status, code, isRejection) => {
    expect(createResponseError(status, { status, code }).isRejection).toBe(isRejection);
  });

  it.each([
    ["120", 120_000],
    ["Sun, 10 Jan 2027 08:05:00 GMT", 300_000],
    ["999999999", 3_600_000],
    ["soon", 0],
  ])("reads Retry-After %s as %i ms", (value, expectedMs) => {
    const headers = new Headers({ "Retry-After": value, Date: "Sun, 10 Jan 2027 08:00:00 GMT" });

    expect(createResponseError(503, null, headers).retryAfterMs).toBe(expectedMs);
  });
});
