import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useSession } from "@/hooks/session/use-session";
import { useSyncStatus } from "@/hooks/session/use-sync-status";
import { useToast } from "@/hooks/use-toast";

export interface ReferenceRefresh {
  fetchedAt: number;
  isRefreshing: boolean;
  refresh(): void;
}

export function useReferenceRefresh(): ReferenceRefresh {
  const { t } = useTranslation();
  const session = useSession();
  const { referenceFetchedAt } = useSyncStatus();
  const showToast = useToast();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshReference(): Promise<void> {
    setIsRefreshing(true);
    const isRefreshed = await session.refreshReference();
    setIsRefreshing(false);
    showToast(
      isRefreshed
        ? { message: t("settings.data.refreshed") }
        : {
            message: t("settings.data.refreshFailed"),
            detail: t("settings.data.refreshFailedDetail"),
            tone: "warning",
          },
    );
  }

  return { fetchedAt: referenceFetchedAt, isRefreshing, refresh: () => void refreshReference() };
}
