import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { GridInputCell } from "@/components/ui/grid/grid-input-cell";
import { Icon } from "@/components/ui/icon";
import { rangeStatusIcons } from "@/components/water/range-status-pill";
import { getSeriesKey, type DueCheck, type TestedParameter } from "@/domain/tested-parameters";
import { isBlank } from "@/domain/water-test";
import { useOutOfRangeHaptic, useWaterCell } from "@/hooks/water/use-water-cell";
import { useRowReadings, type WaterGridRow } from "@/hooks/water/use-water-grid";
import type { WaterTest } from "@/hooks/water/use-water-test";

interface WaterGridCellProps {
  test: WaterTest;
  row: WaterGridRow;
  parameter: TestedParameter;
  checkDue: DueCheck;
}

export function WaterGridCell({
  test,
  row,
  parameter,
  checkDue,
}: WaterGridCellProps): ReactElement {
  const { t } = useTranslation();
  const { formatMeasurement } = test.formatters;
  const cell = useWaterCell(test, row.id, parameter);
  const rowReadings = useRowReadings(row);
  useOutOfRangeHaptic(cell);

  const { status } = cell.evaluation;
  const latest = rowReadings?.[getSeriesKey(cell.seriesId)];
  const isDue =
    status === "empty" &&
    rowReadings !== undefined &&
    checkDue(parameter.intervalDays, latest?.occurredAt);
  const needsRetest = status === "empty" && latest?.isOutOfRange === true;
  const hintLines = [
    needsRetest ? t("alerts.retest") : isDue && t("water.due"),
    latest && t("water.grid.last", { value: formatMeasurement(latest, parameter.decimals) }),
  ];
  const noteIcon = isBlank(cell.note) ? undefined : "comment-text-outline";

  return (
    <GridInputCell
      hasQualifierKeys
      value={cell.text}
      onChangeText={cell.setText}
      onBlur={cell.showRoundedText}
      leading={
        needsRetest ? (
          <Icon name="alert-circle" size={16} color="danger" style={styles.mark} />
        ) : (
          isDue && <Icon name="circle" size={8} color="warning" style={styles.mark} />
        )
      }
      hint={hintLines.filter(Boolean).join("\n")}
      tone={cell.isMarked ? "danger" : undefined}
      icon={cell.isMarked ? (rangeStatusIcons[status] ?? "alert-circle") : noteIcon}
      accessibilityHint={
        status === "above" || status === "below" ? t(`water.status.${status}`) : undefined
      }
    />
  );
}

const styles = StyleSheet.create({ mark: { alignSelf: "center", marginLeft: 10 } });
