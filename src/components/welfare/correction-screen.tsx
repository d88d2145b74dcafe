import { useLocalSearchParams } from "expo-router";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CorrectionSheet } from "@/components/corrections/correction-sheet";
import { SkeletonList } from "@/components/ui/skeleton";
import { ErrorMessage } from "@/components/ui/status-message";
import { AnimalScoring } from "@/components/welfare/animal-scoring";
import { AssessmentLoader } from "@/components/welfare/assessment-loader";
import { GroupScoring } from "@/components/welfare/group-scoring";
import { WelfareGate, WelfareStatusScreen } from "@/components/welfare/welfare-gate";
import type { StoredEntry, WelfareAssessment } from "@/domain/entries";
import type { WelfareProtocol } from "@/domain/reference";
import { createSheetFromAssessment } from "@/domain/welfare/score-sheet";
import { useGoBack } from "@/hooks/use-go-back";
import { useAssessmentCorrection } from "@/hooks/welfare/use-assessment-correction";
import { useAssessmentForm } from "@/hooks/welfare/use-assessment-form";

interface CorrectionFormProps {
  rootEntryId: string;
  head: StoredEntry<WelfareAssessment>;
  protocol: WelfareProtocol;
}

function CorrectionForm({ rootEntryId, head, protocol }: CorrectionFormProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const initialSheet = useMemo(() => createSheetFromAssessment(head.entry), [head.entry]);
  const form = useAssessmentForm(
    protocol,
    { protocolId: protocol.id, correctedEntryId: rootEntryId },
    initialSheet,
  );
  const correction = useAssessmentCorrection(head, {
    onSaved: () => void form.draft.discard().then(goBack),
  });
  const { status, reload } = form.draft;
  if (status !== "ready") {
    return (
      <WelfareStatusScreen>
        {status === "error" ? <ErrorMessage onRetry={reload} /> : <SkeletonList />}
      </WelfareStatusScreen>
    );
  }

  const [animalId] = head.entry.animalIds;
  const scoringProps = {
    form,
    title: t("welfare.correction.title"),
    assessedAt: head.occurredAt,
    onSave: () => correction.openSheet("correct"),
    children: (
      <CorrectionSheet
        controller={correction}
        name="correct"
        reasonStarters={[t("welfare.correction.wrongScore"), t("welfare.correction.addedComment")]}
        onSave={() => correction.saveCorrection({ scores: form.createScores() })}
      />
    ),
  };
  return head.entry.mode === "single" && animalId ? (
    <AnimalScoring animalId={animalId} {...scoringProps} />
  ) : (
    <GroupScoring {...scoringProps} />
  );
}

/** The scoring form, filled with the version in force of a saved assessment. */
export function AssessmentCorrectionScreen(): ReactElement {
  const { assessmentId } = useLocalSearchParams<{ assessmentId: string }>();
  return (
    <WelfareGate>
      <AssessmentLoader assessmentId={assessmentId}>
        {(chain, protocol) => (
          <CorrectionForm
            key={chain.id}
            rootEntryId={chain.id}
            head={chain.head}
            protocol={protocol}
          />
        )}
      </AssessmentLoader>
    </WelfareGate>
  );
}
