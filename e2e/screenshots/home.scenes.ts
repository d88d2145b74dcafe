import { expect } from "../support/fixtures";
import { defineScenes } from "../support/scenes";
import { createReadStateScenes } from "../support/state-scenes";

const LONG_NAME = "Indo-Pacific Fringing Reef and Mangrove Nursery, Lower Gallery";

defineScenes("home", [
  {
    name: "today",
    variants: "all",
    show: ({ page }) => expect(page.getByText("4/7")).toBeVisible(),
  },
  {
    name: "curator",
    user: "curator",
    show: ({ page, t }) => expect(page.getByText(t("home.myEnclosures"))).toBeVisible(),
  },
  {
    name: "empty",
    variants: ["390", "1180"],
    user: "trainee",
    show: ({ page, t }) => expect(page.getByText(t("home.empty.title"))).toBeVisible(),
  },
  {
    name: "offline-with-draft",
    async show({ page, device, t }) {
      await device.goOffline();
      await page.getByRole("button", { name: /^Coral Reef,/ }).click();
      await page
        .getByRole("radiogroup", { name: "Windows cleaned" })
        .getByRole("radio", { name: "No" })
        .click();
      await page.getByRole("button", { name: /^Save/ }).click();
      await page.getByRole("button", { name: /^Next:/ }).click();
      await page
        .getByRole("radiogroup", { name: "Windows cleaned" })
        .getByRole("radio", { name: "Yes" })
        .click();
      await page.getByRole("button", { name: t("common.back") }).click();
      await expect(page.getByText(t("common.notSaved"), { exact: true })).toBeVisible();
    },
  },
  {
    name: "long-names",
    variants: ["390", "820"],
    hasHistory: false,
    configure(configuration) {
      configuration.enclosures.push({
        name: LONG_NAME,
        type: "holding",
        assignedUsers: ["aquarist"],
      });
      configuration.checklists[0]!.enclosures = ["Coral Reef", LONG_NAME];
      for (const user of configuration.users)
        user.displayName += " for Life Support and Quarantine Systems";
    },
    show: ({ page }) => expect(page.getByText(LONG_NAME)).toBeVisible(),
  },
  ...createReadStateScenes({ name: "today" }),
]);
