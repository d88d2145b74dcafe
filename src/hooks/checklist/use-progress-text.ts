import { useTranslation } from "react-i18next";

import type { EnclosureProgress } from "@/hooks/checklist/use-checklist-round";

/** "4 of 7 required items done", or why there is no progress to show. */
export function useProgressText({ hasChecklist, progress }: EnclosureProgress): string {
  const { t } = useTranslation();
  const { doneCount, requiredCount } = progress;
  if (requiredCount > 0) return t("checklist.progressLabel", { doneCount, requiredCount });
  return t(hasChecklist ? "checklist.noRequiredItems" : "checklist.noChecklist");
}
