import { STATUS_CODES } from "node:http";

import type { Schemas } from "../api-types";

export function createProblem(status: number, code: Schemas["ProblemCode"]): Schemas["Problem"] {
  return { type: "about:blank", title: STATUS_CODES[status] ?? "", status, code, detail: code };
}

export function createProblemResponse(problem: Schemas["Problem"]): Response {
  return Response.json(problem, {
    status: problem.status,
    headers: { "Content-Type": "application/problem+json" },
  });
}

export function rejectRequest(status: number, code: Schemas["ProblemCode"]): Response {
  return createProblemResponse(createProblem(status, code));
}
