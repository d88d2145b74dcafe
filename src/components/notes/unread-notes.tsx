import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { NoteRow } from "@/components/notes/note-row";
import { IconButton } from "@/components/ui/icon-button";
import { RowGroup } from "@/components/ui/row-group";
import { SectionLabel } from "@/components/ui/section-label";
import { useUnreadNotes } from "@/hooks/notes/use-unread-notes";
import { useReference } from "@/hooks/session/use-reference";
import { useIsTablet } from "@/hooks/use-is-tablet";

/** On a phone the next note replaces a read one, so the enclosures stay within reach. */
const MAX_PHONE_NOTE_COUNT = 1;
const MAX_TABLET_NOTE_COUNT = 5;

export function UnreadNotes(): ReactElement | null {
  const { t } = useTranslation();
  const { enclosuresById } = useReference();
  const { notes, markAsRead } = useUnreadNotes();
  const maxNoteCount = useIsTablet() ? MAX_TABLET_NOTE_COUNT : MAX_PHONE_NOTE_COUNT;
  if (notes.length === 0) return null;
  return (
    <>
      <SectionLabel title={t("notes.unread")} count={notes.length} />
      <RowGroup>
        {notes.slice(0, maxNoteCount).map((note) => (
          <NoteRow
            key={note.entry.id}
            note={note}
            title={enclosuresById.get(note.entry.enclosureId)?.name}
            trailing={
              <IconButton
                isFilled
                icon="check"
                color="accent"
                label={t("notes.markAsRead")}
                onPress={() => markAsRead(note.entry.id)}
              />
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
