import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { listFollowUps, type FollowUp } from "@/db/repositories/notes";
import { createNote } from "@/domain/notes";
import type { OpenAlert } from "@/hooks/alerts/use-open-alerts";
import { useDatabaseQuery } from "@/hooks/session/use-database-query";
import { useSession } from "@/hooks/session/use-session";
import { useAppServices } from "@/hooks/use-app-services";
import { useFormatters } from "@/hooks/use-formatters";
import { useToast } from "@/hooks/use-toast";
import { playLightHaptic } from "@/utils/haptics";

/** Returns a lookup of an alert's follow-ups. They last through retests that are still out of range. */
export function useFollowUps(): (alert: OpenAlert) => FollowUp[] {
  const { data = [] } = useDatabaseQuery({
    key: ["follow-ups"],
    topics: ["note", "reading"],
    query: listFollowUps,
  });
  return ({ enclosure, parameter, openedAt }) =>
    data.filter(
      ({ enclosureId, parameterId, readingSampledAt }) =>
        enclosureId === enclosure.id &&
        parameterId === parameter.id &&
        readingSampledAt >= openedAt,
    );
}

/** The alerts without a follow-up come first. Each group keeps its order. */
export function useAlertsByFollowUp(alerts: OpenAlert[]): OpenAlert[] {
  const getFollowUps = useFollowUps();
  const hasFollowUp = (alert: OpenAlert): boolean => getFollowUps(alert).length > 0;
  return [...alerts.filter((alert) => !hasFollowUp(alert)), ...alerts.filter(hasFollowUp)];
}

export function useStartFollowUp({ enclosure, parameter, reading }: OpenAlert): {
  isSaving: boolean;
  startFollowUp(): void;
} {
  const { t } = useTranslation();
  const { clock, device, reportError } = useAppServices();
  const { userId, saveEntries } = useSession();
  const { formatMeasurement } = useFormatters();
  const showToast = useToast();

  const saving = useMutation({
    mutationFn() {
      const value = formatMeasurement(reading.entry, parameter.decimals, parameter.unit);
      const text = t("notes.followUp.text", { name: parameter.name, value });
      const fields = {
        id: device.random.createUuid(),
        userId,
        enclosureId: enclosure.id,
        text,
        readingId: reading.entry.id,
      };
      return saveEntries({ entries: [createNote(fields, clock.now())] });
    },
    onSuccess() {
      playLightHaptic();
      showToast({ message: t("common.savedOnDevice"), detail: t("notes.followUp.saved") });
    },
    onError(error) {
      reportError(error);
      showToast({ tone: "danger", message: t("corrections.failed") });
    },
  });
  return { isSaving: saving.isPending, startFollowUp: () => saving.mutate() };
}
