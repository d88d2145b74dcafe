import { defineConfig } from "@playwright/test";

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Each worker runs a browser, a server and a database.
  workers: process.env.CI ? 2 : "25%",
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: { actionTimeout: 20_000, screenshot: "only-on-failure" },
  projects: [
    { name: "preview", testMatch: "export-preview.setup.ts" },
    { name: "contract", testDir: "e2e/contract" },
    { name: "e2e", testIgnore: "**/contract/**", dependencies: ["preview"] },
    {
      name: "screenshots",
      testDir: "e2e/screenshots",
      testMatch: "*.scenes.ts",
      dependencies: ["preview"],
    },
  ],
});
