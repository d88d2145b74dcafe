import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from "expo-audio";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { PlaybackFailureMessage } from "@/components/media/media-failures";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { IconBadge } from "@/components/ui/icon-badge";
import { IconButton } from "@/components/ui/icon-button";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Touchable } from "@/components/ui/touchable";
import { radii, spacing } from "@/constants/layout";
import { formatClipDuration } from "@/domain/media";
import { useIsShortWindow } from "@/hooks/media/use-is-short-window";
import { useAppServices } from "@/hooks/use-app-services";
import { useColorTokens } from "@/hooks/use-color-tokens";

const SKIP_MS = 10_000;
const PLAYER_OPTIONS = { updateInterval: 200 };
/** The last reported position can fall short of the end by one update. */
const END_TOLERANCE_MS = 300;

interface AudioPlayerProps {
  uri: string;
  /** Used until the player knows the file's own duration. */
  recordedDurationMs: number;
}

export function AudioPlayer({ uri, recordedDurationMs }: AudioPlayerProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColorTokens();
  const isShort = useIsShortWindow();
  const { reportError } = useAppServices();
  const player = useAudioPlayer(uri, PLAYER_OPTIONS);
  const { playing, currentTime, duration, error } = useAudioPlayerStatus(player);
  const durationMs =
    duration > 0 && Number.isFinite(duration) ? duration * 1000 : recordedDurationMs;
  const positionMs = Math.min(currentTime * 1000, durationMs);

  function seekBy(offsetMs: number): void {
    player
      .seekTo(Math.min(Math.max(positionMs + offsetMs, 0), durationMs) / 1000)
      .catch(reportError);
  }

  async function startPlayback(): Promise<void> {
    await setAudioModeAsync({ playsInSilentMode: true });
    if (positionMs >= durationMs - END_TOLERANCE_MS) await player.seekTo(0);
    player.play();
  }

  if (error) return <PlaybackFailureMessage />;
  return (
    <View style={styles.content}>
      {!isShort && <IconBadge tone="accent" icon="waveform" size={112} />}
      <View style={styles.timeline}>
        <ProgressBar
          progress={positionMs / Math.max(durationMs, 1)}
          label={t("media.player.position")}
        />
        <View style={styles.times}>
          <AppText variant="value">{formatClipDuration(positionMs)}</AppText>
          <AppText variant="value" color="textSecondary">
            {formatClipDuration(durationMs)}
          </AppText>
        </View>
      </View>
      <View style={styles.controls}>
        <IconButton
          icon="rewind-10"
          iconSize={28}
          label={t("media.player.rewind")}
          onPress={() => seekBy(-SKIP_MS)}
        />
        <Touchable
          aria-label={t(playing ? "media.player.pause" : "media.player.play")}
          onPress={() => (playing ? player.pause() : void startPlayback().catch(reportError))}
          style={[styles.playButton, { backgroundColor: colors.accent }]}
        >
          <Icon name={playing ? "pause" : "play"} size={38} color="onAccent" />
        </Touchable>
        <IconButton
          icon="fast-forward-10"
          iconSize={28}
          label={t("media.player.forward")}
          onPress={() => seekBy(SKIP_MS)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xl,
    padding: spacing.xl,
  },
  timeline: { gap: spacing.sm, width: "100%", maxWidth: 400 },
  times: { flexDirection: "row", justifyContent: "space-between" },
  controls: { flexDirection: "row", alignItems: "center", gap: spacing.xl },
  playButton: {
    alignItems: "center",
    justifyContent: "center",
    width: 72,
    height: 72,
    borderRadius: radii.pill,
  },
});
