import type { WelfareAssessment } from "@/domain/entries";
import type { WelfareProtocol } from "@/domain/reference";
import { getCorrectedAnimalIds, listAnimalResults } from "@/domain/welfare/results";
import { getScoreLabel, getTrend } from "@/domain/welfare/scale";

const higherIsBetter: WelfareProtocol = {
  id: "protocol",
  name: "Review",
  scaleMin: 1,
  scaleMax: 5,
  scoreDirection: "higherIsBetter",
  scoreLabels: ["Poor", "", "", "", "Excellent"],
  intervalDays: null,
  criteria: ["0", "1"].map((id) => ({ id, label: id, weight: 1 })),
  isArchived: false,
};
const lowerIsBetter: WelfareProtocol = { ...higherIsBetter, scoreDirection: "lowerIsBetter" };

function createAssessment(scoresByAnimalId: Record<string, number[]>) {
  const scores = Object.entries(scoresByAnimalId).flatMap(([animalId, values]) =>
    values.map((score, index) => ({
      id: "",
      animalId,
      criterionId: String(index),
      score,
      comment: null,
    })),
  );
  return { animalIds: Object.keys(scoresByAnimalId), scores } as WelfareAssessment;
}

const listOrder = (assessment: WelfareAssessment, protocol: WelfareProtocol) =>
  listAnimalResults(assessment, protocol).map(({ animalId }) => animalId);

test.each([
  { protocol: higherIsBetter, expected: ["low", "middle", "high"] },
  { protocol: lowerIsBetter, expected: ["high", "middle", "low"] },
])("orders animals worst first when $protocol.scoreDirection", ({ protocol, expected }) => {
  const assessment = createAssessment({ middle: [3, 3], high: [4, 4], low: [2, 2] });

  expect(listOrder(assessment, protocol)).toEqual(expected);
});

test("among equal totals, a worst-possible score comes first", () => {
  expect(listOrder(createAssessment({ even: [3, 3], uneven: [5, 1] }), higherIsBetter)).toEqual([
    "uneven",
    "even",
  ]);
});

test.each([
  { protocol: higherIsBetter, expected: ["1"] },
  { protocol: lowerIsBetter, expected: ["0"] },
])("marks the worst-possible score when $protocol.scoreDirection", ({ protocol, expected }) => {
  const [result] = listAnimalResults(createAssessment({ animal: [5, 1] }), protocol);

  expect(result?.worstCriterionIds).toEqual(expected);
});

test.each([
  { protocol: higherIsBetter, expected: "better" },
  { protocol: lowerIsBetter, expected: "worse" },
])("a rise is $expected when $protocol.scoreDirection", ({ protocol, expected }) => {
  expect(getTrend(protocol, 4.2, 3.9)).toBe(expected);
});

test("an animal counts as corrected if a score changed, even when its total did not", () => {
  const original = createAssessment({ same: [3, 3], swapped: [2, 4] });
  const correction = createAssessment({ same: [3, 3], swapped: [4, 2] });

  expect(getCorrectedAnimalIds([correction, original])).toEqual(new Set(["swapped"]));
});

test("labels count from the scale's minimum, and an empty one is no label", () => {
  expect([1, 2, 5].map((score) => getScoreLabel(higherIsBetter, score))).toEqual([
    "Poor",
    null,
    "Excellent",
  ]);
});
