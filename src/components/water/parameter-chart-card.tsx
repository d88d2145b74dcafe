import { useRouter } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { RangeStatusPill } from "@/components/water/range-status-pill";
import { ReadingChart } from "@/components/water/reading-chart";
import { ReadingRow } from "@/components/water/reading-row";
import { ReadingValue } from "@/components/water/reading-value";
import { MIN_TOUCH_TARGET, radii, spacing } from "@/constants/layout";
import { getReadingStatus } from "@/domain/readings";
import { useChangeAnnouncement } from "@/hooks/use-announcement";
import { useColorTokens } from "@/hooks/use-color-tokens";
import { useFormatters } from "@/hooks/use-formatters";
import type { ParameterHistory } from "@/hooks/water/use-water-history";

interface ParameterChartCardProps {
  enclosureId: string;
  history: ParameterHistory;
}

export function ParameterChartCard({
  enclosureId,
  history,
}: ParameterChartCardProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const colors = useColorTokens();
  const { formatMeasurement, formatRange, formatTimestamp } = useFormatters();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const { parameter, readings } = history;
  const latest = readings.at(-1)?.entry;
  const selected = readings.find(({ entry }) => entry.id === selectedId);
  useChangeAnnouncement(
    selected &&
      `${formatMeasurement(selected.entry, parameter.decimals, parameter.unit)}, ${formatTimestamp(selected.occurredAt)}`,
  );

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={t("water.history.openList", { name: parameter.name })}
        onPress={() => router.push(`/water/history/${enclosureId}/${parameter.id}`)}
        style={styles.header}
      >
        <View style={styles.summary}>
          <AppText variant="heading" style={styles.title}>
            {parameter.name}
          </AppText>
          {latest && <RangeStatusPill status={getReadingStatus(latest)} />}
          {latest && <ReadingValue reading={latest} parameter={parameter} />}
        </View>
        <Icon name="chevron-right" color="textSecondary" style={styles.chevron} />
      </Touchable>
      {latest ? (
        <ReadingChart history={history} selectedId={selectedId} onSelect={setSelectedId} />
      ) : (
        <AppText variant="caption" color="textSecondary">
          {[t("water.history.noReadings"), formatRange(parameter, parameter.unit)]
            .filter(Boolean)
            .join(" · ")}
        </AppText>
      )}
      {selected && (
        <View style={[styles.selection, { backgroundColor: colors.page }]}>
          <ReadingRow stored={selected} parameter={parameter} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, paddingTop: spacing.xs, paddingBottom: spacing.md },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: MIN_TOUCH_TARGET,
  },
  summary: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 60 },
  chevron: { marginHorizontal: -6 },
  selection: { marginTop: spacing.sm, marginHorizontal: -spacing.xs, borderRadius: radii.input },
});
