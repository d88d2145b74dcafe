import { useValue } from "@legendapp/state/react";

import { useSession } from "@/hooks/session/use-session";
import type { SyncStatus } from "@/state/sync-status";

export function useSyncStatus(): SyncStatus {
  return useValue(useSession().syncStatus$);
}
