import type { components } from "@/api/schema";

export type Problem = components["schemas"]["Problem"];

/**
 * A problem's own code if the API refused the request. Otherwise: `unavailable` for 408, 429 and
 * 5xx, and `unexpectedResponse` for a body that is not the API's, such as a captive portal's page.
 */
export type ApiErrorCode =
  Problem["code"] | "network" | "timeout" | "unexpectedResponse" | "signInRequired";

interface ApiErrorDetails {
  status?: number;
  problem?: Problem;
  retryAfterMs?: number;
  cause?: unknown;
}

export class ApiError extends Error {
  override name = "ApiError";
  readonly code: ApiErrorCode;
  readonly status: number | null;
  /** Null unless the API itself answered. */
  readonly problem: Problem | null;
  readonly retryAfterMs: number;

  constructor(code: ApiErrorCode, { status, problem, retryAfterMs, cause }: ApiErrorDetails = {}) {
    super(`API request failed with code ${code} and status ${status ?? "none"}`, { cause });
    this.code = code;
    this.status = status ?? null;
    this.problem = problem ?? null;
    this.retryAfterMs = retryAfterMs ?? 0;
  }

  /** The API refused the request itself, so repeating it unchanged would fail again. */
  get isRejection(): boolean {
    return this.code === this.problem?.code && this.code !== "unavailable";
  }
}

const MAX_RETRY_AFTER_MS = 3_600_000;

function isTemporaryStatus(status: number): boolean {
  return status === 408 || status === 429 || status >= 500;
}

function isProblem(body: unknown, status: number): body is Problem {
  const problem = body as Partial<Problem> | null | undefined;
  return typeof problem?.code === "string" && problem.status === status;
}

/** `Retry-After` holds a number of seconds or an HTTP date. */
function parseRetryAfter(headers: Headers | undefined): number {
  const value = headers?.get("Retry-After") ?? "";
  const delayMs = /^\d+$/.test(value)
    ? Number(value) * 1000
    : Date.parse(value) - Date.parse(headers?.get("Date") ?? "");
  return delayMs > 0 ? Math.min(delayMs, MAX_RETRY_AFTER_MS) : 0;
}

/** Classifies a response, or one result of a batch, that is not a success. `body` is parsed JSON. */
export function createResponseError(status: number, body: unknown, headers?: Headers): ApiError {
  const problem = isProblem(body, status) ? body : undefined;
  const details = { status, problem, retryAfterMs: parseRetryAfter(headers) };
  if (isTemporaryStatus(status)) return new ApiError("unavailable", details);
  if (!problem) return new ApiError("unexpectedResponse", details);
  const isLoginRefused = status === 401 || problem.code === "no_field_access";
  return new ApiError(isLoginRefused ? "signInRequired" : problem.code, details);
}
