import { useRef, useState } from "react";

import type { AttachmentTarget, CapturedMedia } from "@/domain/media";
import { useSession } from "@/hooks/session/use-session";
import { useAppServices } from "@/hooks/use-app-services";
import { playLightHaptic } from "@/utils/haptics";

export interface CaptureCallbacks {
  onRecordingChange(isRecording: boolean): void;
  onCapture(media: CapturedMedia): void;
}

export interface CaptureFlow {
  /** The result under review, or null while the camera or recorder is shown. */
  capture: CapturedMedia | null;
  callbacks: CaptureCallbacks;
  saveStatus: "idle" | "saving" | "failed";
  isConfirmingClose: boolean;
  attach(): void;
  retake(): void;
  requestClose(): void;
  confirmClose(): void;
  cancelClose(): void;
}

export function useCaptureFlow(target: AttachmentTarget, onClose: () => void): CaptureFlow {
  const { device, reportError } = useAppServices();
  const { media } = useSession();
  const [capture, setCapture] = useState<CapturedMedia | null>(null);
  const [isRecording, setIsRecording] = useState(false);
  const [saveStatus, setSaveStatus] = useState<CaptureFlow["saveStatus"]>("idle");
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  // A second tap can arrive before the render that disables the button.
  const isSavingRef = useRef(false);

  function discardCapture(): void {
    if (capture) device.media.files.deleteTemporaryFile(capture.uri).catch(reportError);
    setCapture(null);
    setIsRecording(false);
    setSaveStatus("idle");
  }

  return {
    capture,
    callbacks: { onRecordingChange: setIsRecording, onCapture: setCapture },
    saveStatus,
    isConfirmingClose,
    attach() {
      if (!capture || isSavingRef.current) return;
      isSavingRef.current = true;
      setSaveStatus("saving");
      media.addAttachment(target, capture).then(
        () => {
          playLightHaptic();
          onClose();
        },
        (error: unknown) => {
          reportError(error);
          isSavingRef.current = false;
          setSaveStatus("failed");
        },
      );
    },
    retake: discardCapture,
    requestClose() {
      if (saveStatus === "saving") return;
      if (capture || isRecording) setIsConfirmingClose(true);
      else onClose();
    },
    confirmClose() {
      discardCapture();
      onClose();
    },
    cancelClose: () => setIsConfirmingClose(false),
  };
}
