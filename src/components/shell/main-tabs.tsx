import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { TabDefinition } from "@/device/control-services";
import { useOpenAlerts } from "@/hooks/alerts/use-open-alerts";
import { useAppServices } from "@/hooks/use-app-services";

export function MainTabs(): ReactElement {
  const { t } = useTranslation();
  const { TabNavigator } = useAppServices().device.controls;
  const { alerts } = useOpenAlerts();
  const tabs: TabDefinition[] = [
    { name: "index", label: t("home.tabs.home"), icon: "home-outline", selectedIcon: "home" },
    {
      name: "enclosures",
      label: t("home.tabs.enclosures"),
      icon: "fishbowl-outline",
      selectedIcon: "fishbowl",
    },
    {
      name: "alerts",
      label: t("home.tabs.alerts"),
      icon: "bell-outline",
      selectedIcon: "bell",
      badgeCount: alerts.length,
    },
    { name: "settings", label: t("home.tabs.settings"), icon: "cog-outline", selectedIcon: "cog" },
  ];
  return <TabNavigator tabs={tabs} />;
}
