import type { Tone } from "@/constants/color-tokens";
import type { IconName } from "@/constants/icons";
import type { MediaKind } from "@/domain/media";
import type { UploadStatus } from "@/hooks/media/use-upload-status";

export const mediaKindIcons: Record<MediaKind, IconName> = {
  photo: "camera",
  video: "video",
  audio: "microphone",
};

export const uploadStatusStyles: Record<UploadStatus, { tone: Tone; icon: IconName }> = {
  draft: { tone: "neutral", icon: "pencil" },
  pending: { tone: "warning", icon: "clock-outline" },
  uploading: { tone: "accent", icon: "arrow-up-bold" },
  uploaded: { tone: "success", icon: "check-bold" },
  failed: { tone: "danger", icon: "exclamation-thick" },
};
