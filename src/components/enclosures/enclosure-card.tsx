import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CARD_BANNER_HEIGHT, EnclosureBanner } from "@/components/enclosures/enclosure-banner";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Skeleton } from "@/components/ui/skeleton";
import { StatusPill } from "@/components/ui/status-pill";
import { spacing } from "@/constants/layout";
import type { EnclosureProgress } from "@/hooks/checklist/use-checklist-round";
import { useProgressText } from "@/hooks/checklist/use-progress-text";
import { useColorTokens } from "@/hooks/use-color-tokens";

interface EnclosureCardProps {
  row: EnclosureProgress;
  alertCount: number;
  isSelected: boolean;
  onPress: () => void;
}

export function EnclosureCard({
  row,
  alertCount,
  isSelected,
  onPress,
}: EnclosureCardProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColorTokens();
  const progressText = useProgressText(row);
  const { doneCount, requiredCount, unexpectedCount } = row.progress;
  const alertText = alertCount > 0 && t("enclosures.alertCount", { count: alertCount });
  const unexpectedText =
    unexpectedCount > 0 && t("checklist.unexpectedCount", { count: unexpectedCount });
  const accessibleName = [
    row.enclosure.name,
    progressText,
    alertText,
    unexpectedText,
    isSelected && t("enclosures.selected"),
  ]
    .filter(Boolean)
    .join(", ");

  return (
    <Card
      aria-label={accessibleName}
      onPress={onPress}
      style={[
        styles.card,
        isSelected && { borderColor: colors.accent, backgroundColor: colors.accentTint },
      ]}
    >
      <EnclosureBanner enclosure={row.enclosure} />
      <View style={styles.status}>
        {requiredCount > 0 ? (
          <>
            <AppText
              variant="value"
              color={doneCount === requiredCount ? "success" : "text"}
            >{`${doneCount}/${requiredCount}`}</AppText>
            <View style={styles.fill}>
              <ProgressBar
                progress={doneCount / requiredCount}
                trackColor={isSelected ? "card" : "input"}
              />
            </View>
          </>
        ) : (
          <AppText variant="caption" color="textSecondary" style={styles.fill}>
            {progressText}
          </AppText>
        )}
        {unexpectedCount > 0 && (
          <StatusPill tone="warning" icon="alert" label={String(unexpectedCount)} />
        )}
        {alertText && <StatusPill tone="danger" icon="alert-circle" label={alertText} />}
      </View>
    </Card>
  );
}

export function EnclosureCardSkeleton(): ReactElement {
  const colors = useColorTokens();
  return (
    <Card style={styles.card}>
      <View style={{ height: CARD_BANNER_HEIGHT, backgroundColor: colors.input }} />
      <View style={styles.status}>
        <Skeleton width={32} height={14} />
        <View style={styles.fill}>
          <Skeleton height={8} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: "hidden" },
  status: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 48,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  fill: { flex: 1 },
});
