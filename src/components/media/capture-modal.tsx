import { useKeepAwake } from "expo-keep-awake";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { CameraPanel } from "@/components/media/camera-panel";
import { MediaContent } from "@/components/media/media-content";
import { MediaModal } from "@/components/media/media-modal";
import { MediaStage } from "@/components/media/media-stage";
import { PermissionGate } from "@/components/media/permission-gate";
import { RecorderPanel } from "@/components/media/recorder-panel";
import { Button } from "@/components/ui/button";
import { ConfirmationSheet } from "@/components/ui/confirmation-sheet";
import { NoticeBanner } from "@/components/ui/notice-banner";
import type { AttachmentTarget, MediaKind } from "@/domain/media";
import { type CaptureCallbacks, useCaptureFlow } from "@/hooks/media/use-capture-flow";
import { useIsShortWindow } from "@/hooks/media/use-is-short-window";

interface CaptureModalProps {
  kind: MediaKind;
  target: AttachmentTarget;
  subject: string;
  onClose: () => void;
}

function CapturePanel({
  kind,
  callbacks,
}: {
  kind: MediaKind;
  callbacks: CaptureCallbacks;
}): ReactElement {
  switch (kind) {
    case "photo":
      return (
        <PermissionGate permission="camera">
          <CameraPanel kind="photo" callbacks={callbacks} />
        </PermissionGate>
      );
    case "video":
      return (
        <PermissionGate permission="camera">
          <PermissionGate permission="microphone">
            <CameraPanel kind="video" callbacks={callbacks} />
          </PermissionGate>
        </PermissionGate>
      );
    case "audio":
      return (
        <PermissionGate permission="microphone">
          <RecorderPanel callbacks={callbacks} />
        </PermissionGate>
      );
  }
}

export function CaptureModal({ kind, target, subject, onClose }: CaptureModalProps): ReactElement {
  const { t } = useTranslation();
  // The screen's auto-lock would pause an audio recording and end a video.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const flow = useCaptureFlow(target, onClose);
  const isSaving = flow.saveStatus === "saving";
  const actionStyle = useIsShortWindow() ? styles.stackedAction : styles.action;
  return (
    <MediaModal
      title={t(`media.kinds.${kind}`)}
      subtitle={subject}
      onClose={flow.requestClose}
      onCloseSheet={flow.isConfirmingClose ? flow.cancelClose : undefined}
    >
      {flow.capture ? (
        <MediaStage
          notice={
            flow.saveStatus === "failed" && (
              <NoticeBanner
                tone="danger"
                title={t("media.saveFailed.title")}
                message={t("media.saveFailed.message")}
              />
            )
          }
          controls={
            <>
              <Button
                variant="secondary"
                label={t("media.capture.retake")}
                isDisabled={isSaving}
                onPress={flow.retake}
                style={actionStyle}
              />
              <Button
                label={t(`media.capture.use.${kind}`)}
                isLoading={isSaving}
                onPress={flow.attach}
                style={actionStyle}
              />
            </>
          }
        >
          <MediaContent {...flow.capture} />
        </MediaStage>
      ) : (
        <CapturePanel kind={kind} callbacks={flow.callbacks} />
      )}
      <ConfirmationSheet
        isDestructive
        isOpen={flow.isConfirmingClose}
        title={t(`media.capture.discardTitle.${kind}`)}
        message={t("media.capture.discardMessage")}
        confirmLabel={t("media.capture.discard")}
        cancelLabel={t("media.capture.keep")}
        onConfirm={flow.confirmClose}
        onClose={flow.cancelClose}
      />
    </MediaModal>
  );
}

const styles = StyleSheet.create({ action: { flex: 1 }, stackedAction: { alignSelf: "stretch" } });
