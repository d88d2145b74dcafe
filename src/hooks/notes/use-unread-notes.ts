import { useQuery, useQueryClient } from "@tanstack/react-query";

import type { StoredNote } from "@/db/repositories/notes";
import { useRecentNotes } from "@/hooks/notes/use-recent-notes";
import { useReference } from "@/hooks/session/use-reference";
import { useAppServices } from "@/hooks/use-app-services";

export interface UnreadNotes {
  /** Colleagues' notes of the last week on the user's enclosures, newest first. */
  notes: StoredNote[];
  markAsRead(noteId: string): void;
}

const QUERY_KEY = ["read-note-ids"];

/** What a user has read is kept on the device. A correction has its own id, so it is unread again. */
export function useUnreadNotes(): UnreadNotes {
  const { keyValueStorage } = useAppServices().device;
  const { user, assignedEnclosures } = useReference();
  const queryClient = useQueryClient();
  const { data: recentNotes = [] } = useRecentNotes();

  const storageKey = `readNoteIds.${user.id}`;
  const loadReadIds = (): string[] =>
    JSON.parse(keyValueStorage.getString(storageKey) ?? "[]") as string[];
  const { data: readIds } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: loadReadIds,
    initialData: loadReadIds,
  });
  const enclosureIds = new Set(assignedEnclosures.map(({ id }) => id));

  return {
    notes: recentNotes.filter(
      ({ entry }) =>
        entry.userId !== user.id &&
        enclosureIds.has(entry.enclosureId) &&
        !readIds.includes(entry.id),
    ),
    markAsRead(noteId) {
      // Keeping only the ids of recent notes bounds the list.
      const nextIds = recentNotes
        .map(({ entry }) => entry.id)
        .filter((id) => id === noteId || readIds.includes(id));
      keyValueStorage.set(storageKey, JSON.stringify(nextIds));
      queryClient.setQueryData(QUERY_KEY, nextIds);
    },
  };
}
