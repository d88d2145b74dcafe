import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radii } from "@/constants/layout";
import type { Measurement } from "@/domain/number-input";
import { hasBound, isOutOfRange, type ValueRange } from "@/domain/range";
import { calculateGaugeLayout } from "@/domain/range-gauge";
import { useColorTokens } from "@/hooks/use-color-tokens";

interface RangeGaugeProps {
  range: ValueRange;
  measurement: Measurement | null;
}

const TRACK_HEIGHT = 6;
const MARKER_SIZE = 18;

/** Decorative: the text beside it states the range and whether the value is in it. */
export function RangeGauge({ range, measurement }: RangeGaugeProps): ReactElement | null {
  const colors = useColorTokens();
  if (!hasBound(range)) return null;

  const { bandStart, bandEnd, marker } = calculateGaugeLayout(range, measurement?.value ?? null);
  const markerColor =
    measurement && isOutOfRange(measurement, range) ? colors.danger : colors.success;
  return (
    <View aria-hidden style={styles.gauge}>
      <View style={[styles.track, { backgroundColor: colors.input }]}>
        <View
          style={[
            styles.band,
            {
              left: `${bandStart * 100}%`,
              right: `${(1 - bandEnd) * 100}%`,
              backgroundColor: colors.success,
            },
          ]}
        />
      </View>
      {marker !== null && (
        <View
          style={[
            styles.marker,
            { left: `${marker * 100}%`, backgroundColor: markerColor, borderColor: colors.card },
            // Keeps the marker inside the track at both ends.
            { marginLeft: -2 - marker * (MARKER_SIZE - 4) },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { justifyContent: "center", height: MARKER_SIZE },
  track: { height: TRACK_HEIGHT, borderRadius: radii.pill },
  band: { position: "absolute", top: 0, bottom: 0, borderRadius: radii.pill, opacity: 0.42 },
  marker: {
    position: "absolute",
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radii.pill,
    borderWidth: 2,
  },
});
