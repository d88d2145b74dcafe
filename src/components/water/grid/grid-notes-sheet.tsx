import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { CellMessage } from "@/components/water/cell-message";
import { ReadingNoteField } from "@/components/water/reading-note-field";
import { spacing } from "@/constants/layout";
import type { EnteredCell } from "@/domain/water-test";
import { useWaterCell } from "@/hooks/water/use-water-cell";
import type { WaterTest } from "@/hooks/water/use-water-test";

export type NoteSubject = Pick<EnteredCell, "enclosure" | "parameter">;

interface GridNotesSheetProps {
  test: WaterTest;
  /** The sheet is open while there is at least one. */
  subjects: NoteSubject[];
  onClose: () => void;
}

function CellNote({ test, enclosure, parameter }: NoteSubject & { test: WaterTest }): ReactElement {
  const cell = useWaterCell(test, enclosure.id, parameter);
  return (
    <View style={styles.note}>
      <View style={styles.titleLine}>
        <AppText variant="heading" style={styles.title}>
          {`${enclosure.name} · ${parameter.name}`}
        </AppText>
        <AppText variant="valueLarge" color={cell.isMarked ? "danger" : "text"}>
          {cell.text}
        </AppText>
      </View>
      <CellMessage
        evaluation={cell.evaluation}
        range={parameter}
        decimals={parameter.decimals}
        note={cell.note}
      />
      <ReadingNoteField test={test} cell={cell} subject={`${enclosure.name}, ${parameter.name}`} />
    </View>
  );
}

export function GridNotesSheet({ test, subjects, onClose }: GridNotesSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={subjects.length > 0}
      onClose={onClose}
      title={t("water.grid.notesTitle", { count: subjects.length })}
      footer={<Button label={t("common.done")} onPress={onClose} />}
    >
      {subjects.map(({ enclosure, parameter }) => (
        <CellNote
          key={`${enclosure.id}/${parameter.id}`}
          test={test}
          enclosure={enclosure}
          parameter={parameter}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  note: { gap: spacing.sm, paddingBottom: spacing.sm },
  titleLine: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  title: { flex: 1 },
});
