import { calculateGaugeLayout } from "@/domain/range-gauge";

describe("calculateGaugeLayout", () => {
  it.each([
    [7.8, 8.4, 8.1, 0.5],
    [7.8, 8.4, 7.8, 0.22],
    [7.8, 8.4, 87, 1],
    [null, 0.1, 0, 0],
    [null, 0.1, 0.1, 0.78],
    [null, 0, 0, 0.78],
    [90, null, 90, 0.22],
    [5, 5, 5, 0.5],
    [5, 5, 4, 0],
  ])("for the range %s to %s puts %d at %d", (min, max, value, expectedPosition) => {
    expect(calculateGaugeLayout({ min, max }, value).marker).toBeCloseTo(expectedPosition);
  });

  it("extends the band to the edge on a side without a bound", () => {
    expect(calculateGaugeLayout({ min: null, max: 0.1 }, null).bandStart).toBe(0);
  });
});
