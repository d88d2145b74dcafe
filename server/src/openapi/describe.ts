import { STATUS_CODES } from "node:http";

import type { ResponseConfig, ZodRequestBody } from "@asteasolutions/zod-to-openapi";
import type { z } from "zod";

import { problemSchema } from "./problem-schema.js";

export function describeJsonBody(schema: z.ZodType): ZodRequestBody {
  return { required: true, content: { "application/json": { schema } } };
}

export function describeFormBody(schema: z.ZodType): ZodRequestBody {
  return { required: true, content: { "application/x-www-form-urlencoded": { schema } } };
}

export function describeJsonResponse(description: string, schema: z.ZodType): ResponseConfig {
  return { description, content: { "application/json": { schema } } };
}

export function describeHtmlResponse(description: string): ResponseConfig {
  return { description, content: { "text/html": { schema: { type: "string" } } } };
}

export function describeProblems(...statuses: number[]): Record<number, ResponseConfig> {
  return Object.fromEntries(
    statuses.map((status) => [
      status,
      {
        description: STATUS_CODES[status] ?? "Error",
        content: { "application/problem+json": { schema: problemSchema } },
      },
    ]),
  );
}
