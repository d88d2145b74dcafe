import { defineScenes, type Scene } from "../support/scenes";
import {
  createLongNamesScene,
  createOfflineScene,
  createReadStateScenes,
} from "../support/state-scenes";

const openAlerts: Scene = {
  name: "open",
  user: "curator",
  path: "/alerts",
  variants: "all",
  show: ({ page }) => page.getByRole("group", { name: /^Coral Reef,/ }).waitFor(),
};

defineScenes("alerts", [
  openAlerts,
  createOfflineScene(openAlerts),
  ...createReadStateScenes({ name: "open", path: "/alerts" }),
  createLongNamesScene(openAlerts),
  {
    name: "empty",
    hasHistory: false,
    path: "/alerts",
    show: ({ page, t }) => page.getByText(t("alerts.empty.title")).waitFor(),
  },
]);
