import type { ReactElement } from "react";

import { AudioPlayer } from "@/components/media/audio-player";
import { VideoPlayer } from "@/components/media/video-player";
import { ZoomablePhoto } from "@/components/media/zoomable-photo";
import type { CapturedMedia } from "@/domain/media";

export function MediaContent({
  kind,
  uri,
  durationMs,
}: Pick<CapturedMedia, "kind" | "uri" | "durationMs">): ReactElement {
  switch (kind) {
    case "photo":
      return <ZoomablePhoto uri={uri} />;
    case "video":
      return <VideoPlayer uri={uri} />;
    case "audio":
      return <AudioPlayer uri={uri} recordedDurationMs={durationMs ?? 0} />;
  }
}
