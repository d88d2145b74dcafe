import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ExhibitScopeControl } from "@/components/exhibits/exhibit-scope-control";
import { StackScreen } from "@/components/ui/stack-screen";
import { ExhibitPicker } from "@/components/water/exhibit-picker";
import { TabletWaterScreen } from "@/components/water/tablet-water-screen";
import { useExhibitScope } from "@/hooks/use-exhibit-scope";
import { useIsTablet } from "@/hooks/use-is-tablet";

/** The exhibit picker on a phone, and the grid on a tablet. */
export function WaterScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const scope = useExhibitScope();
  if (useIsTablet()) return <TabletWaterScreen scope={scope} />;

  return (
    <StackScreen
      title={t("water.title")}
      subtitle={t("water.picker.subtitle")}
      isScrollable={false}
    >
      <ExhibitScopeControl state={scope} />
      <ExhibitPicker
        enclosures={scope.enclosures}
        onSelect={({ id }) => router.push(`/water/${id}`)}
      />
    </StackScreen>
  );
}
