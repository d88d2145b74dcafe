import { FlashList } from "@shopify/flash-list";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { UploadsSection } from "@/components/media/uploads-section";
import { ConflictSheet } from "@/components/queue/conflict-sheet";
import { QueueEntryRow } from "@/components/queue/queue-entry-row";
import { QueueEntrySheet } from "@/components/queue/queue-entry-sheet";
import { Chip } from "@/components/ui/chip";
import { NoticeBanner } from "@/components/ui/notice-banner";
import { GroupedRow } from "@/components/ui/row-group";
import { SectionLabel } from "@/components/ui/section-label";
import { SkeletonList } from "@/components/ui/skeleton";
import { StackScreen } from "@/components/ui/stack-screen";
import { EmptyMessage, ErrorMessage } from "@/components/ui/status-message";
import { spacing } from "@/constants/layout";
import type { Entry } from "@/domain/entries";
import { useEntryDescription } from "@/hooks/entries/use-entry-description";
import { useQueueActions } from "@/hooks/queue/use-queue-actions";
import { useSyncCaption } from "@/hooks/queue/use-sync-caption";
import { useSyncQueue, type QueueListItem } from "@/hooks/queue/use-sync-queue";
import { useSyncStatus } from "@/hooks/session/use-sync-status";

// A conflict that appears above the visible rows must not be scrolled out of sight.
const FIXED_CONTENT_POSITION = { disabled: true };

function QueueSummary(): ReactElement | null {
  const { t } = useTranslation();
  const { isOnline, pendingCount, pendingMediaCount } = useSyncStatus();
  if (pendingCount + pendingMediaCount === 0) {
    return (
      <EmptyMessage
        habitat="kelp"
        icon="cloud-check"
        title={t("queue.empty.title")}
        message={t("queue.empty.message")}
      />
    );
  }
  return isOnline ? null : (
    <NoticeBanner
      tone="neutral"
      icon="cloud-off-outline"
      title={t("queue.offline")}
      message={t("queue.offlineMessage")}
    />
  );
}

function QueuedUploads(): ReactElement {
  const describeEntry = useEntryDescription();
  const { pendingMediaCount } = useSyncStatus();
  function describeParent(entry: Entry): string {
    const { title, subject } = describeEntry(entry);
    return `${title} · ${subject}`;
  }
  return (
    <View style={pendingMediaCount > 0 && styles.uploads}>
      <UploadsSection describeParent={describeParent} />
    </View>
  );
}

export function SyncQueueScreen(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const syncCaption = useSyncCaption();
  const { isSyncing } = useSyncStatus();
  const { syncNow } = useQueueActions();
  const queue = useSyncQueue();
  // The id, not the entry: an open sheet then follows the entry's state as it changes.
  const [selectedEntryId, setSelectedEntryId] = useState<string | null>(null);
  const selectedEntry = queue.findEntry(selectedEntryId);
  const closeSheet = (): void => setSelectedEntryId(null);

  function renderItem({ item }: { item: QueueListItem }): ReactElement {
    if (item.type === "uploads") return <QueuedUploads />;
    if (item.type === "section") {
      return (
        <View style={styles.section}>
          <SectionLabel title={t(`queue.sections.${item.name}`)} count={item.count} />
        </View>
      );
    }
    return (
      <GroupedRow isFirst={item.isFirst} isLast={item.isLast}>
        <QueueEntryRow queueEntry={item.queueEntry} onPress={() => setSelectedEntryId(item.key)} />
      </GroupedRow>
    );
  }

  return (
    <StackScreen
      isScrollable={false}
      title={t("queue.title")}
      subtitle={isSyncing ? t("queue.syncing") : syncCaption}
      actions={<Chip tone="accent" icon="sync" label={t("queue.syncNow")} onPress={syncNow} />}
    >
      {queue.status === "pending" && <SkeletonList />}
      {queue.status === "error" && <ErrorMessage onRetry={queue.retry} />}
      {queue.status === "success" && (
        <FlashList
          data={queue.listItems}
          keyExtractor={({ key }) => key}
          getItemType={({ type }) => type}
          renderItem={renderItem}
          ListHeaderComponent={QueueSummary}
          maintainVisibleContentPosition={FIXED_CONTENT_POSITION}
          contentContainerStyle={{ paddingBottom: insets.bottom + spacing.xl }}
        />
      )}
      {selectedEntry?.conflict && selectedEntry.syncState === "conflict" ? (
        <ConflictSheet
          queueEntry={selectedEntry}
          conflict={selectedEntry.conflict}
          onClose={closeSheet}
        />
      ) : (
        selectedEntry && <QueueEntrySheet queueEntry={selectedEntry} onClose={closeSheet} />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  section: { paddingVertical: spacing.md },
  uploads: { paddingTop: spacing.md },
});
