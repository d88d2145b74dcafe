import type { Connection } from "@/db/database";
import { listDrafts } from "@/db/repositories/drafts";
import {
  CHECKLIST_DRAFT_KEY_PREFIX,
  hasEdits,
  type ChecklistDraft,
} from "@/domain/checklist-draft";
import type { CalendarDate } from "@/domain/facility-time";
import type { StoredDraft } from "@/hooks/forms/draft-store";
import { useDatabaseQuery } from "@/hooks/session/use-database-query";
import { useSession } from "@/hooks/session/use-session";

export interface UnsavedChecklist {
  date: CalendarDate;
  enclosureId: string;
}

async function listUnsavedChecklists(
  connection: Connection,
  userId: string,
): Promise<UnsavedChecklist[]> {
  const drafts = await listDrafts<StoredDraft<ChecklistDraft>>(
    connection,
    userId,
    CHECKLIST_DRAFT_KEY_PREFIX,
  );
  return drafts.flatMap(({ key, values: draft }) =>
    Object.entries(draft.values.edits)
      .filter(([, edits]) => hasEdits(edits))
      .map(([enclosureId]) => ({
        date: key.slice(CHECKLIST_DRAFT_KEY_PREFIX.length),
        enclosureId,
      })),
  );
}

/** The active user's checklist drafts, of any date. */
export function useUnsavedChecklists(): UnsavedChecklist[] {
  const { userId } = useSession();
  const { data = [] } = useDatabaseQuery({
    key: ["unsaved-checklists"],
    topics: ["drafts"],
    query: (connection) => listUnsavedChecklists(connection, userId),
  });
  return data;
}
