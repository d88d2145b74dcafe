import { randomUUID } from "node:crypto";
import { setTimeout as delay } from "node:timers/promises";

import { Hono, type MiddlewareHandler } from "hono";
import { cors } from "hono/cors";

import { listSearchWords } from "@/domain/search-text";

import type { Schemas } from "../api-types";
import {
  type AuthenticatedEnvironment,
  type FakeFacility,
  type FakeState,
  getAccessRefusal,
} from "./fake-state";
import { createMediaRoutes } from "./media-routes";
import { createOAuthRoutes, issueTokens } from "./oauth-routes";
import { rejectRequest } from "./problems";
import { commitEntry } from "./submit-entry";
import { createSyncRoutes } from "./sync-routes";

export const SLOW_RESPONSE_DELAY_MS = 3000;

export interface FakeServer {
  state: FakeState;
  /** Serves a request in process, for any origin. `options` applies only to a URL. */
  fetch(input: string | Request, options?: RequestInit): Promise<Response>;
  /** Starts a login without the sign-in page. */
  issueTokens(userId: string): Schemas["TokenResponse"];
  /** Commits an entry as if another device had sent it, without any check. */
  commitEntry(entry: Schemas["Entry"]): Schemas["Change"];
}

/** Ignores case, accents and extra spaces. */
function normalizeName(name: string): string {
  return listSearchWords(name).join(" ");
}

function createAuthenticator(state: FakeState): MiddlewareHandler<AuthenticatedEnvironment> {
  return async (context, next) => {
    const token = context.req.header("Authorization")?.replace("Bearer ", "") ?? "";
    const user = state.users.find(({ id }) => id === state.accessTokens.get(token)?.userId);
    if (!user) return rejectRequest(401, "unauthenticated");
    const refusal = getAccessRefusal(user);
    if (refusal) return rejectRequest(refusal === "no_field_access" ? 403 : 401, refusal);
    context.set("user", user);
    return next();
  };
}

function createApp(state: FakeState) {
  const authenticate = createAuthenticator(state);
  return new Hono()
    .use(cors({ exposeHeaders: ["Date", "Server-Time"] }))
    .use(async (context, next) => {
      await next();
      context.header("Date", new Date(state.now()).toUTCString());
      context.header("Server-Time", new Date(state.now()).toISOString());
    })
    .get("/health", (context) => context.json({ status: "ok", time: new Date(state.now()) }))
    .get("/facilities/resolve", (context) => {
      if (normalizeName(context.req.query("name") ?? "") !== normalizeName(state.facility.name)) {
        return rejectRequest(404, "facility_not_found");
      }
      const signInPath = `/oauth/authorize?facility_id=${state.facility.id}`;
      return context.json({ ...state.facility, signInUrl: new URL(signInPath, context.req.url) });
    })
    .route("/oauth", createOAuthRoutes(state))
    .route("/media", createMediaRoutes(state, authenticate))
    .use(authenticate)
    .route("/", createSyncRoutes(state))
    .notFound(() => rejectRequest(404, "not_found"));
}

/** An in-memory server for one facility, with only the routes needed to sign in and sync. */
export function createFakeServer(facility: FakeFacility, now: () => number = Date.now): FakeServer {
  const state: FakeState = {
    ...facility,
    changes: [],
    switches: { slow: false, offline: false, forbidden: false, conflict: false },
    accessTokens: new Map(),
    refreshTokens: new Map(),
    now,
  };
  const app = createApp(state);

  return {
    state,
    async fetch(input, options) {
      const request = typeof input === "string" ? new Request(input, options) : input;
      request.signal.throwIfAborted();
      if (state.switches.offline) throw new TypeError("Network request failed");
      if (state.switches.slow) {
        await delay(SLOW_RESPONSE_DELAY_MS, undefined, { signal: request.signal });
      }
      return app.fetch(request);
    },
    issueTokens: (userId) => issueTokens(state, { loginId: randomUUID(), userId }),
    commitEntry: (entry) => commitEntry(state, entry),
  };
}
