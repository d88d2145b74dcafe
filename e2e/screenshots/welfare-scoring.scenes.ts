import { defineScenes, type Scene, type SceneContext } from "../support/scenes";
import {
  createLongNamesScene,
  createOfflineScene,
  createReadStateScenes,
} from "../support/state-scenes";
import {
  addLargeColony,
  applyToAll,
  chooseColumnScore,
  getScoreButton,
  getScoringPath,
  REVIEW_CRITERIA,
  scoreGridCell,
  startGroupScoring,
} from "../support/welfare";
import {
  createNoPermissionScene,
  createNotFoundScene,
  getAnimalPath,
  openQuickCheck,
} from "../support/welfare-scenes";

const getPenguinPath: Scene["path"] = (facility) => getScoringPath(facility, { animal: "PEN-014" });
const getColonyPath: Scene["path"] = (facility) =>
  getScoringPath(facility, { enclosure: "Penguin Cove" });

async function scoreColony({ device, page }: SceneContext): Promise<void> {
  await startGroupScoring(device, 20);
  await applyToAll(device, REVIEW_CRITERIA, 4);
  await scoreGridCell(page, "PEN-002", "Nutrition", 3);
  await scoreGridCell(page, "PEN-004", "Environment", 1);
}

async function saveWithUnscoredCell({ page, t }: SceneContext): Promise<void> {
  await page.getByRole("button", { name: t("common.save") }).click();
  await page.getByText(t("welfare.form.chooseScore")).first().waitFor();
}

async function openCorrection(context: SceneContext): Promise<void> {
  const { page, t } = context;
  await openQuickCheck(context);
  await page.getByRole("button", { name: t("corrections.correct.action") }).click();
  await page.getByRole("radiogroup").first().waitFor();
}

const oneAnimal: Scene = {
  name: "one-animal",
  variants: "all",
  path: getPenguinPath,
  async show(context) {
    const { page } = context;
    await getScoreButton(page, "Nutrition", 4).click();
    await getScoreButton(page, "Environment", 5).click();
    await getScoreButton(page, "Behavior", 4).click();
    await saveWithUnscoredCell(context);
    await page.getByText("PEN-014").last().scrollIntoViewIfNeeded();
  },
};

const correction: Scene = {
  name: "correction",
  variants: "all",
  path: getAnimalPath,
  show: openCorrection,
};

defineScenes("welfare", [
  oneAnimal,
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
  ...createReadStateScenes({ name: "one-animal", path: getPenguinPath }),
  createNotFoundScene("one-animal", "/welfare/score?protocolId=unknown"),
  createNoPermissionScene("one-animal", getPenguinPath),
  {
    name: "members",
    variants: ["390", "320", "large-text"],
    path: getColonyPath,
    show: ({ page }) => page.getByRole("checkbox", { name: "PEN-002" }).click(),
  },
  {
    name: "members-empty",
    path: (facility) =>
      `${getScoringPath(facility, { enclosure: "Coral Reef" })}&taxon=Spheniscus demersus`,
    show: ({ page, t }) => page.getByText(t("welfare.members.empty")).waitFor(),
  },
  { name: "group", variants: "all", path: getColonyPath, show: scoreColony },
  {
    name: "mixed-group-blocked",
    path: (facility) => getScoringPath(facility, { enclosure: "Coral Reef" }, "Quick check"),
    async show(context) {
      await startGroupScoring(context.device, 6);
      await applyToAll(context.device, ["Body condition"], 0);
      await saveWithUnscoredCell(context);
    },
  },
  {
    name: "replace-scores",
    variants: ["390", "1180"],
    path: getColonyPath,
    async show(context) {
      await scoreColony(context);
      await chooseColumnScore(context.device, "Nutrition", 5);
      await context.page
        .getByText(context.t("welfare.applyToAll.replaceTitle", { count: 1 }))
        .waitFor();
    },
  },
  correction,
  {
    name: "correction-reason",
    path: getAnimalPath,
    async show(context) {
      const { page, t } = context;
      await openCorrection(context);
      await getScoreButton(page, "Body condition", 2).click();
      await page.getByRole("button", { name: t("common.save") }).click();
      await page.getByRole("button", { name: t("welfare.correction.wrongScore") }).click();
    },
  },
  ...createReadStateScenes({ name: "correction", path: "/welfare/correct/unknown" }),
  createNotFoundScene("correction", "/welfare/correct/unknown"),
  createNoPermissionScene("correction", "/welfare/correct/unknown"),
  ...[oneAnimal, correction].map(createOfflineScene),
  createLongNamesScene(correction),
  createLongNamesScene({ name: "one-animal", path: getPenguinPath, show: saveWithUnscoredCell }),
  {
    name: "group-long-names",
    variants: ["390", "320", "820"],
    hasLongNames: true,
    path: getColonyPath,
    async show(context) {
      await startGroupScoring(context.device, 20);
      await saveWithUnscoredCell(context);
    },
  },
  {
    name: "members-too-many",
    hasHistory: false,
    configure: addLargeColony,
    path: getColonyPath,
    show: ({ page }) => page.getByRole("alert").waitFor(),
  },
]);
