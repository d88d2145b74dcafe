import { useValue } from "@legendapp/state/react";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SaveFooter } from "@/components/forms/save-footer";
import { AppText } from "@/components/ui/app-text";
import { Chip } from "@/components/ui/chip";
import { DiscardButton } from "@/components/water/discard-button";
import { ActiveCellDetails } from "@/components/water/grid/active-cell-details";
import { GridNotesSheet, type NoteSubject } from "@/components/water/grid/grid-notes-sheet";
import type { WaterGridProps } from "@/components/water/grid/water-grid";
import { spacing } from "@/constants/layout";
import { useAppServices } from "@/hooks/use-app-services";
import { useActiveCell } from "@/hooks/use-grid-selection";
import { useWaterSummary } from "@/hooks/water/use-water-summary";

function DirectionChip(): ReactElement {
  const { t } = useTranslation();
  const { gridDirection: direction$ } = useAppServices().preferences$;
  const direction = useValue(direction$);
  return (
    <Chip
      icon={direction === "down" ? "arrow-down" : "arrow-right"}
      label={t(`water.grid.direction.${direction}`)}
      onPress={() => direction$.set(direction === "down" ? "across" : "down")}
    />
  );
}

export function WaterGridFooter({ test, grid, selection }: WaterGridProps): ReactElement {
  const { t } = useTranslation();
  const { problemCells, canSave, saveLabel } = useWaterSummary(test, grid.enclosures);
  const [noteSubjects, setNoteSubjects] = useState<NoteSubject[]>([]);
  const activeCell = useActiveCell(selection);
  const activeRow = grid.rows.find(({ id }) => id === activeCell?.rowId);
  const activeParameter = activeCell && activeRow?.parametersById.get(activeCell.columnId);
  const valueProblemCells = problemCells.filter(
    ({ problem }) => problem === "invalidNumber" || problem === "missingValue",
  );
  const [valueProblemCell] = valueProblemCells;
  const hasLongNote = problemCells.some(({ problem }) => problem === "noteTooLong");

  return (
    <SaveFooter
      label={saveLabel}
      isDisabled={!canSave}
      isSaving={test.draft.isSaving}
      hasSaveFailed={test.draft.hasSaveFailed}
      onSave={() => void test.saveReadings(grid.enclosures)}
    >
      <View style={styles.row}>
        <View style={styles.details}>
          {activeRow && activeParameter ? (
            <ActiveCellDetails
              key={`${activeRow.id}/${activeParameter.id}`}
              test={test}
              enclosure={activeRow.enclosure}
              parameter={activeParameter}
              onOpenNote={() =>
                setNoteSubjects([{ enclosure: activeRow.enclosure, parameter: activeParameter }])
              }
            />
          ) : (
            <AppText variant="caption" color="textSecondary">
              {t("water.grid.hint")}
            </AppText>
          )}
        </View>
        <View style={styles.controls}>
          <DiscardButton isCompact test={test} enclosures={grid.enclosures} />
          <DirectionChip />
          {valueProblemCell && (
            <Chip
              tone="danger"
              icon="alert-circle"
              label={t("water.grid.valuesToCheck", { count: valueProblemCells.length })}
              onPress={() =>
                selection.focusCell({
                  rowId: valueProblemCell.enclosure.id,
                  columnId: valueProblemCell.parameter.id,
                })
              }
            />
          )}
          {!valueProblemCell && problemCells.length > 0 && (
            <Chip
              tone="danger"
              icon="comment-plus"
              label={t(hasLongNote ? "water.grid.notesToCheck" : "water.grid.notesNeeded", {
                count: problemCells.length,
              })}
              onPress={() => setNoteSubjects(problemCells)}
            />
          )}
        </View>
      </View>
      <GridNotesSheet test={test} subjects={noteSubjects} onClose={() => setNoteSubjects([])} />
    </SaveFooter>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.md },
  details: { flexGrow: 1, flexShrink: 1, flexBasis: 420 },
  controls: {
    flexDirection: "row",
    flexWrap: "wrap",
    flexShrink: 1,
    alignItems: "center",
    columnGap: spacing.sm,
  },
});
