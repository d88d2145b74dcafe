import type { IconName } from "@/constants/icons";

export interface HabitatArtwork {
  topColor: string;
  bottomColor: string;
  terrain: "waves" | "hills";
  icon: IconName;
}

const DEFAULT_ARTWORK: HabitatArtwork = {
  topColor: "#7E9C94",
  bottomColor: "#2F4A47",
  terrain: "hills",
  icon: "paw",
};

const artworkByHabitat = new Map<string, HabitatArtwork>([
  ["reef", { topColor: "#2BA3A6", bottomColor: "#0B4F63", terrain: "waves", icon: "fish" }],
  ["ocean", { topColor: "#3C86C2", bottomColor: "#12335E", terrain: "waves", icon: "shark" }],
  ["jelly", { topColor: "#6C6FC4", bottomColor: "#23255F", terrain: "waves", icon: "jellyfish" }],
  ["kelp", { topColor: "#3E9B7C", bottomColor: "#12463F", terrain: "waves", icon: "waves" }],
  ["polar", { topColor: "#7DB4D3", bottomColor: "#2B5878", terrain: "waves", icon: "penguin" }],
  ["coast", { topColor: "#6FA8B8", bottomColor: "#3A4A63", terrain: "waves", icon: "lighthouse" }],
  ["river", { topColor: "#7FA650", bottomColor: "#23513A", terrain: "waves", icon: "turtle" }],
  ["desert", { topColor: "#DDA45A", bottomColor: "#94502B", terrain: "hills", icon: "snake" }],
  ["forest", { topColor: "#4F9A5B", bottomColor: "#173D2A", terrain: "hills", icon: "forest" }],
  ["savanna", { topColor: "#CDAE4E", bottomColor: "#6B5420", terrain: "hills", icon: "elephant" }],
  ["aviary", { topColor: "#DB8A7A", bottomColor: "#6E3556", terrain: "hills", icon: "bird" }],
]);

export function getHabitatArtwork(habitat: string | null | undefined): HabitatArtwork {
  return artworkByHabitat.get(habitat ?? "") ?? DEFAULT_ARTWORK;
}
