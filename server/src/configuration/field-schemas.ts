import moment from "moment-timezone";
import { z } from "zod";

import { toNameKey } from "../name-key.js";

const MAX_NAME_LENGTH = 200;

/** Single-line text. Line breaks and repeated spaces, which spreadsheet cells hide, are collapsed. */
export const textSchema = z
  .string({ error: (issue) => (issue.input == null ? "is required" : "must be text") })
  .overwrite((text) => text.replace(/\s+/g, " ").trim().normalize())
  .max(MAX_NAME_LENGTH, `must have at most ${MAX_NAME_LENGTH} characters`)
  .regex(/^[^\p{Control}\p{Surrogate}]*$/u, "must not contain control characters");

export const nameSchema = textSchema.min(1, "is required");

export const timezoneSchema = z.string().transform((name, context) => {
  const zone = moment.tz.zone(name.trim());
  if (zone) return zone.name;
  context.addIssue("must be an IANA time zone, such as America/Los_Angeles");
  return z.NEVER;
});

export function createIntegerSchema(min: number, max: number): z.ZodNumber {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.number({ error }).multipleOf(1).min(min).max(max);
}

export function createEnumSchema<const Values extends readonly string[]>(
  values: Values,
): z.ZodType<Values[number]> {
  return z.enum(values, `must be one of: ${values.join(", ")}`);
}

export function createReferenceSchema(
  referencedSection: string,
  knownKeys: Set<string>,
): z.ZodString {
  return nameSchema.refine((name) => name === "" || knownKeys.has(toNameKey(name)), {
    error: (issue) => `unknown ${referencedSection.replace(/s$/, "")} "${String(issue.input)}"`,
    params: { referencedSection },
  });
}

export type UncheckedRow = Record<string, unknown>;
export type ReportIssue = (field: string, message: string) => void;

function isRow(value: unknown): value is UncheckedRow {
  return typeof value === "object" && value !== null;
}

/** A rule across fields. It also runs beside invalid fields, so that one pass finds every problem. */
export function createRowCheck(
  checkRow: (row: UncheckedRow, report: ReportIssue) => void,
): z.core.$ZodCheck<UncheckedRow> {
  return z.superRefine<UncheckedRow>(
    (row, context) =>
      checkRow(row, (field, message) =>
        context.addIssue({ code: "custom", path: [field], message }),
      ),
    { when: ({ value }) => isRow(value) },
  );
}

/** Reports each row whose `keyFields` repeat those of an earlier row. */
export function createUniquenessCheck(...keyFields: string[]): z.core.$ZodCheck<unknown[]> {
  return z.superRefine<unknown[]>(
    (rows, context) => {
      const seenKeys = new Set<string>();
      rows.forEach((row, index) => {
        const names = keyFields.map((field) => (isRow(row) ? row[field] : null));
        if (!names.every((name): name is string => typeof name === "string" && name !== "")) return;
        const key = JSON.stringify(names.map(toNameKey));
        if (seenKeys.has(key)) {
          const message = `is a duplicate: an earlier row has the same ${keyFields.join(" and ")}`;
          context.addIssue({ code: "custom", path: [index, ...keyFields.slice(-1)], message });
        }
        seenKeys.add(key);
      });
    },
    { when: ({ value }) => Array.isArray(value) },
  );
}
