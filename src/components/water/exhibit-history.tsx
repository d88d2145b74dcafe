import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/card";
import { NoticeBanner } from "@/components/ui/notice-banner";
import { SectionLabel } from "@/components/ui/section-label";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { EmptyMessage, ErrorMessage } from "@/components/ui/status-message";
import { PLOT_HEIGHT } from "@/components/water/chart-plot";
import { ParameterChartCard } from "@/components/water/parameter-chart-card";
import { spacing } from "@/constants/layout";
import { HISTORY_READING_COUNT } from "@/domain/readings";
import type { Enclosure } from "@/domain/reference";
import { useSyncStatus } from "@/hooks/session/use-sync-status";
import { useWaterHistory } from "@/hooks/water/use-water-history";

const MIN_WIDTH_FOR_TWO_COLUMNS = 680;
const CARD_HEIGHT = 184;

export function ExhibitHistory({ enclosure }: { enclosure: Enclosure }): ReactElement {
  const { t } = useTranslation();
  const { data: histories, isError, refetch } = useWaterHistory(enclosure);
  const isDownloading = useSyncStatus().historyProgress !== null;
  const [width, setWidth] = useState(0);
  if (isError) return <ErrorMessage onRetry={() => void refetch()} />;

  if (histories?.every(({ readings }) => readings.length === 0)) {
    return (
      <EmptyMessage
        habitat={enclosure.habitat ?? undefined}
        icon="chart-line"
        title={t("water.history.noReadings")}
        message={t(isDownloading ? "water.history.downloading" : "water.history.noReadingsMessage")}
      />
    );
  }

  const cardWidth =
    width >= MIN_WIDTH_FOR_TWO_COLUMNS ? Math.floor((width - spacing.md) / 2) : "100%";
  return (
    <>
      {isDownloading && (
        <NoticeBanner
          tone="neutral"
          icon="cloud-download-outline"
          title={t("water.history.downloading")}
        />
      )}
      <SectionLabel title={t("water.history.title", { count: HISTORY_READING_COUNT })} />
      <View style={styles.cards} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {histories?.map((history) => (
          <View key={history.parameter.id} style={{ width: cardWidth }}>
            <ParameterChartCard enclosureId={enclosure.id} history={history} />
          </View>
        ))}
        {!histories && (
          <SkeletonGroup style={[styles.cards, styles.loading]}>
            {[0, 1, 2].map((index) => (
              <Card key={index} style={{ width: cardWidth, height: CARD_HEIGHT }}>
                <View style={styles.skeletonHeader}>
                  <Skeleton width="35%" height={18} />
                  <Skeleton width="20%" height={18} />
                </View>
                <Skeleton height={PLOT_HEIGHT} />
              </Card>
            ))}
          </SkeletonGroup>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  loading: { width: "100%" },
  skeletonHeader: { flexDirection: "row", justifyContent: "space-between" },
});
