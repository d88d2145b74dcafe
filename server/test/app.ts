import { once } from "node:events";
import type { AddressInfo } from "node:net";

import supertest from "supertest";
import { onTestFinished } from "vitest";

import { createApp } from "../src/app.js";
import type { Config } from "../src/config.js";
import { createLogger } from "../src/logger.js";
import type { User } from "../src/models/user.js";
import { createLogin, generateToken } from "../src/oauth/tokens.js";
import { createTestConfig } from "./config.js";
import { database } from "./database.js";
import { createUser } from "./factories.js";

const TOKEN_LIFETIME_MS = 60 * 60 * 1000;

/** Serves the app on a free loopback port until the test ends. `api` sends no token. */
export async function startApp(overrides: Partial<Config> = {}) {
  const config = createTestConfig(overrides);
  const app = createApp({ config, database, logger: createLogger(config.logLevel) });
  const server = app.listen(0, "127.0.0.1");
  await once(server, "listening");
  onTestFinished(() => {
    server.closeAllConnections();
    server.close();
  });
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  /** Creates a user, in a new facility unless `facilityId` is given. `api` sends their token. */
  async function signIn(userOverrides: Partial<User> = {}) {
    const user = await createUser(userOverrides);
    const expiresAt = new Date(Date.now() + TOKEN_LIFETIME_MS);
    const tokens = {
      accessToken: generateToken(),
      accessTokenExpiresAt: expiresAt,
      refreshToken: generateToken(),
      refreshTokenExpiresAt: expiresAt,
    };
    await createLogin(database, user.id, tokens);
    const api = supertest.agent(url).auth(tokens.accessToken, { type: "bearer" });
    return { user, facilityId: user.facilityId, api, ...tokens };
  }

  return { config, url, api: supertest(url), signIn };
}
