import { useRouter } from "expo-router";
import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ChainAttachButton } from "@/components/corrections/chain-attach-button";
import { CorrectionSection } from "@/components/corrections/correction-section";
import { SyncStatePill } from "@/components/entries/sync-state-pill";
import { AttachmentStrip } from "@/components/media/attachment-strip";
import { NoteActions } from "@/components/notes/note-actions";
import { AppText } from "@/components/ui/app-text";
import { Avatar } from "@/components/ui/avatar";
import { Card } from "@/components/ui/card";
import { HabitatThumbnail } from "@/components/ui/habitat-thumbnail";
import { IconBadge } from "@/components/ui/icon-badge";
import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import { SkeletonList } from "@/components/ui/skeleton";
import { StackScreen } from "@/components/ui/stack-screen";
import { ErrorMessage, NotFoundMessage } from "@/components/ui/status-message";
import { spacing } from "@/constants/layout";
import type { CorrectionChain } from "@/domain/corrections";
import type { EnclosureNote } from "@/domain/entries";
import { useCorrectionChain } from "@/hooks/corrections/use-correction-chain";
import { useUnreadNotes } from "@/hooks/notes/use-unread-notes";
import { usePermission, useReference } from "@/hooks/session/use-reference";
import { useAuthorName } from "@/hooks/use-author-name";
import { useFormatters } from "@/hooks/use-formatters";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { capitalize } from "@/utils/formatters";

function NoteCard({
  chain: { head, versions },
}: {
  chain: CorrectionChain<EnclosureNote>;
}): ReactElement {
  const { formatTimestamp } = useFormatters();
  const { colleaguesById } = useReference();
  const getAuthorName = useAuthorName();
  const isLargeText = useIsLargeText();
  const { id, userId, text, isVoid } = head.entry;
  return (
    <Card>
      <View style={styles.author}>
        <Avatar name={colleaguesById.get(userId)?.displayName ?? ""} size={40} />
        <View style={[styles.authorText, isLargeText && styles.wideAuthorText]}>
          <AppText variant="heading">{getAuthorName(userId)}</AppText>
          <AppText variant="caption" color="textSecondary">
            {capitalize(formatTimestamp(head.occurredAt))}
          </AppText>
        </View>
        <SyncStatePill stored={head} />
      </View>
      <AppText
        selectable
        color={isVoid ? "textSecondary" : "text"}
        style={[styles.text, isVoid && styles.voidText]}
      >
        {text}
      </AppText>
      <AttachmentStrip parentId={id} relatedIds={versions.map(({ entry }) => entry.id)} />
    </Card>
  );
}

function NoteDetails({ chain }: { chain: CorrectionChain<EnclosureNote> }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { enclosuresById } = useReference();
  const canWrite = usePermission("note.write");
  const { notes: unreadNotes, markAsRead } = useUnreadNotes();
  const { head } = chain;
  const { id, enclosureId, readingId } = head.entry;
  const enclosure = enclosuresById.get(enclosureId);

  const isUnread = unreadNotes.some(({ entry }) => entry.id === id);
  useEffect(() => {
    if (isUnread) markAsRead(id);
  }, [isUnread, markAsRead, id]);

  return (
    <StackScreen
      title={t("notes.title")}
      subtitle={enclosure?.name}
      actions={canWrite && <ChainAttachButton chain={chain} subject={t("notes.title")} />}
    >
      <NoteCard chain={chain} />
      <RowGroup>
        {enclosure && (
          <ListRow
            hasChevron
            title={enclosure.name}
            leading={<HabitatThumbnail enclosure={enclosure} size={38} />}
            onPress={() => router.navigate(`/enclosure/${enclosureId}`)}
          />
        )}
        {readingId !== null && (
          <ListRow
            hasChevron
            title={t("notes.followUp.openReading")}
            leading={<IconBadge feature="water" />}
            onPress={() => router.push(`/water/reading/${readingId}`)}
          />
        )}
      </RowGroup>
      {canWrite && <NoteActions key={chain.id} head={head} />}
      <CorrectionSection chain={chain} describeEntry={({ text }) => `“${text}”`} />
    </StackScreen>
  );
}

/** `noteId` is the id of a note or of one of its corrections. */
export function NoteScreen({ noteId }: { noteId: string }): ReactElement {
  const { t } = useTranslation();
  const { data: chain, status, refetch } = useCorrectionChain("note", noteId);
  if (chain) return <NoteDetails chain={chain} />;
  return (
    <StackScreen title={t("notes.title")}>
      {status === "pending" && <SkeletonList rowCount={2} />}
      {status === "error" && <ErrorMessage onRetry={() => void refetch()} />}
      {status === "success" && <NotFoundMessage />}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  author: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.md },
  authorText: { flexGrow: 1, flexBasis: 100 },
  // Wraps the pill onto a line of its own.
  wideAuthorText: { flexBasis: "70%" },
  text: { fontSize: 17, lineHeight: 25 },
  voidText: { textDecorationLine: "line-through" },
});
