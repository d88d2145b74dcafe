import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { IconButton } from "@/components/ui/icon-button";
import { CellMessage } from "@/components/water/cell-message";
import { spacing } from "@/constants/layout";
import type { Enclosure } from "@/domain/reference";
import type { TestedParameter } from "@/domain/tested-parameters";
import { isBlank, isFlagged } from "@/domain/water-test";
import { useAmmoniaText } from "@/hooks/water/use-ammonia-text";
import { useEnclosureReadings } from "@/hooks/water/use-latest-readings";
import { useDraftAmmonia } from "@/hooks/water/use-sample-ammonia";
import { useWaterCell } from "@/hooks/water/use-water-cell";
import type { WaterTest } from "@/hooks/water/use-water-test";

interface ActiveCellDetailsProps {
  test: WaterTest;
  enclosure: Enclosure;
  parameter: TestedParameter;
  onOpenNote: () => void;
}

/** What a cell is too small to show: its range, its last value, its error and its sample's NH₃. */
export function ActiveCellDetails({
  test,
  enclosure,
  parameter,
  onOpenNote,
}: ActiveCellDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatMeasurement, formatRange } = test.formatters;
  const cell = useWaterCell(test, enclosure.id, parameter);
  const ammoniaText = useAmmoniaText(useDraftAmmonia(test, enclosure));
  const latest = useEnclosureReadings(enclosure).getLatest(enclosure.id, parameter.id);
  const range = formatRange(parameter, parameter.unit);
  const captionParts = [
    range
      ? t("water.range", { range })
      : t(parameter.isRemoved ? "water.noLongerTested" : "water.noRange"),
    latest &&
      t("water.grid.lastOn", {
        value: formatMeasurement(latest, parameter.decimals),
        day: formatDay(latest.occurredAt),
      }),
    ammoniaText && t("water.ammonia.inline", ammoniaText),
  ];
  const hasDetails = !isBlank(cell.note) || test.hasAttachments(cell.seriesId);

  return (
    <View style={styles.row}>
      <IconButton
        isFilled
        icon={hasDetails ? "comment-text-outline" : "comment-plus-outline"}
        iconSize={22}
        color={isFlagged(cell.evaluation) && isBlank(cell.note) ? "danger" : "text"}
        label={t("water.note.add")}
        isDisabled={isBlank(cell.text) && !hasDetails}
        onPress={onOpenNote}
      />
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {`${enclosure.name} · ${parameter.name}`}
        </AppText>
        {cell.debouncedEvaluation.status === "invalid" ? (
          <CellMessage
            evaluation={cell.debouncedEvaluation}
            range={parameter}
            decimals={parameter.decimals}
            note={cell.note}
          />
        ) : (
          <AppText variant="caption" color="textSecondary">
            {captionParts.filter(Boolean).join(" · ")}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1 },
});
