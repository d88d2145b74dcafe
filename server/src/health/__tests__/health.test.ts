import { ConnectionRefusedError } from "sequelize";
import { expect, test, vi } from "vitest";

import { startApp } from "../../../test/app.js";
import { database } from "../../../test/database.js";

test.each(["/health", "/ready"])("%s gives the server's time", async (path) => {
  const { api } = await startApp();
  const startTime = Date.now();

  const { body } = await api.get(path).expect(200);

  expect(Date.parse(body.time)).toBeGreaterThanOrEqual(startTime);
});

test("/ready answers 503 while the database is unreachable", async () => {
  const { api } = await startApp();
  const error = new ConnectionRefusedError(new Error("ECONNREFUSED"));
  vi.spyOn(database.sequelize, "authenticate").mockRejectedValueOnce(error);

  expect((await api.get("/ready")).body).toMatchObject({ status: 503, code: "unavailable" });
});
