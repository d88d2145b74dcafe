import { useTranslation } from "react-i18next";

import type { Enclosure } from "@/domain/reference";
import { listTestedParameters } from "@/domain/tested-parameters";
import { useReference } from "@/hooks/session/use-reference";
import { useFormatters } from "@/hooks/use-formatters";
import { useEnclosureReadings } from "@/hooks/water/use-latest-readings";

const MAX_LISTED_DUE_COUNT = 2;

export interface ExhibitStatus {
  /** What is due, or when the exhibit was last tested. */
  text: string;
  isDue: boolean;
}

/** Null until the exhibit's readings have loaded. */
export function useExhibitStatus(enclosure: Enclosure): ExhibitStatus | null {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const reference = useReference();
  const { status, isDue, getLastSampledAt } = useEnclosureReadings(enclosure);
  if (status !== "success") return null;

  const dueNames = listTestedParameters(enclosure, reference)
    .filter((parameter) => isDue(enclosure.id, parameter))
    .map(({ name }) => name);
  if (dueNames.length > MAX_LISTED_DUE_COUNT) {
    return { text: t("water.picker.dueCount", { count: dueNames.length }), isDue: true };
  }
  if (dueNames.length > 0) {
    return { text: t("water.picker.dueNames", { names: dueNames.join(", ") }), isDue: true };
  }
  const lastSampledAt = getLastSampledAt(enclosure);
  if (lastSampledAt === null) return { text: t("water.history.noReadings"), isDue: false };
  return { text: t("water.picker.tested", { time: formatTimestamp(lastSampledAt) }), isDue: false };
}
