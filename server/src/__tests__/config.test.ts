import { expect, test } from "vitest";

import { loadConfig, loadDatabaseConfig } from "../config.js";

const environment = {
  DATABASE_URL: "postgres://tidefern:secret@database.test/tidefern",
  PUBLIC_URL: "https://care.zoo.test/",
  TRUSTED_PROXIES: "10.0.0.0/8, loopback",
  MEDIA_DIRECTORY: "/srv/media",
  URL_SIGNING_SECRET: "s".repeat(32),
};

test("defaults to production", () => {
  expect(loadConfig(environment)).toMatchObject({
    isProduction: true,
    publicUrl: "https://care.zoo.test",
    trustedProxies: ["10.0.0.0/8", "loopback"],
  });
});

test("rejects an HTTP public URL in production", () => {
  expect(() => loadConfig({ ...environment, PUBLIC_URL: "http://care.zoo.test" })).toThrow(
    "PUBLIC_URL: must start with https://",
  );
});

test("accepts an HTTP public URL in development", () => {
  const config = loadConfig({ ...environment, NODE_ENV: "development", PUBLIC_URL: "http://pc" });

  expect(config.publicUrl).toBe("http://pc");
});

test("requires TLS files or a trusted proxy in production", () => {
  expect(() => loadConfig({ ...environment, TRUSTED_PROXIES: "" })).toThrow("TRUSTED_PROXIES");
});

test("rejects a certificate without its key", () => {
  expect(() => loadConfig({ ...environment, TLS_CERTIFICATE_FILE: "a.pem" })).toThrow(
    "TLS_KEY_FILE",
  );
});

test("names every missing variable at once", () => {
  expect(() => loadConfig({})).toThrow(
    /DATABASE_URL[^]*PUBLIC_URL[^]*MEDIA_DIRECTORY[^]*URL_SIGNING_SECRET/,
  );
});

test("keeps the password of an invalid database URL out of the error", () => {
  expect(() => loadDatabaseConfig({ DATABASE_URL: "mysql://root:secret@host/name" })).toThrow(
    /^(?![^]*secret)[^]*DATABASE_URL/,
  );
});
