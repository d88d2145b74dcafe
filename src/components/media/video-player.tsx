import { useEvent } from "expo";
import { useVideoPlayer, VideoView } from "expo-video";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { PlaybackFailureMessage } from "@/components/media/media-failures";

export function VideoPlayer({ uri }: { uri: string }): ReactElement {
  const { t } = useTranslation();
  const player = useVideoPlayer(uri);
  const { status } = useEvent(player, "statusChange", { status: player.status });
  if (status === "error") return <PlaybackFailureMessage />;
  return (
    <VideoView
      player={player}
      nativeControls
      contentFit="contain"
      aria-label={t("media.kinds.video")}
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({ video: { width: "100%", height: "100%" } });
