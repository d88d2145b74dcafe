import type { WelfareAssessment } from "@/domain/entries";

import { createEntryFactory } from "../../test/fixtures/entry-factory";
import { expect, test } from "../support/fixtures";
import type { TestFacility } from "../support/test-facility";
import { getScoreButton, getScoringPath, REVIEW_CRITERIA, scoreGridCell } from "../support/welfare";

const DAY_MS = 86_400_000;

/** A keeper's Quarterly review, with one score for all of an animal's criteria. */
function postReview(
  facility: TestFacility,
  daysAgo: number,
  scoresByIdentifier: Record<string, number>,
): Promise<WelfareAssessment> {
  const { buildAssessment } = createEntryFactory(
    facility.definitions,
    facility.getUserId("keeper"),
    () => Date.now() - daysAgo * DAY_MS,
  );
  const parts = Object.entries(scoresByIdentifier).map(([identifier, score]) =>
    buildAssessment({ animalIds: [facility.getAnimalId(identifier)], score }),
  );
  return facility.postEntry(
    buildAssessment({
      animalIds: parts.flatMap(({ animalIds }) => animalIds),
      scores: parts.flatMap(({ scores }) => scores),
    }),
  );
}

test("a curator sees a group worst first, with each change and the worst-possible score", async ({
  facility,
  openDevice,
}) => {
  await postReview(facility, 30, { "TUR-001": 4, "TUR-002": 4, "TUR-003": 4 });
  await postReview(facility, 1, { "TUR-001": 5, "TUR-002": 1, "TUR-003": 4 });
  const device = await openDevice();
  const { page } = device;
  await device.signIn("curator");
  await device.open("/welfare");
  await page.getByRole("tab", { name: "Review" }).click();

  await page.getByRole("button", { name: "1 animal has a worst possible score" }).click();

  await expect(page.getByRole("button", { name: /^TUR-/ })).toHaveText([
    /TUR-002.*1\.0.*3\.0 worse.*Worst possible score/u,
    /TUR-003.*4\.0.*no change/u,
    /TUR-001.*5\.0.*1\.0 better/u,
  ]);
});

test("a correction replaces the total, and both versions stay on record", async ({
  facility,
  openDevice,
}) => {
  const original = await postReview(facility, 1, { "SEA-001": 4 });
  const device = await openDevice();
  const { page } = device;
  await device.signIn("curator");
  await device.open(`/welfare/assessment/${original.id}`);

  await page.getByRole("button", { name: "Correct" }).click();
  await getScoreButton(page, "Physical health", 2).click();
  await page.getByRole("button", { name: "Save" }).click();
  await page.getByRole("button", { name: "Wrong score" }).click();
  await page.getByRole("button", { name: "Save correction" }).click();

  await expect(page.getByText("Corrected to 3.2")).toBeVisible();
  await expect(page.getByText("Recorded as 4.0")).toBeVisible();
  await expect
    .poll(() =>
      facility.query(
        "SELECT correction_reason FROM welfare_assessments WHERE root_entry_id = $1",
        original.id,
      ),
    )
    .toEqual([{ correction_reason: "Wrong score" }]);
});

test("a group's correction names the animal that it changed", async ({ facility, openDevice }) => {
  const original = await postReview(facility, 1, { "TUR-001": 5, "TUR-002": 1, "TUR-003": 4 });
  const device = await openDevice();
  const { page } = device;
  await device.signIn("curator");
  await device.open(`/welfare/assessment/${original.id}`);

  await page.getByRole("button", { name: "Correct" }).click();
  await scoreGridCell(page, "TUR-003", "Physical health", 2);
  await page.getByRole("button", { name: "Save" }).click();
  await page.getByRole("button", { name: "Wrong score" }).click();
  await page.getByRole("button", { name: "Save correction" }).click();

  await expect(page.getByText("Corrected to 3.2 (TUR-003)")).toBeVisible();
});

test("a correction that changes nothing cannot be saved", async ({ facility, openDevice }) => {
  const original = await postReview(facility, 1, { "SEA-001": 4 });
  const device = await openDevice();
  const { page } = device;
  await device.signIn("curator");

  await device.open(`/welfare/correct/${original.id}`);

  await expect(page.getByText("Change a score or a comment to save.")).toBeVisible();
  await expect(page.getByRole("button", { name: "Save" })).toBeDisabled();
});

test("an animal's screen leads to its enclosure", async ({ facility, openDevice }) => {
  const device = await openDevice();
  await device.signIn("aquarist");
  await device.open(`/animal/${facility.getAnimalId("SEA-001")}`);

  await device.page.getByRole("button", { name: "Sea Lion Point" }).click();

  await expect(device.page.getByRole("heading", { name: "Sea Lion Point" })).toBeVisible();
});

test("a voided assessment stays on record and no longer counts as the last total", async ({
  facility,
  openDevice,
}) => {
  await postReview(facility, 30, { "SEA-001": 4 });
  const mistake = await postReview(facility, 1, { "SEA-001": 2 });
  const device = await openDevice();
  const { page } = device;
  await device.signIn("keeper");
  await device.open(`/welfare/assessment/${mistake.id}`);

  await page.getByRole("button", { name: "Void" }).click();
  await page.getByRole("button", { name: "Wrong animal" }).click();
  await page.getByRole("button", { name: "Void entry" }).click();

  await expect
    .poll(() => facility.query("SELECT id FROM welfare_assessments WHERE is_void"))
    .toHaveLength(1);
  await device.open(getScoringPath(facility, { animal: "SEA-001" }));
  await expect(page.getByText("Last", { exact: true }).locator("..")).toContainText("4.0");
});

test("a voided assessment says so above its scores", async ({ facility, openDevice }) => {
  const assessment = await postReview(facility, 1, { "SEA-001": 2 });
  const device = await openDevice({ size: "smallPhone" });
  const { page } = device;
  await device.signIn("keeper");
  await device.open(`/welfare/assessment/${assessment.id}`);
  await page.getByRole("button", { name: "Void" }).click();
  await page.getByRole("button", { name: "Wrong animal" }).click();
  await page.getByRole("button", { name: "Void entry" }).click();
  await page.getByText("Saved on this device").waitFor();

  await device.open(`/welfare/assessment/${assessment.id}`);

  await expect(page.getByText("These scores no longer count.")).toBeInViewport();
});

test("an animal leaves the Due list once it is assessed, also offline", async ({
  facility,
  openDevice,
}) => {
  const device = await openDevice();
  const { page } = device;
  await device.signIn("aquarist");
  await device.goOffline();
  await device.open(`/welfare?enclosureId=${facility.getEnclosureId("Moon Jellies")}`);
  await page.getByRole("tab", { name: "Due (1)" }).click();

  await page.getByRole("button", { name: "JEL-G01 Moon jelly · group of 140" }).click();
  for (const criterion of REVIEW_CRITERIA) await getScoreButton(page, criterion, 4).click();
  await page.getByRole("button", { name: "Save" }).click();

  await expect(page.getByText("Nothing is due")).toBeVisible();
});
