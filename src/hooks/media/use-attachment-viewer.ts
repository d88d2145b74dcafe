import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { Attachment } from "@/db/repositories/attachments";
import { useAttachments } from "@/hooks/media/use-attachments";
import type { ViewRequest } from "@/hooks/media/use-media-overlay";
import { useSession } from "@/hooks/session/use-session";
import { useAppServices } from "@/hooks/use-app-services";
import { useAuthorName } from "@/hooks/use-author-name";
import { useFormatters } from "@/hooks/use-formatters";

export interface AttachmentViewer {
  attachment: Attachment;
  index: number;
  attachmentCount: number;
  title: string;
  subtitle: string;
  canRemove: boolean;
  removalStatus: "idle" | "confirming" | "failed";
  showIndex(index: number): void;
  requestRemoval(): void;
  confirmRemoval(): void;
  cancelRemoval(): void;
}

/** Null while the attachments load, and once the shown one no longer exists. */
export function useAttachmentViewer(
  { scope, attachmentId }: ViewRequest,
  onClose: () => void,
): AttachmentViewer | null {
  const { t } = useTranslation();
  const { reportError } = useAppServices();
  const { media, userId } = useSession();
  const getAuthorName = useAuthorName();
  const { formatTimestamp } = useFormatters();
  const attachments = useAttachments(scope);
  const [shownId, setShownId] = useState(attachmentId);
  const [removalStatus, setRemovalStatus] = useState<AttachmentViewer["removalStatus"]>("idle");

  const index = attachments.findIndex(({ id }) => id === shownId);
  const attachment = attachments[index];
  if (!attachment) return null;

  const isOwn = attachment.userId === userId;
  const kind = t(`media.kinds.${attachment.kind}`);
  const total = attachments.length;
  return {
    attachment,
    index,
    attachmentCount: total,
    title: total > 1 ? t("media.viewer.position", { kind, position: index + 1, total }) : kind,
    subtitle: `${getAuthorName(attachment.userId)} · ${formatTimestamp(attachment.recordedAt)}`,
    canRemove: isOwn && attachment.uploadState !== "uploaded",
    removalStatus,
    showIndex: (newIndex) => setShownId(attachments[newIndex]?.id ?? shownId),
    requestRemoval: () => setRemovalStatus("confirming"),
    cancelRemoval: () => setRemovalStatus("idle"),
    confirmRemoval() {
      media.removeAttachment(attachment.id).then(onClose, (error: unknown) => {
        reportError(error);
        setRemovalStatus("failed");
      });
    },
  };
}
