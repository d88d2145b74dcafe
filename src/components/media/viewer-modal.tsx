import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AttachmentContent } from "@/components/media/attachment-content";
import { uploadStatusStyles } from "@/components/media/media-icons";
import { MediaModal } from "@/components/media/media-modal";
import { MediaStage } from "@/components/media/media-stage";
import { ConfirmationSheet } from "@/components/ui/confirmation-sheet";
import { IconButton } from "@/components/ui/icon-button";
import { NoticeBanner } from "@/components/ui/notice-banner";
import { StatusPill } from "@/components/ui/status-pill";
import type { Attachment } from "@/db/repositories/attachments";
import { useAttachmentViewer } from "@/hooks/media/use-attachment-viewer";
import type { ViewRequest } from "@/hooks/media/use-media-overlay";
import { useUploadStatus } from "@/hooks/media/use-upload-status";

function UploadStatusPill({ attachment }: { attachment: Attachment }): ReactElement {
  const { t } = useTranslation();
  const { status } = useUploadStatus(attachment);
  return <StatusPill {...uploadStatusStyles[status]} label={t(`media.state.${status}`)} />;
}

export function ViewerModal({
  onClose,
  ...request
}: ViewRequest & { onClose: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const viewer = useAttachmentViewer(request, onClose);
  if (!viewer) return null;
  const { attachment, index, attachmentCount } = viewer;
  const hasOthers = attachmentCount > 1;
  const isConfirmingRemoval = viewer.removalStatus !== "idle" && viewer.canRemove;
  return (
    <MediaModal
      title={viewer.title}
      subtitle={viewer.subtitle}
      onClose={onClose}
      onCloseSheet={isConfirmingRemoval ? viewer.cancelRemoval : undefined}
      actions={
        viewer.canRemove && (
          <IconButton
            icon="trash-can-outline"
            label={t("media.viewer.remove")}
            onPress={viewer.requestRemoval}
          />
        )
      }
    >
      <MediaStage
        controls={
          <>
            {hasOthers && (
              <IconButton
                isFilled
                icon="chevron-left"
                label={t("media.viewer.previous")}
                isDisabled={index === 0}
                onPress={() => viewer.showIndex(index - 1)}
              />
            )}
            <View style={styles.status}>
              <UploadStatusPill attachment={attachment} />
            </View>
            {hasOthers && (
              <IconButton
                isFilled
                icon="chevron-right"
                label={t("media.viewer.next")}
                isDisabled={index === attachmentCount - 1}
                onPress={() => viewer.showIndex(index + 1)}
              />
            )}
          </>
        }
      >
        <AttachmentContent key={attachment.id} attachment={attachment} />
      </MediaStage>
      <ConfirmationSheet
        isDestructive
        isOpen={isConfirmingRemoval}
        title={t(`media.viewer.removeTitle.${attachment.kind}`)}
        message={t("media.viewer.removeMessage")}
        confirmLabel={t("media.viewer.remove")}
        onConfirm={viewer.confirmRemoval}
        onClose={viewer.cancelRemoval}
      >
        {viewer.removalStatus === "failed" && (
          <NoticeBanner tone="danger" title={t("media.viewer.removeFailed")} />
        )}
      </ConfirmationSheet>
    </MediaModal>
  );
}

const styles = StyleSheet.create({ status: { flexGrow: 1, flexShrink: 1, alignItems: "center" } });
