import type { RouteConfig } from "@asteasolutions/zod-to-openapi";

import { describeJsonResponse, describeProblems } from "../openapi/describe.js";
import { referenceDataSchema, referenceQuerySchema } from "./schemas.js";

export const referencePaths: RouteConfig[] = [
  {
    method: "get",
    path: "/reference",
    summary: "The facility's configuration and the user's permissions",
    request: { query: referenceQuerySchema },
    responses: {
      200: describeJsonResponse("The complete reference data.", referenceDataSchema),
      204: { description: "`since` is the current revision." },
      ...describeProblems(401, 403, 422, 429),
    },
  },
];
