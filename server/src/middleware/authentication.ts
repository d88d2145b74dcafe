import type { Request, RequestHandler } from "express";

import type { Database } from "../database/connect.js";
import { ProblemError } from "../errors.js";
import type { Permission } from "../models/enums.js";
import { getAccessDenial } from "../oauth/access-denial.js";
import { findAccessToken } from "../oauth/tokens.js";

export interface AuthenticatedUser {
  id: string;
  facilityId: string;
  permissions: Permission[];
}

const BEARER_PATTERN = /^Bearer +(\S+)$/i;

const authenticationResults = new WeakMap<Request, AuthenticatedUser | ProblemError>();

async function resolveUser(
  database: Database,
  accessToken: string,
): Promise<AuthenticatedUser | ProblemError> {
  const token = await findAccessToken(database, accessToken);
  const denial = token && getAccessDenial(token);
  if (denial) return new ProblemError(denial.code, denial.description);
  if (!token || token.isRevoked || token.expiresAt <= new Date()) {
    return new ProblemError("unauthenticated", "The access token is unknown, expired or revoked.");
  }
  return { id: token.userId, facilityId: token.facilityId, permissions: token.permissions };
}

/** Looks up the bearer token. It rejects nothing, so that rate limits apply to failures too. */
export function createAuthenticator(database: Database): RequestHandler {
  return async (request, _response, next) => {
    const accessToken = BEARER_PATTERN.exec(request.get("Authorization") ?? "")?.[1];
    if (accessToken) authenticationResults.set(request, await resolveUser(database, accessToken));
    next();
  };
}

export function findUser(request: Request): AuthenticatedUser | null {
  const result = authenticationResults.get(request);
  return result === undefined || result instanceof ProblemError ? null : result;
}

/** Returns the request's user, who is active and has field access, or throws 401 or 403. */
export function getUser(request: Request): AuthenticatedUser {
  const result =
    authenticationResults.get(request) ??
    new ProblemError("unauthenticated", "The Authorization header must carry a bearer token.");
  if (result instanceof ProblemError) throw result;
  return result;
}

export const requireUser: RequestHandler = (request, _response, next) => {
  getUser(request);
  next();
};

export function assertPermission(user: AuthenticatedUser, permission: Permission): void {
  if (!user.permissions.includes(permission)) {
    throw new ProblemError("forbidden", `The user lacks the permission ${permission}.`);
  }
}

export function requirePermission(permission: Permission): RequestHandler {
  return (request, _response, next) => {
    assertPermission(getUser(request), permission);
    next();
  };
}
