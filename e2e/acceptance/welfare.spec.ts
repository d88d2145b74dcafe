import { expect, test } from "../support/fixtures";
import {
  applyToAll,
  getGridCell,
  getScoreButton,
  getScoringPath,
  startGroupScoring,
} from "../support/welfare";

const SEA_LIONS = ["SEA-001", "SEA-002", "SEA-003", "SEA-004", "SEA-005"];

test("check 5: Save with one of four criteria unscored is blocked and highlights it", async ({
  facility,
  openDevice,
}) => {
  const device = await openDevice({ size: "smallPhone" });
  const { page } = device;
  await device.signIn("aquarist");
  await page.getByRole("button", { name: /^Welfare/ }).click();
  await page.getByRole("button", { name: "Quarterly review" }).click();
  await page.getByRole("searchbox").fill("pen-014");
  await page.getByRole("button", { name: "PEN-014" }).click();
  for (const criterion of ["Nutrition", "Environment", "Physical health"])
    await getScoreButton(page, criterion, 4).click();
  await page.getByText("Score from 1 (Poor) to 5 (Excellent)").scrollIntoViewIfNeeded();

  await page.getByRole("button", { name: "Save" }).click();

  await expect(page.getByText("Behavior").locator("..").getByRole("alert")).toHaveText(
    "Choose a score",
  );
  await expect(page.getByRole("alert")).toHaveCount(1);
  await expect(page.getByRole("radiogroup", { name: "Behavior" })).toBeInViewport({ ratio: 1 });
  await expect(getScoreButton(page, "Nutrition", 4)).toBeChecked();
  expect(await facility.query("SELECT id FROM welfare_assessments")).toEqual([]);
});

test("check 6: a score applied to a column shows in all five rows and updates each total", async ({
  facility,
  openDevice,
}) => {
  const device = await openDevice();
  const { page } = device;
  await device.signIn("keeper");
  await device.open(getScoringPath(facility, { enclosure: "Sea Lion Point" }));
  await startGroupScoring(device, 5);
  await applyToAll(device, ["Nutrition", "Environment", "Physical health", "Behavior"], 5);
  await expect(page.getByRole("group", { name: "total 5.0" })).toHaveCount(5);

  await applyToAll(device, ["Physical health"], 3);

  for (const identifier of SEA_LIONS) {
    await expect(getGridCell(page, identifier, "Physical health")).toHaveText("3");
    await expect(page.getByRole("group", { name: `${identifier}, total` })).toContainText("4.2");
  }
});

test("check 11: without welfare.write, Home has no Welfare tile", async ({ openDevice }) => {
  const device = await openDevice();

  await device.signIn("volunteer");

  await expect(device.page.getByRole("button", { name: /^Water Quality/ })).toBeVisible();
  await expect(device.page.getByRole("button", { name: /^Welfare/ })).toHaveCount(0);
});
