import type { z } from "zod";

import { createFieldProblem, ProblemError } from "../errors.js";
import type { Problem } from "../openapi/problem-schema.js";

const MAX_REPORTED_ISSUE_COUNT = 10;

export function createValidationProblem(error: z.ZodError): Problem {
  const errors = error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map((issue) => ({ field: issue.path.join(".") || "body", message: issue.message }));
  return createFieldProblem("validation_failed", ...errors);
}

/** Parses a request's body, query or path parameters, or throws 422 naming the invalid fields. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const { code, detail, errors } = createValidationProblem(result.error);
  throw new ProblemError(code, detail, { errors });
}
