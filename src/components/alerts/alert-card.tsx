import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AttachmentStrip } from "@/components/media/attachment-strip";
import { AlertFollowUp } from "@/components/notes/alert-follow-up";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { HabitatThumbnail } from "@/components/ui/habitat-thumbnail";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Touchable } from "@/components/ui/touchable";
import { DeliveryPill } from "@/components/water/delivery-pill";
import { RangeGauge } from "@/components/water/range-gauge";
import { rangeStatusIcons } from "@/components/water/range-status-pill";
import { ReadingValue } from "@/components/water/reading-value";
import { radii, spacing } from "@/constants/layout";
import { getChainId } from "@/domain/entries";
import { getReadingStatus, getRecordedRange } from "@/domain/readings";
import type { OpenAlert } from "@/hooks/alerts/use-open-alerts";
import { usePermission } from "@/hooks/session/use-reference";
import { useAuthorName } from "@/hooks/use-author-name";
import { useColorTokens } from "@/hooks/use-color-tokens";
import { useFormatters } from "@/hooks/use-formatters";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { useDeviationText } from "@/hooks/water/use-deviation-text";

/** A longer name takes the whole line, and the value moves below it. */
const MAX_INLINE_NAME_LENGTH = 28;

export function AlertCard({ alert }: { alert: OpenAlert }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const isLargeText = useIsLargeText();
  const colors = useColorTokens();
  const { formatRange, formatTimestamp } = useFormatters();
  const describeDeviation = useDeviationText();
  const getAuthorName = useAuthorName();
  const canRetest = usePermission("water.write");
  const { enclosure, parameter, reading, openedAt } = alert;
  const { entry } = reading;
  const range = getRecordedRange(entry);
  const isStacked = isLargeText || enclosure.name.length > MAX_INLINE_NAME_LENGTH;

  return (
    <Card role="group" aria-label={`${enclosure.name}, ${parameter.name}`} style={styles.card}>
      <Touchable
        accessibilityHint={t("alerts.openReading")}
        onPress={() => router.push(`/water/reading/${getChainId(entry)}`)}
        style={styles.header}
      >
        <HabitatThumbnail enclosure={enclosure} />
        <View style={styles.summary}>
          <View style={[styles.title, isStacked && styles.stackedTitle]}>
            <AppText variant="titleSmall">{enclosure.name}</AppText>
            <AppText variant="caption" color="textSecondary">
              {t("alerts.since", { name: parameter.name, time: formatTimestamp(openedAt) })}
            </AppText>
          </View>
          <ReadingValue reading={entry} parameter={parameter} />
        </View>
        <Icon name="chevron-right" color="textSecondary" style={styles.chevron} />
      </Touchable>

      <View style={styles.rangeRow}>
        <View style={styles.range}>
          <RangeGauge range={range} measurement={entry} />
          <View style={styles.splitLine}>
            <View style={styles.deviation}>
              <Icon
                name={rangeStatusIcons[getReadingStatus(entry)] ?? "alert-circle"}
                size={16}
                color="danger"
              />
              <AppText variant="captionStrong" color="danger" style={styles.shrink}>
                {describeDeviation(entry, range, parameter.decimals)}
              </AppText>
            </View>
            <AppText variant="caption" color="textSecondary">
              {t("water.range", { range: formatRange(range) })}
            </AppText>
          </View>
        </View>

        <IconButton
          isFilled
          icon="chart-line"
          iconSize={22}
          color="accent"
          label={t("water.tabs.history")}
          onPress={() => router.push(`/water/${enclosure.id}?tab=history`)}
        />
      </View>

      <View style={[styles.note, { backgroundColor: colors.page }]}>
        <AppText numberOfLines={4}>{entry.note}</AppText>
        <AppText variant="caption" color="textSecondary">
          {`${getAuthorName(entry.userId)} · ${formatTimestamp(reading.occurredAt)}`}
        </AppText>
        <AttachmentStrip parentId={entry.id} relatedIds={[getChainId(entry)]} />
        {reading.syncState !== "synced" && (
          <View style={styles.pill}>
            <DeliveryPill stored={reading} />
          </View>
        )}
      </View>

      <AlertFollowUp alert={alert}>
        {canRetest && (
          <Button
            icon="flask-outline"
            label={t("alerts.retest")}
            onPress={() => router.push(`/water/${enclosure.id}?parameterId=${parameter.id}`)}
          />
        )}
      </AlertFollowUp>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  summary: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
  },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
  stackedTitle: { flexBasis: "100%" },
  chevron: { marginLeft: -10, marginRight: -6 },
  rangeRow: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  range: { flex: 1, gap: spacing.xs },
  splitLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
  deviation: { flexDirection: "row", flexShrink: 1, alignItems: "center", gap: spacing.xs },
  shrink: { flexShrink: 1 },
  note: { flexGrow: 1, gap: 2, padding: spacing.md, borderRadius: radii.input },
  pill: { alignItems: "flex-start", paddingTop: spacing.xs },
});
