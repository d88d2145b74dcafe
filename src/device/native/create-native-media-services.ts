import type { CameraView } from "expo-camera";
import { File } from "expo-file-system";
import { openSettings } from "expo-linking";

import type { MediaServices, VideoRecording, VideoRecordingLimits } from "@/device/media-services";
import { createNativeMediaFileStore } from "@/device/native/create-native-media-file-store";
import { pickLibraryItems } from "@/device/pick-library-items";
import type { LibraryItem } from "@/domain/media";

async function recordVideo(
  camera: CameraView,
  limits: VideoRecordingLimits,
): VideoRecording["result"] {
  const video = await camera.recordAsync({
    maxDuration: limits.maxDurationMs / 1000,
    maxFileSize: limits.maxBytes,
    // H.264 plays on every colleague's device, and iOS ignores `videoBitrate` without a codec.
    codec: "avc1",
  });
  if (!video) throw new Error("recordAsync resolved without a file");
  return { uri: video.uri, mimeType: video.uri.endsWith(".mov") ? "video/quicktime" : "video/mp4" };
}

/** On Android the picker reports no size for the videos of some providers. */
async function pickFromLibrary(): Promise<LibraryItem[]> {
  const items = await pickLibraryItems();
  return items.map((item) => ({ ...item, bytes: new File(item.uri).size }));
}

export function createNativeMediaServices(): MediaServices {
  return {
    files: createNativeMediaFileStore(),
    audioMimeType: "audio/mp4",
    startVideoRecording: (camera, limits) => ({
      result: recordVideo(camera, limits),
      stop: () => camera.stopRecording(),
    }),
    pickFromLibrary,
    openSettings,
  };
}
