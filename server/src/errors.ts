import { STATUS_CODES } from "node:http";

import type { Problem } from "./openapi/problem-schema.js";

/** The catalogue of problem codes, each with its HTTP status. Clients depend on these names. */
export const STATUS_BY_PROBLEM_CODE = {
  malformed_request: 400,
  unauthenticated: 401,
  account_deactivated: 401,
  forbidden: 403,
  no_field_access: 403,
  https_required: 403,
  upload_url_invalid: 403,
  not_found: 404,
  facility_not_found: 404,
  version_conflict: 409,
  predecessor_missing: 409,
  cursor_unknown: 410,
  upload_url_expired: 410,
  payload_too_large: 413,
  unsupported_media_type: 415,
  range_not_satisfiable: 416,
  validation_failed: 422,
  unknown_reference: 422,
  id_reused: 422,
  upload_incomplete: 422,
  checksum_mismatch: 422,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
} as const;

export type ProblemCode = keyof typeof STATUS_BY_PROBLEM_CODE;

type ProblemExtensions = Pick<Problem, "errors" | "current">;

export function createProblem(
  code: ProblemCode,
  detail: string,
  extensions: ProblemExtensions = {},
): Problem {
  const status = STATUS_BY_PROBLEM_CODE[code];
  const title = STATUS_CODES[status] ?? "Error";
  return { type: "about:blank", title, status, code, detail, ...extensions };
}

export interface FieldError {
  field: string;
  message: string;
}

export function createFieldProblem(code: ProblemCode, ...errors: FieldError[]): Problem {
  const detail = errors.map(({ field, message }) => `${field}: ${message}`).join("; ");
  return createProblem(code, detail, { errors });
}

/** Thrown by a route or command; the error handler sends it as a problem document. */
export class ProblemError extends Error {
  readonly problem: Problem;

  constructor(code: ProblemCode, detail: string, extensions: ProblemExtensions = {}) {
    super(detail);
    this.name = "ProblemError";
    this.problem = createProblem(code, detail, extensions);
  }
}
