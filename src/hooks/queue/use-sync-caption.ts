import { useTranslation } from "react-i18next";

import { useSyncStatus } from "@/hooks/session/use-sync-status";
import { useFormatters } from "@/hooks/use-formatters";

/** "Last synced 9:12" */
export function useSyncCaption(): string {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const { lastSyncedAt } = useSyncStatus();
  return lastSyncedAt === null
    ? t("queue.neverSynced")
    : t("queue.lastSynced", { time: formatTimestamp(lastSyncedAt) });
}
