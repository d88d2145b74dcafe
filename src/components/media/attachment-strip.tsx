import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { AttachmentThumbnail } from "@/components/media/attachment-thumbnail";
import { Touchable } from "@/components/ui/touchable";
import { spacing } from "@/constants/layout";
import type { Attachment } from "@/db/repositories/attachments";
import { type AttachmentScope, formatClipDuration } from "@/domain/media";
import { useAttachments } from "@/hooks/media/use-attachments";
import { useMediaOverlay } from "@/hooks/media/use-media-overlay";
import { useUploadStatus } from "@/hooks/media/use-upload-status";

const THUMBNAIL_SIZE = 64;

function StripItem({
  attachment,
  scope,
}: {
  attachment: Attachment;
  scope: AttachmentScope;
}): ReactElement {
  const { t } = useTranslation();
  const overlay$ = useMediaOverlay();
  const { status } = useUploadStatus(attachment);
  const labelParts = [
    t(`media.kinds.${attachment.kind}`),
    attachment.durationMs !== null && formatClipDuration(attachment.durationMs),
    t(`media.state.${status}`),
  ];
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(", ")}
      onPress={() => overlay$.viewer.set({ scope, attachmentId: attachment.id })}
    >
      <AttachmentThumbnail attachment={attachment} size={THUMBNAIL_SIZE} uploadStatus={status} />
    </Touchable>
  );
}

/** Thumbnails that open the viewer. Renders nothing for an entry without attachments. */
export function AttachmentStrip({
  style,
  ...scope
}: AttachmentScope & { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const attachments = useAttachments(scope);
  if (attachments.length === 0) return null;
  return (
    <View style={[styles.strip, style]}>
      {attachments.map((attachment) => (
        <StripItem key={attachment.id} attachment={attachment} scope={scope} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md, paddingTop: spacing.xs },
});
