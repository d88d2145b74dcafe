import type { IconName } from "@/constants/icons";

export interface HabitatArtwork {
  /** A long name reaches it, so it has the 3:1 contrast of large text with the foreground. */
  topColor: string;
  bottomColor: string;
  terrain: "waves" | "hills";
  icon: IconName;
}

const DEFAULT_ARTWORK: HabitatArtwork = {
  topColor: "#749289",
  bottomColor: "#2F4A47",
  terrain: "hills",
  icon: "paw",
};

export const artworkByHabitat = new Map<string, HabitatArtwork>([
  ["reef", { topColor: "#259A9D", bottomColor: "#0B4F63", terrain: "waves", icon: "fish" }],
  ["ocean", { topColor: "#3C86C2", bottomColor: "#12335E", terrain: "waves", icon: "shark" }],
  ["jelly", { topColor: "#6C6FC4", bottomColor: "#23255F", terrain: "waves", icon: "jellyfish" }],
  ["kelp", { topColor: "#3E9B7C", bottomColor: "#12463F", terrain: "waves", icon: "waves" }],
  ["polar", { topColor: "#5694B9", bottomColor: "#2B5878", terrain: "waves", icon: "penguin" }],
  ["coast", { topColor: "#5594A6", bottomColor: "#3A4A63", terrain: "waves", icon: "lighthouse" }],
  ["river", { topColor: "#6F9A42", bottomColor: "#23513A", terrain: "waves", icon: "turtle" }],
  ["desert", { topColor: "#BA8034", bottomColor: "#94502B", terrain: "hills", icon: "snake" }],
  ["forest", { topColor: "#4F9A5B", bottomColor: "#173D2A", terrain: "hills", icon: "forest" }],
  ["savanna", { topColor: "#A98A2E", bottomColor: "#6B5420", terrain: "hills", icon: "elephant" }],
  ["aviary", { topColor: "#CC7261", bottomColor: "#6E3556", terrain: "hills", icon: "bird" }],
]);

export function getHabitatArtwork(habitat: string | null | undefined): HabitatArtwork {
  return artworkByHabitat.get(habitat ?? "") ?? DEFAULT_ARTWORK;
}
