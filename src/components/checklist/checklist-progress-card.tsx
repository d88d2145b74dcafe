import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { ProgressBar } from "@/components/ui/progress-bar";
import { spacing } from "@/constants/layout";
import type { ChecklistProgress } from "@/domain/checklist";
import type { OpenOnlyFilter } from "@/hooks/checklist/use-open-only-filter";

interface ChecklistProgressCardProps {
  progress: ChecklistProgress;
  filter: OpenOnlyFilter;
}

export function ChecklistProgressCard({
  progress,
  filter,
}: ChecklistProgressCardProps): ReactElement {
  const { t } = useTranslation();
  const { doneCount, requiredCount } = progress;
  const hasRequiredItems = requiredCount > 0;
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        {hasRequiredItems && (
          <AppText variant="valueDisplay">{`${doneCount}/${requiredCount}`}</AppText>
        )}
        <AppText variant="caption" color="textSecondary" style={styles.caption}>
          {t(hasRequiredItems ? "checklist.requiredItemsDone" : "checklist.noRequiredItems")}
        </AppText>
        <Chip
          icon="filter-variant"
          label={t("checklist.openOnly")}
          isSelected={filter.isEnabled}
          onPress={() => filter.setIsEnabled(!filter.isEnabled)}
        />
      </View>
      {hasRequiredItems && (
        <ProgressBar
          progress={doneCount / requiredCount}
          label={t("checklist.progressLabel", { doneCount, requiredCount })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.sm },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 10 },
  caption: { flexGrow: 1, flexBasis: 64 },
});
