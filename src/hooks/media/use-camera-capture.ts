import type { CameraType, CameraView } from "expo-camera";
import { type RefObject, useEffect, useState } from "react";

import type { VideoRecording } from "@/device/media-services";
import { type CapturedMedia, MAX_VIDEO_BYTES, MAX_VIDEO_DURATION_MS } from "@/domain/media";
import { reducePhoto } from "@/hooks/media/reduce-photo";
import type { CaptureCallbacks } from "@/hooks/media/use-capture-flow";
import { useAppServices } from "@/hooks/use-app-services";

export type CameraKind = "photo" | "video";

const COUNTDOWN_INTERVAL_MS = 250;
/** Before its first frame, iOS ignores a stop and Android fails, as after a double tap. */
const MIN_RECORDING_MS = 1000;

// The camera stops just after it crosses `maxBytes`, and then appends the file's index.
const RECORDING_LIMITS = {
  maxDurationMs: MAX_VIDEO_DURATION_MS,
  maxBytes: Math.floor(MAX_VIDEO_BYTES * 0.95),
};

export interface CameraCapture {
  status: "starting" | "unavailable" | "ready" | "capturing" | "recording";
  hasFailed: boolean;
  facing: CameraType;
  isTorchOn: boolean;
  remainingMs: number;
  handleReady(): void;
  handleMountError(): void;
  restart(): void;
  toggleFacing(): void;
  toggleTorch(): void;
  pressShutter(): void;
}

export function useCameraCapture(
  cameraRef: RefObject<CameraView | null>,
  kind: CameraKind,
  { onCapture, onRecordingChange }: CaptureCallbacks,
): CameraCapture {
  const { device, reportError } = useAppServices();
  const [status, setStatus] = useState<CameraCapture["status"]>("starting");
  const [hasFailed, setHasFailed] = useState(false);
  const [facing, setFacing] = useState<CameraType>("back");
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [recording, setRecording] = useState<VideoRecording & { startedAt: number }>();
  const [elapsedMs, setElapsedMs] = useState(0);

  // The clean-up ends the recording, whether the user stops it or closes the camera.
  useEffect(() => {
    if (!recording) return;
    const interval = setInterval(
      () => setElapsedMs(device.clock.now() - recording.startedAt),
      COUNTDOWN_INTERVAL_MS,
    );
    return () => {
      clearInterval(interval);
      setElapsedMs(0);
      recording.stop();
    };
  }, [device, recording]);

  async function takePhoto(camera: CameraView): Promise<CapturedMedia> {
    setStatus("capturing");
    const picture = await camera.takePictureAsync({ imageType: "jpg" });
    return reducePhoto(device.media.files, picture.uri);
  }

  async function recordVideo(camera: CameraView): Promise<CapturedMedia> {
    const startedAt = device.clock.now();
    const videoRecording = device.media.startVideoRecording(camera, RECORDING_LIMITS);
    setRecording({ ...videoRecording, startedAt });
    setStatus("recording");
    onRecordingChange(true);
    const video = await videoRecording.result;
    const durationMs = Math.min(Math.max(device.clock.now() - startedAt, 0), MAX_VIDEO_DURATION_MS);
    return { kind: "video", ...video, durationMs };
  }

  function pressShutter(): void {
    if (recording) {
      if (Math.abs(device.clock.now() - recording.startedAt) < MIN_RECORDING_MS) return;
      setStatus("capturing");
      setRecording(undefined);
      return;
    }
    if (!cameraRef.current) return;
    setHasFailed(false);
    const capture =
      kind === "photo" ? takePhoto(cameraRef.current) : recordVideo(cameraRef.current);
    capture.then(onCapture, (error: unknown) => {
      reportError(error);
      setRecording(undefined);
      setStatus("ready");
      setHasFailed(true);
      onRecordingChange(false);
    });
  }

  return {
    status,
    hasFailed,
    facing,
    isTorchOn,
    remainingMs: MAX_VIDEO_DURATION_MS - elapsedMs,
    handleReady: () => setStatus((current) => (current === "starting" ? "ready" : current)),
    handleMountError: () => setStatus("unavailable"),
    restart: () => setStatus("starting"),
    toggleFacing: () => setFacing(facing === "back" ? "front" : "back"),
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    pressShutter,
  };
}
