import fc from "fast-check";

import { calculateChartLayout, findNearestPointIndex } from "@/domain/chart-layout";

const PH_RANGE = { min: 7.8, max: 8.4 };
const NO_RANGE = { min: null, max: null };

function createSamples(...values: number[]) {
  return values.map((value, index) => ({ timeMs: index, value }));
}

describe("calculateChartLayout", () => {
  it("spaces points by time, not by index", () => {
    const samples = [0, 1, 10].map((timeMs) => ({ timeMs, value: 8 }));

    expect(calculateChartLayout(samples, PH_RANGE).points.map(({ x }) => x)).toEqual([0, 0.1, 1]);
  });

  it("centers a single reading", () => {
    const [point] = calculateChartLayout(createSamples(8), NO_RANGE).points;

    expect(point).toMatchObject({ x: 0.5, y: expect.closeTo(0.5) });
  });

  it("centers a flat line of zeros", () => {
    const { points } = calculateChartLayout(createSamples(0, 0, 0), NO_RANGE);

    expect(points.map(({ y }) => y)).toEqual([0.5, 0.5, 0.5]);
  });

  it("extends the band of a one-sided range to the edge", () => {
    const { band } = calculateChartLayout(createSamples(0, 0.05, 0.2), { min: null, max: 0.1 });

    expect(band).toEqual({ top: 0.5, bottom: 1 });
  });

  it("clips an extreme outlier to the edge", () => {
    const { points } = calculateChartLayout(createSamples(8.1, 8.2, 82, 8.1), PH_RANGE);

    expect(points.map(({ clippedEdge }) => clippedEdge)).toEqual([null, null, "top", null]);
  });

  it("keeps the band a third of the height beside an extreme outlier", () => {
    const { band } = calculateChartLayout(createSamples(8.1, 8.2, 82, 8.1), PH_RANGE);

    expect(band).toEqual({ top: expect.closeTo(2 / 3), bottom: 1 });
  });

  it("keeps every coordinate between 0 and 1", () => {
    const number = fc.integer({ min: -9_999_999, max: 9_999_999 });
    const range = fc.record({ min: fc.option(number), max: fc.option(number) });
    const property = fc.property(fc.array(number, { maxLength: 30 }), range, (values, bounds) => {
      const { points, axisLabels } = calculateChartLayout(createSamples(...values), bounds);
      const coordinates = [
        ...points.flatMap(({ x, y }) => [x, y]),
        ...axisLabels.map(({ y }) => y),
      ];

      return coordinates.every((coordinate) => coordinate >= 0 && coordinate <= 1);
    });

    fc.assert(property, { seed: 20270110 });
  });
});

describe("findNearestPointIndex", () => {
  it("picks the horizontally nearest point", () => {
    const { points } = calculateChartLayout(createSamples(8, 8.3, 8), PH_RANGE);

    expect(findNearestPointIndex(points, 0.6)).toBe(1);
  });
});
