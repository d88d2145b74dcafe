import { sha256 } from "@noble/hashes/sha2.js";
import { utf8ToBytes } from "@noble/hashes/utils.js";

import type { RandomSource } from "@/device/core-services";

const SECRET_BYTE_COUNT = 32;

function encodeBase64Url(bytes: Uint8Array): string {
  return btoa(String.fromCharCode(...bytes))
    .replace(/\+/g, "-")
    .replace(/\//g, "_")
    .replace(/=+$/, "");
}

/** Creates a value for use as a PKCE code verifier or an OAuth `state`. */
export function createUrlSafeSecret(random: RandomSource): string {
  return encodeBase64Url(random.createBytes(SECRET_BYTE_COUNT));
}

/** The S256 method of RFC 7636. */
export function createCodeChallenge(codeVerifier: string): string {
  return encodeBase64Url(sha256(utf8ToBytes(codeVerifier)));
}
