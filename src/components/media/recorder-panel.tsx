import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CaptureFailureBanner } from "@/components/media/media-failures";
import { MediaStage } from "@/components/media/media-stage";
import { ShutterButton } from "@/components/media/shutter-button";
import { AppText } from "@/components/ui/app-text";
import { StatusPill } from "@/components/ui/status-pill";
import { radii, spacing } from "@/constants/layout";
import { formatClipDuration, MAX_AUDIO_DURATION_MS } from "@/domain/media";
import { useAudioCapture } from "@/hooks/media/use-audio-capture";
import type { CaptureCallbacks } from "@/hooks/media/use-capture-flow";
import { useIsShortWindow } from "@/hooks/media/use-is-short-window";
import { useColorTokens } from "@/hooks/use-color-tokens";

const METER_HEIGHT = 112;
const SHORT_METER_HEIGHT = 48;
const BAR_WIDTH = 4;

export function RecorderPanel({ callbacks }: { callbacks: CaptureCallbacks }): ReactElement {
  const { t } = useTranslation();
  const colors = useColorTokens();
  const meterHeight = useIsShortWindow() ? SHORT_METER_HEIGHT : METER_HEIGHT;
  const { status, hasFailed, elapsedMs, levels, toggleRecording } = useAudioCapture(callbacks);
  const isRecording = status === "recording";
  const barColor = isRecording ? colors.accent : colors.border;
  return (
    <MediaStage
      notice={hasFailed && <CaptureFailureBanner />}
      controls={
        <ShutterButton
          action={isRecording ? "stopRecording" : "startRecording"}
          isDisabled={status === "busy"}
          onPress={toggleRecording}
        />
      }
    >
      <View style={styles.content}>
        {isRecording ? (
          <StatusPill tone="danger" icon="circle" label={t("media.capture.recording")} />
        ) : (
          <StatusPill tone="neutral" icon="microphone" label={t("media.capture.readyToRecord")} />
        )}
        <View aria-hidden style={[styles.meter, { height: meterHeight }]}>
          {levels.map((level, index) => (
            <View
              key={index}
              style={[
                styles.bar,
                { height: Math.max(BAR_WIDTH, level * meterHeight), backgroundColor: barColor },
              ]}
            />
          ))}
        </View>
        <View accessible role="timer">
          <AppText variant="valueDisplay" align="center" style={styles.elapsed}>
            {formatClipDuration(elapsedMs)}
          </AppText>
          <AppText color="textSecondary" align="center">
            {t("media.capture.ofLimit", { limit: formatClipDuration(MAX_AUDIO_DURATION_MS) })}
          </AppText>
        </View>
      </View>
    </MediaStage>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: "center", justifyContent: "center", gap: spacing.xl },
  meter: { flexDirection: "row", alignItems: "center", gap: 3 },
  bar: { width: BAR_WIDTH, borderRadius: radii.pill },
  elapsed: { fontSize: 48, lineHeight: 60 },
});
