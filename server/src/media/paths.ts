import type { RouteConfig } from "@asteasolutions/zod-to-openapi";

import { describeJsonBody, describeJsonResponse, describeProblems } from "../openapi/describe.js";
import {
  mediaAttachmentSchema,
  mediaParamsSchema,
  uploadQuerySchema,
  uploadTargetSchema,
} from "./schemas.js";

const binaryContent = { "*/*": { schema: { type: "string", format: "binary" } } } as const;

export const mediaPaths: RouteConfig[] = [
  {
    method: "post",
    path: "/media",
    summary: "Register an attachment of a synced entry",
    request: { body: describeJsonBody(mediaAttachmentSchema) },
    responses: {
      201: describeJsonResponse("Registered, now or by an earlier request.", uploadTargetSchema),
      ...describeProblems(400, 401, 403, 413, 415, 422, 429),
    },
  },
  {
    method: "put",
    path: "/media/{id}/content",
    summary: "Upload the file; this is the `uploadUrl`",
    security: [],
    request: {
      params: mediaParamsSchema,
      query: uploadQuerySchema,
      body: { required: true, content: binaryContent },
    },
    responses: {
      204: { description: "The file is stored." },
      ...describeProblems(403, 410, 413, 415, 422, 429),
    },
  },
  {
    method: "get",
    path: "/media/{id}",
    summary: "Download the file; supports Range",
    request: { params: mediaParamsSchema },
    responses: {
      200: { description: "The file.", content: binaryContent },
      206: { description: "The requested range.", content: binaryContent },
      ...describeProblems(401, 403, 404, 416, 422, 429),
    },
  },
];
