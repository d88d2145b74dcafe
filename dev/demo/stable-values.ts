import { createHash } from "node:crypto";

import { v5 as createNameBasedUuid } from "uuid";

const DEMO_NAMESPACE = "6f1d3c52-8b0e-4a77-9c41-2d5e7a90b3f8";
const PART_SEPARATOR = "\0";

/** A name-based uuid: equal `parts` give an equal id. */
export function createStableId(...parts: (string | number)[]): string {
  return createNameBasedUuid(parts.join(PART_SEPARATOR), DEMO_NAMESPACE);
}

/** A pseudorandom number in [0, 1) that depends only on `parts`. */
export function getStableRandom(...parts: (string | number)[]): number {
  return createHash("sha1").update(parts.join(PART_SEPARATOR)).digest().readUInt32BE() / 2 ** 32;
}
