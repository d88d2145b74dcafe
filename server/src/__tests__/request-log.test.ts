import supertest from "supertest";
import { expect, test, vi } from "vitest";

import { createTestConfig } from "../../test/config.js";
import { database } from "../../test/database.js";
import { createApp } from "../app.js";
import { createLogger } from "../logger.js";

test("the log has a request's path, but not its token, query or body", async () => {
  const lines: string[] = [];
  const logger = createLogger("info", { write: (line) => lines.push(line) });
  const app = createApp({ config: createTestConfig(), database, logger });

  await supertest(app)
    .post("/oauth/authorize?state=secret")
    .auth("secret", { type: "bearer" })
    .type("form")
    .send({ username: "keeper", password: "secret" });
  await vi.waitUntil(() => lines.length > 0);

  expect(lines.join("")).toContain("/oauth/authorize");
  expect(lines.join("")).not.toContain("secret");
});
