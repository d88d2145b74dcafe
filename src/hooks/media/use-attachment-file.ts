import { useValue } from "@legendapp/state/react";
import { useQuery } from "@tanstack/react-query";

import type { Attachment } from "@/db/repositories/attachments";
import { useSession } from "@/hooks/session/use-session";

export type AttachmentFile =
  | { status: "ready"; uri: string }
  | { status: "failed"; retry(): void }
  | { status: "loading" | "offline" | "missing" };

/** Finds the attachment's file on the device, and downloads it if only the server has it. */
export function useAttachmentFile(attachment: Attachment): AttachmentFile {
  const { media, syncStatus$ } = useSession();
  const isOnline = useValue(() => syncStatus$.get().isOnline);
  const { id, localPath, uploadState } = attachment;

  const localFile = useQuery({
    queryKey: ["attachmentFile", id, localPath],
    queryFn: () => media.getFileUri(attachment),
  });
  const needsDownload = localFile.data === null && uploadState === "uploaded";
  const download = useQuery({
    queryKey: ["attachmentDownload", id, localPath],
    async queryFn() {
      await media.downloadFile(attachment);
      // A first download changes `localPath`, and with it both keys. One that replaces a lost file does not.
      await localFile.refetch();
      return null;
    },
    enabled: needsDownload && isOnline,
  });

  if (localFile.data) return { status: "ready", uri: localFile.data };
  if (localFile.isPending || download.isFetching) return { status: "loading" };
  if (!needsDownload) return { status: "missing" };
  if (!isOnline) return { status: "offline" };
  return download.isError
    ? { status: "failed", retry: () => void download.refetch() }
    : { status: "loading" };
}
