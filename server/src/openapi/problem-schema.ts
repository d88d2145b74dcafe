import { z } from "zod";

import { checklistChangeSchema } from "../changes/schemas.js";
import { type ProblemCode, STATUS_BY_PROBLEM_CODE } from "../errors.js";

const problemCodeSchema = z
  .enum(Object.keys(STATUS_BY_PROBLEM_CODE) as ProblemCode[])
  .meta({ id: "ProblemCode" });

export const problemSchema = z
  .object({
    type: z.string(),
    title: z.string(),
    status: z.int(),
    code: problemCodeSchema,
    detail: z.string(),
    errors: z
      .array(z.object({ field: z.string(), message: z.string() }))
      .optional()
      .describe("With validation_failed and unknown_reference: the fields at fault."),
    current: checklistChangeSchema.optional(),
  })
  .meta({
    id: "Problem",
    description: "RFC 9457. With version_conflict, `current` is the cell's current entry.",
  });

export type Problem = z.infer<typeof problemSchema>;
