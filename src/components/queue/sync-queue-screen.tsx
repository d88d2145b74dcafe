import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { UploadsSection } from "@/components/media/uploads-section";
import { ConflictSheet } from "@/components/queue/conflict-sheet";
import { QueueEntryRow } from "@/components/queue/queue-entry-row";
import { QueueEntrySheet } from "@/components/queue/queue-entry-sheet";
import { Chip } from "@/components/ui/chip";
import { NoticeBanner } from "@/components/ui/notice-banner";
import { RowList } from "@/components/ui/row-list";
import { SectionLabel } from "@/components/ui/section-label";
import { SkeletonList } from "@/components/ui/skeleton";
import { StackScreen } from "@/components/ui/stack-screen";
import { EmptyMessage, ErrorMessage } from "@/components/ui/status-message";
import type { Entry } from "@/domain/entries";
import { useEntryDescription } from "@/hooks/entries/use-entry-description";
import { useQueueActions } from "@/hooks/queue/use-queue-actions";
import { useSyncCaption } from "@/hooks/queue/use-sync-caption";
import { useSyncQueue } from "@/hooks/queue/use-sync-queue";
import { useSyncStatus } from "@/hooks/session/use-sync-status";

function SyncedMessage(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyMessage
      habitat="kelp"
      icon="cloud-check"
      title={t("queue.empty.title")}
      message={t("queue.empty.message")}
    />
  );
}

function QueueHeader(): ReactElement {
  const { t } = useTranslation();
  const describeEntry = useEntryDescription();
  const { isOnline, isSyncing, pendingCount, pendingMediaCount } = useSyncStatus();

  function describeParent(entry: Entry): string {
    const { title, subject } = describeEntry(entry);
    return `${title} · ${subject}`;
  }

  if (pendingCount + pendingMediaCount === 0) return <SyncedMessage />;
  return (
    <>
      {!isOnline && (
        <NoticeBanner
          tone="neutral"
          icon="cloud-off-outline"
          title={t(isSyncing ? "queue.reconnecting" : "queue.offline")}
          message={t("queue.offlineMessage")}
        />
      )}
      <UploadsSection describeParent={describeParent} />
    </>
  );
}

export function SyncQueueScreen(): ReactElement {
  const { t } = useTranslation();
  const syncCaption = useSyncCaption();
  const { isOnline, isSyncing, pendingMediaCount } = useSyncStatus();
  const { syncNow } = useQueueActions();
  const queue = useSyncQueue();
  // The id, not the entry: an open sheet then follows the entry's state as it changes.
  const [selectedEntryId, setSelectedEntryId] = useState<string | null>(null);
  const selectedEntry = queue.findEntry(selectedEntryId);
  const isEmpty =
    pendingMediaCount === 0 && queue.sections.every(({ entries }) => entries.length === 0);
  const closeSheet = (): void => setSelectedEntryId(null);

  return (
    <StackScreen
      isScrollable={false}
      title={t("queue.title")}
      subtitle={isSyncing && isOnline ? t("queue.syncing") : syncCaption}
      actions={<Chip tone="accent" icon="sync" label={t("queue.syncNow")} onPress={syncNow} />}
    >
      {queue.status === "pending" && <SkeletonList />}
      {queue.status === "error" && <ErrorMessage onRetry={queue.retry} />}
      {queue.status === "success" && isEmpty && <SyncedMessage />}
      {queue.status === "success" && !isEmpty && (
        <RowList
          header={<QueueHeader />}
          sections={queue.sections.map(({ name, entries }) => ({
            key: name,
            header: (
              <SectionLabel
                title={t(`queue.sections.${name}`)}
                // The synced section is capped at a fixed length, so it shows no count.
                count={name === "synced" ? undefined : entries.length}
              />
            ),
            items: entries,
          }))}
          getItemKey={({ entry }) => entry.id}
          renderItem={(queueEntry) => (
            <QueueEntryRow
              queueEntry={queueEntry}
              onPress={() => setSelectedEntryId(queueEntry.entry.id)}
            />
          )}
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
