import {
  RecordingPresets,
  type RecordingStatus,
  setAudioModeAsync,
  useAudioRecorder,
} from "expo-audio";
import { useEffect, useEffectEvent, useState } from "react";

import { MAX_AUDIO_DURATION_MS } from "@/domain/media";
import type { CaptureCallbacks } from "@/hooks/media/use-capture-flow";
import { useAppServices } from "@/hooks/use-app-services";

const RECORDING_OPTIONS = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 96_000,
  isMeteringEnabled: true,
};
const SAMPLE_INTERVAL_MS = 100;
const LEVEL_COUNT = 36;
const SILENCE_DECIBELS = -60;

export interface AudioCapture {
  status: "ready" | "busy" | "recording";
  hasFailed: boolean;
  elapsedMs: number;
  /** The most recent input levels, oldest first, each from 0 to 1. */
  levels: number[];
  toggleRecording(): void;
}

function convertToLevel(decibels = SILENCE_DECIBELS): number {
  return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS));
}

export function useAudioCapture({ onCapture, onRecordingChange }: CaptureCallbacks): AudioCapture {
  const { device, reportError } = useAppServices();
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const [status, setStatus] = useState<AudioCapture["status"]>("ready");
  const [hasFailed, setHasFailed] = useState(false);
  const [elapsedMs, setElapsedMs] = useState(0);
  const [levels, setLevels] = useState<number[]>(() => Array<number>(LEVEL_COUNT).fill(0));

  function handleError(error: unknown): void {
    reportError(error);
    setHasFailed(true);
    setElapsedMs(0);
    setStatus("ready");
    onRecordingChange(false);
  }

  // The recorder reports the end in the same way after `stop()` and at the duration limit.
  const handleStatusUpdate = useEffectEvent(({ isFinished, url, error }: RecordingStatus) => {
    if (!isFinished) return;
    if (!url) return handleError(new Error(`Audio recording ended without a file: ${error}`));
    const durationMs = Math.min(Math.round(elapsedMs), MAX_AUDIO_DURATION_MS);
    onCapture({ kind: "audio", uri: url, mimeType: device.media.audioMimeType, durationMs });
  });

  useEffect(() => {
    const subscription = recorder.addListener("recordingStatusUpdate", (update) =>
      handleStatusUpdate(update),
    );
    return () => {
      subscription.remove();
      // While recording is allowed, iOS plays through the earpiece.
      setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true }).catch(reportError);
    };
  }, [recorder, reportError]);

  useEffect(() => {
    if (status !== "recording") return;
    const interval = setInterval(() => {
      const { durationMillis, metering } = recorder.getStatus();
      // A recorder that has stopped itself reports a duration of 0.
      setElapsedMs((previousMs) => Math.max(previousMs, durationMillis));
      setLevels((previousLevels) => [...previousLevels.slice(1), convertToLevel(metering)]);
    }, SAMPLE_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [recorder, status]);

  async function startRecording(): Promise<void> {
    await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
    await recorder.prepareToRecordAsync();
    recorder.record({ forDuration: MAX_AUDIO_DURATION_MS / 1000 });
    setStatus("recording");
    onRecordingChange(true);
  }

  function toggleRecording(): void {
    setHasFailed(false);
    setStatus("busy");
    (status === "recording" ? recorder.stop() : startRecording()).catch(handleError);
  }

  return { status, hasFailed, elapsedMs, levels, toggleRecording };
}
