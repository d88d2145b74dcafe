import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AttachmentThumbnail } from "@/components/media/attachment-thumbnail";
import { Chip } from "@/components/ui/chip";
import { ListRow } from "@/components/ui/list-row";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Touchable } from "@/components/ui/touchable";
import { MIN_TOUCH_TARGET } from "@/constants/layout";
import type { QueuedUpload } from "@/db/repositories/uploads";
import { useUploadRow } from "@/hooks/media/use-upload-row";
import { useIsTablet } from "@/hooks/use-is-tablet";

export function UploadRow({
  upload,
  subject,
}: {
  upload: QueuedUpload;
  subject: string | null;
}): ReactElement {
  const { t } = useTranslation();
  const { title, label, subtitle, subtitleColor, status, percent, openViewer, retry } =
    useUploadRow(upload, subject);
  // On a phone the failure's text needs the row's full width, so Retry goes below it.
  const isTablet = useIsTablet();
  const retryChip = status === "failed" && (
    <Chip
      tone="accent"
      label={t("media.uploads.retry")}
      aria-label={t("media.uploads.retryLabel", { title: label })}
      onPress={retry}
    />
  );
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      subtitleColor={subtitleColor}
      leading={
        <Touchable aria-label={label} onPress={openViewer}>
          <AttachmentThumbnail attachment={upload.attachment} size={MIN_TOUCH_TARGET} />
        </Touchable>
      }
      trailing={isTablet && retryChip}
    >
      {status === "uploading" && <ProgressBar progress={percent / 100} label={label} />}
      {!isTablet && retryChip && <View style={styles.retryBelow}>{retryChip}</View>}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  retryBelow: { alignItems: "flex-end" },
});
