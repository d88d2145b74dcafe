import type { Page } from "@playwright/test";

import type { LibraryFile } from "./media-steps";

/** Part of the location metadata of a photo from `addCameraMetadata`. */
export const GPS_DATUM = "WGS-84";

const AUDIO_SAMPLE_RATE = 8000;

/** Draws a fish in blue water. */
export async function drawPhoto(page: Page, width: number, height: number): Promise<LibraryFile> {
  const dataUrl = await page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement("canvas"), size);
      const context = canvas.getContext("2d")!;
      const water = context.createLinearGradient(0, 0, 0, size.height);
      water.addColorStop(0, "#2BA3A6");
      water.addColorStop(1, "#0B4F63");
      context.fillStyle = water;
      context.fillRect(0, 0, size.width, size.height);
      context.translate(size.width / 2, size.height / 2);
      context.scale(size.width / 200, size.width / 200);
      context.fillStyle = "#F2C94C";
      context.fill(new Path2D("M50 0Q10-48-35-6L-58-22Q-50 0-58 22L-35 6Q10 48 50 0Z"), "evenodd");
      context.fillStyle = "#10211F";
      context.fill(new Path2D("M30-5a3 3 0 1 0 0 .1Z"));
      return canvas.toDataURL("image/jpeg");
    },
    { width, height },
  );
  return {
    name: "fish.jpg",
    mimeType: "image/jpeg",
    buffer: Buffer.from(dataUrl.split(",")[1]!, "base64"),
  };
}

/** Inserts the EXIF data of a phone that was held upright: a quarter turn, and a GPS directory. */
export function addCameraMetadata(photo: LibraryFile): LibraryFile {
  const fields = [
    "457869660000", // "Exif"
    "4d4d002a00000008", // big-endian TIFF header
    "0002", // main directory, two entries
    "011200030000000100060000", // Orientation: rotate 90° clockwise
    "882500040000000100000026", // offset of the GPS directory
    "00000000",
    "0001", // GPS directory, one entry
    "001200020000000700000038", // GPSMapDatum, stored at the end
    "00000000",
  ];
  const exif = Buffer.concat([Buffer.from(fields.join(""), "hex"), Buffer.from(`${GPS_DATUM}\0`)]);
  const segmentHeader = Buffer.from([0xff, 0xe1, 0, exif.length + 2]);
  return {
    ...photo,
    buffer: Buffer.concat([
      photo.buffer.subarray(0, 2),
      segmentHeader,
      exif,
      photo.buffer.subarray(2),
    ]),
  };
}

/** The picker reads only a video's duration, and a silent WAV stream gives it one without an encoder. */
export function createVideoStub(durationSeconds: number): LibraryFile {
  const sampleCount = durationSeconds * AUDIO_SAMPLE_RATE;
  const buffer = Buffer.alloc(44 + sampleCount, 0x80);
  buffer.write("RIFF....WAVEfmt ");
  buffer.writeUInt32LE(buffer.length - 8, 4);
  // 8-bit mono PCM at AUDIO_SAMPLE_RATE.
  buffer.write("1000000001000100401f0000401f000001000800", 16, "hex");
  buffer.write("data", 36);
  buffer.writeUInt32LE(sampleCount, 40);
  return { name: "feeding.mp4", mimeType: "video/mp4", buffer };
}
