import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { TagLinkScreen } from "@/components/tags/tag-link-screen";

export default function TagLinkRoute(): ReactElement {
  const { facilityId, enclosureId } = useLocalSearchParams<{
    facilityId: string;
    enclosureId: string;
  }>();
  return <TagLinkScreen tag={{ facilityId, enclosureId }} />;
}
