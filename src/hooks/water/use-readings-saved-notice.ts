import { useTranslation } from "react-i18next";

import { findStoredEntry } from "@/db/repositories/stored-entries";
import type { WaterReading } from "@/domain/entries";
import { useSession } from "@/hooks/session/use-session";
import { useAppServices } from "@/hooks/use-app-services";
import { useToast } from "@/hooks/use-toast";

/** Confirms a save. For a reading out of range, it says whether colleagues can see it yet. */
export function useReadingsSavedNotice(): (readings: WaterReading[]) => void {
  const { t } = useTranslation();
  const { reportError } = useAppServices();
  const session = useSession();
  const showToast = useToast();

  async function confirmDelivery(readings: WaterReading[]): Promise<void> {
    await session.syncNow();
    const storedReadings = await session.database.read((connection) =>
      Promise.all(readings.map(({ id }) => findStoredEntry(connection, id))),
    );
    if (storedReadings.every((stored) => stored?.syncState === "synced")) {
      showToast({ message: t("water.saved.onServer"), detail: t("water.saved.onServerDetail") });
    }
  }

  return (readings) => {
    const message = t("common.savedOnDevice");
    const flaggedReadings = readings.filter(({ outOfRange }) => outOfRange);
    if (flaggedReadings.length === 0) {
      showToast({ message });
      return;
    }
    showToast({ tone: "warning", message, detail: t("water.saved.notOnServerDetail") });
    confirmDelivery(flaggedReadings).catch(reportError);
  };
}
