import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ProgressCount } from "@/components/checklist/progress-count";
import { EnclosureBanner } from "@/components/enclosures/enclosure-banner";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { ProgressBar } from "@/components/ui/progress-bar";
import { StatusPill } from "@/components/ui/status-pill";
import { spacing } from "@/constants/layout";
import {
  useEnclosureStatusText,
  type EnclosureStatus,
} from "@/hooks/checklist/use-enclosure-status-text";

/** A tablet has room to name the items that are still open. */
export function HomeEnclosureCard({
  onPress,
  ...status
}: EnclosureStatus & { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { progressText, warningText, accessibleName } = useEnclosureStatusText(status);
  const { enclosure, progress, openItems } = status.row;
  const { doneCount, requiredCount } = progress;
  const openText =
    openItems.length > 0 &&
    t("home.openItems", { items: openItems.map(({ label }) => label).join(", ") });

  return (
    <Card
      aria-label={openText ? `${accessibleName}. ${openText}` : accessibleName}
      onPress={onPress}
      style={styles.card}
    >
      <EnclosureBanner enclosure={enclosure} />
      <View style={styles.body}>
        <View style={styles.progressLine}>
          <ProgressCount progress={progress} />
          {requiredCount > 0 && (
            <View style={styles.bar}>
              <ProgressBar progress={doneCount / requiredCount} />
            </View>
          )}
          {status.hasAlert && (
            <StatusPill tone="danger" icon="alert-circle" label={t("home.outOfRange")} />
          )}
        </View>
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {openText || progressText}
        </AppText>
        {warningText ? (
          <AppText variant="captionStrong" color="warning">
            {warningText}
          </AppText>
        ) : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, padding: 0, overflow: "hidden" },
  body: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  // As tall as the pill, so that the bars of two cards in a row line up.
  progressLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    columnGap: spacing.md,
    minHeight: 30,
  },
  bar: { flexGrow: 1, flexBasis: 64 },
});
