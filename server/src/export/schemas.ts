import { z } from "zod";

import { DAY_MS } from "../durations.js";
import { MAX_EXPORT_DAY_COUNT, MAX_EXPORT_ENCLOSURE_COUNT } from "../limits.js";
import { createUuidListSchema, dateSchema } from "../validation/scalars.js";

export const EXPORT_KINDS = ["readings", "checklists", "welfare", "notes"] as const;
export const EXPORT_DELIMITERS = ["comma", "semicolon"] as const;

export const exportParamsSchema = z.object({
  kind: z.enum(EXPORT_KINDS).meta({ id: "ExportKind" }),
});

export const exportQuerySchema = z
  .object({
    from: dateSchema.describe("The first date, in the facility's zone."),
    to: dateSchema.describe("The last date, inclusive."),
    enclosureIds: createUuidListSchema(MAX_EXPORT_ENCLOSURE_COUNT)
      .optional()
      .describe("Repeated, or separated by commas. Without it, every enclosure is exported."),
    delimiter: z
      .enum(EXPORT_DELIMITERS)
      .default("comma")
      .describe("With semicolon, numbers have decimal commas."),
  })
  .superRefine(({ from, to }, context) => {
    const dayCount = (Date.parse(to) - Date.parse(from)) / DAY_MS + 1;
    if (dayCount < 1 || dayCount > MAX_EXPORT_DAY_COUNT) {
      const message = `must be 0 to ${MAX_EXPORT_DAY_COUNT - 1} days after from (${from}), but is ${to}`;
      context.addIssue({ code: "custom", path: ["to"], message });
    }
  });

export type ExportKind = (typeof EXPORT_KINDS)[number];
export type ExportQuery = z.output<typeof exportQuerySchema>;
