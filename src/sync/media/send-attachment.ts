import { ApiError, type ApiErrorCode, createResponseError } from "@/api/api-error";
import type { Attachment } from "@/db/repositories/attachments";
import type { UploadOutcome } from "@/db/repositories/uploads";
import type { TransferOptions } from "@/device/media-file-store";
import type { UploadError } from "@/domain/media";
import { getRetryDelayMs } from "@/sync/backoff";
import type { MediaContext } from "@/sync/media/media-context";
import { runTransfer } from "@/sync/media/run-transfer";

type TransferControls = Pick<TransferOptions, "signal" | "onProgress">;

const ERRORS_BY_REJECTION: Partial<Record<ApiErrorCode, UploadError>> = {
  // The next attempt gets a new URL, sends the whole body, or follows a restored parent entry.
  upload_url_expired: "unreachable",
  upload_url_invalid: "unreachable",
  upload_incomplete: "unreachable",
  unknown_reference: "unreachable",
  checksum_mismatch: "fileDamaged",
  forbidden: "forbidden",
};

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

async function registerAndUpload(
  { api, device }: MediaContext,
  attachment: Attachment,
  controls: TransferControls,
): Promise<UploadOutcome> {
  const {
    id,
    userId,
    parentType,
    parentId,
    kind,
    mimeType,
    bytes,
    sha256,
    durationMs,
    recordedAt,
    localPath,
  } = attachment;
  const target = await api.request((client) =>
    client.POST("/media", {
      body: {
        id,
        userId,
        parentType,
        parentId,
        mediaKind: kind,
        mimeType,
        bytes,
        sha256,
        durationMs,
        recordedAt,
      },
    }),
  );
  if (target?.id !== id) throw new ApiError("unexpectedResponse");

  if (target.status !== "uploaded") {
    const { files } = device.media;
    if (localPath === null || (await files.getUri(localPath)) === null) {
      return { uploadState: "failed", lastError: "fileMissing", nextAttemptAt: null };
    }
    const { status, body, headers } = await runTransfer(
      (options) => files.upload(localPath, options),
      {
        url: target.uploadUrl,
        headers: { "Content-Type": mimeType },
        ...controls,
      },
    );
    // A captive portal answers 200, so only the API's own status confirms the upload.
    if (status !== 204) throw createResponseError(status, parseJson(body), new Headers(headers));
  }
  return {
    uploadState: "uploaded",
    remoteKey: target.remoteKey,
    lastError: null,
    nextAttemptAt: null,
  };
}

/** Makes one attempt, and resolves with the state that the attachment takes as a result. */
export async function sendAttachment(
  context: MediaContext,
  attachment: Attachment,
  controls: TransferControls,
): Promise<UploadOutcome> {
  try {
    return await registerAndUpload(context, attachment, controls);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    const attemptCount = attachment.attemptCount + 1;
    const lastError = error.isRejection
      ? (ERRORS_BY_REJECTION[error.code] ?? "rejected")
      : "unreachable";
    const retryAt = context.clock.now() + getRetryDelayMs(attemptCount, error.retryAfterMs);
    return {
      uploadState: "failed",
      attemptCount,
      lastError,
      nextAttemptAt: lastError === "unreachable" ? retryAt : null,
    };
  }
}
