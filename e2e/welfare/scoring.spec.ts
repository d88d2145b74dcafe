import { createEntryFactory } from "../../test/fixtures/entry-factory";
import type { Device } from "../support/device";
import { expect, test as base } from "../support/fixtures";
import type { TestFacility } from "../support/test-facility";
import {
  addLargeColony,
  applyToAll,
  chooseColumnScore,
  getGridCell,
  getScoreButton,
  getScoringPath,
  LARGE_PROTOCOL_NAME,
  REVIEW_CRITERIA,
  scoreGridCell,
  startGroupScoring,
} from "../support/welfare";

const test = base.extend<{ colonyGrid: Device }>({
  /** A phone with the 20 penguins on the grid, none of them scored. */
  colonyGrid: async ({ facility, openDevice }, provide) => {
    const device = await openDevice();
    await device.signIn("aquarist");
    await device.open(getScoringPath(facility, { enclosure: "Penguin Cove" }));
    await startGroupScoring(device, 20);
    await provide(device);
  },
});

function countScores(facility: TestFacility) {
  return facility.query(
    "SELECT score, comment, count(*)::int FROM welfare_scores GROUP BY score, comment ORDER BY score",
  );
}

test("a colony's scores, with one commented exception, reach the server", async ({
  colonyGrid,
  facility,
}) => {
  const { page } = colonyGrid;
  await applyToAll(colonyGrid, REVIEW_CRITERIA, 4);
  await scoreGridCell(page, "PEN-003", "Environment", 2);
  await page.getByRole("button", { name: "Add a comment on Environment" }).click();
  await page.getByRole("textbox", { name: "Comment on Environment" }).pressSequentially("Wet nest");
  await page.getByRole("button", { name: "Done" }).click();

  await page.getByRole("button", { name: "Save" }).click();

  await expect(page.getByText("Saved on this device")).toBeVisible();
  await expect
    .poll(() => countScores(facility))
    .toEqual([
      { score: 2, comment: "Wet nest", count: 1 },
      { score: 4, comment: null, count: 79 },
    ]);
});

test("one animal's weighted total follows each score", async ({ facility, openDevice }) => {
  const device = await openDevice();
  const { page } = device;
  await device.signIn("aquarist");
  await device.open(getScoringPath(facility, { animal: "PEN-014" }));
  for (const criterion of REVIEW_CRITERIA) await getScoreButton(page, criterion, 5).click();
  await expect(page.getByText("5.0 of 5")).toBeVisible();

  await getScoreButton(page, "Physical health", 1).click();

  await expect(page.getByText("3.4 of 5")).toBeVisible();
});

test("apply to all asks before replacing a score, and can keep it", async ({ colonyGrid }) => {
  const { page } = colonyGrid;
  await scoreGridCell(page, "PEN-002", "Nutrition", 2);

  await chooseColumnScore(colonyGrid, "Nutrition", 4);
  await page.getByRole("button", { name: "Keep it, give the rest 4" }).click();

  await expect(getGridCell(page, "PEN-001", "Nutrition")).toHaveText("4");
  await expect(getGridCell(page, "PEN-002", "Nutrition")).toHaveText("2");
});

test("undo brings back the scores that apply to all replaced", async ({ colonyGrid }) => {
  const { page } = colonyGrid;
  await scoreGridCell(page, "PEN-002", "Nutrition", 2);
  await chooseColumnScore(colonyGrid, "Nutrition", 4);
  await page.getByRole("button", { name: "Replace all with 4" }).click();
  await expect(getGridCell(page, "PEN-002", "Nutrition")).toHaveText("4");

  await page.getByRole("button", { name: "Undo" }).click();

  await expect(getGridCell(page, "PEN-002", "Nutrition")).toHaveText("2");
  await expect(page.getByText("1 of 80 scored")).toBeVisible();
});

test("a blocked save scrolls the grid to the unscored cell, and the first column stays in view", async ({
  colonyGrid,
}) => {
  const { page } = colonyGrid;
  await applyToAll(colonyGrid, REVIEW_CRITERIA.slice(0, 3), 4);

  await page.getByRole("button", { name: "Save" }).click();

  await expect(getGridCell(page, "PEN-001", "Behavior")).toBeInViewport({ ratio: 0.9 });
  await expect(page.getByRole("group", { name: "PEN-001" }).first()).toBeInViewport({ ratio: 0.9 });
  await expect(page.getByRole("alert")).toHaveText("Choose a score");
});

