import type { Attachment } from "@/db/repositories/attachments";
import type { FileDigest } from "@/device/media-file-store";
import type { MediaContext } from "@/sync/media/media-context";
import { runTransfer } from "@/sync/media/run-transfer";

/** Writes the server's copy to `path`, and rejects unless it is the file that was recorded. */
export async function downloadAttachment(
  { api, device, tokenSource }: MediaContext,
  { id, sha256 }: Attachment,
  path: string,
  signal: AbortSignal,
): Promise<void> {
  async function downloadFile(): Promise<FileDigest> {
    return runTransfer((options) => device.media.files.download(path, options), {
      url: `${device.buildSettings.apiUrl}/media/${id}`,
      headers: { Authorization: `Bearer ${await tokenSource.getAccessToken()}` },
      signal,
      onProgress: () => {},
    });
  }

  const digest = await downloadFile().catch(async () => {
    // A file download exposes no status. This one-byte request refreshes an expired token, or
    // rejects with the real cause.
    await api.request((client) =>
      client.GET("/media/{id}", {
        params: { path: { id } },
        headers: { Range: "bytes=0-0" },
        parseAs: "arrayBuffer",
      }),
    );
    return downloadFile();
  });
  if (digest.sha256 !== sha256) {
    throw new Error(
      `Download of attachment ${id} has SHA-256 ${digest.sha256}, expected ${sha256}`,
    );
  }
}
