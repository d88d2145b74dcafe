import { createHash, randomUUID } from "node:crypto";

import { Hono } from "hono";
import { html } from "hono/html";

import type { Schemas } from "../api-types";
import { type FakeLogin, type FakeState, getAccessRefusal } from "./fake-state";

const ACCESS_TOKEN_LIFETIME_SECONDS = 3600;

interface AuthorizationCode {
  userId: string;
  codeChallenge: string | undefined;
}

function renderSignInPage(state: FakeState, errorMessage = "") {
  return html`<!doctype html>
    <html lang="en">
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>Sign in</title>
      <form method="post" style="display: grid; gap: 16px; margin: 24px; font: 18px sans-serif">
        <h1>${state.facility.name} (fake server)</h1>
        <p role="alert">${errorMessage}</p>
        <label>Username <input name="username" autocapitalize="none" autofocus /></label>
        <label>Password <input name="password" type="password" /></label>
        <button>Sign in</button>
      </form>
    </html>`;
}

export function issueTokens(
  state: FakeState,
  { loginId, userId }: FakeLogin,
  predecessor: string | null = null,
): Schemas["TokenResponse"] {
  const [accessToken, refreshToken] = [randomUUID(), randomUUID()];
  state.accessTokens.set(accessToken, { loginId, userId });
  state.refreshTokens.set(refreshToken, { loginId, userId, predecessor });
  return {
    access_token: accessToken,
    token_type: "Bearer",
    expires_in: ACCESS_TOKEN_LIFETIME_SECONDS,
    refresh_token: refreshToken,
    user_id: userId,
    facility_id: state.facility.id,
  };
}

function rejectGrant(error: Schemas["OAuthError"]["error"]): Response {
  return Response.json({ error, error_description: error }, { status: 400 });
}

function exchangeRefreshToken(state: FakeState, refreshToken: string): Response {
  const login = state.refreshTokens.get(refreshToken);
  const user = state.users.find(({ id }) => id === login?.userId);
  if (!login || !user) return rejectGrant("invalid_grant");
  const refusal = getAccessRefusal(user);
  if (refusal) return rejectGrant(refusal);

  // A refresh token stays valid until its successor is first used.
  if (login.predecessor) state.refreshTokens.delete(login.predecessor);
  return Response.json(issueTokens(state, login, refreshToken));
}

function revokeLogin(state: FakeState, token: string): void {
  const revokedLogin = state.accessTokens.get(token) ?? state.refreshTokens.get(token);
  for (const tokens of [state.accessTokens, state.refreshTokens]) {
    for (const [key, { loginId }] of tokens) {
      if (loginId === revokedLogin?.loginId) tokens.delete(key);
    }
  }
}

export function createOAuthRoutes(state: FakeState): Hono {
  const codes = new Map<string, AuthorizationCode>();

  function exchangeCode(code: string, codeVerifier: string): Response {
    const grant = codes.get(code);
    codes.delete(code);
    const codeChallenge = createHash("sha256").update(codeVerifier).digest("base64url");
    if (grant?.codeChallenge !== codeChallenge) return rejectGrant("invalid_grant");
    return Response.json(issueTokens(state, { loginId: randomUUID(), userId: grant.userId }));
  }

  return new Hono()
    .get("/authorize", (context) => context.html(renderSignInPage(state)))
    .post("/authorize", async (context) => {
      const { username, password } = await context.req.parseBody();
      const user = state.users.find((candidate) => candidate.username === username);
      if (!user || user.password !== password) {
        return context.html(renderSignInPage(state, "Wrong username or password."), 400);
      }

      const query = context.req.query();
      const redirectUrl = new URL(String(query.redirect_uri));
      redirectUrl.searchParams.set("state", String(query.state));
      const refusal = getAccessRefusal(user);
      if (refusal) {
        redirectUrl.searchParams.set("error", refusal);
      } else {
        const code = randomUUID();
        codes.set(code, { userId: user.id, codeChallenge: query.code_challenge });
        redirectUrl.searchParams.set("code", code);
      }
      return context.redirect(redirectUrl.href, 303);
    })
    .post("/token", async (context) => {
      const form = await context.req.parseBody();
      return form.grant_type === "refresh_token"
        ? exchangeRefreshToken(state, String(form.refresh_token))
        : exchangeCode(String(form.code), String(form.code_verifier));
    })
    .post("/revoke", async (context) => {
      revokeLogin(state, String((await context.req.parseBody()).token));
      return context.body(null);
    });
}
