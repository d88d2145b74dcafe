export const MAX_SIGNIFICANT_DIGITS = 7;

export type DecimalSeparator = "." | ",";

/** Marks a result as beyond the test kit's detection limit. */
export type Qualifier = "<" | ">";

export interface Measurement {
  value: number;
  qualifier: Qualifier | null;
}

export type InvalidNumberReason =
  | "missingDigits"
  | "unexpectedCharacter"
  | "exponent"
  | "repeatedSeparator"
  | "thousandsSeparator"
  | "ambiguousSeparator"
  | "tooManyDigits"
  | "roundedLimit";

export type NumberInputResult =
  | ({ status: "valid" } & Measurement)
  | { status: "empty" }
  | { status: "invalid"; reason: InvalidNumberReason };

export interface NumberInputOptions {
  decimals: number;
  decimalSeparator: DecimalSeparator;
}

// Keyboards and pasted text substitute U+2212 or a dash for the hyphen.
const PREFIX_PATTERN = /^([<>])?\s*(?:([-\u2212\u2013\u2014])|\+)?\s*/;
const DECIMAL_PATTERN = /^(\d*)(?:([.,])(\d*))?$/;
const GROUPED_PATTERN = /^\d{1,3}(?:[.,'\s]\d{3})+(?:[.,]\d*)?$/;
const EXPONENT_PATTERN = /^[\d.,]+e[+-]?\d+$/i;
const NONZERO_DIGIT_PATTERN = /[1-9]/;

/** Parses typed text and rounds it to `decimals`, half away from zero. Both separators are accepted. */
export function parseNumberInput(
  text: string,
  { decimals, decimalSeparator }: NumberInputOptions,
): NumberInputResult {
  const trimmedText = text.trim();
  if (trimmedText === "") return { status: "empty" };

  const [prefix = "", qualifier, minusSign] = PREFIX_PATTERN.exec(trimmedText) ?? [];
  const unsignedText = trimmedText.slice(prefix.length);
  const match = DECIMAL_PATTERN.exec(unsignedText);
  if (!match) return { status: "invalid", reason: classifyMalformedText(unsignedText) };

  const [, integerDigits = "", separator, fractionDigits = ""] = match;
  if (integerDigits + fractionDigits === "") return { status: "invalid", reason: "missingDigits" };

  const couldBeThousands = fractionDigits.length === 3 && NONZERO_DIGIT_PATTERN.test(integerDigits);
  if (couldBeThousands && separator !== decimalSeparator) {
    return { status: "invalid", reason: "ambiguousSeparator" };
  }
  if (qualifier && NONZERO_DIGIT_PATTERN.test(fractionDigits.slice(decimals))) {
    return { status: "invalid", reason: "roundedLimit" };
  }

  const magnitude = roundDigits(integerDigits, fractionDigits, decimals);
  if (exceedsDigitLimit(magnitude)) return { status: "invalid", reason: "tooManyDigits" };

  return {
    status: "valid",
    value: minusSign && magnitude !== 0 ? -magnitude : magnitude,
    qualifier: qualifier === "<" || qualifier === ">" ? qualifier : null,
  };
}

/** `decimals`, or more for a `value` that was saved before its parameter's decimals were reduced. */
export function getLosslessDecimals(value: number, decimals: number): number {
  return Math.max(decimals, String(value).split(".")[1]?.length ?? 0);
}

function classifyMalformedText(unsignedText: string): InvalidNumberReason {
  if (GROUPED_PATTERN.test(unsignedText)) return "thousandsSeparator";
  if (/^[\d.,]+$/.test(unsignedText)) return "repeatedSeparator";
  if (EXPONENT_PATTERN.test(unsignedText)) return "exponent";
  return "unexpectedCharacter";
}

/** Rounds on the decimal digits, because the nearest double to 8.45 is below 8.45. */
function roundDigits(integerDigits: string, fractionDigits: string, decimals: number): number {
  const truncated = Number(integerDigits + fractionDigits.slice(0, decimals).padEnd(decimals, "0"));
  const carry = Number(fractionDigits[decimals] ?? 0) >= 5 ? 1 : 0;
  return (truncated + carry) / 10 ** decimals;
}

function exceedsDigitLimit(magnitude: number): boolean {
  return (
    magnitude >= 10 ** MAX_SIGNIFICANT_DIGITS ||
    Number(magnitude.toPrecision(MAX_SIGNIFICANT_DIGITS)) !== magnitude
  );
}
