import fc from "fast-check";

import { parseNumberInput } from "@/domain/number-input";

const SEEDED = { seed: 20270110 };

function parseWithPoint(text: string, decimals: number) {
  return parseNumberInput(text, { decimals, decimalSeparator: "." });
}

describe("parseNumberInput", () => {
  it.each([
    ["8,7", 2, 8.7],
    ["8.45", 1, 8.5],
    ["-8.45", 1, -8.5],
    ["1.005", 2, 1.01],
    ["9.96", 1, 10],
    ["-0.04", 1, 0],
    [".5", 1, 0.5],
    [".5", 0, 1],
    [" 35 ", 1, 35],
    ["8.", 1, 8],
    ["0", 1, 0],
    ["007", 0, 7],
    ["+4", 0, 4],
    ["\u221218", 0, -18],
    ["- 18", 0, -18],
    ["0,250", 3, 0.25],
    ["1234567", 2, 1234567],
    ["8.123456789", 2, 8.12],
  ])("reads %j at %i decimals as %d", (text, decimals, value) => {
    expect(parseWithPoint(text, decimals)).toEqual({ status: "valid", value, qualifier: null });
  });

  it.each([
    ["<0.02", 0.02, "<"],
    ["<0.020", 0.02, "<"],
    ["> 200", 200, ">"],
    ["<-5", -5, "<"],
  ])("reads %j as the detection limit %d", (text, value, qualifier) => {
    expect(parseWithPoint(text, 2)).toEqual({ status: "valid", value, qualifier });
  });

  it.each([
    ["1,250", 0, "ambiguousSeparator"],
    ["<0.004", 2, "roundedLimit"],
    ["12345678", 2, "tooManyDigits"],
    ["9999999.5", 0, "tooManyDigits"],
    ["123456.78", 2, "tooManyDigits"],
    ["9".repeat(400), 2, "tooManyDigits"],
    ["1e3", 2, "exponent"],
    ["0x10", 2, "unexpectedCharacter"],
    ["Infinity", 2, "unexpectedCharacter"],
    ["7-8", 2, "unexpectedCharacter"],
    ["8..7", 2, "repeatedSeparator"],
    ["1,234.5", 2, "thousandsSeparator"],
    ["1 250", 0, "thousandsSeparator"],
    ["-", 2, "missingDigits"],
    ["<.", 2, "missingDigits"],
  ])("rejects %j at %i decimals as %s", (text, decimals, reason) => {
    expect(parseWithPoint(text, decimals)).toEqual({ status: "invalid", reason });
  });

  it.each(["", "  "])("reads %j as no reading", (text) => {
    expect(parseWithPoint(text, 2)).toEqual({ status: "empty" });
  });

  it("reads a comma before three digits as decimal where the separator is a comma", () => {
    const result = parseNumberInput("1,250", { decimals: 2, decimalSeparator: "," });

    expect(result).toMatchObject({ value: 1.25 });
  });

  it("rejects a point before three digits where the separator is a comma", () => {
    const result = parseNumberInput("1.250", { decimals: 2, decimalSeparator: "," });

    expect(result).toMatchObject({ reason: "ambiguousSeparator" });
  });

  it("reads back every formatted value of up to seven digits", () => {
    const units = fc.integer({ min: -9_999_999, max: 9_999_999 });
    const property = fc.property(units, fc.nat(6), (unitCount, decimals) => {
      const value = unitCount / 10 ** decimals;

      expect(parseWithPoint(value.toFixed(decimals), decimals)).toMatchObject({ value });
    });

    fc.assert(property, SEEDED);
  });

  it("rounds every half away from zero", () => {
    const property = fc.property(fc.nat(99_999), fc.constantFrom(1, -1), (hundredths, sign) => {
      const text = `${sign < 0 ? "-" : ""}${(hundredths / 100).toFixed(2)}5`;

      expect(parseWithPoint(text, 2)).toMatchObject({ value: (sign * (hundredths + 1)) / 100 });
    });

    fc.assert(property, SEEDED);
  });

  it("never returns a non-finite value or negative zero", () => {
    const text = fc.string({ unit: fc.constantFrom(..."0019.,-<> e") });
    const property = fc.property(text, fc.nat(6), (typedText, decimals) => {
      const result = parseWithPoint(typedText, decimals);

      return (
        result.status !== "valid" || (Number.isFinite(result.value) && !Object.is(result.value, -0))
      );
    });

    fc.assert(property, { ...SEEDED, numRuns: 2000 });
  });
});
