import { once } from "node:events";
import { access, constants, mkdir, readFile } from "node:fs/promises";
import http from "node:http";
import https from "node:https";
import type { AddressInfo } from "node:net";

import { AdminError } from "./admin-error.js";
import { createApp } from "./app.js";
import { scheduleCleanUp } from "./clean-up.js";
import type { Config } from "./config.js";
import { assertMigrated } from "./database/migrations.js";
import type { Dependencies } from "./dependencies.js";

const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 100;
const SOCKET_INACTIVITY_TIMEOUT_MS = 120_000;

const SERVER_OPTIONS: http.ServerOptions = {
  // Node's default of 5 minutes would cut off a 100 MB video on a slow connection.
  requestTimeout: 60 * 60_000,
  // Longer than the app's polling interval and than a load balancer's usual idle timeout.
  keepAliveTimeout: 75_000,
};

export interface RunningServer {
  port: number;
  /** Stops accepting requests, and resolves when those in progress have finished. */
  stop: () => Promise<void>;
}

async function createServer({ tls }: Config): Promise<http.Server> {
  if (!tls) return http.createServer(SERVER_OPTIONS);
  try {
    const [cert, key] = await Promise.all([readFile(tls.certificateFile), readFile(tls.keyFile)]);
    return https.createServer({ ...SERVER_OPTIONS, cert, key });
  } catch (error) {
    throw new AdminError(
      `TLS_CERTIFICATE_FILE and TLS_KEY_FILE must be a matching PEM pair: ${(error as Error).message}`,
    );
  }
}

async function closeServer(server: http.Server): Promise<void> {
  // close() ends only the connections that are idle now; others become idle after their response.
  const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const timeout = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), "close");
  clearInterval(idleCheck);
  clearTimeout(timeout);
}

export async function startServer(dependencies: Dependencies): Promise<RunningServer> {
  const { config, database } = dependencies;
  await assertMigrated(database.sequelize);
  await mkdir(config.mediaDirectory, { recursive: true });
  await access(config.mediaDirectory, constants.W_OK);

  const server = await createServer(config);
  server.setTimeout(SOCKET_INACTIVITY_TIMEOUT_MS);
  server.on("request", createApp(dependencies));
  await once(server.listen(config.port, config.host), "listening");
  const stopCleanUp = scheduleCleanUp(dependencies);

  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      await Promise.all([closeServer(server), stopCleanUp()]);
    },
  };
}
