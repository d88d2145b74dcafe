import { availableParallelism } from "node:os";

import { defineConfig } from "@playwright/test";

import type { ContractOptions } from "./e2e/contract/contract-fixtures";

const MAX_WORKER_COUNT = 4;

export default defineConfig<object, ContractOptions>({
  testDir: "e2e",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Each worker runs a browser, a server and a database.
  workers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: { actionTimeout: 20_000, screenshot: "only-on-failure" },
  projects: [
    { name: "preview", testMatch: "export-preview.setup.ts" },
    { name: "contract-real", testDir: "e2e/contract", use: { serverKind: "real" } },
    { name: "contract-fake", testDir: "e2e/contract", use: { serverKind: "fake" } },
    { name: "e2e", testIgnore: "**/contract/**", dependencies: ["preview"] },
    {
      name: "screenshots",
      testDir: "e2e/screenshots",
      testMatch: "*.scenes.ts",
      dependencies: ["preview"],
    },
  ],
});
