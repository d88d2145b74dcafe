import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Line } from "react-native-svg";

import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { TotalBlock } from "@/components/welfare/total-block";
import { TotalChange } from "@/components/welfare/total-change";
import { LARGE_FONT_SCALE, spacing } from "@/constants/layout";
import type { WelfareProtocol } from "@/domain/reference";
import type { TotalTrend } from "@/domain/welfare/results";
import { getWorstScore } from "@/domain/welfare/scale";
import { useColorTokens } from "@/hooks/use-color-tokens";
import { useFormatters } from "@/hooks/use-formatters";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { useWelfareText } from "@/hooks/welfare/use-welfare-text";

const CHART_HEIGHT = 76;
const CHART_PADDING = 10;

/** The best score is at the top on every scale, so a falling line always means a decline. */
function getY(protocol: WelfareProtocol, total: number): number {
  const quality =
    Math.abs(total - getWorstScore(protocol)) / (protocol.scaleMax - protocol.scaleMin);
  return CHART_PADDING + (1 - quality) * (CHART_HEIGHT - 2 * CHART_PADDING);
}

function TrendChart({ protocol, points }: TotalTrend): ReactElement {
  const { t } = useTranslation();
  const colors = useColorTokens();
  const { formatMonthDay } = useFormatters();
  const { formatTotal } = useWelfareText();
  const positions = points.map(({ total }, index) => ({
    x: `${((index + 0.5) / points.length) * 100}%`,
    y: getY(protocol, total),
  }));
  const totals = points
    .map(({ total, occurredAt }) => `${formatMonthDay(occurredAt)}: ${formatTotal(total)}`)
    .join("; ");
  return (
    <View
      accessible
      role="img"
      aria-label={t("welfare.animal.trend", { totals })}
      style={styles.chart}
    >
      <View style={[styles.plot, { backgroundColor: colors.page }]}>
        <Svg width="100%" height={CHART_HEIGHT}>
          {positions.map(({ x, y }, index) => {
            const next = positions[index + 1];
            return (
              next && (
                <Line
                  key={x}
                  x1={x}
                  y1={y}
                  x2={next.x}
                  y2={next.y}
                  stroke={colors.accent}
                  strokeWidth={2}
                />
              )
            );
          })}
          {positions.map(({ x, y }, index) => (
            <Circle
              key={x}
              cx={x}
              cy={y}
              r={5.5}
              fill={points[index]?.hasWorstScore ? colors.warning : colors.accent}
              stroke={colors.page}
              strokeWidth={2}
            />
          ))}
        </Svg>
      </View>
      <View style={styles.labels}>
        {points.map(({ entryId, total, occurredAt }) => (
          <View key={entryId} style={styles.fill}>
            <AppText variant="value" align="center" maxFontSizeMultiplier={LARGE_FONT_SCALE}>
              {formatTotal(total)}
            </AppText>
            <AppText
              variant="caption"
              color="textSecondary"
              align="center"
              maxFontSizeMultiplier={LARGE_FONT_SCALE}
            >
              {formatMonthDay(occurredAt)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

/** An animal's last totals on one protocol. */
export function TrendCard({ protocol, points }: TotalTrend): ReactElement {
  const { describeScale, formatTotal } = useWelfareText();
  const isLargeText = useIsLargeText();
  const latest = points.at(-1);
  const previous = points.at(-2);
  return (
    <Card>
      <View style={!isLargeText && styles.titleRow}>
        <View style={!isLargeText && styles.fill}>
          <AppText variant="heading">{protocol.name}</AppText>
          <AppText variant="caption" color="textSecondary">
            {describeScale(protocol)}
          </AppText>
        </View>
        <TotalBlock>
          <AppText variant="valueLarge">{formatTotal(latest?.total)}</AppText>
          {latest && previous && (
            <TotalChange protocol={protocol} total={latest.total} previousTotal={previous.total} />
          )}
        </TotalBlock>
      </View>
      <TrendChart protocol={protocol} points={points} />
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  chart: { gap: spacing.xs },
  plot: { borderRadius: spacing.md },
  labels: { flexDirection: "row" },
  fill: { flex: 1 },
});
