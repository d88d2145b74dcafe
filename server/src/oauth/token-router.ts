import OAuth2Server from "@node-oauth/oauth2-server";
import { type ErrorRequestHandler, Router } from "express";
import type { z } from "zod";

import type { Dependencies } from "../dependencies.js";
import { createFormParser } from "../middleware/body-parsers.js";
import { createValidationProblem } from "../validation/parse-input.js";
import { ACCESS_TOKEN_LIFETIME_SECONDS, createOAuthServer, type Grantee } from "./oauth-server.js";
import { revokeRequestSchema, tokenRequestSchema, type TokenResponse } from "./schemas.js";
import { type IssuedTokens, revokeLogin } from "./tokens.js";

function parseForm<Output>(schema: z.ZodType<Output>, body: unknown): Output {
  const { data, error } = schema.safeParse(body);
  if (!error) return data;

  const { detail } = createValidationProblem(error);
  throw error.issues[0]?.path[0] === "grant_type"
    ? new OAuth2Server.UnsupportedGrantTypeError(detail)
    : new OAuth2Server.InvalidRequestError(detail);
}

/** A 400 signs the user out, so a server fault must stay a 5xx and is passed on. */
const handleOAuthError: ErrorRequestHandler = (error: unknown, _request, response, next) => {
  if (error instanceof OAuth2Server.OAuthError && error.code < 500) {
    response.status(400).json({ error: error.name, error_description: error.message });
  } else {
    next(error);
  }
};

export function createTokenRouter({ database }: Dependencies): Router {
  const oauthServer = createOAuthServer(database);

  return Router()
    .post("/oauth/token", createFormParser(), async (request, response) => {
      const body = parseForm(tokenRequestSchema, request.body);
      const headers = request.headers as Record<string, string>;
      const token = await oauthServer.token(
        new OAuth2Server.Request({ method: "POST", headers, query: {}, body }),
        new OAuth2Server.Response(),
      );

      const { accessToken, refreshToken } = token as IssuedTokens;
      const { userId, facilityId } = token.user as Grantee;
      response.json({
        access_token: accessToken,
        token_type: "Bearer",
        expires_in: ACCESS_TOKEN_LIFETIME_SECONDS,
        refresh_token: refreshToken,
        user_id: userId,
        facility_id: facilityId,
      } satisfies TokenResponse);
    })
    .post("/oauth/revoke", createFormParser(), async (request, response) => {
      await revokeLogin(database, parseForm(revokeRequestSchema, request.body).token);
      response.end();
    })
    .use(handleOAuthError);
}
