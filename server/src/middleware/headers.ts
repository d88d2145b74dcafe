import cors from "cors";
import type { RequestHandler } from "express";
import helmet from "helmet";

import type { Config } from "../config.js";
import { ProblemError } from "../errors.js";
import { getRedirectUris } from "../oauth/redirect-uris.js";

const PREFLIGHT_MAX_AGE_SECONDS = 7200;

function toCspSource(uri: string): string {
  const { origin, protocol } = new URL(uri);
  return origin === "null" ? protocol : origin;
}

export const setCommonHeaders: RequestHandler = (_request, response, next) => {
  response.set({ "Server-Time": new Date().toISOString(), "Cache-Control": "no-store" });
  next();
};

export function createSecurityHeaders(config: Config): RequestHandler {
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        styleSrc: ["'self'"],
        scriptSrc: ["'self'"],
        fontSrc: ["'self'"],
        imgSrc: ["'self'"],
        baseUri: ["'none'"],
        frameAncestors: ["'none'"],
        // Browsers apply form-action to the redirect that follows the sign-in form.
        formAction: ["'self'", ...getRedirectUris(config).map(toCspSource)],
      },
    },
    // A client that opens the sign-in page in a popup must keep its handle on that window.
    crossOriginOpenerPolicy: false,
    // Browsers ignore this header over HTTP, and warn about it.
    originAgentCluster: false,
    strictTransportSecurity: config.isProduction,
  });
}

export function createCorsHeaders(config: Config): RequestHandler {
  return cors({
    origin: config.corsOrigins,
    exposedHeaders: ["Server-Time", "Date", "Retry-After", "Content-Disposition", "Content-Range"],
    maxAge: PREFLIGHT_MAX_AGE_SECONDS,
  });
}

export const requireHttps: RequestHandler = (request, _response, next) => {
  if (!request.secure) throw new ProblemError("https_required", "The request must use HTTPS.");
  next();
};
