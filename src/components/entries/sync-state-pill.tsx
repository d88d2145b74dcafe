import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { StatusPill, type StatusPillProps } from "@/components/ui/status-pill";
import type { StoredEntry, SyncState } from "@/domain/entries";

const APPEARANCES: Record<SyncState, Omit<StatusPillProps, "label">> = {
  local: { tone: "neutral", icon: "cloud-upload-outline" },
  syncing: { tone: "accent", icon: "sync" },
  synced: { tone: "success", icon: "cloud-check-outline" },
  failed: { tone: "danger", icon: "cloud-alert-outline" },
  conflict: { tone: "warning" },
};

export function SyncStatePill({
  stored,
}: {
  stored: Pick<StoredEntry, "syncState">;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusPill label={t(`queue.states.${stored.syncState}`)} {...APPEARANCES[stored.syncState]} />
  );
}
