import { test as base, expect } from "@playwright/test";

import { createHostResolverRules } from "./addresses";
import { createDevicePool, type DevicePool } from "./device-pool";
import { findChromium } from "./find-chromium";
import { startPreviewServer } from "./preview";
import { createTestFacility, type TestFacility } from "./test-facility";
import { startTestServer, type TestServer } from "./test-server";

export { expect };

interface TestFixtures {
  /** The demo facility with no entries, alone in its database. */
  facility: TestFacility;
  /** Fails the test if the device logs a console error. */
  openDevice: DevicePool["openDevice"];
}

interface WorkerFixtures {
  server: TestServer;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.stop();
    },
    { scope: "worker" },
  ],

  launchOptions: [
    async ({ server }, provide) => {
      const preview = await startPreviewServer();
      await provide({
        executablePath: findChromium(),
        args: [
          `--host-resolver-rules=${createHostResolverRules(server.port, preview.port)}`,
          "--disable-gpu",
          "--use-fake-device-for-media-stream",
          "--use-fake-ui-for-media-stream",
        ],
      });
      await preview.stop();
    },
    { scope: "worker" },
  ],

  facility: async ({ server }, provide) => provide(await createTestFacility(server)),

  openDevice: async ({ browser, facility }, provide) => {
    const pool = createDevicePool(browser, facility);
    await provide(pool.openDevice);
    expect(await pool.close(), "console errors").toEqual([]);
  },
});
