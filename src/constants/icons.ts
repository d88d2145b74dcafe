import type MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";

import type { Feature } from "@/constants/color-tokens";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const featureIcons: Record<Feature, IconName> = {
  checklist: "clipboard-check-outline",
  water: "flask",
  welfare: "heart-pulse",
  sync: "cloud-sync",
  note: "note-text-outline",
};
