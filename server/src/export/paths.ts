import type { RouteConfig } from "@asteasolutions/zod-to-openapi";

import { describeProblems } from "../openapi/describe.js";
import { exportParamsSchema, exportQuerySchema } from "./schemas.js";

export const exportPaths: RouteConfig[] = [
  {
    method: "get",
    path: "/exports/{kind}",
    summary: "Export records as CSV",
    description: "Needs the permission records.export.",
    request: { params: exportParamsSchema, query: exportQuerySchema },
    responses: {
      200: {
        description: "UTF-8 with a byte-order mark. A failure aborts the connection.",
        content: { "text/csv": { schema: { type: "string" } } },
      },
      ...describeProblems(401, 403, 422, 429),
    },
  },
];
