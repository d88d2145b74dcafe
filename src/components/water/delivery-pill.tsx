import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { StatusPill } from "@/components/ui/status-pill";
import type { StoredEntry } from "@/domain/entries";

/** Marks an entry that colleagues cannot see. It renders nothing for a synced one. */
export function DeliveryPill({ stored }: { stored: StoredEntry }): ReactElement | null {
  const { t } = useTranslation();
  if (stored.syncState === "synced") return null;
  return stored.isRejected ? (
    <StatusPill tone="danger" icon="cloud-alert" label={t("corrections.version.rejected")} />
  ) : (
    <StatusPill tone="warning" icon="cloud-upload-outline" label={t("water.notOnServer")} />
  );
}
