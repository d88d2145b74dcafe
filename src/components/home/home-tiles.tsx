import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { HomeTile, type HomeTileLayout } from "@/components/home/home-tile";
import { spacing } from "@/constants/layout";
import { countOpenItems } from "@/domain/checklist";
import type { Home } from "@/hooks/home/use-home";
import { usePermission } from "@/hooks/session/use-reference";
import { useSyncStatus } from "@/hooks/session/use-sync-status";
import { useDueEnclosures } from "@/hooks/water/use-due-enclosures";
import { useHasWaterDraft } from "@/hooks/water/use-water-draft";
import { useDueAnimalCount } from "@/hooks/welfare/use-due-assessments";

interface HomeTilesProps extends HomeTileLayout {
  home: Home;
}

function ChecklistTile({ home, ...layout }: HomeTilesProps): ReactElement {
  const { t } = useTranslation();
  const caption =
    home.round.status === "success"
      ? t("home.tiles.openItemCount", { count: countOpenItems(home.totalProgress) })
      : undefined;
  return (
    <HomeTile
      feature="checklist"
      title={t("home.tiles.checklists")}
      caption={caption}
      href="/checklists"
      {...layout}
    />
  );
}

function WaterTile(layout: HomeTileLayout): ReactElement {
  const { t } = useTranslation();
  const dueEnclosures = useDueEnclosures();
  const hasDraft = useHasWaterDraft();
  const dueText = dueEnclosures && t("home.tiles.dueTankCount", { count: dueEnclosures.length });
  return (
    <HomeTile
      feature="water"
      title={t("home.tiles.water")}
      caption={hasDraft ? t("common.notSaved") : dueText}
      captionColor={hasDraft ? "warning" : undefined}
      href="/water"
      {...layout}
    />
  );
}

function WelfareTile(layout: HomeTileLayout): ReactElement {
  const { t } = useTranslation();
  const count = useDueAnimalCount();
  const caption = count === undefined ? undefined : t("home.tiles.dueAnimalCount", { count });
  return (
    <HomeTile
      feature="welfare"
      title={t("home.tiles.welfare")}
      caption={caption}
      href="/welfare"
      {...layout}
    />
  );
}

function SyncTile(layout: HomeTileLayout): ReactElement {
  const { t } = useTranslation();
  const { pendingCount, pendingMediaCount, rejectedCount } = useSyncStatus();

  function getCaption(): string {
    if (rejectedCount > 0) return t("home.tiles.rejectedCount", { count: rejectedCount });
    return pendingCount === 0 && pendingMediaCount > 0
      ? t("home.tiles.uploadCount", { count: pendingMediaCount })
      : t("home.tiles.waitingCount", { count: pendingCount });
  }

  return (
    <HomeTile
      feature="sync"
      title={t("home.tiles.sync")}
      caption={getCaption()}
      captionColor={rejectedCount > 0 ? "warning" : undefined}
      href="/sync"
      {...layout}
    />
  );
}

export function HomeTiles({ home, ...layout }: HomeTilesProps): ReactElement {
  const canWriteChecklists = usePermission("checklist.write");
  const canWriteReadings = usePermission("water.write");
  const canWriteAssessments = usePermission("welfare.write");
  return (
    <View style={styles.tiles}>
      {canWriteChecklists && <ChecklistTile home={home} {...layout} />}
      {canWriteReadings && <WaterTile {...layout} />}
      {canWriteAssessments && <WelfareTile {...layout} />}
      <SyncTile {...layout} />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
});
