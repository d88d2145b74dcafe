import { createHmac, timingSafeEqual } from "node:crypto";

import type { Config } from "../config.js";
import { ProblemError } from "../errors.js";
import type { UploadQuery } from "./schemas.js";
import type { AttachmentKey } from "./stored-attachments.js";

/** An upload has to start within this time; it may finish later. */
export const UPLOAD_URL_LIFETIME_MS = 15 * 60_000;

type SigningConfig = Pick<Config, "publicUrl" | "urlSigningSecret">;

function signUpload(
  config: SigningConfig,
  { id, facilityId }: AttachmentKey,
  expires: string,
): string {
  return createHmac("sha256", config.urlSigningSecret)
    .update(`media-upload:${facilityId}:${id}:${expires}`)
    .digest("base64url");
}

export function createUploadUrl(
  config: SigningConfig,
  key: AttachmentKey,
  nowMs = Date.now(),
): string {
  const expires = String(nowMs + UPLOAD_URL_LIFETIME_MS);
  const query = new URLSearchParams({
    facilityId: key.facilityId,
    expires,
    signature: signUpload(config, key, expires),
  });
  return `${config.publicUrl}/media/${key.id}/content?${query.toString()}`;
}

export function verifyUploadUrl(config: SigningConfig, id: string, query: UploadQuery): void {
  const expected = Buffer.from(
    signUpload(config, { id, facilityId: query.facilityId }, query.expires),
  );
  const actual = Buffer.from(query.signature);
  if (actual.length !== expected.length || !timingSafeEqual(actual, expected)) {
    throw new ProblemError(
      "upload_url_invalid",
      "signature does not match id, facilityId and expires.",
    );
  }
  if (Number(query.expires) <= Date.now()) {
    throw new ProblemError("upload_url_expired", "expires is in the past; repeat POST /media.");
  }
}
