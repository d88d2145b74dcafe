import { createHash } from "node:crypto";

function hashParts(parts: (string | number)[]): Buffer {
  return createHash("sha1").update(parts.join("\0")).digest();
}

/** A name-based uuid: equal `parts` give an equal id. */
export function createStableId(...parts: (string | number)[]): string {
  return hashParts(parts)
    .toString("hex")
    .replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, "$1-$2-5$3-8$4-$5");
}

/** A pseudorandom number in [0, 1) that depends only on `parts`. */
export function getStableRandom(...parts: (string | number)[]): number {
  return hashParts(parts).readUInt32BE() / 2 ** 32;
}
