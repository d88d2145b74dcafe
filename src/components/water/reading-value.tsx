import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import type { TextVariant } from "@/constants/text-variants";
import type { WaterReading } from "@/domain/entries";
import type { Parameter } from "@/domain/reference";
import { useFormatters } from "@/hooks/use-formatters";

interface ReadingValueProps {
  reading: WaterReading;
  parameter: Parameter;
  variant?: TextVariant;
}

/** A saved value with its unit: red when out of range, and crossed out when void. */
export function ReadingValue({
  reading,
  parameter,
  variant = "valueLarge",
}: ReadingValueProps): ReactElement {
  const { formatMeasurement } = useFormatters();
  const valueColor = reading.outOfRange ? "danger" : "text";
  return (
    <View style={styles.row}>
      <AppText
        variant={variant}
        color={reading.isVoid ? "textSecondary" : valueColor}
        style={reading.isVoid && styles.voided}
      >
        {formatMeasurement(reading, parameter.decimals)}
      </AppText>
      {parameter.unit ? (
        <AppText variant="caption" color="textSecondary">
          {parameter.unit}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "baseline", gap: 6 },
  voided: { textDecorationLine: "line-through" },
});
