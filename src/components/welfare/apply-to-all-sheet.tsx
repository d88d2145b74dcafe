import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { ScoreButtons } from "@/components/welfare/score-buttons";
import type { WelfareCriterion } from "@/domain/reference";
import type { AssessmentForm } from "@/hooks/welfare/use-assessment-form";
import { useWelfareText } from "@/hooks/welfare/use-welfare-text";

interface ApplyToAllSheetProps {
  form: AssessmentForm;
  criterion: WelfareCriterion;
  onClose: () => void;
}

/** Applies a score at once, unless that would replace scores that were set one by one. */
export function ApplyToAllSheet({ form, criterion, onClose }: ApplyToAllSheetProps): ReactElement {
  const { t } = useTranslation();
  const { describeScale } = useWelfareText();
  const [question, setQuestion] = useState<{ score: number; count: number } | null>(null);

  function applyScore(score: number, exceptions: "keep" | "replace"): void {
    form.applyToColumn(criterion.id, score, exceptions);
    onClose();
  }

  function handleScore(score: number): void {
    const count = form.countExceptions(criterion.id, score);
    if (count > 0) setQuestion({ score, count });
    else applyScore(score, "replace");
  }

  if (question) {
    return (
      <Sheet
        isOpen
        onClose={onClose}
        title={t("welfare.applyToAll.replaceTitle", question)}
        message={t("welfare.applyToAll.replaceMessage", {
          ...question,
          criterion: criterion.label,
        })}
      >
        <Button
          label={t("welfare.applyToAll.keep", question)}
          onPress={() => applyScore(question.score, "keep")}
        />
        <Button
          variant="danger"
          label={t("welfare.applyToAll.replace", question)}
          onPress={() => applyScore(question.score, "replace")}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={criterion.label}
      message={t("welfare.applyToAll.message", {
        count: form.animalIds.length,
        scale: describeScale(form.protocol),
      })}
    >
      <ScoreButtons
        protocol={form.protocol}
        label={t("welfare.applyToAll.action")}
        value={undefined}
        onChange={handleScore}
      />
    </Sheet>
  );
}
