import type { FacilityConfiguration } from "../../dev/demo/configuration-types";
import { defineScenes, type SceneContext } from "../support/scenes";
import { createReadStateScenes } from "../support/state-scenes";
import type { TestFacility } from "../support/test-facility";
import {
  addLargeColony,
  applyToAll,
  chooseColumnScore,
  getScoreButton,
  getScoringPath,
  scoreGridCell,
  startGroupScoring,
} from "../support/welfare";

const LONG_PROTOCOL_NAME = "Annual pinniped husbandry and enrichment review";

function addLongNames({ animals, protocols }: FacilityConfiguration): void {
  animals.push({
    enclosure: "Sea Lion Point",
    identifier: "MIG12-29946873 (left flipper tag)",
    commonName: "South American sea lion",
    taxon: "Otaria flavescens",
  });
  const labels = ["Thermoregulation", "Voluntary participation in husbandry training", "Gait"];
  protocols.push({
    name: LONG_PROTOCOL_NAME,
    scaleMin: 1,
    scaleMax: 10,
    criteria: labels.map((label) => ({ label, weight: 1 })),
  });
}

function getSubjectsPath(facility: TestFacility): string {
  return `/welfare/subjects?protocolId=${facility.getProtocolId("Quarterly review")}`;
}

async function openQuickCheck({ page, t }: SceneContext): Promise<void> {
  await page.getByRole("button", { name: "Quick check" }).first().click();
  await page.getByRole("button", { name: t("corrections.correct.action") }).waitFor();
}

async function openTab({ page }: SceneContext, index: number): Promise<void> {
  await page.getByRole("tab").nth(index).click();
}

async function scoreColony({ device, page }: SceneContext): Promise<void> {
  await startGroupScoring(device, 20);
  await applyToAll(device, ["Nutrition", "Environment", "Physical health", "Behavior"], 4);
  await scoreGridCell(page, "PEN-002", "Nutrition", 3);
  await scoreGridCell(page, "PEN-004", "Environment", 1);
}

