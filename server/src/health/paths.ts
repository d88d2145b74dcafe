import type { RouteConfig } from "@asteasolutions/zod-to-openapi";

import { describeJsonResponse, describeProblems } from "../openapi/describe.js";
import { healthSchema } from "./schemas.js";

export const healthPaths: RouteConfig[] = [
  {
    method: "get",
    path: "/health",
    summary: "Liveness and server time",
    security: [],
    responses: { 200: describeJsonResponse("The process is running.", healthSchema) },
  },
  {
    method: "get",
    path: "/ready",
    summary: "Readiness",
    security: [],
    responses: {
      200: describeJsonResponse("The database answers.", healthSchema),
      ...describeProblems(429, 503),
    },
  },
];
