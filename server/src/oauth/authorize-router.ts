import { type Request, type RequestHandler, type Response, Router } from "express";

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

type AuthorizationHandler = (
  request: Request,
  response: Response,
  authorization: AuthorizationRequest,
) => Promise<void> | void;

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

  /** Calls `handle` if the query is valid, and otherwise shows the invalid link page. */
  function requireValidQuery(handle: AuthorizationHandler): RequestHandler {
    return async (request, response) => {
      const authorization = await parseAuthorizationRequest(request);
      if (authorization) await handle(request, response, authorization);
      else response.status(400).send(renderInvalidLinkPage(config, getLanguage(request)));
    };
  }

  const showForm: AuthorizationHandler = (request, response, { facility, query }) => {
    const form = { facilityName: facility.name, username: query.login_hint ?? "" };
    response.send(renderSignInPage(config, getLanguage(request), form));
  };

  const submitForm: AuthorizationHandler = async (request, response, { facility, query }) => {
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
    response.send(renderSignInPage(config, getLanguage(request), form));
  };

  return Router()
    .get("/oauth/authorize", requireValidQuery(showForm))
    .post("/oauth/authorize", createFormParser(), requireValidQuery(submitForm))
    .use(createPageErrorHandler(config));
}
