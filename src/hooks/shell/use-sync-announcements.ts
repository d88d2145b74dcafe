import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useSession } from "@/hooks/session/use-session";
import { announceMessage } from "@/utils/announce-message";

/** Tells a screen reader, on any screen, when the queue has emptied or has a new rejected entry. */
export function useSyncAnnouncements(): void {
  const { t } = useTranslation();
  const { syncStatus$ } = useSession();

  useEffect(
    () =>
      syncStatus$.onChange(({ value: status, getPrevious }) => {
        const previousStatus = getPrevious();
        if (status.rejectedCount > previousStatus.rejectedCount) {
          announceMessage(t("system.syncResult.rejected", { count: status.rejectedCount }));
        } else if (status.pendingCount === 0 && previousStatus.pendingCount > 0) {
          announceMessage(t("system.syncResult.allSynced"));
        }
      }),
    [syncStatus$, t],
  );
}
