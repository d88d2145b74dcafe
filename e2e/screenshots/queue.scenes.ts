import { API_URL } from "../support/addresses";
import { getChoice } from "../support/checklist-actions";
import { expect } from "../support/fixtures";
import { defineScenes, type SceneContext } from "../support/scenes";
import { createLongNamesScene, createReadStateScenes } from "../support/state-scenes";

async function saveAnswers({ page, device, facility, t }: SceneContext) {
  await device.open(`/checklists/${facility.getEnclosureId("Coral Reef")}`);
  await getChoice(page, "Windows cleaned", t("common.yes")).click();
  await page.getByRole("textbox", { name: "Filter pressure" }).fill("12");
  await page.getByRole("button", { name: t("checklist.saveCount", { count: 2 }) }).click();
  await page.getByText(t("common.savedOnDevice")).waitFor();
  await device.open("/sync");
}

defineScenes("queue", [
  {
    name: "empty",
    user: "trainee",
    path: "/sync",
    show: ({ page, t }) => expect(page.getByText(t("queue.empty.title"))).toBeVisible(),
  },
  {
    name: "offline",
    variants: "all",
    async show(context) {
      await context.device.goOffline();
      await saveAnswers(context);
      await expect(context.page.getByText("Filter pressure")).toBeVisible();
    },
  },
  {
    name: "failed",
    variants: ["390", "320"],
    async show(context) {
      await context.device.context.route(`${API_URL}/entries/batch`, (route) =>
        route.fulfill({
          contentType: "text/html",
          body: "Wi-Fi login",
          headers: { "access-control-allow-origin": "*" },
        }),
      );
      await saveAnswers(context);
      await expect(context.page.getByText(/Next try/).first()).toBeVisible();
    },
  },
  {
    name: "entry",
    async show(context) {
      await context.device.goOffline();
      await saveAnswers(context);
      await context.page
        .getByRole("button", { name: /^Filter pressure/ })
        .first()
        .click();
      await expect(context.page.getByRole("dialog")).toBeVisible();
    },
  },
  {
    name: "conflict",
    variants: ["390", "dark", "large-text", "320", "1180"],
    hasHistory: false,
    configure: () => {},
    async show(context) {
      const { page, device, facility } = context;
      await device.goOffline();
      await saveAnswers(context);
      await facility.postAnswer({
        user: "relief",
        enclosure: "Coral Reef",
        item: "Filter pressure",
        value: 14.5,
      });
      await device.goOnline();
      await page.getByRole("button", { name: /^Filter pressure.*Conflict/ }).click();
      await expect(page.getByRole("dialog")).toBeVisible();
    },
  },
  ...createReadStateScenes({ name: "list", path: "/sync" }),
  createLongNamesScene({
    name: "list",
    path: "/sync",
    show: ({ page, t }) => expect(page.getByText(t("queue.sections.synced"))).toBeVisible(),
  }),
]);
