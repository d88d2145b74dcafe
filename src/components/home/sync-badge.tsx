import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Chip } from "@/components/ui/chip";
import type { StatusPillProps } from "@/components/ui/status-pill";
import { spacing } from "@/constants/layout";
import { useSyncCaption } from "@/hooks/queue/use-sync-caption";
import { useReference } from "@/hooks/session/use-reference";
import { useSyncStatus } from "@/hooks/session/use-sync-status";
import { useFormatters } from "@/hooks/use-formatters";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { useIsTablet } from "@/hooks/use-is-tablet";
import type { SyncStatus } from "@/state/sync-status";

function getBadgeAppearance({
  pendingCount,
  rejectedCount,
  isOnline,
}: SyncStatus): Omit<StatusPillProps, "label"> {
  if (rejectedCount > 0) return { tone: "danger", icon: "cloud-alert-outline" };
  const tone = pendingCount > 0 ? "warning" : "success";
  if (!isOnline) return { tone, icon: "cloud-off-outline" };
  return { tone, icon: pendingCount > 0 ? "cloud-upload-outline" : "cloud-check-outline" };
}

export function SyncBadge(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatTimestamp } = useFormatters();
  const { user } = useReference();
  const status = useSyncStatus();
  const { historyProgress, isOnline } = status;
  const syncCaption = useSyncCaption();
  const isLargeText = useIsLargeText();
  const isTablet = useIsTablet();
  const caption =
    historyProgress && isOnline ? t("home.historyProgress", historyProgress) : syncCaption;
  const offlineText =
    !isOnline && t("home.dataAsOf", { time: formatTimestamp(status.referenceFetchedAt) });
  return (
    <View style={[styles.row, isLargeText && styles.wrapping]}>
      <Chip
        label={t("home.pendingCount", { count: status.pendingCount })}
        onPress={() => router.navigate("/sync")}
        {...getBadgeAppearance(status)}
      />
      <View style={isLargeText ? styles.captionsBelow : styles.captions}>
        <View style={styles.firstLine}>
          <AppText variant="caption" color="textSecondary">
            {isTablet && offlineText ? `${caption} · ${offlineText}` : caption}
          </AppText>
          <AppText
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            style={styles.userName}
          >
            {user.displayName}
          </AppText>
        </View>
        {!isTablet && offlineText && (
          <AppText variant="caption" color="textSecondary">
            {offlineText}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The chip's touch target is taller than the pill that it draws.
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm, marginVertical: -spacing.sm },
  wrapping: { flexWrap: "wrap", marginBottom: 0 },
  captions: { flex: 1, paddingVertical: spacing.sm },
  captionsBelow: { width: "100%" },
  firstLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  userName: { maxWidth: "100%" },
});
