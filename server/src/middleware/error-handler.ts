import type { ErrorRequestHandler, Request, RequestHandler, Response } from "express";
import { ConnectionError } from "sequelize";

import { createProblem, ProblemError } from "../errors.js";
import type { Problem } from "../openapi/problem-schema.js";

/** What Express and its body parsers throw for a request that they cannot read. */
interface ClientError extends Error {
  status: number;
  limit?: number;
}

function isClientError(error: unknown): error is ClientError {
  const status = error instanceof Error && "status" in error ? error.status : null;
  return typeof status === "number" && status >= 400 && status < 500;
}

function describeClientError({ status, limit, message }: ClientError): Problem {
  switch (status) {
    case 404:
      return createProblem("not_found", "The file does not exist.");
    case 413:
      return createProblem(
        "payload_too_large",
        limit ? `The body must be at most ${limit} bytes.` : message,
      );
    case 415:
      return createProblem("unsupported_media_type", message);
    case 416:
      return createProblem("range_not_satisfiable", message);
    default:
      return createProblem("malformed_request", message);
  }
}

function describeError(error: unknown): Problem {
  if (error instanceof ProblemError) return error.problem;
  if (isClientError(error)) return describeClientError(error);
  if (error instanceof ConnectionError) {
    return createProblem("unavailable", "The database is unreachable.");
  }
  return createProblem("internal_error", "The request failed on the server.");
}

/** Returns the problem for `error`, and logs it if it is a fault of the server. */
export function reportError(error: unknown, request: Request): Problem {
  const problem = describeError(error);
  if (problem.status >= 500) request.log.error({ err: error }, "Request failed");
  return problem;
}

export function sendProblem(response: Response, problem: Problem): void {
  if (problem.status === 401) response.set("WWW-Authenticate", "Bearer");
  response.status(problem.status).type("application/problem+json").json(problem);
}

export const rejectUnknownRoute: RequestHandler = (request) => {
  throw new ProblemError("not_found", `No route matches ${request.method} ${request.path}.`);
};

export const handleError: ErrorRequestHandler = (error: unknown, request, response, _next) => {
  const problem = reportError(error, request);
  if (response.headersSent) {
    // Aborting is the only way left to tell the client that the body is incomplete.
    response.destroy();
    return;
  }
  sendProblem(response, problem);
};
