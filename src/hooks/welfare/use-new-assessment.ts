import { useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { WelfareAssessment } from "@/domain/entries";
import type { WelfareProtocol } from "@/domain/reference";
import { createEmptySheet } from "@/domain/welfare/score-sheet";
import type { AssessmentTarget } from "@/domain/welfare/subjects";
import { useSession } from "@/hooks/session/use-session";
import { useAppServices } from "@/hooks/use-app-services";
import { useGoBack } from "@/hooks/use-go-back";
import { useToast } from "@/hooks/use-toast";
import { useAssessmentForm, type AssessmentForm } from "@/hooks/welfare/use-assessment-form";

interface NewAssessment {
  form: AssessmentForm;
  /** The uuid that the assessment will be saved under, which its attachments name. */
  entryId: string;
  /** The form has been reset by a save and is about to close. */
  isClosing: boolean;
  saveAssessment: () => Promise<void>;
}

export function useNewAssessment(
  protocol: WelfareProtocol,
  target: AssessmentTarget,
): NewAssessment {
  const { t } = useTranslation();
  const { clock } = useAppServices();
  const { userId } = useSession();
  const router = useRouter();
  const goBack = useGoBack();
  const showToast = useToast();
  const form = useAssessmentForm(
    protocol,
    target,
    createEmptySheet(target.animalId ? [target.animalId] : []),
  );
  const [isSaved, setIsSaved] = useState(false);
  const entryId = form.draft.getEntryId("assessment");

  async function saveAssessment(): Promise<void> {
    const now = new Date(clock.now()).toISOString();
    const assessment: WelfareAssessment = {
      kind: "welfare",
      id: entryId,
      userId,
      recordedAt: now,
      assessedAt: now,
      protocolId: protocol.id,
      mode: target.animalId ? "single" : "group",
      animalIds: form.animalIds,
      scores: form.createScores(),
      rootEntryId: null,
      correctionReason: null,
      isVoid: false,
    };
    if (!(await form.draft.save([assessment]))) return;
    setIsSaved(true);
    showToast({
      message: t("common.savedOnDevice"),
      action: {
        label: t("welfare.form.view"),
        onPress: () => router.push(`/welfare/assessment/${assessment.id}`),
      },
    });
    goBack();
  }

  return {
    form,
    entryId,
    isClosing: isSaved || (form.draft.isSaving && form.animalIds.length === 0),
    saveAssessment,
  };
}
