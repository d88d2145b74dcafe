import { getRequestListener } from "@hono/node-server";

import type { FacilityDefinitions } from "../../dev/demo/facility-definitions";
import { createFakeFacility } from "../../dev/fake-server/create-fake-facility";
import { createFakeServer } from "../../dev/fake-server/create-fake-server";
import { type ApiClient, signInToApi } from "../support/api-client";
import { test as base } from "../support/fixtures";
import { listenOnFreePort } from "../support/listen";
import { createTestFacility } from "../support/test-facility";

export interface ContractOptions {
  serverKind: "real" | "fake";
}

interface ContractFixtures {
  /** A server with the demo configuration and no entries. */
  target: { url: string; definitions: FacilityDefinitions };
  /** A client that is signed in as the aquarist. */
  api: ApiClient;
}

export const test = base.extend<ContractOptions & ContractFixtures>({
  serverKind: ["real", { option: true }],

  target: async ({ serverKind, server }, provide) => {
    if (serverKind === "real") {
      const { definitions } = await createTestFacility(server);
      return provide({ url: server.url, definitions });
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
