import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { MediaContent } from "@/components/media/media-content";
import { AppText } from "@/components/ui/app-text";
import { EmptyMessage, ErrorMessage } from "@/components/ui/status-message";
import { spacing } from "@/constants/layout";
import type { Attachment } from "@/db/repositories/attachments";
import { formatByteCount } from "@/domain/media";
import { useAttachmentFile } from "@/hooks/media/use-attachment-file";
import { useColorTokens } from "@/hooks/use-color-tokens";

/** An attachment at full size, or the reason why its file cannot be shown. */
export function AttachmentContent({ attachment }: { attachment: Attachment }): ReactElement {
  const { t } = useTranslation();
  const colors = useColorTokens();
  const file = useAttachmentFile(attachment);
  switch (file.status) {
    case "ready":
      return (
        <MediaContent kind={attachment.kind} durationMs={attachment.durationMs} uri={file.uri} />
      );
    case "loading":
      return (
        <View style={styles.loading}>
          <ActivityIndicator aria-label={t("common.loading")} size="large" color={colors.accent} />
          {attachment.localPath === null && (
            <AppText color="textSecondary">
              {t("media.viewer.downloading", { size: formatByteCount(attachment.bytes) })}
            </AppText>
          )}
        </View>
      );
    case "offline":
      return (
        <EmptyMessage
          habitat="ocean"
          icon="cloud-off-outline"
          title={t("media.viewer.offlineTitle")}
          message={t("media.viewer.offlineMessage")}
        />
      );
    case "failed":
      return (
        <ErrorMessage
          title={t("media.viewer.downloadFailedTitle")}
          message={t("media.viewer.downloadFailedMessage")}
          onRetry={file.retry}
        />
      );
    case "missing":
      return (
        <ErrorMessage
          title={t("media.viewer.missingTitle")}
          message={t("media.viewer.missingMessage")}
        />
      );
  }
}

const styles = StyleSheet.create({
  loading: { flex: 1, alignItems: "center", justifyContent: "center", gap: spacing.lg },
});
