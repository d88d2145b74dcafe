import { useRouter } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AnimalRow } from "@/components/enclosures/animal-row";
import { EnclosureTimeline } from "@/components/enclosures/enclosure-timeline";
import { ReadErrorBanner } from "@/components/enclosures/read-error-banner";
import { NoteDraftBanner } from "@/components/notes/note-draft-banner";
import { NoteRow } from "@/components/notes/note-row";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { MetricTile, MetricTileSkeleton } from "@/components/ui/metric-tile";
import { NoticeBanner } from "@/components/ui/notice-banner";
import { RowGroup } from "@/components/ui/row-group";
import { SectionLabel } from "@/components/ui/section-label";
import { SkeletonGroup } from "@/components/ui/skeleton";
import { spacing } from "@/constants/layout";
import type { Enclosure } from "@/domain/reference";
import { useEnclosureMetrics } from "@/hooks/enclosures/use-enclosure-metrics";
import { useRecentNotes } from "@/hooks/notes/use-recent-notes";
import { useReference } from "@/hooks/session/use-reference";
import { useWelfareText } from "@/hooks/welfare/use-welfare-text";

interface SectionProps {
  enclosure: Enclosure;
}

const INITIAL_TILE_COUNT = 4;
const INITIAL_ANIMAL_COUNT = 4;
const ANIMAL_PAGE_SIZE = 40;

function MetricsSection({ enclosure }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { status, retry, metrics, alertCount } = useEnclosureMetrics(enclosure);
  const [isExpanded, setIsExpanded] = useState(false);
  // The checklist, welfare and every alert are always shown, in full rows of two.
  const initialCount = Math.max(INITIAL_TILE_COUNT, Math.ceil((alertCount + 2) / 2) * 2);
  const visibleMetrics = isExpanded ? metrics : metrics.slice(0, initialCount);

  if (status === "pending") {
    return (
      <SkeletonGroup style={styles.tiles}>
        {Array.from({ length: INITIAL_TILE_COUNT }, (_, index) => (
          <MetricTileSkeleton key={index} />
        ))}
      </SkeletonGroup>
    );
  }
  if (status === "error")
    return <ReadErrorBanner title={t("enclosures.readErrors.metrics")} onRetry={retry} />;
  return (
    <>
      <View style={styles.tiles}>
        {visibleMetrics.map(({ key, href, ...tileProps }) => (
          <MetricTile key={key} isLabelCased onPress={() => router.push(href)} {...tileProps} />
        ))}
      </View>
      {visibleMetrics.length < metrics.length && (
        <Button
          variant="text"
          label={t("enclosures.moreReadings", { count: metrics.length - visibleMetrics.length })}
          onPress={() => setIsExpanded(true)}
          style={styles.moreButton}
        />
      )}
    </>
  );
}

function NotesSection({ enclosure }: SectionProps): ReactElement | null {
  const { t } = useTranslation();
  const { data, isError, refetch } = useRecentNotes();
  const notes = data?.filter(({ entry }) => entry.enclosureId === enclosure.id);
  if (isError)
    return (
      <ReadErrorBanner title={t("enclosures.readErrors.notes")} onRetry={() => void refetch()} />
    );
  if (!notes) return null;
  return (
    <>
      <SectionLabel title={t("notes.sectionTitle")} count={notes.length || undefined} />
      <NoteDraftBanner enclosureId={enclosure.id} />
      {notes.length === 0 ? (
        <Card>
          <AppText color="textSecondary">{t("notes.none")}</AppText>
        </Card>
      ) : (
        <RowGroup>
          {notes.map((note) => (
            <NoteRow key={note.entry.id} note={note} />
          ))}
        </RowGroup>
      )}
    </>
  );
}

function AnimalsSection({ enclosure }: SectionProps): ReactElement | null {
  const { t } = useTranslation();
  const { describeSpecies } = useWelfareText();
  const animals = useReference().animalsByEnclosureId.get(enclosure.id);
  const [visibleCount, setVisibleCount] = useState(INITIAL_ANIMAL_COUNT);
  if (!animals) return null;
  return (
    <>
      <SectionLabel title={t("enclosures.animals")} />
      <RowGroup>
        {animals.slice(0, visibleCount).map((animal) => (
          <AnimalRow key={animal.id} animal={animal} subtitle={describeSpecies(animal)} />
        ))}
      </RowGroup>
      {visibleCount < animals.length && (
        <Button
          variant="text"
          label={t("enclosures.moreAnimals")}
          onPress={() => setVisibleCount(visibleCount + ANIMAL_PAGE_SIZE)}
          style={styles.moreButton}
        />
      )}
    </>
  );
}

export function EnclosureSections({ enclosure }: SectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {enclosure.isArchived && (
        <NoticeBanner
          tone="neutral"
          icon="archive-outline"
          title={t("enclosures.problems.archivedEnclosure.title")}
          message={t("enclosures.archivedMessage")}
        />
      )}
      <MetricsSection enclosure={enclosure} />
      <NotesSection enclosure={enclosure} />
      <AnimalsSection enclosure={enclosure} />
      <EnclosureTimeline enclosureId={enclosure.id} />
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  moreButton: { marginVertical: -spacing.md },
});
