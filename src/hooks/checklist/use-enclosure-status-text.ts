import { useTranslation } from "react-i18next";

import type { EnclosureProgress } from "@/hooks/checklist/use-checklist-round";
import { useProgressText } from "@/hooks/checklist/use-progress-text";

export interface EnclosureStatus {
  row: EnclosureProgress;
  hasDraft: boolean;
  hasAlert?: boolean;
}

export interface EnclosureStatusText {
  progressText: string;
  /** "Not saved · 1 answer needs attention", or an empty string. */
  warningText: string;
  accessibleName: string;
}

export function useEnclosureStatusText({
  row,
  hasDraft,
  hasAlert,
}: EnclosureStatus): EnclosureStatusText {
  const { t } = useTranslation();
  const progressText = useProgressText(row);
  const { unexpectedCount } = row.progress;
  const warnings = [
    hasDraft && t("common.notSaved"),
    unexpectedCount > 0 && t("checklist.unexpectedCount", { count: unexpectedCount }),
  ].filter(Boolean);
  const alertText = hasAlert && t("home.enclosureHasAlert");
  return {
    progressText,
    warningText: warnings.join(" · "),
    accessibleName: [row.enclosure.name, progressText, alertText, ...warnings]
      .filter(Boolean)
      .join(", "),
  };
}
