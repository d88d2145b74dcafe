import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { getUserWorkCounts, type UserWorkCounts } from "@/db/repositories/queue";
import { useDatabaseQuery } from "@/hooks/session/use-database-query";
import { useSession } from "@/hooks/session/use-session";
import { useAppServices } from "@/hooks/use-app-services";
import { useToast } from "@/hooks/use-toast";

/** A weak signal must not hold up a shift change. The sync goes on after this. */
const SYNC_WAIT_TIMEOUT_MS = 4_000;

export interface SwitchUser {
  /** `unsynced` needs the user's confirmation that the queue stays. */
  status: "loading" | "error" | "syncing" | "unsynced" | "synced";
  counts: UserWorkCounts | undefined;
  reloadCounts(): void;
  signOut(): void;
}

/** Starts a sync on mount. Returns true until it ends or times out. */
function useInitialSync(): boolean {
  const session = useSession();
  const [isWaiting, setIsWaiting] = useState(true);
  useEffect(() => {
    const stopWaiting = (): void => setIsWaiting(false);
    const timer = setTimeout(stopWaiting, SYNC_WAIT_TIMEOUT_MS);
    void session.syncNow().then(stopWaiting);
    return () => clearTimeout(timer);
  }, [session]);
  return isWaiting;
}

export function useSwitchUser(): SwitchUser {
  const { t } = useTranslation();
  const { auth, reportError } = useAppServices();
  const { userId } = useSession();
  const showToast = useToast();
  const isWaitingForSync = useInitialSync();
  const {
    data: counts,
    isError,
    refetch,
  } = useDatabaseQuery({
    key: ["user-work-counts", userId],
    topics: ["outbox", "attachments", "drafts"],
    query: (connection) => getUserWorkCounts(connection, userId),
  });

  function getStatus(): SwitchUser["status"] {
    if (isError) return "error";
    if (!counts) return "loading";
    if (counts.entryCount + counts.mediaCount === 0) return "synced";
    return isWaitingForSync ? "syncing" : "unsynced";
  }

  return {
    status: getStatus(),
    counts,
    reloadCounts: () => void refetch(),
    signOut() {
      auth.signOut().catch((error: unknown) => {
        reportError(error);
        showToast({ message: t("auth.errors.deviceFailure"), tone: "danger" });
      });
    },
  };
}
