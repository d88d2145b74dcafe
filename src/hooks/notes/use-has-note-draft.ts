import { findDraft } from "@/db/repositories/drafts";
import { getNoteDraftKey } from "@/domain/notes";
import { useDatabaseQuery } from "@/hooks/session/use-database-query";
import { useSession } from "@/hooks/session/use-session";

export function useHasNoteDraft(enclosureId: string): boolean {
  const draftId = { userId: useSession().userId, key: getNoteDraftKey(enclosureId) };
  const { data = false } = useDatabaseQuery({
    key: ["has-note-draft", enclosureId],
    topics: ["drafts"],
    query: async (connection) => (await findDraft(connection, draftId)) !== null,
  });
  return data;
}
