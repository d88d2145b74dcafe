import { z } from "zod";

import { MAX_BATCH_ENTRY_COUNT } from "../limits.js";
import { problemSchema } from "../openapi/problem-schema.js";
import { createBoundedArraySchema, uuidSchema } from "../validation/scalars.js";
import { acknowledgementSchema, entrySchema } from "./schemas.js";

export const batchRequestSchema = z
  .object({
    entries: createBoundedArraySchema(entrySchema, MAX_BATCH_ENTRY_COUNT),
    predecessorId: uuidSchema
      .optional()
      .describe("The batch gets 409 unless the entry with this id is stored."),
  })
  .meta({ id: "BatchRequest" });

/** The route validates only the envelope, so that an invalid entry fails alone. */
export const batchEnvelopeSchema = batchRequestSchema.extend({
  entries: createBoundedArraySchema(z.unknown(), MAX_BATCH_ENTRY_COUNT),
});

const entryResultSchema = z
  .object({
    id: z.string().nullable().describe("Null if the entry had no valid id."),
    status: z.int().describe("The status that the entry's own route would give."),
    acknowledgement: z.union([acknowledgementSchema, z.null()]),
    problem: z.union([problemSchema, z.null()]),
  })
  .meta({ id: "EntryResult" });

export const batchResponseSchema = z
  .object({ results: z.array(entryResultSchema).describe("One per entry, in the same order.") })
  .meta({ id: "BatchResponse" });

export type EntryResult = z.infer<typeof entryResultSchema>;
