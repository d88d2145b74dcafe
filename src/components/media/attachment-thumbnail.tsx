import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { mediaKindIcons, uploadStatusStyles } from "@/components/media/media-icons";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { IconBadge } from "@/components/ui/icon-badge";
import { radii, spacing } from "@/constants/layout";
import type { Attachment } from "@/db/repositories/attachments";
import { formatClipDuration } from "@/domain/media";
import { useAttachmentFile } from "@/hooks/media/use-attachment-file";
import type { UploadStatus } from "@/hooks/media/use-upload-status";
import { useColorTokens } from "@/hooks/use-color-tokens";

interface AttachmentThumbnailProps {
  attachment: Attachment;
  size: number;
  /** Draws a badge for this status. */
  uploadStatus?: UploadStatus;
}

const MIN_SIZE_WITH_DURATION = 56;

function PhotoPreview({ attachment }: { attachment: Attachment }): ReactElement {
  const file = useAttachmentFile(attachment);
  if (file.status === "ready") {
    return (
      <Image
        aria-hidden
        accessibilityLabel=""
        source={file.uri}
        recyclingKey={attachment.id}
        cachePolicy="memory"
        style={StyleSheet.absoluteFill}
      />
    );
  }
  const icons = {
    loading: "image-outline",
    offline: "cloud-off-outline",
    failed: "image-broken-variant",
    missing: "image-broken-variant",
  } as const;
  return <Icon name={icons[file.status]} color="textSecondary" />;
}

/** Decorative: the control around it carries the accessible name. Only a photo is downloaded for it. */
export function AttachmentThumbnail({
  attachment,
  size,
  uploadStatus,
}: AttachmentThumbnailProps): ReactElement {
  const colors = useColorTokens();
  const { kind, durationMs } = attachment;
  return (
    <View aria-hidden>
      <View
        style={[
          styles.frame,
          {
            width: size,
            height: size,
            backgroundColor: kind === "photo" ? colors.input : colors.accentTint,
          },
        ]}
      >
        {kind === "photo" ? (
          <PhotoPreview attachment={attachment} />
        ) : (
          <Icon name={mediaKindIcons[kind]} color="accent" />
        )}
        {durationMs !== null && size >= MIN_SIZE_WITH_DURATION && (
          <AppText variant="valueSmall" color="accent" allowFontScaling={false}>
            {formatClipDuration(durationMs)}
          </AppText>
        )}
      </View>
      {uploadStatus && (
        <View style={[styles.badge, { borderColor: colors.card }]}>
          <IconBadge size={22} {...uploadStatusStyles[uploadStatus]} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    borderRadius: radii.input,
    overflow: "hidden",
  },
  badge: {
    position: "absolute",
    top: -spacing.xs,
    right: -spacing.xs - 2,
    borderRadius: radii.pill,
    borderWidth: 2,
  },
});
