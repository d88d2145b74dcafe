import { createHash } from "node:crypto";

import type { Config } from "../src/config.js";
import type { User } from "../src/models/user.js";
import { APP_REDIRECT_URI } from "../src/oauth/redirect-uris.js";
import { CLIENT_ID } from "../src/oauth/schemas.js";
import { generateToken } from "../src/oauth/tokens.js";
import { startApp } from "./app.js";
import { createUser } from "./factories.js";

export const PASSWORD = "correct horse battery";

/** Starts the app with a user who has a password, and acts as that user's OAuth client. */
export async function setUpOAuthClient(
  userOverrides: Partial<User> = {},
  configOverrides: Partial<Config> = {},
) {
  const { api, url } = await startApp(configOverrides);
  const user = await createUser({ password: PASSWORD, ...userOverrides });
  const verifier = generateToken();
  const query = {
    facility_id: user.facilityId,
    response_type: "code",
    client_id: CLIENT_ID,
    redirect_uri: APP_REDIRECT_URI,
    state: "state 1&2",
    code_challenge: createHash("sha256").update(verifier).digest("base64url"),
    code_challenge_method: "S256",
  };

  function openPage(queryOverrides = {}) {
    return api.get("/oauth/authorize").query({ ...query, ...queryOverrides });
  }

  function submitForm(fields = {}, queryOverrides = {}) {
    return api
      .post("/oauth/authorize")
      .query({ ...query, ...queryOverrides })
      .type("form")
      .send({ username: user.username, password: PASSWORD, ...fields });
  }

  async function getRedirectParameters() {
    const response = await submitForm().expect(303);
    return Object.fromEntries(new URL(String(response.get("Location"))).searchParams);
  }

  function requestToken(fields: object) {
    return api
      .post("/oauth/token")
      .type("form")
      .send({ client_id: CLIENT_ID, ...fields });
  }

  function exchangeCode(code: unknown, fields = {}) {
    return requestToken({
      grant_type: "authorization_code",
      code,
      code_verifier: verifier,
      redirect_uri: APP_REDIRECT_URI,
      ...fields,
    });
  }

  return {
    api,
    url,
    user,
    query,
    openPage,
    submitForm,
    getRedirectParameters,
    requestToken,
    exchangeCode,
    signIn: async () => (await exchangeCode((await getRedirectParameters()).code).expect(200)).body,
    refreshTokens: (refreshToken: string) =>
      requestToken({ grant_type: "refresh_token", refresh_token: refreshToken }),
    getReference: (accessToken: string) =>
      api.get("/reference").auth(accessToken, { type: "bearer" }),
  };
}
