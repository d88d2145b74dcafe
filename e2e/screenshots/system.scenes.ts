import { defineScenes } from "../support/scenes";
import { breakDatabase, breakRendering } from "../support/system-faults";

defineScenes("system", [
  {
    name: "not-found",
    path: "/no-such-screen",
    variants: "all",
    show: ({ page, t }) => page.getByText(t("system.notFound.title")).waitFor(),
  },
  {
    name: "crash",
    variants: "all",
    async show({ device, page, t }) {
      await breakRendering(device);
      await page.getByText(t("system.crash.title")).first().waitFor();
    },
  },
  {
    name: "database-failure",
    variants: "all",
    async show({ device, page, t }) {
      await breakDatabase(device);
      await page.getByText(t("system.databaseFailure.title")).first().waitFor();
    },
  },
  {
    name: "tab-bar",
    path: "/alerts",
    variants: ["390", "spanish", "large-text", "320"],
    show: ({ page, t }) => page.getByRole("tab", { name: `${t("home.tabs.alerts")}, 2` }).waitFor(),
  },
  {
    name: "grid-with-hidden-columns",
    path: "/water",
    variants: ["820"],
    show: ({ page }) => page.getByRole("button", { name: /more columns$/ }).waitFor(),
  },
]);
