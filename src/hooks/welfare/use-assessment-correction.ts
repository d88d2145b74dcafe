import type { StoredEntry, WelfareAssessment } from "@/domain/entries";
import { useCorrection, type CorrectionController } from "@/hooks/corrections/use-correction";
import { useAppServices } from "@/hooks/use-app-services";

/** Every version of an assessment stores score records of its own, so a copy needs new score ids. */
export function useAssessmentCorrection(
  head: StoredEntry<WelfareAssessment>,
  callbacks: { onSaved?: () => void; onDeleted?: () => void },
): CorrectionController<WelfareAssessment> {
  const { device } = useAppServices();
  return useCorrection(head, {
    renewNestedIds: (entry) => ({
      ...entry,
      scores: entry.scores.map((score) => ({ ...score, id: device.random.createUuid() })),
    }),
    ...callbacks,
  });
}
