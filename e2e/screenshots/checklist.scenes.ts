import { getChoice } from "../support/checklist-actions";
import { expect } from "../support/fixtures";
import { defineScenes, type Scene } from "../support/scenes";
import {
  createLongNamesScene,
  createOfflineScene,
  createReadStateScenes,
  revokePermission,
} from "../support/state-scenes";

const coralReefPath: Scene["path"] = (facility) =>
  `/checklists/${facility.getEnclosureId("Coral Reef")}`;
const revokeWritePermission = revokePermission("checklist.write");
const LONG_LABEL = "Emergency overflow standpipe and secondary backflow preventer inspected";

const formScene: Scene = {
  name: "form",
  variants: "all",
  path: coralReefPath,
  show: ({ page, t }) => getChoice(page, "Windows cleaned", t("common.yes")).click(),
};

/** A phone shows the form of the first unfinished enclosure, and a tablet the grid. */
const roundScene: Scene = {
  name: "round",
  variants: "all",
  path: "/checklists",
  show: ({ page }) => page.getByRole("radiogroup", { name: "Pumps running" }).first().waitFor(),
};

defineScenes("checklist", [
  formScene,
  createOfflineScene(formScene),
  roundScene,
  createOfflineScene(roundScene),
  {
    name: "grid",
    variants: ["820", "1180"],
    user: "curator",
    path: "/checklists",
    async show({ page, t }) {
      await page.getByRole("tab", { name: t("common.allExhibits") }).click();
      await getChoice(page, "Open Ocean, Pumps running", "No").click();
      await page.getByRole("textbox", { name: "Coral Reef, Temperature" }).click();
    },
  },
  {
    name: "open-only-with-problems",
    path: coralReefPath,
    async show({ page, t }) {
      await getChoice(page, "Pumps running", "No").click();
      await page.getByRole("textbox", { name: "Filter pressure" }).fill("1..2");
      await page.getByRole("checkbox", { name: t("checklist.openOnly") }).click();
    },
  },
  {
    name: "switcher",
    path: coralReefPath,
    async show({ page, t }) {
      await page.getByRole("button", { name: t("checklist.switchEnclosure") }).click();
      await expect(page.getByRole("radio", { name: /^Penguin Cove/ })).toBeVisible();
    },
  },
  {
    name: "read-only",
    path: coralReefPath,
    async show({ page, t }) {
      await page.getByRole("button", { name: /Choose a day/ }).click();
      await page
        .getByRole("radio", { name: /Read only/ })
        .first()
        .click();
      await expect(page.getByText(t("checklist.readOnlyMessage"))).toBeVisible();
    },
  },
  {
    name: "form-long-names",
    hasHistory: false,
    path: coralReefPath,
    configure(configuration) {
      configuration.checklists[0]?.items.unshift(
        { label: LONG_LABEL, kind: "bool", required: true },
        { label: "Coliforms at the outflow", kind: "number", unit: "MPN/100 mL", required: false },
        {
          label: "Behavior",
          kind: "choice",
          required: true,
          choices: ["Resting in the upper cave", "Schooling", "Hiding from the diver"],
        },
      );
    },
    show: ({ page }) => expect(page.getByText(LONG_LABEL)).toBeVisible(),
  },
  {
    name: "form-empty",
    hasHistory: false,
    path: coralReefPath,
    configure: (configuration) => void configuration.checklists.shift(),
    show: ({ page, t }) => expect(page.getByText(t("checklist.noChecklistMessage"))).toBeVisible(),
  },
  {
    name: "form-not-found",
    path: "/checklists/unknown",
    show: ({ page, t }) => expect(page.getByText(t("common.notFound.title"))).toBeVisible(),
  },
  ...createReadStateScenes({ name: "form", path: coralReefPath }),
  ...createReadStateScenes({ name: "round", path: "/checklists", variants: ["390", "1180"] }),
  {
    name: "round-empty",
    variants: ["390", "1180"],
    user: "trainee",
    path: "/checklists",
    show: ({ page, t }) =>
      expect(page.getByRole("heading", { name: t("home.empty.title") })).toBeVisible(),
  },
  { ...createLongNamesScene(roundScene), variants: ["390", "1180"] },
  {
    name: "form-no-permission",
    hasHistory: false,
    path: coralReefPath,
    configure: revokeWritePermission,
    show: ({ page, t }) => expect(page.getByText(t("checklist.readOnlyPermission"))).toBeVisible(),
  },
  {
    name: "round-no-permission",
    hasHistory: false,
    path: "/checklists",
    configure: revokeWritePermission,
    show: ({ page, t }) => expect(page.getByText(t("common.noPermission.title"))).toBeVisible(),
  },
]);
