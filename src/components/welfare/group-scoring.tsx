import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SaveFooter } from "@/components/forms/save-footer";
import { AppText } from "@/components/ui/app-text";
import { FormScreen } from "@/components/ui/form-screen";
import { DataGrid } from "@/components/ui/grid/data-grid";
import { IconButton } from "@/components/ui/icon-button";
import { ProgressBar } from "@/components/ui/progress-bar";
import { ApplyToAllSheet } from "@/components/welfare/apply-to-all-sheet";
import { ScoreGridCell } from "@/components/welfare/score-grid-cell";
import { AnimalRowHeader, CriterionHeader } from "@/components/welfare/score-grid-headers";
import {
  getColumnWidth,
  getPhoneGridSizes,
  TABLET_GRID_SIZES,
} from "@/components/welfare/score-grid-sizes";
import { ScorePad } from "@/components/welfare/score-pad";
import { ScoringActions } from "@/components/welfare/scoring-actions";
import type { ScoringProps } from "@/components/welfare/scoring-props";
import { spacing } from "@/constants/layout";
import type { WelfareCriterion } from "@/domain/reference";
import { useReference } from "@/hooks/session/use-reference";
import { useChangeAnnouncement } from "@/hooks/use-announcement";
import { useIsTablet } from "@/hooks/use-is-tablet";
import { useWidthClass } from "@/hooks/use-width-class";
import type { AssessmentForm } from "@/hooks/welfare/use-assessment-form";
import { useScoreProgress } from "@/hooks/welfare/use-score-cell";
import { useScoreGrid } from "@/hooks/welfare/use-score-grid";
import { useWelfareText } from "@/hooks/welfare/use-welfare-text";

function GroupProgress({ form }: { form: AssessmentForm }): ReactElement {
  const { t } = useTranslation();
  const progress = useScoreProgress(form);
  const progressText = t("welfare.form.progress", progress);
  useChangeAnnouncement(progressText);
  const isNarrow = useWidthClass() === "narrow";
  return (
    <View style={styles.progressRow}>
      <IconButton
        isFilled
        icon="undo"
        label={t("welfare.group.undo")}
        isDisabled={!form.canUndo}
        onPress={form.undo}
      />
      <View style={styles.progress}>
        <AppText variant="caption" color="textSecondary">
          {isNarrow ? `${progress.scoredCount}/${progress.cellCount}` : progressText}
        </AppText>
        <ProgressBar progress={progress.scoredCount / progress.cellCount} />
      </View>
    </View>
  );
}

/** Animals × criteria. A column's heading scores every animal, and the footer scores one cell. */
export function GroupScoring({
  form,
  title,
  subtitle = form.protocol.name,
  saveBlocker,
  entryId,
  onSave,
  onDiscard,
  children,
}: ScoringProps): ReactElement {
  const { t } = useTranslation();
  const text = useWelfareText();
  const { rows, selection, scoreCell, validateScores } = useScoreGrid(form);
  const [appliedCriterion, setAppliedCriterion] = useState<WelfareCriterion | null>(null);
  const { animalsById } = useReference();
  const { minColumnWidth, ...sizes } = useIsTablet()
    ? TABLET_GRID_SIZES
    : getPhoneGridSizes(form.animalIds.flatMap((id) => animalsById.get(id) ?? []));
  const { protocol, draft } = form;
  return (
    <FormScreen
      isWide
      isScrollable={false}
      title={title}
      subtitle={subtitle}
      actions={<ScoringActions form={form} entryId={entryId} onDiscard={onDiscard} />}
      footer={
        <>
          <ScorePad
            form={form}
            selection={selection}
            hint={saveBlocker ?? t("welfare.group.hint")}
            onScore={scoreCell}
          />
          <SaveFooter
            label={t("common.save")}
            isDisabled={saveBlocker !== undefined}
            isSaving={draft.isSaving}
            hasSaveFailed={draft.hasSaveFailed}
            onSave={() => validateScores() && onSave()}
          >
            <GroupProgress form={form} />
          </SaveFooter>
        </>
      }
    >
      <DataGrid
        label={protocol.name}
        cornerLabel={t("welfare.group.corner")}
        rows={rows}
        columns={protocol.criteria.map((criterion) => ({
          ...criterion,
          minWidth: getColumnWidth(criterion.label, minColumnWidth),
        }))}
        selection={selection}
        renderColumnHeader={(criterion) => (
          <CriterionHeader criterion={criterion} onPress={() => setAppliedCriterion(criterion)} />
        )}
        renderRowHeader={({ id }) => (
          <AnimalRowHeader key={id} form={form} animalId={id} text={text} />
        )}
        renderCell={(row, column) => (
          <ScoreGridCell
            form={form}
            cell={{ animalId: row.id, criterionId: column.id }}
            text={text}
          />
        )}
        {...sizes}
      />
      {appliedCriterion && (
        <ApplyToAllSheet
          form={form}
          criterion={appliedCriterion}
          onClose={() => setAppliedCriterion(null)}
        />
      )}
      {children}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  progressRow: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  progress: { flex: 1, gap: spacing.xs, maxWidth: 240 },
});