defineScenes("welfare", [
  {
    name: "protocols",
    variants: "all",
    path: (facility) => getScoringPath(facility, { animal: "PEN-014" }),
    async show({ page, t }) {
      await getScoreButton(page, "Nutrition", 4).click();
      await page.getByRole("button", { name: t("common.back") }).click();
      await page.getByRole("button", { name: t("welfare.title") }).click();
      await page.getByText(t("common.notSaved")).last().waitFor();
    },
  },
  {
    name: "due",
    variants: ["390", "spanish", "320"],
    path: "/welfare",
    async show(context) {
      await openTab(context, 1);
      await context.page.getByText("PEN-016").waitFor();
    },
  },
  {
    name: "due-empty",
    user: "trainee",
    path: "/welfare",
    async show(context) {
      await openTab(context, 1);
      await context.page.getByText(context.t("welfare.due.empty")).waitFor();
    },
  },
  {
    name: "review",
    variants: "all",
    user: "curator",
    path: "/welfare",
    async show(context) {
      await openTab(context, 2);
      await context.page.getByRole("tab", { name: context.t("common.allExhibits") }).click();
      await context.page.getByText("PEN-007").first().waitFor();
    },
  },
  {
    name: "subjects",
    variants: "all",
    path: getSubjectsPath,
    show: ({ page }) => page.getByText("ANG-001").waitFor(),
  },
  {
    name: "one-animal",
    variants: "all",
    path: (facility) => getScoringPath(facility, { animal: "PEN-014" }),
    async show({ page, t }) {
      await getScoreButton(page, "Nutrition", 4).click();
      await getScoreButton(page, "Environment", 5).click();
      await getScoreButton(page, "Behavior", 4).click();
      await page.getByRole("button", { name: t("common.save") }).click();
      await page.getByText(t("welfare.form.chooseScore")).waitFor();
      await page.getByText("PEN-014").scrollIntoViewIfNeeded();
    },
  },
  {
    name: "ten-point-scale",
    variants: ["390", "320"],
    path: (facility) => getScoringPath(facility, { animal: "SEA-003" }, "Five domains"),
    async show({ page, t }) {
      await getScoreButton(page, "Nutrition", 2).click();
      await page
        .getByRole("button", { name: t("welfare.form.addComment", { criterion: "Nutrition" }) })
        .click();
      await page.getByRole("textbox").fill("Took the whole ration.");
    },
  },
  {
    name: "members",
    variants: ["390", "320"],
    path: (facility) => getScoringPath(facility, { enclosure: "Penguin Cove" }),
    show: ({ page }) => page.getByRole("checkbox", { name: "PEN-003" }).click(),
  },
  {
    name: "members-too-many",
    hasHistory: false,
    configure: addLargeColony,
    path: (facility) => getScoringPath(facility, { enclosure: "Penguin Cove" }),
    show: ({ page }) => page.getByRole("alert").waitFor(),
  },
  {
    name: "group",
    variants: "all",
    path: (facility) => getScoringPath(facility, { enclosure: "Penguin Cove" }),
    show: scoreColony,
  },
  {
    name: "mixed-group-blocked",
    path: (facility) => getScoringPath(facility, { enclosure: "Coral Reef" }, "Quick check"),
    async show({ device, page, t }) {
      await startGroupScoring(device, 6);
      await applyToAll(device, ["Body condition"], 0);
      await page.getByRole("button", { name: t("common.save") }).click();
      await page.getByText(t("welfare.form.chooseScore")).waitFor();
    },
  },
  {
    name: "replace-scores",
    variants: ["390", "1180"],
    path: (facility) => getScoringPath(facility, { enclosure: "Penguin Cove" }),
    async show(context) {
      await scoreColony(context);
      await chooseColumnScore(context.device, "Nutrition", 5);
      await context.page
        .getByText(context.t("welfare.applyToAll.replaceTitle", { count: 1 }))
        .waitFor();
    },
  },
  {
    name: "group-result",
    variants: "all",
    path: (facility) => `/animal/${facility.getAnimalId("PEN-007")}`,
    async show({ page, t }) {
      await page.getByRole("button", { name: "Quarterly review" }).first().click();
      await page.getByText(t("welfare.review.worstFirst")).waitFor();
    },
  },
  {
    name: "animal-result",
    path: (facility) => `/animal/${facility.getAnimalId("PEN-007")}`,
    show: openQuickCheck,
  },
  {
    name: "animal",
    variants: "all",
    path: (facility) => `/animal/${facility.getAnimalId("PEN-007")}`,
    show: ({ page, t }) =>
      page.getByText(t("welfare.animal.assessments"), { exact: true }).waitFor(),
  },
  {
    name: "correction",
    path: (facility) => `/animal/${facility.getAnimalId("PEN-007")}`,
    async show(context) {
      const { page, t } = context;
      await openQuickCheck(context);
      await page.getByRole("button", { name: t("corrections.correct.action") }).click();
      await page.getByRole("button", { name: t("common.save") }).click();
      await page.getByRole("button", { name: t("welfare.correction.wrongScore") }).click();
    },
  },
  {
    name: "review-empty",
    hasHistory: false,
    path: "/welfare",
    async show(context) {
      await openTab(context, 2);
      await context.page.getByText(context.t("welfare.review.empty")).waitFor();
    },
  },
  {
    name: "animal-empty",
    hasHistory: false,
    path: (facility) => `/animal/${facility.getAnimalId("PEN-007")}`,
    show: ({ page, t }) => page.getByText(t("welfare.review.empty")).waitFor(),
  },
  {
    name: "subjects-no-match",
    path: getSubjectsPath,
    async show({ page, t }) {
      await page.getByRole("searchbox").fill("okapi");
      await page.getByText(t("welfare.subjects.noMatch")).waitFor();
    },
  },
  {
    name: "long-names",
    variants: ["320", "820"],
    hasHistory: false,
    configure: addLongNames,
    path: (facility) =>
      getScoringPath(facility, { enclosure: "Sea Lion Point" }, LONG_PROTOCOL_NAME),
    async show({ device, page, t }) {
      await startGroupScoring(device, 6);
      await page.getByRole("button", { name: t("common.save") }).click();
      await page.getByText(t("welfare.form.chooseScore")).waitFor();
    },
  },
  ...createReadStateScenes({
    name: "animal",
    path: (facility) => `/animal/${facility.getAnimalId("PEN-007")}`,
  }),
  ...createReadStateScenes({
    name: "one-animal",
    path: (facility) => getScoringPath(facility, { animal: "PEN-014" }),
  }),
  ...createReadStateScenes({ name: "result", path: "/welfare/assessment/unknown" }),
  {
    name: "result-not-found",
    path: "/welfare/assessment/unknown",
    show: ({ page, t }) => page.getByText(t("common.notFound.title")).waitFor(),
  },
  {
    name: "animal-not-found",
    path: "/animal/unknown",
    show: ({ page, t }) => page.getByText(t("common.notFound.title")).waitFor(),
  },
  {
    name: "no-permission",
    user: "volunteer",
    path: "/welfare",
    show: ({ page, t }) => page.getByText(t("common.noPermission.title")).waitFor(),
  },
]);
