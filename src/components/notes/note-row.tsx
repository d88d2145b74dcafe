import { useRouter } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AttachmentStrip } from "@/components/media/attachment-strip";
import { AppText } from "@/components/ui/app-text";
import { Touchable } from "@/components/ui/touchable";
import { spacing } from "@/constants/layout";
import type { StoredNote } from "@/db/repositories/notes";
import { useCorrectionChain } from "@/hooks/corrections/use-correction-chain";
import { useAuthorName } from "@/hooks/use-author-name";
import { useFormatters } from "@/hooks/use-formatters";

interface NoteRowProps {
  note: StoredNote;
  title?: string;
  /** A control beside the text. */
  trailing?: ReactNode;
}

const MAX_LINE_COUNT = 4;

export function NoteRow({
  note: { entry, occurredAt },
  title,
  trailing,
}: NoteRowProps): ReactElement {
  const router = useRouter();
  const { formatTimestamp } = useFormatters();
  const getAuthorName = useAuthorName();
  const { data: chain } = useCorrectionChain("note", entry.id);
  return (
    <View>
      <View style={styles.line}>
        <Touchable onPress={() => router.push(`/note/${entry.id}`)} style={styles.text}>
          {title ? <AppText variant="heading">{title}</AppText> : null}
          <AppText numberOfLines={MAX_LINE_COUNT}>{entry.text}</AppText>
          <AppText variant="caption" color="textSecondary">
            {`${getAuthorName(entry.userId)} · ${formatTimestamp(occurredAt)}`}
          </AppText>
        </Touchable>
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      <AttachmentStrip
        parentId={entry.id}
        relatedIds={chain?.versions.map((version) => version.entry.id)}
        style={styles.attachments}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center" },
  text: { flex: 1, gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  trailing: { paddingRight: spacing.md },
  attachments: { paddingTop: 0, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
