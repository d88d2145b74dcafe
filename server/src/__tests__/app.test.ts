import { readFile } from "node:fs/promises";
import { gzipSync } from "node:zlib";

import { describe, expect, test } from "vitest";

import { startApp } from "../../test/app.js";
import { createTestConfig } from "../../test/config.js";
import { authenticatedRoutes, routes } from "../../test/routes.js";
import { ENTRY_PATH_BY_KIND } from "../entries/schemas.js";
import { MAX_ENTRY_BODY_BYTES, MAX_SMALL_BODY_BYTES } from "../limits.js";
import { createOpenApiDocument } from "../openapi/document.js";

const ORIGIN = "http://localhost:8082";

test("openapi.json is current", async () => {
  const text = await readFile(new URL("../../openapi.json", import.meta.url), "utf8");

  expect(JSON.parse(text)).toEqual(JSON.parse(JSON.stringify(createOpenApiDocument())));
});

test.each(authenticatedRoutes)("$title needs a valid token", async ({ method, path }) => {
  const { api } = await startApp();

  const response = await api[method](path).auth("unknown", { type: "bearer" });

  expect(response.body).toMatchObject({ status: 401, code: "unauthenticated" });
  expect(response.get("WWW-Authenticate")).toBe("Bearer");
});

test("an unknown route gets a problem document", async () => {
  const { api } = await (await startApp()).signIn();

  const response = await api.get("/unknown");

  expect(response.type).toBe("application/problem+json");
  expect(response.body).toMatchObject({ status: 404, title: "Not Found", code: "not_found" });
});

describe("headers", () => {
  test("an error carries the server's time, readable from a configured origin", async () => {
    const { api } = await startApp({ corsOrigins: [ORIGIN] });
    const startTime = Date.now();

    const response = await api.get("/reference").set("Origin", ORIGIN).expect(401);

    expect(Date.parse(String(response.get("Server-Time")))).toBeGreaterThanOrEqual(startTime);
    expect(response.get("Access-Control-Allow-Origin")).toBe(ORIGIN);
    expect(response.get("Access-Control-Expose-Headers")).toContain("Server-Time");
  });

  test("no origin is allowed by default", async () => {
    const { api } = await startApp();

    const response = await api.get("/health").set("Origin", ORIGIN);

    expect(response.get("Access-Control-Allow-Origin")).toBeUndefined();
  });
});

describe("in production", () => {
  test("a request without TLS is refused", async () => {
    const { api } = await startApp({ isProduction: true });

    const response = await api.get("/facilities/resolve?name=x").set("X-Forwarded-Proto", "https");

    expect(response.body).toMatchObject({ status: 403, code: "https_required" });
  });

  test("a request through a trusted proxy's TLS is served with HSTS", async () => {
    const app = await startApp({ isProduction: true, trustedProxies: ["loopback"] });
    const { api } = await app.signIn();

    const response = await api.get("/reference").set("X-Forwarded-Proto", "https").expect(200);

    expect(response.get("Strict-Transport-Security")).toContain("max-age=");
  });
});

describe("an entry body", () => {
  const gzipHeaders = { "Content-Encoding": "gzip" };

  test.each([
    ["that is not JSON", {}, Buffer.from("{"), "malformed_request"],
    ["that is not gzip", gzipHeaders, Buffer.from("{}"), "malformed_request"],
    [
      "of another type",
      { "Content-Type": "text/plain" },
      Buffer.from("{}"),
      "unsupported_media_type",
    ],
    [
      "that is announced as over the limit",
      { "Content-Length": String(MAX_ENTRY_BODY_BYTES + 1) },
      Buffer.from("{"),
      "payload_too_large",
    ],
  ])("%s is refused", async (_title, headers, body, code) => {
    const { api } = await (await startApp()).signIn();

    const response = await api
      .post("/entries/batch")
      .set({ "Content-Type": "application/json", ...headers })
      .serialize((bytes) => bytes)
      .send(body);

    expect(response.body.code).toBe(code);
  });
});

test.each(routes.filter(({ method }) => method === "post"))(
  "$title refuses a body that is over its limit after decompression",
  async ({ path, contentType }) => {
    const { api } = await (await startApp()).signIn();
    const isEntryRoute = ["/entries/batch", ...Object.values(ENTRY_PATH_BY_KIND)].includes(path);
    const limit = isEntryRoute ? MAX_ENTRY_BODY_BYTES : MAX_SMALL_BODY_BYTES;

    const response = await api
      .post(path)
      .set({ "Content-Type": contentType, "Content-Encoding": "gzip" })
      .serialize((bytes) => bytes)
      .send(gzipSync(Buffer.alloc(limit + 1, " ")));

    expect(response.status).toBe(413);
  },
);

describe("the request limit", () => {
  function startLimitedApp() {
    const { rateLimits } = createTestConfig();
    return startApp({ rateLimits: { ...rateLimits, requestsPerUser: 1, requestsPerAddress: 1 } });
  }

  test("refuses a user past it, and says when to retry", async () => {
    const { api } = await (await startLimitedApp()).signIn();
    await api.get("/changes").expect(200);

    const response = await api.get("/changes");

    expect(response.body).toMatchObject({ status: 429, code: "rate_limited" });
    expect(Number(response.get("Retry-After"))).toBeGreaterThan(0);
  });

  test.each(routes)("applies to $title", async ({ method, path }) => {
    const { api } = await (await startLimitedApp()).signIn();
    await api.get("/health").expect(200);

    expect((await api[method](path)).status).toBe(429);
  });

  test("is separate for each user at one address", async () => {
    const { signIn } = await startLimitedApp();
    const [first, second] = [await signIn(), await signIn()];
    await first.api.get("/changes");

    expect((await second.api.get("/changes")).status).toBe(200);
  });

  test("counts requests without a valid token by address", async () => {
    const { api } = await startLimitedApp();
    await api.get("/changes").auth("unknown", { type: "bearer" }).expect(401);

    expect((await api.get("/facilities/resolve?name=x")).status).toBe(429);
  });
});
