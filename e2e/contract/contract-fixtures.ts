import { getRequestListener } from "@hono/node-server";
import { test as base } from "@playwright/test";

import type { FacilityDefinitions } from "../../dev/demo/facility-definitions";
import { createFakeFacility } from "../../dev/fake-server/create-fake-facility";
import { createFakeServer } from "../../dev/fake-server/create-fake-server";
import { type ApiClient, signInToApi } from "../support/api-client";
import { listenOnFreePort } from "../support/listen";
import { createTestFacility } from "../support/test-facility";
import { startTestServer, type TestServer } from "../support/test-server";

export interface ContractOptions {
  serverKind: "real" | "fake";
}

interface TestFixtures {
  /** A server with the demo configuration and no entries. */
  target: { url: string; definitions: FacilityDefinitions };
  /** A client that is signed in as the aquarist. */
  api: ApiClient;
}

export const test = base.extend<TestFixtures, ContractOptions & { realServer: TestServer | null }>({
  serverKind: ["real", { option: true, scope: "worker" }],

  realServer: [
    async ({ serverKind }, provide) => {
      const server = serverKind === "real" ? await startTestServer() : null;
      await provide(server);
      await server?.stop();
    },
    { scope: "worker" },
  ],

  target: async ({ realServer }, provide) => {
    if (realServer) {
      const { definitions } = await createTestFacility(realServer);
      return provide({ url: realServer.url, definitions });
    }

    const fake = createFakeServer(createFakeFacility());
    const { url, stop } = await listenOnFreePort(
      getRequestListener((request) => fake.fetch(request), { overrideGlobalObjects: false }),
    );
    await provide({ url, definitions: fake.state });
    await stop();
  },

  api: async ({ target }, provide) => provide(await signInToApi(target.url, "aquarist")),
});
