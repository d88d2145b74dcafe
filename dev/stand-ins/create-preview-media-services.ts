import type { MediaServices, VideoRecording, VideoRecordingLimits } from "@/device/media-services";
import { pickLibraryItems } from "@/device/pick-library-items";
import type { LibraryItem } from "@/domain/media";

import { createPreviewMediaFileStore } from "./create-preview-media-file-store";

const VIDEO_MIME_TYPE = "video/webm";

/** expo-camera cannot record in a browser. */
function startVideoRecording({ maxDurationMs }: VideoRecordingLimits): VideoRecording {
  const recorderPromise = navigator.mediaDevices
    .getUserMedia({ video: true, audio: true })
    .then((stream) => new MediaRecorder(stream, { mimeType: VIDEO_MIME_TYPE }));

  async function recordVideo(): VideoRecording["result"] {
    const recorder = await recorderPromise;
    recorder.start();
    const timeout = setTimeout(() => recorder.stop(), maxDurationMs);
    const { data } = await new Promise<BlobEvent>(
      (resolve) => (recorder.ondataavailable = resolve),
    );
    clearTimeout(timeout);
    recorder.stream.getTracks().forEach((track) => track.stop());
    return { uri: URL.createObjectURL(data), mimeType: VIDEO_MIME_TYPE };
  }

  return {
    result: recordVideo(),
    stop: () => void recorderPromise.then((recorder) => recorder.stop()),
  };
}

/** In a browser, expo-image-picker reports durations in seconds. */
async function pickFromLibrary(): Promise<LibraryItem[]> {
  const items = await pickLibraryItems();
  return items.map((item) => ({ ...item, durationMs: item.durationMs && item.durationMs * 1000 }));
}

export function createPreviewMediaServices(): MediaServices {
  return {
    files: createPreviewMediaFileStore(),
    audioMimeType: "audio/webm",
    startVideoRecording: (_camera, limits) => startVideoRecording(limits),
    pickFromLibrary,
    async openSettings() {
      window.alert(
        "On a phone this opens the device settings. Here, use the browser's site settings.",
      );
    },
  };
}
