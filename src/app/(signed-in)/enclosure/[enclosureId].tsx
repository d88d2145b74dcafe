import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { EnclosureScreen } from "@/components/enclosures/enclosure-screen";

export default function EnclosureRoute(): ReactElement {
  const { enclosureId } = useLocalSearchParams<{ enclosureId: string }>();
  return <EnclosureScreen enclosureId={enclosureId} />;
}
