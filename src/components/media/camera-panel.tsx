import { CameraView } from "expo-camera";
import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CaptureFailureBanner } from "@/components/media/media-failures";
import { MediaStage } from "@/components/media/media-stage";
import { ShutterButton } from "@/components/media/shutter-button";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { ErrorMessage } from "@/components/ui/status-message";
import { Touchable } from "@/components/ui/touchable";
import { MIN_TOUCH_TARGET, radii, spacing } from "@/constants/layout";
import { formatClipDuration } from "@/domain/media";
import { type CameraKind, useCameraCapture } from "@/hooks/media/use-camera-capture";
import type { CaptureCallbacks } from "@/hooks/media/use-capture-flow";
import { useColorTokens } from "@/hooks/use-color-tokens";

/** A full minute is about 45 MB, well inside the size limit. */
const VIDEO_BITS_PER_SECOND = 6_000_000;
const FINAL_COUNTDOWN_MS = 10_000;

function TorchButton({ isOn, onPress }: { isOn: boolean; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const colors = useColorTokens();
  return (
    <Touchable
      role="switch"
      aria-label={t("media.capture.torch")}
      aria-checked={isOn}
      onPress={onPress}
      style={[styles.torch, { backgroundColor: isOn ? colors.warning : colors.input }]}
    >
      <Icon
        name={isOn ? "flashlight" : "flashlight-off"}
        size={24}
        color={isOn ? "page" : "text"}
      />
    </Touchable>
  );
}

function Countdown({
  remainingMs,
  isRecording,
}: {
  remainingMs: number;
  isRecording: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const colors = useColorTokens();
  return (
    <View role="timer" style={[styles.countdown, { backgroundColor: colors.page }]}>
      <Icon name="circle" size={12} color={isRecording ? "danger" : "textSecondary"} />
      <AppText variant="value" color={remainingMs <= FINAL_COUNTDOWN_MS ? "danger" : "text"}>
        {t("media.capture.timeLeft", { duration: formatClipDuration(remainingMs) })}
      </AppText>
    </View>
  );
}

export function CameraPanel({
  kind,
  callbacks,
}: {
  kind: CameraKind;
  callbacks: CaptureCallbacks;
}): ReactElement {
  const { t } = useTranslation();
  const cameraRef = useRef<CameraView>(null);
  const camera = useCameraCapture(cameraRef, kind, callbacks);
  const isRecording = camera.status === "recording";
  const videoAction = isRecording ? "stopRecording" : "startRecording";

  if (camera.status === "unavailable") {
    return (
      <ErrorMessage
        title={t("media.capture.unavailableTitle")}
        message={t("media.capture.unavailableMessage")}
        onRetry={camera.restart}
      />
    );
  }
  return (
    <MediaStage
      notice={camera.hasFailed && <CaptureFailureBanner />}
      controls={
        <>
          <TorchButton isOn={camera.isTorchOn} onPress={camera.toggleTorch} />
          <ShutterButton
            action={kind === "photo" ? "takePhoto" : videoAction}
            isDisabled={camera.status !== "ready" && !isRecording}
            onPress={camera.pressShutter}
          />
          <IconButton
            isFilled
            icon="camera-flip-outline"
            label={t("media.capture.switchCamera")}
            isDisabled={camera.status !== "ready"}
            onPress={camera.toggleFacing}
          />
        </>
      }
    >
      <CameraView
        ref={cameraRef}
        mode={kind === "photo" ? "picture" : "video"}
        facing={camera.facing}
        enableTorch={camera.isTorchOn}
        mute={kind === "photo"}
        videoQuality="1080p"
        videoBitrate={VIDEO_BITS_PER_SECOND}
        responsiveOrientationWhenOrientationLocked
        onCameraReady={camera.handleReady}
        onMountError={camera.handleMountError}
        style={StyleSheet.absoluteFill}
      />
      {kind === "video" && <Countdown remainingMs={camera.remainingMs} isRecording={isRecording} />}
    </MediaStage>
  );
}

const styles = StyleSheet.create({
  torch: {
    alignItems: "center",
    justifyContent: "center",
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    borderRadius: radii.input,
  },
  countdown: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "center",
    gap: spacing.sm,
    marginTop: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
});
