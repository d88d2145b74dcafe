import { defineScenes, type Scene, type SceneContext } from "../support/scenes";
import {
  createLongNamesScene,
  createOfflineScene,
  createReadStateScenes,
} from "../support/state-scenes";
import { breakReads, stallReads } from "../support/system-faults";
import {
  createNoPermissionScene,
  createNotFoundScene,
  getAnimalPath,
  openQuickCheck,
} from "../support/welfare-scenes";
import { getScoreButton, getScoringPath } from "../support/welfare";

const getSubjectsPath: Scene["path"] = (facility) =>
  `/welfare/subjects?protocolId=${facility.getProtocolId("Quarterly review")}`;

function openTab({ page, t }: SceneContext, tab: "due" | "review"): Promise<void> {
  return page.getByRole("tab", { name: t(`welfare.tabs.${tab}`) }).click();
}

const due: Scene = {
  name: "due",
  variants: "all",
  path: "/welfare",
  async show(context) {
    await openTab(context, "due");
    await context.page.getByText("PEN-016").waitFor();
  },
};

const review: Scene = {
  name: "review",
  variants: "all",
  user: "curator",
  path: "/welfare",
  async show(context) {
    await openTab(context, "review");
    await context.page.getByText("PEN-007").first().waitFor();
  },
};

const subjects: Scene = {
  name: "subjects",
  variants: "all",
  path: getSubjectsPath,
  show: ({ page }) => page.getByText("ANG-001").waitFor(),
};

const groupResult: Scene = {
  name: "group-result",
  variants: "all",
  path: getAnimalPath,
  async show({ page, t }) {
    await page
      .getByRole("button", { name: /^Quarterly review/ })
      .first()
      .click();
    await page.getByText(t("welfare.review.worstFirst")).waitFor();
  },
};

const animal: Scene = {
  name: "animal",
  variants: "all",
  path: getAnimalPath,
  show: ({ page, t }) => page.getByText(t("welfare.animal.assessments"), { exact: true }).waitFor(),
};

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
  due,
  {
    name: "due-empty",
    user: "trainee",
    path: "/welfare",
    async show(context) {
      await openTab(context, "due");
      await context.page.getByText(context.t("welfare.due.empty")).waitFor();
    },
  },
  review,
  {
    name: "review-loading",
    async show(context) {
      await stallReads(context.device, "/welfare");
      await openTab(context, "review");
      await context.page.getByRole("progressbar", { name: context.t("common.loading") }).waitFor();
    },
  },
  {
    name: "review-error",
    async show(context) {
      await breakReads(context.device, "/welfare");
      await openTab(context, "review");
      await context.page.getByRole("button", { name: context.t("common.tryAgain") }).waitFor();
    },
  },
  createNoPermissionScene("protocols", "/welfare"),
  subjects,
  {
    name: "subjects-of-enclosure",
    path: (facility) =>
      `${getSubjectsPath(facility)}&enclosureId=${facility.getEnclosureId("Sea Lion Point")}`,
    show: ({ page }) => page.getByText("SEA-001").waitFor(),
  },
  {
    name: "subjects-empty",
    path: getSubjectsPath,
    async show({ page, t }) {
      await page.getByRole("searchbox").fill("okapi");
      await page.getByText(t("welfare.subjects.noMatch")).waitFor();
    },
  },
  createNotFoundScene("subjects", "/welfare/subjects?protocolId=unknown"),
  createNoPermissionScene("subjects", getSubjectsPath),
  groupResult,
  {
    name: "animal-result",
    variants: ["390", "large-text"],
    path: getAnimalPath,
    show: openQuickCheck,
  },
  ...createReadStateScenes({ name: "result", path: "/welfare/assessment/unknown" }),
  createNotFoundScene("result", "/welfare/assessment/unknown"),
  animal,
  ...createReadStateScenes({ name: "animal", path: getAnimalPath }),
  createNotFoundScene("animal", "/animal/unknown"),
  ...[review, subjects, groupResult, animal].map(createOfflineScene),
  ...[due, review, subjects, groupResult, animal].map(createLongNamesScene),
  {
    name: "review-empty",
    hasHistory: false,
    path: "/welfare",
    async show(context) {
      await openTab(context, "review");
      await context.page.getByText(context.t("welfare.review.empty")).waitFor();
    },
  },
  {
    name: "animal-empty",
    hasHistory: false,
    path: getAnimalPath,
    show: ({ page, t }) => page.getByText(t("welfare.review.empty")).waitFor(),
  },
]);
