import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ReadingListScreen } from "@/components/water/reading-list-screen";

export default function ReadingListRoute(): ReactElement {
  const { enclosureId, parameterId } = useLocalSearchParams<{
    enclosureId: string;
    parameterId: string;
  }>();
  return <ReadingListScreen enclosureId={enclosureId} parameterId={parameterId} />;
}
