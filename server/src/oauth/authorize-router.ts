import { type Request, type Response, Router } from "express";

import type { Database } from "../database/connect.js";
import type { Dependencies } from "../dependencies.js";
import { createFormParser } from "../middleware/body-parsers.js";
import type { Facility } from "../models/facility.js";
import type { User } from "../models/user.js";
import { createPageErrorHandler } from "../pages/error-page.js";
import { getLanguage } from "../pages/language.js";
import { getAccessDenial } from "./access-denial.js";
import { createCredentialVerifier } from "./credential-verifier.js";
import { getRedirectUris } from "./redirect-uris.js";
import { type AuthorizeQuery, authorizeQuerySchema, credentialsSchema } from "./schemas.js";
import { renderInvalidLinkPage, renderSignInPage } from "./sign-in-page.js";
import { generateToken, hashToken } from "./tokens.js";

const CODE_LIFETIME_MS = 5 * 60 * 1000;

interface AuthorizationRequest {
  query: AuthorizeQuery;
  facility: Facility;
}

/** Returns the redirect URI with `state`, and a new code or the reason for refusing one. */
async function authorizeUser(
  { models }: Database,
  user: User,
  query: AuthorizeQuery,
): Promise<URL> {
  const url = new URL(query.redirect_uri);
  url.searchParams.set("state", query.state);

  const denial = getAccessDenial(user);
  if (denial) {
    url.searchParams.set("error", denial.code);
    return url;
  }
  const code = generateToken();
  await models.AuthorizationCode.create({
    codeHash: hashToken(code),
    userId: user.id,
    redirectUri: query.redirect_uri,
    codeChallenge: query.code_challenge,
    expiresAt: new Date(Date.now() + CODE_LIFETIME_MS),
  });
  url.searchParams.set("code", code);
  return url;
}

/** The page sets no cookie: devices are shared, so every sign-in must ask for credentials. */
export function createAuthorizeRouter(dependencies: Dependencies): Router {
  const { config, database } = dependencies;
  const verifyCredentials = createCredentialVerifier(dependencies);

  async function parseAuthorizationRequest(request: Request): Promise<AuthorizationRequest | null> {
    const query = authorizeQuerySchema.safeParse(request.query).data;
    if (!query || !getRedirectUris(config).includes(query.redirect_uri)) return null;
    const facility = await database.models.Facility.findByPk(query.facility_id);
    return facility && { query, facility };
  }

  async function showForm(request: Request, response: Response): Promise<void> {
    const language = getLanguage(request);
    const authorization = await parseAuthorizationRequest(request);
    if (!authorization) {
      response.status(400).send(renderInvalidLinkPage(config, language));
      return;
    }
    const { facility, query } = authorization;
    const form = { facilityName: facility.name, username: query.login_hint ?? "" };
    response.send(renderSignInPage(config, language, form));
  }

  async function submitForm(request: Request, response: Response): Promise<void> {
    const language = getLanguage(request);
    const authorization = await parseAuthorizationRequest(request);
    if (!authorization) {
      response.status(400).send(renderInvalidLinkPage(config, language));
      return;
    }

    const { facility, query } = authorization;
    const credentials = credentialsSchema.safeParse(request.body).data;
    const verification =
      credentials &&
      (await verifyCredentials({
        ...credentials,
        facilityId: facility.id,
        address: String(request.ip),
      }));
    if (verification?.outcome === "verified") {
      response.redirect(303, (await authorizeUser(database, verification.user, query)).href);
      return;
    }

    const failure = verification ?? { outcome: "rejected" };
    if (failure.outcome === "throttled") {
      response.status(429).set("Retry-After", String(failure.retryAfterSeconds));
    } else {
      response.status(400);
    }
    const form = { facilityName: facility.name, username: credentials?.username ?? "", failure };
    response.send(renderSignInPage(config, language, form));
  }

  return Router()
    .get("/oauth/authorize", showForm)
    .post("/oauth/authorize", createFormParser(), submitForm)
    .use(createPageErrorHandler(config));
}
