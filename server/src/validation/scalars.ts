import { z } from "zod";

import { MAX_SIGNIFICANT_DIGITS } from "../limits.js";

const MIN_YEAR = "1900";
const MAX_YEAR = "9998";
const YEAR_RANGE_MESSAGE = `must be in the years ${MIN_YEAR} to ${MAX_YEAR}`;
const CANONICAL_INSTANT_PATTERN = /:\d\d\.\d{3}Z$/;
// PostgreSQL rejects NUL, and a lone surrogate has no UTF-8 encoding.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\p{Surrogate}]/u;

function isInYearRange(isoText: string): boolean {
  const year = isoText.slice(0, 4);
  return year >= MIN_YEAR && year <= MAX_YEAR;
}

function normalizeInstant(instant: string): string {
  return CANONICAL_INSTANT_PATTERN.test(instant) ? instant : new Date(instant).toISOString();
}

function isWithinDigitLimit(value: number): boolean {
  return (
    Math.abs(value) < 10 ** MAX_SIGNIFICANT_DIGITS &&
    Number(value.toPrecision(MAX_SIGNIFICANT_DIGITS)) === value
  );
}

/** Lowercased, so that ids compare in JavaScript as they do in PostgreSQL. */
export const uuidSchema = z.guid().toLowerCase();

/** A query parameter that is repeated, or separated by commas. */
export function createUuidListSchema(maxLength: number): z.ZodType<string[]> {
  return z.preprocess(
    (value) => (typeof value === "string" ? value.split(",") : value),
    z.array(uuidSchema).min(1).max(maxLength),
  );
}

/** Normalized to UTC with milliseconds, so that equal instants are equal strings. */
export const instantSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine(isInYearRange, { error: YEAR_RANGE_MESSAGE, abort: true })
  .overwrite(normalizeInstant);

export const dateSchema = z.iso.date({ abort: true }).refine(isInYearRange, YEAR_RANGE_MESSAGE);

export const measurementSchema = z
  .number()
  .refine(isWithinDigitLimit, `must have at most ${MAX_SIGNIFICANT_DIGITS} significant digits`);

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength)
    .refine(
      (text) => !UNSTORABLE_CHARACTER_PATTERN.test(text),
      "must not contain NUL or an unpaired surrogate",
    );
}

/**
 * zod reports every issue of every element, which takes seconds and gigabytes for a large invalid
 * array. This schema checks the length first, and reports only the first invalid element.
 */
export function createBoundedArraySchema<Element extends z.ZodType>(
  elementSchema: Element,
  maxLength: number,
): z.ZodType<z.output<Element>[]> {
  return z.preprocess((value, context) => {
    if (!Array.isArray(value)) return value;
    const elements: unknown[] = value;
    if (elements.length > maxLength) {
      context.addIssue(`must have at most ${maxLength} elements, but has ${elements.length}`);
      return elements;
    }
    const invalidIndex = elements.findIndex((element) => !elementSchema.safeParse(element).success);
    return invalidIndex === -1 ? elements : elements.slice(0, invalidIndex + 1);
  }, z.array(elementSchema).min(1).max(maxLength));
}
