import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { GridInputCell } from "@/components/ui/grid/grid-input-cell";
import { Icon } from "@/components/ui/icon";
import { rangeStatusIcons } from "@/components/water/range-status-pill";
import type { TestedParameter } from "@/domain/tested-parameters";
import { isBlank } from "@/domain/water-test";
import type { LatestReadings } from "@/hooks/water/use-latest-readings";
import { useOutOfRangeHaptic, useWaterCell } from "@/hooks/water/use-water-cell";
import type { WaterTest } from "@/hooks/water/use-water-test";

interface WaterGridCellProps {
  test: WaterTest;
  enclosureId: string;
  parameter: TestedParameter;
  latestReadings: LatestReadings;
}

export function WaterGridCell({
  test,
  enclosureId,
  parameter,
  latestReadings,
}: WaterGridCellProps): ReactElement {
  const { t } = useTranslation();
  const { formatMeasurement } = test.formatters;
  const cell = useWaterCell(test, enclosureId, parameter);
  useOutOfRangeHaptic(cell);

  const { status } = cell.evaluation;
  const latest = latestReadings.getLatest(enclosureId, parameter.id);
  const isDue = status === "empty" && latestReadings.isDue(enclosureId, parameter);
  const hintLines = [
    isDue && t("water.due"),
    latest && t("water.grid.last", { value: formatMeasurement(latest, parameter.decimals) }),
  ];
  const noteIcon = isBlank(cell.note) ? undefined : "comment-text-outline";

  return (
    <GridInputCell
      hasQualifierKeys
      value={cell.text}
      onChangeText={cell.setText}
      onBlur={cell.showRoundedText}
      leading={isDue && <Icon name="circle" size={8} color="warning" style={styles.dueMark} />}
      hint={hintLines.filter(Boolean).join("\n")}
      tone={cell.isMarked ? "danger" : undefined}
      icon={cell.isMarked ? (rangeStatusIcons[status] ?? "alert-circle") : noteIcon}
      accessibilityHint={
        status === "above" || status === "below" ? t(`water.status.${status}`) : undefined
      }
    />
  );
}

const styles = StyleSheet.create({ dueMark: { alignSelf: "center", marginLeft: 10 } });
