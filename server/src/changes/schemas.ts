import { z } from "zod";

import {
  checklistEntrySchema,
  enclosureNoteSchema,
  waterReadingSchema,
  welfareAssessmentSchema,
} from "../entries/schemas.js";
import {
  DEFAULT_PAGE_CHANGE_COUNT,
  MAX_PAGE_CHANGE_COUNT,
  MAX_SKIPPED_CHANGE_COUNT,
} from "../limits.js";
import { mediaAttachmentSchema } from "../media/schemas.js";
import { instantSchema } from "../validation/scalars.js";

const receiptFields = { sequence: z.int(), receivedAt: instantSchema };

export const checklistChangeSchema = checklistEntrySchema
  .extend({ version: z.int(), ...receiptFields })
  .meta({ id: "ChecklistChange" });

export const changeSchema = z
  .discriminatedUnion("kind", [
    checklistChangeSchema,
    waterReadingSchema.extend(receiptFields).meta({ id: "ReadingChange" }),
    welfareAssessmentSchema.extend(receiptFields).meta({ id: "WelfareChange" }),
    enclosureNoteSchema.extend(receiptFields).meta({ id: "NoteChange" }),
    mediaAttachmentSchema
      .extend({ kind: z.literal("media"), remoteKey: z.string(), ...receiptFields })
      .meta({ id: "MediaChange" }),
  ])
  .meta({ id: "Change" });

export const changesQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^(0|[1-9]\d{0,14}:[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}:\d{1,15})$/)
    .optional()
    .describe(
      "`sequence:id:receivedAt` (epoch milliseconds) of the last change held, or `0` for the beginning. Omit it to start 7 days ago.",
    ),
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(MAX_PAGE_CHANGE_COUNT)
    .default(DEFAULT_PAGE_CHANGE_COUNT),
  skip: z.coerce
    .number()
    .int()
    .min(0)
    .max(MAX_SKIPPED_CHANGE_COUNT)
    .default(0)
    .describe("Changes to skip after the cursor, so that pages can be fetched concurrently."),
});

export const changePageSchema = z
  .object({
    changes: z.array(changeSchema),
    cursor: z.string().describe("The cursor for the next request."),
    hasMore: z.boolean().describe("A page is also capped in bytes, so it can be short."),
  })
  .meta({ id: "ChangePage" });

export type Change = z.infer<typeof changeSchema>;
export type ChecklistChange = z.infer<typeof checklistChangeSchema>;
export type ChangesQuery = z.infer<typeof changesQuerySchema>;
export type ChangePage = z.infer<typeof changePageSchema>;
