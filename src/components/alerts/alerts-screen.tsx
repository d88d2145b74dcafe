import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AlertCard } from "@/components/alerts/alert-card";
import { ExhibitScopeControl } from "@/components/exhibits/exhibit-scope-control";
import { AppText } from "@/components/ui/app-text";
import { SkeletonList } from "@/components/ui/skeleton";
import { EmptyMessage, ErrorMessage } from "@/components/ui/status-message";
import { TabScreen } from "@/components/ui/tab-screen";
import { FIXED_CONTENT_POSITION, spacing } from "@/constants/layout";
import { getSeriesKey } from "@/domain/tested-parameters";
import { useOpenAlerts } from "@/hooks/alerts/use-open-alerts";
import { useAlertsByFollowUp } from "@/hooks/notes/use-follow-ups";
import { useSyncStatus } from "@/hooks/session/use-sync-status";
import { useExhibitScope } from "@/hooks/use-exhibit-scope";
import { useFormatters } from "@/hooks/use-formatters";
import { useIsTablet } from "@/hooks/use-is-tablet";

export function AlertsScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const isTablet = useIsTablet();
  // It starts at the scope that Home and the tab badge count.
  const scope = useExhibitScope("all");
  const { alerts, status, retry } = useOpenAlerts(scope.enclosures);
  const sortedAlerts = useAlertsByFollowUp(alerts);
  const { isOnline, lastSyncedAt, historyProgress } = useSyncStatus();
  // "No open alerts" could be false until the readings have downloaded.
  const isIncomplete = historyProgress !== null || lastSyncedAt === null;

  return (
    <TabScreen
      isScrollable={false}
      title={t("alerts.title")}
      overline={
        alerts.length > 0 ? t("alerts.openCount", { count: alerts.length }) : t("water.title")
      }
      actions={isTablet && <ExhibitScopeControl isCompact state={scope} />}
    >
      {!isTablet && <ExhibitScopeControl state={scope} />}
      {!isOnline && lastSyncedAt !== null && (
        <AppText variant="caption" color="textSecondary">
          {t("alerts.offline", { time: formatTimestamp(lastSyncedAt) })}
        </AppText>
      )}
      {status === "pending" && <SkeletonList rowCount={3} />}
      {status === "error" && <ErrorMessage onRetry={retry} />}
      {status === "success" && alerts.length === 0 && (
        <EmptyMessage
          habitat={isIncomplete ? "ocean" : "kelp"}
          icon={isIncomplete ? "cloud-download-outline" : "water-check"}
          title={t(isIncomplete ? "alerts.incomplete.title" : "alerts.empty.title")}
          message={t(isIncomplete ? "alerts.incomplete.message" : `alerts.empty.${scope.scope}`)}
        />
      )}
      {alerts.length > 0 && (
        <FlashList
          data={sortedAlerts}
          numColumns={isTablet ? 2 : 1}
          keyExtractor={({ reading }) => getSeriesKey(reading.entry)}
          renderItem={({ item }) => (
            <View style={styles.item}>
              <AlertCard alert={item} />
            </View>
          )}
          contentInsetAdjustmentBehavior="automatic"
          maintainVisibleContentPosition={FIXED_CONTENT_POSITION}
          style={styles.list}
        />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.md / 2 },
  item: { flexGrow: 1, paddingHorizontal: spacing.md / 2, paddingBottom: spacing.md },
});
