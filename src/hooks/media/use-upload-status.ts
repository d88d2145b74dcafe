import { useValue } from "@legendapp/state/react";

import type { Attachment } from "@/db/repositories/attachments";
import { useSession } from "@/hooks/session/use-session";

export type UploadStatus = Attachment["uploadState"] | "uploading";

export function useUploadStatus({ id, uploadState }: Attachment): {
  status: UploadStatus;
  percent: number;
} {
  const { activeUpload$ } = useSession().media;
  const percent = useValue(() => {
    const activeUpload = activeUpload$.get();
    return activeUpload?.attachmentId === id ? activeUpload.percent : null;
  });
  return { status: percent === null ? uploadState : "uploading", percent: percent ?? 0 };
}
