import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ReadingScreen } from "@/components/water/reading-screen";

export default function ReadingRoute(): ReactElement {
  const { readingId } = useLocalSearchParams<{ readingId: string }>();
  return <ReadingScreen readingId={readingId} />;
}
