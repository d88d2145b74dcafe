import fc from "fast-check";

import { getDistanceFromRange, getRangeStatus, isOutOfRange } from "@/domain/range";

const PH_RANGE = { min: 7.8, max: 8.4 };

describe("getRangeStatus", () => {
  it.each([
    [null, 7.79, "below"],
    [null, 7.8, "inRange"],
    [null, 8.4, "inRange"],
    [null, 8.41, "above"],
    ["<", 7.8, "below"],
    ["<", 8.4, "inRange"],
    ["<", 8.41, "above"],
    [">", 7.79, "below"],
    [">", 7.8, "inRange"],
    [">", 8.4, "above"],
  ] as const)("classifies qualifier %s with %d as %s", (qualifier, value, expectedStatus) => {
    expect(getRangeStatus({ value, qualifier }, PH_RANGE)).toBe(expectedStatus);
  });

  it("does not check a missing bound", () => {
    expect(getRangeStatus({ value: -40, qualifier: null }, { min: null, max: 0.1 })).toBe(
      "inRange",
    );
  });

  it("checks a bound of zero", () => {
    expect(getRangeStatus({ value: 0.01, qualifier: null }, { min: null, max: 0 })).toBe("above");
  });
});

describe("getDistanceFromRange", () => {
  it.each([
    [8.7, 0.3],
    [7.5, 0.3],
    [8, 0],
  ])("puts %d at distance %d", (value, expectedDistance) => {
    expect(getDistanceFromRange(value, PH_RANGE)).toBeCloseTo(expectedDistance);
  });

  it("is positive exactly when the value is out of range", () => {
    const integer = fc.integer({ min: -20, max: 20 });
    const range = fc.record({ min: fc.option(integer), max: fc.option(integer) });
    const property = fc.property(integer, range, (value, bounds) => {
      expect(getDistanceFromRange(value, bounds) > 0).toBe(
        isOutOfRange({ value, qualifier: null }, bounds),
      );
    });

    fc.assert(property, { seed: 20270110 });
  });
});