test("scoring an empty cell moves to the next one, past the rows on screen", async ({
  colonyGrid,
}) => {
  const { page } = colonyGrid;
  await applyToAll(colonyGrid, REVIEW_CRITERIA.slice(1), 4);
  await getGridCell(page, "PEN-001", "Nutrition").click();

  for (let number = 1; number <= 20; number += 1)
    await getScoreButton(page, `PEN-${String(number).padStart(3, "0")} · Nutrition`, 3).click();

  await expect(getGridCell(page, "PEN-020", "Nutrition")).toBeInViewport();
  await expect(page.getByText("80 of 80 scored")).toBeVisible();
});

test("a phone's grid counts the criteria that are cut off", async ({ colonyGrid }) => {
  await expect(colonyGrid.page.getByText("+2", { exact: true })).toBeVisible();
});

test("a repeated press on a score needs no second undo", async ({ colonyGrid }) => {
  const { page } = colonyGrid;
  await applyToAll(colonyGrid, ["Nutrition"], 4);
  await scoreGridCell(page, "PEN-002", "Nutrition", 2);
  await scoreGridCell(page, "PEN-002", "Nutrition", 2);

  await page.getByRole("button", { name: "Undo" }).click();

  await expect(getGridCell(page, "PEN-002", "Nutrition")).toHaveText("4");
});

test("a half-scored draft survives a restart, with its members", async ({
  facility,
  openDevice,
}) => {
  const device = await openDevice();
  const { page } = device;
  await device.signIn("keeper");
  await device.open(getScoringPath(facility, { enclosure: "Sea Lion Point" }));
  await page.getByRole("checkbox", { name: "SEA-002" }).click();
  await startGroupScoring(device, 4);
  await applyToAll(device, ["Nutrition", "Environment"], 4);

  await device.open("/welfare");
  await page.getByRole("button", { name: "8 of 16 scored Not saved" }).click();

  await expect(getGridCell(page, "SEA-003", "Environment")).toHaveText("4");
  await expect(page.getByText("SEA-002")).toHaveCount(0);
});

test("a restored draft can be discarded", async ({ facility, openDevice }) => {
  const device = await openDevice();
  const { page } = device;
  await device.signIn("aquarist");
  await device.open(getScoringPath(facility, { animal: "PEN-014" }));
  await getScoreButton(page, "Nutrition", 4).click();
  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("button", { name: /^Welfare/ }).click();
  await page.getByRole("button", { name: "1 of 4 scored Not saved" }).click();

  await page.getByRole("button", { name: "Discard" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Discard" }).click();

  await expect(page.getByText("Choose a protocol")).toBeVisible();
  await expect(page.getByRole("button", { name: "Not saved" })).toHaveCount(0);
});

test("from an enclosure, one row selects all its animals", async ({ facility, openDevice }) => {
  const device = await openDevice();
  const { page } = device;
  await device.signIn("keeper");
  await device.open(`/welfare?enclosureId=${facility.getEnclosureId("Sea Lion Point")}`);
  await page.getByRole("button", { name: /^Quarterly review/ }).click();

  await page.getByRole("button", { name: "All 5 animals" }).click();

  await expect(page.getByRole("checkbox", { checked: true })).toHaveCount(5);
});

test("500 animals are scored on 20 criteria, saved and synced", async ({
  facility,
  openDevice,
}) => {
  test.slow();
  await facility.configure(addLargeColony);
  const device = await openDevice({ size: "tablet" });
  const { page } = device;
  await device.signIn("aquarist");
  await device.open(getScoringPath(facility, { enclosure: "Penguin Cove" }, LARGE_PROTOCOL_NAME));
  await expect(page.getByRole("alert")).toContainText("One assessment holds up to 500 animals");
  await page.getByRole("button", { name: "Keep the first 500" }).click();
  await startGroupScoring(device, 500);

  await applyToAll(
    device,
    Array.from({ length: 20 }, (_, index) => `Criterion ${index + 1}`),
    4,
  );
  await page.getByRole("button", { name: "Save" }).click();

  await expect
    .poll(() => countScores(facility), { timeout: 60_000 })
    .toEqual([{ score: 4, comment: null, count: 10_000 }]);
});

test("without welfare.write, a deep link to the form shows the no-permission state", async ({
  facility,
  openDevice,
}) => {
  const device = await openDevice();
  await device.signIn("volunteer");

  await device.open(getScoringPath(facility, { animal: "PEN-014" }));

  await expect(device.page.getByText("You don’t have permission")).toBeVisible();
  await expect(getScoreButton(device.page, "Nutrition", 4)).toHaveCount(0);
});

test("without welfare.write, the server answers 403", async ({ facility }) => {
  const { buildAssessment } = createEntryFactory(
    facility.definitions,
    facility.getUserId("volunteer"),
    Date.now,
  );
  const api = await facility.signInToApi("volunteer");

  const { response } = await api.POST("/welfare-assessments", { body: buildAssessment() });

  expect(response.status).toBe(403);
});
