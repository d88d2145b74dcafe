import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { GridButtonCell } from "@/components/ui/grid/grid-button-cell";
import { Icon } from "@/components/ui/icon";
import { toneColorNames, type Tone } from "@/constants/color-tokens";
import { getWorstScore } from "@/domain/welfare/scale";
import type { ScoreCell } from "@/domain/welfare/score-sheet";
import type { AssessmentForm } from "@/hooks/welfare/use-assessment-form";
import { useScoreCell } from "@/hooks/welfare/use-score-cell";
import type { WelfareText } from "@/hooks/welfare/use-welfare-text";

interface ScoreGridCellProps {
  form: AssessmentForm;
  cell: ScoreCell;
  /** Passed in, because hundreds of cells would each build their own. */
  text: WelfareText;
}

function getCellTone(
  cell: Record<"isInvalid" | "isWorst" | "isException", boolean>,
): Tone | undefined {
  if (cell.isInvalid) return "danger";
  if (cell.isWorst) return "warning";
  return cell.isException ? "accent" : undefined;
}

export function ScoreGridCell({ form, cell, text }: ScoreGridCellProps): ReactElement {
  const { t } = useTranslation();
  const { protocol } = form;
  const { score, hasComment, isCommentTooLong, isException } = useScoreCell(form, cell);
  const isMissing = form.showsUnscored && score === undefined;
  const isWorst = score === getWorstScore(protocol);
  const tone = getCellTone({ isInvalid: isMissing || isCommentTooLong, isWorst, isException });
  const color = tone && toneColorNames[tone].foreground;
  const scoreLabel =
    score === undefined ? t("welfare.group.notScored") : text.describeScore(protocol, score);

  return (
    <GridButtonCell
      valueLabel={hasComment ? `${scoreLabel}, ${t("welfare.group.hasComment")}` : scoreLabel}
      tone={tone}
    >
      {score === undefined ? (
        <Icon
          name={isMissing ? "alert-circle" : "minus"}
          size={18}
          color={color ?? "textSecondary"}
        />
      ) : (
        <AppText variant="valueLarge" color={color}>
          {score}
        </AppText>
      )}
      {isWorst && <Icon name="alert" size={16} color={color} />}
      {hasComment && (
        <Icon
          name="message-text"
          size={13}
          color={color ?? "textSecondary"}
          style={styles.commentMark}
        />
      )}
    </GridButtonCell>
  );
}

const styles = StyleSheet.create({
  commentMark: { position: "absolute", top: 6, right: 6 },
});
