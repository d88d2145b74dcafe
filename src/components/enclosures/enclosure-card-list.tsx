import { FlashList } from "@shopify/flash-list";
import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { EnclosureCard, EnclosureCardSkeleton } from "@/components/enclosures/enclosure-card";
import { SkeletonGroup } from "@/components/ui/skeleton";
import { EmptyMessage, ErrorMessage } from "@/components/ui/status-message";
import { spacing } from "@/constants/layout";
import type { EnclosureList } from "@/hooks/enclosures/use-enclosure-list";

interface EnclosureCardListProps {
  list: EnclosureList;
  selectedId: string | undefined;
  onOpenEnclosure: (enclosureId: string) => void;
}

const SKELETON_CARD_COUNT = 3;

export function EnclosureCardList({
  list: { round, countAlerts },
  selectedId,
  onOpenEnclosure,
}: EnclosureCardListProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();

  if (round.status === "pending") {
    return (
      <SkeletonGroup style={styles.skeletons}>
        {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
          <EnclosureCardSkeleton key={index} />
        ))}
      </SkeletonGroup>
    );
  }
  if (round.status === "error") return <ErrorMessage onRetry={round.retry} />;
  if (round.rows.length === 0) {
    return (
      <EmptyMessage
        habitat="kelp"
        title={t("home.empty.title")}
        message={t("enclosures.emptyMessage")}
        action={{ label: t("enclosures.scan.title"), onPress: () => router.push("/scan") }}
      />
    );
  }
  return (
    <FlashList
      data={round.rows}
      keyExtractor={({ enclosure }) => enclosure.id}
      contentInsetAdjustmentBehavior="automatic"
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      renderItem={({ item: row }) => (
        <View style={styles.item}>
          <EnclosureCard
            row={row}
            alertCount={countAlerts(row.enclosure.id)}
            isSelected={row.enclosure.id === selectedId}
            onPress={() => onOpenEnclosure(row.enclosure.id)}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: spacing.md },
  skeletons: { flex: 1, gap: spacing.md, overflow: "hidden" },
});
