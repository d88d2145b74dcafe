import { CellError } from "./cell-error.js";

/** Null if the file does not show which separator it uses. */
export type DecimalSeparator = "." | "," | null;

const PLAIN_PATTERN = /^[+-]?(?:\d+(?:([.,])\d*)?|([.,])\d+)(?:e[+-]?\d{1,2})?$/i;
// One separator before exactly three digits is either a decimal or a thousands separator.
const AMBIGUOUS_PATTERN = /^[+-]?[1-9]\d{0,2}([.,])\d{3}$/;
const GROUPED_PATTERN = /^([+-]?[1-9]\d{0,2}([.,'’ ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

function normalizeText(text: string): string {
  return text.replace(/^[\u2212\u2013]/, "-").replace(/\s/g, " ");
}

/**
 * Spreadsheets write decimal commas with the delimiter ";" and decimal points with ",". A number
 * that contradicts its delimiter leaves the separator unknown.
 */
export function inferDecimalSeparator(delimiter: string, numberTexts: string[]): DecimalSeparator {
  const separators = new Set<string>();
  if (delimiter !== "\t") separators.add(delimiter === ";" ? "," : ".");
  for (const text of numberTexts.map(normalizeText)) {
    const match = AMBIGUOUS_PATTERN.test(text) ? null : PLAIN_PATTERN.exec(text);
    const separator = match?.[1] ?? match?.[2];
    if (separator) separators.add(separator);
  }
  if (separators.size !== 1) return null;
  return separators.has(",") ? "," : ".";
}

export function parseDecimal(cellText: string, decimalSeparator: DecimalSeparator): number {
  const text = normalizeText(cellText);
  const separator = AMBIGUOUS_PATTERN.exec(text)?.[1];
  if (separator && separator !== decimalSeparator) {
    const decimalText = decimalSeparator ? text.replace(separator, decimalSeparator) : `${text}0`;
    const readings = `${text.replace(separator, "")} or ${decimalText}`;
    throw new CellError(`is ambiguous: "${separator}" could mark thousands. Write ${readings}`);
  }
  // Adding 0 turns -0 into 0, which is how PostgreSQL returns it.
  if (PLAIN_PATTERN.test(text)) return Number(text.replace(",", ".")) + 0;

  const [, integerPart, , fractionDigits = "0"] = GROUPED_PATTERN.exec(text) ?? [];
  if (!integerPart) throw new CellError("is not a number. Write digits only, such as 8.25");
  return Number(`${integerPart.replace(/[^\d-]/g, "")}.${fractionDigits}`);
}

/** In a column of whole numbers, the separator that is not the file's decimal one marks thousands. */
export function parseInteger(text: string, decimalSeparator: DecimalSeparator): number {
  const separator = AMBIGUOUS_PATTERN.exec(text)?.[1];
  return separator && decimalSeparator && separator !== decimalSeparator
    ? Number(text.replace(separator, ""))
    : parseDecimal(text, decimalSeparator);
}
