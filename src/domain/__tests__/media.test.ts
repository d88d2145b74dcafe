import {
  findVideoRefusal,
  formatClipDuration,
  formatByteCount,
  MAX_VIDEO_BYTES,
} from "@/domain/media";

const video = {
  kind: "video",
  uri: "file:///cache/clip.mp4",
  mimeType: "video/mp4",
  durationMs: 20_000,
  bytes: 5_000_000,
} as const;

describe("findVideoRefusal", () => {
  it("accepts a video at both limits", () => {
    expect(findVideoRefusal({ ...video, durationMs: 60_000, bytes: MAX_VIDEO_BYTES })).toBeNull();
  });

  it("accepts a video that the library displays as 1:00", () => {
    expect(findVideoRefusal({ ...video, durationMs: 60_400 })).toBeNull();
  });

  it("refuses a long video with its duration", () => {
    expect(findVideoRefusal({ ...video, durationMs: 60_500 })).toEqual({
      reason: "tooLong",
      durationMs: 60_500,
    });
  });

  it("refuses a large video with its size", () => {
    const bytes = MAX_VIDEO_BYTES + 1;
    expect(findVideoRefusal({ ...video, bytes })).toEqual({ reason: "tooLarge", bytes });
  });

  it.each([{ mimeType: "video/x-msvideo" }, { durationMs: null }, { durationMs: 0 }, { bytes: 0 }])(
    "refuses a video with %j as unsupported",
    (overrides) => {
      expect(findVideoRefusal({ ...video, ...overrides })).toEqual({ reason: "unsupported" });
    },
  );
});

it.each([
  [0, "0:00"],
  [59_600, "1:00"],
  [84_000, "1:24"],
  [300_000, "5:00"],
])("formats %d ms as %s", (durationMs, expected) => {
  expect(formatClipDuration(durationMs)).toBe(expected);
});

it.each([
  [1, "1 KB"],
  [420 * 1024, "420 KB"],
  [MAX_VIDEO_BYTES, "100 MB"],
  [MAX_VIDEO_BYTES + 1, "101 MB"],
])("formats %d bytes as %s", (bytes, expected) => {
  expect(formatByteCount(bytes)).toBe(expected);
});
