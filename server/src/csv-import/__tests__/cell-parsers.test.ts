import fc from "fast-check";
import { expect, test } from "vitest";

import { parseList, parsePermissions, parseUnit, parseWeekdays } from "../cell-parsers.js";
import { inferDecimalSeparator, parseDecimal, parseInteger } from "../parse-number.js";

test.each([
  ["8.25", ".", 8.25],
  ["8,25", ".", 8.25],
  ["0,250", ".", 0.25],
  ["1.250", ".", 1.25],
  ["1,250", ",", 1.25],
  ["1,250.5", ".", 1250.5],
  ["1.250,5", ",", 1250.5],
  ["1\u00a0250", ",", 1250],
  ["1,000,000", ".", 1_000_000],
  ["\u221218", ".", -18],
  ["-0", ".", 0],
  ["1E-03", ".", 0.001],
] as const)("reads %s with the separator %s as %d", (text, separator, expected) => {
  expect(parseDecimal(text, separator)).toBe(expected);
});

test.each([
  ["1,250", "."],
  ["1.250", ","],
  ["1.250", null],
] as const)("refuses %s with the separator %s as ambiguous", (text, separator) => {
  expect(() => parseDecimal(text, separator)).toThrow("ambiguous");
});

test.each(["NaN", "Infinity", "0x10", "8..7", "1,23,4", "25%", "<0.1", "7.8-8.4"])(
  "refuses %s as not a number",
  (text) => {
    expect(() => parseDecimal(text, ".")).toThrow("is not a number");
  },
);

test("reads any number as a spreadsheet writes it with either separator", () => {
  const property = fc.property(
    fc.integer(),
    fc.nat(4),
    fc.constantFrom(".", ","),
    (digits, decimals, separator) => {
      const text = (digits / 10 ** decimals).toFixed(decimals);
      expect(parseDecimal(text.replace(".", separator), separator)).toBe(Number(text));
    },
  );

  fc.assert(property, { seed: 1 });
});

test("reads a thousands separator in a column of whole numbers", () => {
  expect([parseInteger("1,200", "."), parseInteger("1.200", ",")]).toEqual([1200, 1200]);
});

test.each([
  [",", ["7.8"], "."],
  [";", ["7,8"], ","],
  ["\t", ["7,8"], ","],
  [",", ["7,8", "1.250"], null],
  ["\t", ["1.250"], null],
])("infers from the delimiter %j and %j the separator %j", (delimiter, texts, expected) => {
  expect(inferDecimalSeparator(delimiter, texts)).toBe(expected);
});

test("keeps commas inside the elements of a list with semicolons", () => {
  expect(parseList("Good, ate all; Poor;")).toEqual(["Good, ate all", "Poor"]);
});

test("reads a span of weekdays across Sunday", () => {
  expect(parseWeekdays("Sat–Mon, wednesday")).toEqual([6, 7, 1, 3]);
});

test("reads the ways of typing a degree sign as one unit", () => {
  expect(["ºC", "℃", "deg C", "° c"].map(parseUnit)).toEqual(["°C", "°C", "°C", "°C"]);
});

test("combines a permission group with single permissions", () => {
  expect(parsePermissions("Keeper, records.export")).toEqual([
    "field.access",
    "checklist.write",
    "water.write",
    "welfare.write",
    "note.write",
    "records.export",
  ]);
});
