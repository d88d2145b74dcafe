import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Sheet } from "@/components/ui/sheet";
import { CommentField } from "@/components/welfare/comment-field";
import { ScoreButtons } from "@/components/welfare/score-buttons";
import { spacing, TABLET_MIN_SHORTEST_SIDE } from "@/constants/layout";
import { getScoreLabel } from "@/domain/welfare/scale";
import { getCellKey, type ScoreCell } from "@/domain/welfare/score-sheet";
import { getSpeciesName } from "@/domain/welfare/subjects";
import { useReference } from "@/hooks/session/use-reference";
import { useActiveCell, type GridSelection } from "@/hooks/use-grid-selection";
import type { AssessmentForm } from "@/hooks/welfare/use-assessment-form";
import { useScoreCell } from "@/hooks/welfare/use-score-cell";
import { useWelfareText } from "@/hooks/welfare/use-welfare-text";

interface PadProps {
  form: AssessmentForm;
  onScore: (cell: ScoreCell, score: number) => void;
}

function CellPad({ form, cell, onScore }: PadProps & { cell: ScoreCell }): ReactElement {
  const { t } = useTranslation();
  const { describeScale, getIdentifier } = useWelfareText();
  const isWide = useWindowDimensions().width >= TABLET_MIN_SHORTEST_SIDE;
  const { score, hasComment, isCommentTooLong } = useScoreCell(form, cell);
  const [isCommentOpen, setIsCommentOpen] = useState(false);
  const { protocol } = form;
  const criterionLabel = protocol.criteria.find(({ id }) => id === cell.criterionId)?.label ?? "";
  const title = `${getIdentifier(cell.animalId)} · ${criterionLabel}`;
  const isMissing = form.showsUnscored && score === undefined;
  const problem = isMissing ? "chooseScore" : isCommentTooLong && "shortenComment";
  const scoreLabel = score === undefined ? null : getScoreLabel(protocol, score);
  const animal = useReference().animalsById.get(cell.animalId);
  const caption = [animal && getSpeciesName(animal), scoreLabel ?? describeScale(protocol)]
    .filter(Boolean)
    .join(" · ");
  return (
    <View style={isWide ? styles.widePad : styles.narrowPad}>
      <View style={[styles.titleRow, isWide ? styles.fill : styles.narrowTitleRow]}>
        <View style={styles.fill}>
          <AppText variant="heading" numberOfLines={2}>
            {title}
          </AppText>
          <AppText
            role={problem ? "alert" : undefined}
            variant={problem ? "captionStrong" : "caption"}
            color={problem ? "danger" : "textSecondary"}
          >
            {problem ? t(`welfare.form.${problem}`) : caption}
          </AppText>
        </View>
        <IconButton
          icon={hasComment ? "message-text" : "message-plus-outline"}
          iconSize={22}
          color={hasComment ? "accent" : "textSecondary"}
          label={t(hasComment ? "welfare.form.editComment" : "welfare.form.addComment", {
            criterion: criterionLabel,
          })}
          onPress={() => setIsCommentOpen(true)}
        />
      </View>
      <View style={isWide && styles.fill}>
        <ScoreButtons
          protocol={protocol}
          label={title}
          value={score}
          onChange={(value) => onScore(cell, value)}
        />
      </View>
      <Sheet
        isOpen={isCommentOpen}
        onClose={() => setIsCommentOpen(false)}
        title={title}
        footer={<Button label={t("common.done")} onPress={() => setIsCommentOpen(false)} />}
      >
        <CommentField autoFocus form={form} cell={cell} criterionLabel={criterionLabel} />
      </Sheet>
    </View>
  );
}

interface ScorePadProps extends PadProps {
  selection: GridSelection;
  /** Shown while no cell is active. */
  hint: string;
}

/** Scores the grid's active cell from the footer. */
export function ScorePad({ selection, hint, ...padProps }: ScorePadProps): ReactElement {
  const activeCell = useActiveCell(selection);
  if (!activeCell) {
    return (
      <AppText variant="caption" color="textSecondary">
        {hint}
      </AppText>
    );
  }
  const cell = { animalId: activeCell.rowId, criterionId: activeCell.columnId };
  return <CellPad key={getCellKey(cell)} cell={cell} {...padProps} />;
}

const styles = StyleSheet.create({
  narrowPad: { gap: spacing.xs, marginTop: -spacing.xs, marginBottom: spacing.sm },
  widePad: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    marginBottom: spacing.sm,
  },
  titleRow: { flexDirection: "row", alignItems: "center" },
  // Aligns the comment icon, which is smaller than its touch target, with the last score.
  narrowTitleRow: { marginRight: -spacing.sm },
  fill: { flex: 1 },
});
