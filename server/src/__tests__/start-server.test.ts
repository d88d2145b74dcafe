import { once } from "node:events";
import http from "node:http";

import { expect, onTestFinished, test } from "vitest";

import { createTestConfig } from "../../test/config.js";
import { database } from "../../test/database.js";
import { createTemporaryDatabase } from "../../test/temporary-database.js";
import { createTemporaryDirectory } from "../../test/temporary-directory.js";
import type { Config } from "../config.js";
import { connectDatabase } from "../database/connect.js";
import { createLogger } from "../logger.js";
import { startServer } from "../start-server.js";

async function createDependencies(overrides: Partial<Config> = {}) {
  const mediaDirectory = await createTemporaryDirectory();
  const config = createTestConfig({ host: "127.0.0.1", port: 0, mediaDirectory, ...overrides });
  return { config, database, logger: createLogger("silent") };
}

test("refuses to start while migrations are pending", async () => {
  const { url, drop } = await createTemporaryDatabase();
  const emptyDatabase = connectDatabase({ url, poolSize: 1 });
  onTestFinished(() => emptyDatabase.sequelize.close().then(drop));

  await expect(
    startServer({ ...(await createDependencies()), database: emptyDatabase }),
  ).rejects.toThrow("pending migrations");
});

test("names the TLS settings when their files are unreadable", async () => {
  const tls = { certificateFile: "missing.pem", keyFile: "missing.key" };

  await expect(startServer(await createDependencies({ tls }))).rejects.toThrow(
    "TLS_CERTIFICATE_FILE",
  );
});

test("answers a request in progress before it stops", async () => {
  const server = await startServer(await createDependencies());
  const request = http.request(`http://127.0.0.1:${server.port}/set-password`, {
    method: "POST",
    headers: { "Content-Type": "application/x-www-form-urlencoded", Expect: "100-continue" },
  });
  await once(request, "continue");

  const stopped = server.stop();
  const [response] = await once(request.end("password=x"), "response");

  expect(response.resume().statusCode).toBe(410);
  await stopped;
});
