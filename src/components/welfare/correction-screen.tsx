import { useLocalSearchParams } from "expo-router";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CorrectionSheet } from "@/components/corrections/correction-sheet";
import { AnimalScoring } from "@/components/welfare/animal-scoring";
import { AssessmentLoader } from "@/components/welfare/assessment-loader";
import { GroupScoring } from "@/components/welfare/group-scoring";
import { WelfareGuard } from "@/components/welfare/welfare-guard";
import { WelfareLoadingScreen } from "@/components/welfare/welfare-status-screen";
import type { StoredEntry, WelfareAssessment } from "@/domain/entries";
import type { WelfareProtocol } from "@/domain/reference";
import { createSheetFromAssessment } from "@/domain/welfare/score-sheet";
import { useGoBack } from "@/hooks/use-go-back";
import { useAssessmentCorrection } from "@/hooks/welfare/use-assessment-correction";
import { useAssessmentForm } from "@/hooks/welfare/use-assessment-form";
import { useWelfareText } from "@/hooks/welfare/use-welfare-text";

interface CorrectionFormProps {
  rootEntryId: string;
  head: StoredEntry<WelfareAssessment>;
  protocol: WelfareProtocol;
}

function CorrectionForm({ rootEntryId, head, protocol }: CorrectionFormProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { describeSubject } = useWelfareText();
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
    return <WelfareLoadingScreen hasFailed={status === "error"} onRetry={reload} />;
  }

  /** The scores and the reason are separate drafts. */
  async function discardDrafts(): Promise<void> {
    await Promise.all([form.draft.discard(), correction.draft.discard()]);
  }

  const [animalId] = head.entry.animalIds;
  // Saving a voided assessment unchanged restores it.
  const canSave = form.hasChanges || head.entry.isVoid;
  const scoringProps = {
    form,
    title: describeSubject(head.entry.animalIds),
    subtitle: `${t("welfare.correction.title")} · ${protocol.name}`,
    saveBlocker: canSave ? undefined : t("welfare.correction.unchanged"),
    assessedAt: head.occurredAt,
    onSave: () => correction.openSheet("correct"),
    onDiscard: discardDrafts,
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
    <WelfareGuard>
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
    </WelfareGuard>
  );
}
