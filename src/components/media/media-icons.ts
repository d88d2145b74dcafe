import type { IconName } from "@/constants/icons";
import type { MediaKind } from "@/domain/media";

export const mediaKindIcons: Record<MediaKind, IconName> = {
  photo: "camera",
  video: "video",
  audio: "microphone",
};
