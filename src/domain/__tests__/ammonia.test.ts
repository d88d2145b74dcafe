import fc from "fast-check";

import { calculateUnionizedFraction, isWithinFormulaRange } from "@/domain/ammonia";

describe("calculateUnionizedFraction", () => {
  it.each([
    [0, 10, 8.0, 1.83, 0.01],
    [0, 20, 8.0, 3.81, 0.01],
    [0, 26, 8.4, 13.26, 0.01],
    [34, 10, 8.0, 1.44, 0.02],
    [34, 25, 8.2, 6.61, 0.02],
  ])(
    "at %d ppt, %d °C and pH %d matches the published %d percent",
    (salinityPpt, temperatureCelsius, pH, publishedPercent, tolerance) => {
      const percent = calculateUnionizedFraction({ temperatureCelsius, pH, salinityPpt }) * 100;

      expect(Math.abs(percent / publishedPercent - 1)).toBeLessThan(tolerance);
    },
  );

  it("rises with pH and stays between 0 and 1", () => {
    const conditions = fc.record({
      temperatureCelsius: fc.nat(50),
      pH: fc.nat(13),
      salinityPpt: fc.nat(45),
    });
    const property = fc.property(conditions, (sample) => {
      const fraction = calculateUnionizedFraction(sample);
      const nextFraction = calculateUnionizedFraction({ ...sample, pH: sample.pH + 1 });

      return 0 < fraction && fraction < nextFraction && nextFraction < 1;
    });

    fc.assert(property, { seed: 20270110 });
  });
});

describe("isWithinFormulaRange", () => {
  it.each([
    [{}, true],
    [{ temperatureCelsius: -1 }, false],
    [{ temperatureCelsius: 51 }, false],
    [{ pH: 82 }, false],
    [{ salinityPpt: 350 }, false],
  ])("for a reef sample with %j is %s", (overrides, expected) => {
    const sample = { temperatureCelsius: 25, pH: 8.2, salinityPpt: 35, ...overrides };

    expect(isWithinFormulaRange(sample)).toBe(expected);
  });
});
