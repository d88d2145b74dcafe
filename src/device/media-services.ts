import type { CameraView } from "expo-camera";

import type { MediaFileStore } from "@/device/media-file-store";
import type { LibraryItem } from "@/domain/media";

export interface VideoRecordingLimits {
  maxDurationMs: number;
  maxBytes: number;
}

export interface VideoRecording {
  /** Resolves after `stop()`, or when the recording stops itself at a limit. */
  result: Promise<{ uri: string; mimeType: string }>;
  stop(): void;
}

export interface MediaServices {
  files: MediaFileStore;
  /** The type of the files that expo-audio records on this platform. */
  audioMimeType: string;
  startVideoRecording(camera: CameraView, limits: VideoRecordingLimits): VideoRecording;
  /** Resolves with no items if the user cancels. The system's picker needs no permission. */
  pickFromLibrary(): Promise<LibraryItem[]>;
  /** Opens this app's page in the device settings. */
  openSettings(): Promise<void>;
}
