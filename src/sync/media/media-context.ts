import type { TokenSource } from "@/api/token-source";
import type { CoreServices } from "@/device/core-services";
import type { MediaFileStore } from "@/device/media-file-store";
import type { SyncContext } from "@/sync/sync-context";

export interface MediaContext extends SyncContext {
  device: Pick<CoreServices, "buildSettings" | "random"> & { media: { files: MediaFileStore } };
  facilityId: string;
  tokenSource: TokenSource;
  /** Asks for a sync pass, which starts the uploads if it reaches the server. */
  requestPass(): void;
  reportError(error: unknown): void;
}
