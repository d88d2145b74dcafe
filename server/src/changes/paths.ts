import type { RouteConfig } from "@asteasolutions/zod-to-openapi";

import { describeJsonResponse, describeProblems } from "../openapi/describe.js";
import { changePageSchema, changesQuerySchema } from "./schemas.js";

export const changePaths: RouteConfig[] = [
  {
    method: "get",
    path: "/changes",
    summary: "The facility's entries and finished uploads, in commit order",
    request: { query: changesQuerySchema },
    responses: {
      200: describeJsonResponse("One page.", changePageSchema),
      ...describeProblems(401, 403, 410, 422, 429),
    },
  },
];
