import { useTranslation } from "react-i18next";

import { getLosslessDecimals, type Measurement } from "@/domain/number-input";
import { getDistanceFromRange, getRangeStatus, type ValueRange } from "@/domain/range";
import { useFormatters } from "@/hooks/use-formatters";

/** Removes the binary noise of a subtraction. */
const MAX_DISTANCE_DECIMALS = 6;

/** Returns a function that gives "0.30 above the range", or null for a value in range. */
export function useDeviationText(): (
  measurement: Measurement,
  range: ValueRange,
  decimals: number,
) => string | null {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (measurement, range, decimals) => {
    const status = getRangeStatus(measurement, range);
    if (status === "inRange") return null;
    if (measurement.qualifier !== null) {
      const isCertain = measurement.qualifier === (status === "above" ? ">" : "<");
      return t(`water.deviation.${status}.${isCertain ? "certain" : "possible"}`);
    }
    const distance = Number(
      getDistanceFromRange(measurement.value, range).toFixed(MAX_DISTANCE_DECIMALS),
    );
    // A bound can have more decimals than the parameter, and the distance must not read as zero.
    return t(`water.deviation.${status}.exact`, {
      distance: formatNumber(distance, getLosslessDecimals(distance, decimals)),
    });
  };
}
