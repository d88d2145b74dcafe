import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import type { MediaFileStore } from "@/device/media-file-store";
import { type CapturedMedia, MAX_PHOTO_SIDE_PIXELS } from "@/domain/media";

const JPEG_QUALITY = 0.8;

/**
 * Replaces the temporary file at `sourceUri` with a JPEG within the size limit.
 *
 * Decoding applies the EXIF orientation and never enlarges. Encoding writes pixels only, so the
 * location and all other metadata are dropped, which is why small photos go through it too.
 */
export async function reducePhoto(
  files: MediaFileStore,
  sourceUri: string,
): Promise<CapturedMedia> {
  const context = ImageManipulator.manipulate(sourceUri, {
    maxWidth: MAX_PHOTO_SIDE_PIXELS,
    maxHeight: MAX_PHOTO_SIDE_PIXELS,
  });
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();
  await files.deleteTemporaryFile(sourceUri);
  return { kind: "photo", uri, mimeType: "image/jpeg", durationMs: null };
}
