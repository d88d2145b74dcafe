import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { TimelineRow } from "@/components/enclosures/timeline-row";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { RowGroup } from "@/components/ui/row-group";
import { SectionLabel } from "@/components/ui/section-label";
import { SkeletonList } from "@/components/ui/skeleton";
import { ErrorMessage } from "@/components/ui/status-message";
import { spacing } from "@/constants/layout";
import { ENTRY_KINDS } from "@/domain/entries";
import { useTimeline } from "@/hooks/enclosures/use-timeline";
import { useFormatters } from "@/hooks/use-formatters";
import { capitalize } from "@/utils/formatters";

export function EnclosureTimeline({ enclosureId }: { enclosureId: string }): ReactElement {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();
  const timeline = useTimeline(enclosureId);
  return (
    <>
      <SectionLabel title={t("enclosures.timeline.title")} />
      <View style={styles.filters}>
        {[null, ...ENTRY_KINDS].map((kind) => (
          <Chip
            key={kind}
            label={t(`enclosures.timeline.filters.${kind ?? "all"}`)}
            isSelected={kind === timeline.kind}
            onPress={() => timeline.setKind(kind)}
          />
        ))}
      </View>
      {timeline.status === "pending" && <SkeletonList />}
      {timeline.status === "error" && <ErrorMessage onRetry={timeline.retry} />}
      {timeline.status === "success" && timeline.days.length === 0 && (
        <Card>
          <AppText color="textSecondary">
            {t(timeline.kind ? "enclosures.timeline.emptyFilter" : "enclosures.timeline.empty")}
          </AppText>
        </Card>
      )}
      {timeline.days.map(({ date, entries }) => (
        <Fragment key={date}>
          <AppText role="heading" variant="titleSmall" style={styles.date}>
            {capitalize(formatLongDate(date))}
          </AppText>
          <RowGroup>
            {entries.map((stored) => (
              <TimelineRow key={stored.entry.id} stored={stored} />
            ))}
          </RowGroup>
        </Fragment>
      ))}
      {timeline.hasMore && (
        <Button variant="text" label={t("enclosures.timeline.more")} onPress={timeline.loadMore} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // A chip's touch target is taller than the pill that it draws.
  filters: { flexDirection: "row", flexWrap: "wrap", columnGap: 6, marginVertical: -spacing.sm },
  date: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
});
