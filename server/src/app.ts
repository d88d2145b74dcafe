import compression from "compression";
import express, { type Express } from "express";

import { createChangesRouter } from "./changes/router.js";
import type { Dependencies } from "./dependencies.js";
import { createEntriesRouter } from "./entries/router.js";
import { createExportRouter } from "./export/router.js";
import { createFacilitiesRouter } from "./facilities/router.js";
import { createHealthRouter } from "./health/router.js";
import { createHistoryRouter } from "./history/router.js";
import { createRequestLogger } from "./logger.js";
import { createMediaRouter, createMediaUploadRouter } from "./media/router.js";
import { createAuthenticator, requireUser } from "./middleware/authentication.js";
import { handleError, rejectUnknownRoute } from "./middleware/error-handler.js";
import {
  createCorsHeaders,
  createSecurityHeaders,
  requireHttps,
  setCommonHeaders,
} from "./middleware/headers.js";
import { createRateLimiter } from "./middleware/rate-limit.js";
import { createAuthorizeRouter } from "./oauth/authorize-router.js";
import { createTokenRouter } from "./oauth/token-router.js";
import { createAssetsRouter } from "./pages/router.js";
import { createPasswordLinkRouter } from "./password-links/router.js";
import { createReferenceRouter } from "./reference/router.js";

// Feed pages are most of the traffic. Level 3 takes about half the CPU time of the default, and a
// larger output chunk needs fewer calls into the thread pool.
const COMPRESSION_OPTIONS = { level: 3, chunkSize: 64 * 1024 };

export function createApp(dependencies: Dependencies): Express {
  const { config, database, logger } = dependencies;
  const app = express();
  app.set("trust proxy", config.trustedProxies);
  app.set("etag", false);

  app.use(createRequestLogger(logger));
  app.use(setCommonHeaders, createSecurityHeaders(config), createCorsHeaders(config));
  app.use(compression(COMPRESSION_OPTIONS));
  app.use(createAuthenticator(database), createRateLimiter(config));

  // A load balancer probes an instance directly, without TLS.
  app.use(createHealthRouter(dependencies));
  if (config.isProduction) app.use(requireHttps);

  app.use(createAssetsRouter());
  app.use(createFacilitiesRouter(dependencies));
  app.use(createAuthorizeRouter(dependencies));
  app.use(createTokenRouter(dependencies));
  app.use(createPasswordLinkRouter(dependencies));
  app.use(createMediaUploadRouter(dependencies));

  app.use(requireUser);
  app.use(createChangesRouter(dependencies));
  app.use(createEntriesRouter(dependencies));
  app.use(createReferenceRouter(dependencies));
  app.use(createHistoryRouter(dependencies));
  app.use(createMediaRouter(dependencies));
  app.use(createExportRouter(dependencies));

  app.use(rejectUnknownRoute, handleError);
  return app;
}
