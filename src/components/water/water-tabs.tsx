import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SegmentedControl } from "@/components/ui/segmented-control";

export type WaterTab = "test" | "history";

interface WaterTabsProps {
  value: WaterTab;
  onChange: (tab: WaterTab) => void;
  isCompact?: boolean;
}

export function WaterTabs(props: WaterTabsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t("water.title")}
      options={[
        { value: "test", label: t("water.tabs.test") },
        { value: "history", label: t("water.tabs.history") },
      ]}
      {...props}
    />
  );
}
