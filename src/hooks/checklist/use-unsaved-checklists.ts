import { useMemo } from "react";

import type { Connection } from "@/db/database";
import { listDraftAttachments } from "@/db/repositories/attachments";
import { listDrafts } from "@/db/repositories/drafts";
import { findAttachedItemIds } from "@/domain/checklist-attachments";
import {
  CHECKLIST_DRAFT_KEY_PREFIX,
  hasEdits,
  type ChecklistDraft,
} from "@/domain/checklist-draft";
import type { CalendarDate } from "@/domain/facility-time";
import type { Reference } from "@/domain/reference";
import { deriveEntryId, type DraftIdentity, type StoredDraft } from "@/hooks/forms/draft-store";
import { useDatabaseQuery } from "@/hooks/session/use-database-query";
import { useReference } from "@/hooks/session/use-reference";
import { useSession } from "@/hooks/session/use-session";

export interface UnsavedChecklist {
  date: CalendarDate;
  enclosureId: string;
}

/** It holds no typed value, so that a keystroke leaves the query's result unchanged. */
interface DraftSummary {
  date: CalendarDate;
  identity: DraftIdentity;
  editedEnclosureIds: string[];
  attachmentParentIds: string[];
}

async function listDraftSummaries(connection: Connection, userId: string): Promise<DraftSummary[]> {
  const drafts = await listDrafts<StoredDraft<ChecklistDraft>>(
    connection,
    userId,
    CHECKLIST_DRAFT_KEY_PREFIX,
  );
  const summaries: DraftSummary[] = [];
  for (const { key, values: draft } of drafts) {
    const { values, ...identity } = draft;
    const attachments = await listDraftAttachments(connection, userId, key);
    summaries.push({
      date: key.slice(CHECKLIST_DRAFT_KEY_PREFIX.length),
      identity,
      editedEnclosureIds: Object.keys(values.edits).filter((id) => hasEdits(values.edits[id])),
      attachmentParentIds: attachments.map(({ parentId }) => parentId),
    });
  }
  return summaries;
}

function listDraftEnclosureIds(summary: DraftSummary, reference: Reference): string[] {
  const { identity, editedEnclosureIds, attachmentParentIds } = summary;
  const attachedItemIds = findAttachedItemIds({
    parentIds: attachmentParentIds,
    // The likeliest enclosures come first, which ends the search early.
    enclosureIds: [
      ...editedEnclosureIds,
      ...reference.assignedEnclosures.map(({ id }) => id),
      ...reference.enclosuresById.keys(),
    ],
    templates: [...reference.templatesById.values()],
    getEntryId: (cellKey) => deriveEntryId(identity, cellKey),
  });
  return [...new Set([...editedEnclosureIds, ...attachedItemIds.keys()])];
}

/** The active user's checklists, of any date, that have an unsaved answer or attachment. */
export function useUnsavedChecklists(): UnsavedChecklist[] {
  const { userId } = useSession();
  const reference = useReference();
  const { data: summaries } = useDatabaseQuery({
    key: ["unsaved-checklists"],
    topics: ["drafts", "attachments"],
    query: (connection) => listDraftSummaries(connection, userId),
  });
  return useMemo(
    () =>
      (summaries ?? []).flatMap((summary) =>
        listDraftEnclosureIds(summary, reference).map((enclosureId) => ({
          date: summary.date,
          enclosureId,
        })),
      ),
    [summaries, reference],
  );
}
