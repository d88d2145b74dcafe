import type { RouteConfig } from "@asteasolutions/zod-to-openapi";

import { describeJsonResponse, describeProblems } from "../openapi/describe.js";
import { resolvedFacilitySchema, resolveQuerySchema } from "./schemas.js";

export const facilityPaths: RouteConfig[] = [
  {
    method: "get",
    path: "/facilities/resolve",
    summary: "Find a facility by name, ignoring case, accents and extra spaces",
    security: [],
    request: { query: resolveQuerySchema },
    responses: {
      200: describeJsonResponse("The facility and its sign-in page.", resolvedFacilitySchema),
      ...describeProblems(404, 422, 429),
    },
  },
];
