import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { GridButtonCell } from "@/components/ui/grid/grid-button-cell";
import { MAX_GRID_FONT_SCALE } from "@/components/ui/grid/use-grid-layout";
import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { AnimalThumbnail } from "@/components/welfare/animal-thumbnail";
import { toneColorNames, type Tone } from "@/constants/color-tokens";
import { spacing } from "@/constants/layout";
import type { WelfareCriterion } from "@/domain/reference";
import { getWorstScore, listScores } from "@/domain/welfare/scale";
import type { ScoreCell } from "@/domain/welfare/score-sheet";
import { useReference } from "@/hooks/session/use-reference";
import { useIsTablet } from "@/hooks/use-is-tablet";
import type { AssessmentForm } from "@/hooks/welfare/use-assessment-form";
import { useAnimalTotal, useScoreCell } from "@/hooks/welfare/use-score-cell";
import type { WelfareText } from "@/hooks/welfare/use-welfare-text";

interface ScoreGridCellProps {
  form: AssessmentForm;
  cell: ScoreCell;
  /** Passed in, because hundreds of cells would each build their own. */
  text: WelfareText;
  onScore: (cell: ScoreCell, score: number) => void;
}

function getCellTone(
  cell: Record<"isMissing" | "isWorst" | "isException", boolean>,
): Tone | undefined {
  if (cell.isMissing) return "danger";
  if (cell.isWorst) return "warning";
  return cell.isException ? "accent" : undefined;
}

export function ScoreGridCell({ form, cell, text, onScore }: ScoreGridCellProps): ReactElement {
  const { t } = useTranslation();
  const { protocol } = form;
  const { score, hasComment, isException } = useScoreCell(form, cell);
  const isMissing = form.showsUnscored && score === undefined;
  const isWorst = score === getWorstScore(protocol);
  const tone = getCellTone({ isMissing, isWorst, isException });
  const color = tone && toneColorNames[tone].foreground;
  const scoreLabel =
    score === undefined ? t("welfare.group.notScored") : text.describeScore(protocol, score);

  function handleKey(key: string): void {
    const typedScore = listScores(protocol).find((candidate) => String(candidate) === key);
    if (typedScore !== undefined) onScore(cell, typedScore);
  }

  return (
    <GridButtonCell
      valueLabel={hasComment ? `${scoreLabel}, ${t("welfare.group.hasComment")}` : scoreLabel}
      tone={tone}
      onKey={handleKey}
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

export function AnimalRowHeader({
  form,
  animalId,
  text,
}: Omit<ScoreGridCellProps, "cell" | "onScore"> & { animalId: string }): ReactElement {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const animal = useReference().animalsById.get(animalId);
  const total = useAnimalTotal(form, animalId);
  const identifier = text.getIdentifier(animalId);
  const groupSize = animal?.isGroup && t("welfare.groupOf", { count: animal.count });
  const caption = isTablet && animal ? text.describeSpecies(animal) : groupSize;
  const totalText = text.formatTotal(total);
  const accessibleName =
    total === null
      ? t("welfare.group.rowWithoutTotal", { identifier })
      : t("welfare.group.rowTotal", { identifier, total: totalText });
  return (
    <View accessible role="group" aria-label={accessibleName} style={styles.rowHeader}>
      {isTablet && <AnimalThumbnail animalId={animalId} size={36} />}
      <View style={styles.names}>
        <AppText
          variant="bodyStrong"
          numberOfLines={caption ? 1 : 2}
          ellipsizeMode="middle"
          adjustsFontSizeToFit
          minimumFontScale={0.75}
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        >
          {identifier}
        </AppText>
        {caption ? (
          <AppText
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
          >
            {caption}
          </AppText>
        ) : null}
      </View>
      <AppText
        variant="value"
        color={total === null ? "textSecondary" : "accent"}
        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
      >
        {totalText}
      </AppText>
    </View>
  );
}

export function CriterionHeader({
  criterion,
  onPress,
}: {
  criterion: WelfareCriterion;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  return (
    <Touchable
      aria-label={t("welfare.applyToAll.label", { criterion: criterion.label })}
      onPress={onPress}
      style={styles.columnHeader}
    >
      <AppText
        variant="captionStrong"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        style={!isTablet && styles.smallText}
      >
        {criterion.label}
      </AppText>
      <AppText
        variant="captionStrong"
        color="accent"
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        style={styles.smallText}
      >
        {t("welfare.applyToAll.action")}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  commentMark: { position: "absolute", top: 6, right: 6 },
  rowHeader: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  names: { flex: 1 },
  columnHeader: {
    flex: 1,
    justifyContent: "flex-end",
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.sm,
  },
  smallText: { fontSize: 12, lineHeight: 15 },
});
