import { defineScenes } from "../support/scenes";

defineScenes("settings", [
  {
    name: "settings",
    user: "curator",
    path: "/settings",
    variants: "all",
    show: ({ page, t }) => page.getByText(t("settings.data.title")).waitFor(),
  },
  {
    name: "theme",
    path: "/settings",
    async show({ page, t }) {
      await page.getByText(t("settings.theme.title")).click();
      await page.getByRole("dialog").waitFor();
    },
  },
  {
    name: "about",
    path: "/about",
    variants: "all",
    show: ({ page, t }) => page.getByText(t("auth.tagline")).waitFor(),
  },
  {
    name: "licenses",
    variants: "all",
    path: "/licenses",
    show: ({ page }) => page.getByText("@babel/runtime").waitFor(),
  },
  {
    name: "license-text",
    path: "/licenses",
    async show({ page }) {
      await page.getByText("@babel/runtime").click();
      await page.getByRole("dialog").waitFor();
    },
  },
]);
