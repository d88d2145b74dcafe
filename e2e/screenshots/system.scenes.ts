import { defineScenes } from "../support/scenes";
import { breakDatabase, breakRendering } from "../support/system-faults";

defineScenes("system", [
  {
    name: "not-found",
    path: "/no-such-screen",
    variants: ["390", "dark", "820"],
    show: ({ page, t }) => page.getByText(t("system.notFound.title")).waitFor(),
  },
  {
    name: "crash",
    variants: ["390", "dark", "1180"],
    async show({ device, page, t }) {
      await breakRendering(device);
      await page.getByText(t("system.crash.title")).first().waitFor();
    },
  },
  {
    name: "database-failure",
    variants: ["390", "spanish", "320"],
    async show({ device, page, t }) {
      await breakDatabase(device);
      await page.getByText(t("system.databaseFailure.title")).first().waitFor();
    },
  },
]);
