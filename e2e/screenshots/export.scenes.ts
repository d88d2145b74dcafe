import { API_URL } from "../support/addresses";
import { defineScenes, type SceneContext } from "../support/scenes";

const exportScreen = { user: "curator", path: "/export" } as const;

async function openPasswordLink({ page, facility }: SceneContext): Promise<void> {
  const output = await facility.runAdminCommand("password-link", "trainee");
  await page.goto(output.slice(output.indexOf("http")).trim());
}

defineScenes("export", [
  {
    ...exportScreen,
    name: "form",
    variants: "all",
    show: ({ page, t }) => page.getByRole("button", { name: t("export.share") }).waitFor(),
  },
  {
    ...exportScreen,
    name: "enclosures",
    async show({ page, t }) {
      await page.getByRole("button", { name: t("export.enclosures.all") }).click();
      await page.getByRole("checkbox", { name: "Coral Reef" }).click();
    },
  },
  {
    ...exportScreen,
    name: "date",
    async show({ page, t }) {
      await page.getByRole("button", { name: `${t("export.period.from")}:` }).click();
      await page.getByRole("dialog").waitFor();
    },
  },
  {
    ...exportScreen,
    name: "loading",
    async show({ page, device, t }) {
      await device.context.route(`${API_URL}/exports/**`, () => {});
      await page.getByRole("button", { name: t("export.share") }).click();
      await page.getByText(t("export.hints.preparing")).waitFor();
    },
  },
  {
    ...exportScreen,
    name: "error",
    async show({ page, device, t }) {
      await device.context.route(`${API_URL}/exports/**`, (route) => route.fulfill({ body: "" }));
      await page.getByRole("button", { name: t("export.share") }).click();
      await page.getByText(t("export.failures.interrupted")).waitFor();
    },
  },
  {
    ...exportScreen,
    name: "offline",
    async show({ page, device, t }) {
      await page.getByText(t("export.hints.ready")).waitFor();
      await device.goOffline();
      await page.getByText(t("export.hints.offline")).waitFor();
    },
  },
  {
    name: "no-permission",
    path: "/export",
    show: ({ page, t }) => page.getByText(t("common.noPermission.title")).waitFor(),
  },
  {
    ...exportScreen,
    name: "long-names",
    hasLongNames: true,
    async show({ page, t }) {
      await page.getByRole("button", { name: t("export.enclosures.all") }).click();
      await page.getByRole("checkbox", { name: "Coral Reef" }).click();
      await page.getByRole("checkbox", { name: "Open Ocean" }).click();
      await page.getByRole("button", { name: t("common.done") }).click();
      await page.getByRole("dialog").waitFor({ state: "detached" });
      await page.getByRole("button", { name: "Coral Reef" }).scrollIntoViewIfNeeded();
    },
  },
]);

defineScenes("password-link", [
  { name: "form", user: null, variants: ["390", "dark", "spanish", "820"], show: openPasswordLink },
]);
