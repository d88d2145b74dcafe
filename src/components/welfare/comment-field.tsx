import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { TextField } from "@/components/ui/text-field";
import { MAX_COMMENT_LENGTH } from "@/domain/text-limits";
import { getCellKey, type ScoreCell } from "@/domain/welfare/score-sheet";
import { useLengthError } from "@/hooks/forms/use-length-error";
import type { AssessmentForm } from "@/hooks/welfare/use-assessment-form";

interface CommentFieldProps {
  form: AssessmentForm;
  cell: ScoreCell;
  criterionLabel: string;
  autoFocus: boolean;
}

export function CommentField({
  form,
  cell,
  criterionLabel,
  autoFocus,
}: CommentFieldProps): ReactElement {
  const { t } = useTranslation();
  const comment = useWatch({
    control: form.control,
    compute: ({ comments }) => comments[getCellKey(cell)] ?? "",
  });
  const error = useLengthError(comment, MAX_COMMENT_LENGTH);
  return (
    <TextField
      multiline
      isLabelHidden
      autoFocus={autoFocus}
      label={t("welfare.form.commentOn", { criterion: criterionLabel })}
      placeholder={t("welfare.form.commentPlaceholder")}
      error={error}
      value={comment}
      onChangeText={(text) => form.setComment(cell, text)}
    />
  );
}
