import {
  countReplacedScores,
  createEmptySheet,
  createScoreRecords,
  fillColumn,
  getCellKey,
  getCellScore,
  getMaxAnimalCount,
  hasSheetChanged,
  listUnscoredCells,
  replaceColumn,
  setCellScore,
  type Scores,
} from "@/domain/welfare/score-sheet";

const criteria = ["diet", "health"].map((id) => ({ id, label: id, weight: 1 }));
const emptySheet = createEmptySheet(["a", "b", "c"]);
const exceptionCell = { animalId: "b", criterionId: "diet" };
const sheetWithException = { ...emptySheet, ...setCellScore(emptySheet, exceptionCell, 2) };

function getDietColumn(scores: Scores) {
  return emptySheet.animalIds.map((animalId) =>
    getCellScore(scores, { animalId, criterionId: "diet" }),
  );
}

test("filling a column keeps the scores that were set one by one", () => {
  expect(getDietColumn(fillColumn(sheetWithException, "diet", 4))).toEqual([4, 2, 4]);
});

test("replacing a column overwrites the scores that were set one by one", () => {
  expect(getDietColumn(replaceColumn(sheetWithException, "diet", 4))).toEqual([4, 4, 4]);
});

test("replacing a column leaves the other columns alone", () => {
  expect(getCellScore(replaceColumn(sheetWithException, "health", 4), exceptionCell)).toBe(2);
});

test("a cell's score of 0 outranks its column's score", () => {
  const scores = setCellScore(fillColumn(emptySheet, "diet", 2), exceptionCell, 0);

  expect(getDietColumn(scores)).toEqual([2, 0, 2]);
});

test.each([
  [4, 1],
  [2, 0],
])("applying %d would replace %d scores", (score, expectedCount) => {
  expect(countReplacedScores(sheetWithException, "diet", score)).toBe(expectedCount);
});

test("lists unscored cells in reading order", () => {
  const sheet = { ...emptySheet, ...fillColumn(sheetWithException, "health", 0) };

  expect(listUnscoredCells(sheet, criteria).map(getCellKey)).toEqual(["a_diet", "c_diet"]);
});

test("a blank comment is no change", () => {
  expect(hasSheetChanged({ ...emptySheet, comments: { b_diet: " " } }, emptySheet, criteria)).toBe(
    false,
  );
});

test("creates one record per cell, with trimmed comments", () => {
  const sheet = {
    ...createEmptySheet(["a"]),
    columnScores: { diet: 4, health: 5 },
    comments: { a_diet: " Ate half " },
  };

  expect(createScoreRecords(sheet, criteria, () => "id")).toEqual([
    { id: "id", animalId: "a", criterionId: "diet", score: 4, comment: "Ate half" },
    { id: "id", animalId: "a", criterionId: "health", score: 5, comment: null },
  ]);
});

test("refuses to create records for an incomplete sheet", () => {
  expect(() => createScoreRecords(sheetWithException, criteria, () => "id")).toThrow(
    "animalId a has no score for criterionId diet",
  );
});

test.each([
  [20, 500],
  [100, 250],
])("with %d criteria an assessment holds %d animals", (criterionCount, expectedCount) => {
  expect(getMaxAnimalCount(criterionCount)).toBe(expectedCount);
});
