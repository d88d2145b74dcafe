import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { NoticeBanner } from "@/components/ui/notice-banner";
import { useSyncStatus } from "@/hooks/session/use-sync-status";
import { useCurrentMinute } from "@/hooks/use-clock-value";
import { useFormatters } from "@/hooks/use-formatters";

const OVERDUE_AGE_MS = 24 * 3_600_000;

export function SyncNotices(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatTimestamp } = useFormatters();
  const nowMs = useCurrentMinute();
  const { rejectedCount, oldestPendingAt, clockSkewMs } = useSyncStatus();
  const openQueue = (): void => router.navigate("/sync");
  return (
    <>
      {rejectedCount > 0 && (
        <NoticeBanner
          tone="warning"
          icon="cloud-alert-outline"
          title={t("home.rejectedCount", { count: rejectedCount })}
          message={t("home.rejectedMessage")}
          onPress={openQueue}
        />
      )}
      {oldestPendingAt !== null && nowMs - oldestPendingAt > OVERDUE_AGE_MS && (
        <NoticeBanner
          tone="warning"
          icon="clock-alert-outline"
          title={t("home.overdueTitle")}
          message={t("home.overdueMessage", { time: formatTimestamp(oldestPendingAt) })}
          onPress={openQueue}
        />
      )}
      {clockSkewMs !== null && (
        <NoticeBanner
          tone="warning"
          icon="clock-outline"
          title={t(clockSkewMs > 0 ? "home.clockAhead" : "home.clockBehind")}
          message={t("home.clockMessage")}
        />
      )}
    </>
  );
}
