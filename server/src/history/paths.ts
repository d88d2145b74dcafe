import type { RouteConfig } from "@asteasolutions/zod-to-openapi";

import { describeJsonResponse, describeProblems } from "../openapi/describe.js";
import { historyQuerySchema, historySchema } from "./schemas.js";

export const historyPaths: RouteConfig[] = [
  {
    method: "get",
    path: "/history",
    summary: "Recent readings, assessments and notes of enclosures, with corrections and media",
    request: { query: historyQuerySchema },
    responses: {
      200: describeJsonResponse("One page, in commit order.", historySchema),
      ...describeProblems(401, 403, 422, 429),
    },
  },
];
