import type { EntryKind } from "@/domain/entries";

export type MediaKind = "photo" | "video" | "audio";

const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_PHOTO_SIDE_PIXELS = 2048;
export const MAX_VIDEO_BYTES = 100 * BYTES_PER_MEGABYTE;
export const MAX_VIDEO_DURATION_MS = 60_000;
export const MAX_AUDIO_DURATION_MS = 300_000;

/** The types that the server accepts. Players on iOS choose their decoder by file extension. */
const FILE_EXTENSIONS: Record<string, string | undefined> = {
  "image/jpeg": "jpg",
  "video/mp4": "mp4",
  "video/quicktime": "mov",
  "video/webm": "webm",
  "audio/mp4": "m4a",
  "audio/webm": "weba",
};

/** A file from the camera, the recorder or the library, in a directory that the system may empty. */
export interface CapturedMedia {
  kind: MediaKind;
  uri: string;
  mimeType: string;
  durationMs: number | null;
}

export interface AttachmentTarget {
  parentType: EntryKind;
  /** The uuid of a saved entry, or the uuid under which a draft will save it. */
  parentId: string;
  /** Set only while the entry is part of a draft. */
  draftKey?: string;
}

export interface AttachmentScope extends Omit<AttachmentTarget, "parentType"> {
  /** Saved entries whose attachments are listed too, such as the rest of a correction chain. */
  relatedIds?: string[];
}

export interface LibraryItem extends CapturedMedia {
  bytes: number;
}

export type VideoRefusal =
  | { reason: "tooLong"; durationMs: number }
  | { reason: "tooLarge"; bytes: number }
  | { reason: "unsupported" };

export function getFileExtension(mimeType: string): string {
  return FILE_EXTENSIONS[mimeType] ?? "bin";
}

/** The duration is compared in whole seconds, as the system's library displays it. */
export function findVideoRefusal({
  mimeType,
  durationMs,
  bytes,
}: LibraryItem): VideoRefusal | null {
  if (FILE_EXTENSIONS[mimeType] === undefined || !durationMs || bytes === 0) {
    return { reason: "unsupported" };
  }
  if (Math.round(durationMs / 1000) * 1000 > MAX_VIDEO_DURATION_MS) {
    return { reason: "tooLong", durationMs };
  }
  return bytes > MAX_VIDEO_BYTES ? { reason: "tooLarge", bytes } : null;
}

/** Formats a duration as `m:ss`. */
export function formatClipDuration(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.round(durationMs / 1000));
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, "0")}`;
}

/** Rounds up, so that a file over a limit never displays as equal to that limit. */
export function formatByteCount(bytes: number): string {
  const kilobytes = Math.ceil(bytes / 1024);
  return kilobytes < 1024 ? `${kilobytes} KB` : `${Math.ceil(bytes / BYTES_PER_MEGABYTE)} MB`;
}

/** Only `unreachable` is retried automatically. */
export type UploadError = "unreachable" | "fileMissing" | "fileDamaged" | "forbidden" | "rejected";
