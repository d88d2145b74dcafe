import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AttachmentThumbnail } from "@/components/media/attachment-thumbnail";
import { Chip } from "@/components/ui/chip";
import { ListRow } from "@/components/ui/list-row";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Touchable } from "@/components/ui/touchable";
import { MIN_TOUCH_TARGET } from "@/constants/layout";
import type { QueuedUpload } from "@/db/repositories/uploads";
import { useUploadRow } from "@/hooks/media/use-upload-row";

export function UploadRow({
  upload,
  subject,
}: {
  upload: QueuedUpload;
  subject: string | null;
}): ReactElement {
  const { t } = useTranslation();
  const { title, label, subtitle, needsAttention, status, percent, openViewer, retry } =
    useUploadRow(upload, subject);
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      subtitleColor={needsAttention ? "danger" : "textSecondary"}
      leading={
        <Touchable aria-label={label} onPress={openViewer}>
          <AttachmentThumbnail attachment={upload.attachment} size={MIN_TOUCH_TARGET} />
        </Touchable>
      }
      trailing={
        status === "failed" && (
          <Chip
            tone="accent"
            label={t("media.uploads.retry")}
            aria-label={t("media.uploads.retryLabel", { title: label })}
            onPress={retry}
          />
        )
      }
    >
      {status === "uploading" && <ProgressBar progress={percent / 100} label={label} />}
    </ListRow>
  );
}
