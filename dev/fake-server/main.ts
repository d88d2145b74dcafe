import { type HttpBindings, serve } from "@hono/node-server";
import { Hono } from "hono";

import { createDemoConfiguration } from "../demo/create-demo-configuration";
import { createDemoHistory } from "../demo/history/create-demo-history";
import { createFakeFacility } from "./create-fake-facility";
import { createFakeServer } from "./create-fake-server";
import { createSwitchRoutes } from "./switch-routes";

const timezone = Intl.DateTimeFormat().resolvedOptions().timeZone;
const server = createFakeServer(createFakeFacility(createDemoConfiguration(timezone)));
for (const entry of createDemoHistory(server.state, new Date())) {
  server.commitEntry(entry).receivedAt = entry.recordedAt;
}

const app = new Hono<{ Bindings: HttpBindings }>()
  .route("/switches", createSwitchRoutes(server.state.switches))
  .all("*", async (context) => {
    if (!server.state.switches.offline) return server.fetch(context.req.raw);
    context.env.incoming.socket.destroy();
    return context.body(null);
  });

serve({ fetch: app.fetch, port: Number(process.env.PORT) });
