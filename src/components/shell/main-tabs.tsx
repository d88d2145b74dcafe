import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { TabDefinition } from "@/device/control-services";
import { useAppServices } from "@/hooks/use-app-services";

export function MainTabs(): ReactElement {
  const { t } = useTranslation();
  const { TabNavigator } = useAppServices().device.controls;
  const tabs: TabDefinition[] = [
    { name: "index", label: t("home.tabs.home"), icon: "home-outline", selectedIcon: "home" },
  ];
  return <TabNavigator tabs={tabs} />;
}
