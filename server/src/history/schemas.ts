import { z } from "zod";

import { changeSchema } from "../changes/schemas.js";
import { MAX_HISTORY_ENCLOSURE_COUNT } from "../limits.js";
import { createUuidListSchema } from "../validation/scalars.js";

export const historyQuerySchema = z.object({
  enclosureIds: createUuidListSchema(MAX_HISTORY_ENCLOSURE_COUNT).meta({
    description: "Repeated, or separated by commas.",
    param: { required: true },
  }),
  cursor: z
    .string()
    .regex(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}:\d{1,15}$/)
    .optional()
    .describe("The `nextCursor` of the previous page for the same enclosures."),
});

export const historySchema = z
  .object({
    changes: z.array(changeSchema),
    nextCursor: z.string().nullable().describe("Null on the last page. A page is capped in bytes."),
  })
  .meta({ id: "History" });

export type HistoryQuery = z.infer<typeof historyQuerySchema>;
