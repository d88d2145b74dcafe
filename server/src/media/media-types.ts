export const MEDIA_KINDS = ["photo", "video", "audio"] as const;
type MediaKind = (typeof MEDIA_KINDS)[number];

/** The number of leading bytes that `matchesFileSignature` needs. */
export const FILE_SIGNATURE_BYTES = 8;

// The patterns match the leading bytes of a file, as hexadecimal text.
const JPEG_SIGNATURE = /^ffd8ff/;
const WEBM_SIGNATURE = /^1a45dfa3/;
// A box length, then `ftyp`. Older QuickTime files start with `moov`, `mdat`, `wide` or `free`.
const MP4_SIGNATURE = /^.{8}(66747970|6d6f6f76|6d646174|77696465|66726565)/;

/** No type that a browser can run as a page or script belongs here, so SVG is absent. */
const MEDIA_TYPES = new Map<string, { kind: MediaKind; signature: RegExp }>([
  ["image/jpeg", { kind: "photo", signature: JPEG_SIGNATURE }],
  ["video/mp4", { kind: "video", signature: MP4_SIGNATURE }],
  ["video/quicktime", { kind: "video", signature: MP4_SIGNATURE }],
  ["video/webm", { kind: "video", signature: WEBM_SIGNATURE }],
  ["audio/mp4", { kind: "audio", signature: MP4_SIGNATURE }],
  ["audio/webm", { kind: "audio", signature: WEBM_SIGNATURE }],
]);

export function listMimeTypes(mediaKind: MediaKind): string[] {
  return [...MEDIA_TYPES]
    .filter(([, { kind }]) => kind === mediaKind)
    .map(([mimeType]) => mimeType);
}

export function matchesFileSignature(mimeType: string, leadingBytes: Buffer): boolean {
  return MEDIA_TYPES.get(mimeType)?.signature.test(leadingBytes.toString("hex")) ?? false;
}
