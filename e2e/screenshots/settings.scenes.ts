import { defineScenes, type Scene } from "../support/scenes";
import { createLongNamesScene, createOfflineScene } from "../support/state-scenes";

const settingsScene: Scene = {
  name: "settings",
  user: "curator",
  path: "/settings",
  variants: "all",
  show: ({ page, t }) => page.getByText(t("settings.data.title")).waitFor(),
};

defineScenes("settings", [
  settingsScene,
  createOfflineScene({
    ...settingsScene,
    async show({ page, t }) {
      await page.getByText(t("settings.data.title")).click();
      await page.getByText(t("settings.data.refreshFailedDetail")).waitFor();
    },
  }),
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
  createLongNamesScene(settingsScene),
]);
