import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ExhibitWaterScreen } from "@/components/water/exhibit-water-screen";

export default function ExhibitWaterRoute(): ReactElement {
  const { enclosureId, parameterId, tab } = useLocalSearchParams<{
    enclosureId: string;
    parameterId?: string;
    tab?: string;
  }>();
  return (
    <ExhibitWaterScreen
      enclosureId={enclosureId}
      parameterId={parameterId}
      initialTab={tab === "history" ? tab : undefined}
    />
  );
}
