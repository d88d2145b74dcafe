import { useMemo } from "react";

import { findAttachedItemIds } from "@/domain/checklist-attachments";
import type { ChecklistDraft } from "@/domain/checklist-draft";
import type { Enclosure } from "@/domain/reference";
import type { DraftForm } from "@/hooks/forms/use-draft-form";
import { useDraftAttachmentCounts } from "@/hooks/media/use-attachments";
import { useReference } from "@/hooks/session/use-reference";

/** The ids of the items that have draft attachments, by enclosure id. */
export function useAttachedItemIds(
  { draftKey, getEntryId }: DraftForm<ChecklistDraft>,
  enclosures: Enclosure[],
): ReadonlyMap<string, string[]> {
  const { templatesById } = useReference();
  const countsByEntryId = useDraftAttachmentCounts(draftKey);
  return useMemo(
    () =>
      findAttachedItemIds({
        parentIds: countsByEntryId.keys(),
        enclosureIds: enclosures.map(({ id }) => id),
        templates: [...templatesById.values()],
        getEntryId,
      }),
    [countsByEntryId, enclosures, templatesById, getEntryId],
  );
}
