import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { NoEnclosuresMessage } from "@/components/checklist/empty-messages";
import { EnclosureProgressRow } from "@/components/checklist/enclosure-progress-row";
import { HomeEnclosureCard } from "@/components/home/home-enclosure-card";
import { RowGroup } from "@/components/ui/row-group";
import { SectionLabel } from "@/components/ui/section-label";
import { SkeletonList } from "@/components/ui/skeleton";
import { ErrorMessage } from "@/components/ui/status-message";
import { spacing } from "@/constants/layout";
import type { EnclosureProgress } from "@/hooks/checklist/use-checklist-round";
import type { EnclosureStatus } from "@/hooks/checklist/use-enclosure-status-text";
import type { Home } from "@/hooks/home/use-home";
import { usePermission } from "@/hooks/session/use-reference";
import { useIsTablet } from "@/hooks/use-is-tablet";

function EnclosureList({ home }: { home: Home }): ReactElement {
  const router = useRouter();
  const isTablet = useIsTablet();
  const canWriteChecklists = usePermission("checklist.write");
  const { round, draftEnclosureIds, openAlerts } = home;

  function getRowProps(row: EnclosureProgress): EnclosureStatus & { onPress: () => void } {
    const { id } = row.enclosure;
    const hasDraft = draftEnclosureIds.has(id);
    const opensChecklist = hasDraft || (row.hasChecklist && canWriteChecklists);
    return {
      row,
      hasDraft,
      hasAlert: openAlerts.enclosureIds.has(id),
      onPress: () => router.navigate(opensChecklist ? `/checklists/${id}` : `/enclosure/${id}`),
    };
  }

  if (round.status === "pending") return <SkeletonList />;
  if (round.status === "error") return <ErrorMessage onRetry={home.retry} />;
  if (round.rows.length === 0) return <NoEnclosuresMessage />;
  if (isTablet) {
    return (
      <View style={styles.cards}>
        {round.rows.map((row) => (
          <View key={row.enclosure.id} style={styles.cardSlot}>
            <HomeEnclosureCard {...getRowProps(row)} />
          </View>
        ))}
      </View>
    );
  }
  return (
    <RowGroup>
      {round.rows.map((row) => (
        <EnclosureProgressRow key={row.enclosure.id} {...getRowProps(row)} />
      ))}
    </RowGroup>
  );
}

export function HomeEnclosures({ home }: { home: Home }): ReactElement {
  const { t } = useTranslation();
  const { doneCount, requiredCount } = home.totalProgress;
  return (
    <>
      <SectionLabel
        title={t("home.myEnclosures")}
        count={requiredCount > 0 ? `${doneCount}/${requiredCount}` : undefined}
      />
      <EnclosureList home={home} />
    </>
  );
}

// Padding instead of a gap keeps a card that is alone in the last row at half the width.
const styles = StyleSheet.create({
  cards: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.md / 2 },
  cardSlot: { width: "50%", padding: spacing.md / 2 },
});
