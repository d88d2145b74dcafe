import fc from "fast-check";

import { calculateTotal } from "@/domain/welfare/total";

function calculateTotalOf(scores: (number | undefined)[], weights: number[]) {
  const criteria = weights.map((weight, index) => ({ id: String(index), weight }));
  return calculateTotal(criteria, (id) => scores[Number(id)]);
}

test("weighs each score by its criterion", () => {
  expect(calculateTotalOf([5, 5, 1, 5], [1, 1, 2, 1])).toBe(3.4);
});

test("ignores the score of a criterion with weight 0", () => {
  expect(calculateTotalOf([4, 1], [1, 0])).toBe(4);
});

test("counts a score of 0 as a score", () => {
  expect(calculateTotalOf([0, 0], [1, 1])).toBe(0);
});

test("is null while a criterion is unscored", () => {
  expect(calculateTotalOf([4, undefined], [1, 1])).toBeNull();
});

test.each([
  { scores: [3, 3, 3, 4], weights: [1, 1, 1, 1], exact: "3.25", expected: 3.3 },
  { scores: [4, 5], weights: [13, 7], exact: "4.35", expected: 4.4 },
  { scores: [1, 2], weights: [0.85, 0.15], exact: "1.15", expected: 1.2 },
  { scores: [3, 4], weights: [0.1, 0.3], exact: "3.75", expected: 3.8 },
  { scores: [-1, -1, -1, -2], weights: [1, 1, 1, 1], exact: "-1.25", expected: -1.3 },
])("rounds exactly $exact to $expected", ({ scores, weights, expected }) => {
  expect(calculateTotalOf(scores, weights)).toBe(expected);
});

test("agrees with integer arithmetic for weights with two decimals", () => {
  const criterion = fc.record({
    score: fc.integer({ min: 0, max: 10 }),
    hundredths: fc.integer({ min: 1, max: 40 }).map((step) => step * 5),
  });
  fc.assert(
    fc.property(fc.array(criterion, { minLength: 1, maxLength: 6 }), (criteria) => {
      const weightedSum = criteria.reduce(
        (sum, { score, hundredths }) => sum + score * hundredths,
        0,
      );
      const weightSum = criteria.reduce((sum, { hundredths }) => sum + hundredths, 0);

      const total = calculateTotalOf(
        criteria.map(({ score }) => score),
        criteria.map(({ hundredths }) => hundredths / 100),
      );

      expect(total).toBe(Math.floor((20 * weightedSum + weightSum) / (2 * weightSum)) / 10);
    }),
    { seed: 5, numRuns: 2000 },
  );
});
