import type { RouteConfig } from "@asteasolutions/zod-to-openapi";
import type { z } from "zod";

import { describeJsonBody, describeJsonResponse, describeProblems } from "../openapi/describe.js";
import { batchRequestSchema, batchResponseSchema } from "./batch-schemas.js";
import {
  acknowledgementSchema,
  checklistEntrySchema,
  enclosureNoteSchema,
  ENTRY_PATH_BY_KIND,
  type EntryKind,
  waterReadingSchema,
  welfareAssessmentSchema,
} from "./schemas.js";

function describeEntryPath(kind: EntryKind, summary: string, schema: z.ZodType): RouteConfig {
  return {
    method: "post",
    path: ENTRY_PATH_BY_KIND[kind],
    summary,
    request: { body: describeJsonBody(schema) },
    responses: {
      201: describeJsonResponse("Committed, now or by an earlier request.", acknowledgementSchema),
      ...describeProblems(400, 401, 403, 413, 415, 422, 429),
      ...(kind === "checklist" ? describeProblems(409) : {}),
    },
  };
}

export const entryPaths: RouteConfig[] = [
  describeEntryPath("checklist", "Answer a checklist item", checklistEntrySchema),
  describeEntryPath("reading", "Record or correct a reading", waterReadingSchema),
  describeEntryPath("welfare", "Record or correct an assessment", welfareAssessmentSchema),
  describeEntryPath("note", "Record or correct a handover note", enclosureNoteSchema),
  {
    method: "post",
    path: "/entries/batch",
    summary: "Submit entries of any kind in order; accepts Content-Encoding: gzip",
    request: { body: describeJsonBody(batchRequestSchema) },
    responses: {
      200: describeJsonResponse("Every accepted entry is committed.", batchResponseSchema),
      ...describeProblems(400, 401, 403, 409, 413, 415, 422, 429),
    },
  },
];
