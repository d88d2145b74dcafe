import { randomUUID } from "node:crypto";
import { tmpdir } from "node:os";
import path from "node:path";

import { inject } from "vitest";

import { type Config, loadConfig } from "../src/config.js";

/** `mediaDirectory` is unique and does not exist yet. */
export function createTestConfig(overrides: Partial<Config> = {}): Config {
  const config = loadConfig({
    NODE_ENV: "test",
    DATABASE_URL: inject("databaseUrl"),
    PUBLIC_URL: "http://tidefern.test",
    MEDIA_DIRECTORY: path.join(tmpdir(), `tidefern-media-${randomUUID()}`),
    URL_SIGNING_SECRET: randomUUID(),
    LOG_LEVEL: "silent",
  });
  return { ...config, ...overrides };
}
