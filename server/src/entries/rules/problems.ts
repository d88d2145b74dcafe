import { createFieldProblem } from "../../errors.js";
import type { Problem } from "../../openapi/problem-schema.js";

export function rejectField(field: string, message: string): Problem {
  return createFieldProblem("validation_failed", { field, message });
}

/** The same for a missing id and for another facility's, so that it reveals neither. */
export function rejectReference(field: string, id: string): Problem {
  return createFieldProblem("unknown_reference", {
    field,
    message: `${id} does not exist in this facility`,
  });
}
