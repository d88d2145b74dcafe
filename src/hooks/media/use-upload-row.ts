import { useTranslation } from "react-i18next";

import type { ColorName } from "@/constants/color-tokens";
import type { QueuedUpload } from "@/db/repositories/uploads";
import { formatByteCount } from "@/domain/media";
import { useMediaOverlay } from "@/hooks/media/use-media-overlay";
import { type UploadStatus, useUploadStatus } from "@/hooks/media/use-upload-status";
import { useSession } from "@/hooks/session/use-session";
import { useAppServices } from "@/hooks/use-app-services";
import { useFormatters } from "@/hooks/use-formatters";

export interface UploadRowModel {
  title: string;
  /** Names the attachment for screen readers. */
  label: string;
  subtitle: string;
  subtitleColor: ColorName;
  status: UploadStatus;
  percent: number;
  openViewer(): void;
  retry(): void;
}

export function useUploadRow(
  { attachment, isParentSynced }: QueuedUpload,
  subject: string | null,
): UploadRowModel {
  const { t } = useTranslation();
  const { reportError } = useAppServices();
  const { media } = useSession();
  const { formatTime } = useFormatters();
  const overlay$ = useMediaOverlay();
  const { status, percent } = useUploadStatus(attachment);
  const { id, parentId, kind, bytes, lastError, nextAttemptAt } = attachment;

  function describeStatus(): string {
    if (status === "uploading") return t("media.uploads.progress", { percent });
    if (lastError === null)
      return t(isParentSynced ? "media.state.pending" : "media.uploads.waitingForEntry");
    const reason = t(`media.uploads.errors.${lastError}`);
    return nextAttemptAt === null
      ? reason
      : t("media.uploads.nextRetry", { reason, time: formatTime(nextAttemptAt) });
  }

  const kindName = t(`media.kinds.${kind}`);
  const failureColor = nextAttemptAt === null ? "danger" : "warning";
  return {
    title: subject ?? kindName,
    label: [kindName, subject].filter(Boolean).join(", "),
    subtitle: `${kindName} · ${formatByteCount(bytes)}\n${describeStatus()}`,
    subtitleColor: status === "failed" ? failureColor : "textSecondary",
    status,
    percent,
    openViewer: () => overlay$.viewer.set({ scope: { parentId }, attachmentId: id }),
    retry: () => void media.retryUpload(id).catch(reportError),
  };
}
