import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { CommentField } from "@/components/welfare/comment-field";
import { ScoreButtons } from "@/components/welfare/score-buttons";
import { spacing } from "@/constants/layout";
import type { WelfareCriterion } from "@/domain/reference";
import { getScoreLabel } from "@/domain/welfare/scale";
import type { AssessmentForm } from "@/hooks/welfare/use-assessment-form";
import { useHasScoreCaptions } from "@/hooks/welfare/use-has-score-captions";
import { useScoreCell } from "@/hooks/welfare/use-score-cell";

interface CriterionCardProps {
  form: AssessmentForm;
  animalId: string;
  criterion: WelfareCriterion;
}

export function CriterionCard({ form, animalId, criterion }: CriterionCardProps): ReactElement {
  const { t } = useTranslation();
  const cell = { animalId, criterionId: criterion.id };
  const { score, hasComment } = useScoreCell(form, cell);
  // A restored comment keeps its field open even while the user clears it.
  const [commentState, setCommentState] = useState<"closed" | "restored" | "opened">(
    hasComment ? "restored" : "closed",
  );
  const hasCaptions = useHasScoreCaptions(form.protocol);
  const isMissing = form.showsUnscored && score === undefined;
  return (
    <Card isInvalid={isMissing} style={styles.card}>
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          <AppText variant="heading" style={styles.title}>
            {criterion.label}
          </AppText>
          {isMissing && (
            <AppText role="alert" variant="captionStrong" color="danger">
              {t("welfare.form.chooseScore")}
            </AppText>
          )}
          {score !== undefined && !hasCaptions && (
            <AppText variant="caption" color="textSecondary">
              {getScoreLabel(form.protocol, score)}
            </AppText>
          )}
        </View>
        {commentState === "closed" && (
          <View style={styles.commentButton}>
            <IconButton
              icon="message-plus-outline"
              iconSize={22}
              color="textSecondary"
              label={t("welfare.form.addComment", { criterion: criterion.label })}
              onPress={() => setCommentState("opened")}
            />
          </View>
        )}
      </View>
      <View style={styles.inputs}>
        <ScoreButtons
          protocol={form.protocol}
          label={criterion.label}
          value={score}
          onChange={(value) => form.setScore(cell, value)}
        />
        {commentState !== "closed" && (
          <CommentField
            form={form}
            cell={cell}
            criterionLabel={criterion.label}
            autoFocus={commentState === "opened"}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Five score buttons of 48 fit a screen that is 320 wide.
  card: { gap: 0, paddingTop: 0, paddingHorizontal: 10, paddingBottom: spacing.md },
  titleRow: { flexDirection: "row", alignItems: "center", minHeight: 48 },
  titles: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: 6,
  },
  title: { flexShrink: 1 },
  commentButton: { marginRight: -spacing.sm },
  inputs: { gap: spacing.sm },
});
