import { useMemo } from "react";

import {
  type Attachment,
  listDraftAttachments,
  listEntryAttachments,
} from "@/db/repositories/attachments";
import type { AttachmentScope } from "@/domain/media";
import { useDatabaseQuery } from "@/hooks/session/use-database-query";
import { useSession } from "@/hooks/session/use-session";

const NO_ATTACHMENTS: Attachment[] = [];

/** All rows of a form share this one query. */
function useDraftAttachments(draftKey: string | undefined): Attachment[] {
  const { userId } = useSession();
  const { data = NO_ATTACHMENTS } = useDatabaseQuery({
    key: ["attachments", "draft", draftKey],
    topics: ["attachments"],
    query: (connection) => listDraftAttachments(connection, userId, draftKey ?? ""),
    isEnabled: draftKey !== undefined,
  });
  return data;
}

/** Those of saved entries first, each group in the order of capture. */
export function useAttachments({
  parentId,
  draftKey,
  relatedIds = [],
}: AttachmentScope): Attachment[] {
  const { userId } = useSession();
  const entryIds = draftKey === undefined ? [parentId, ...relatedIds] : relatedIds;
  const { data: savedAttachments = NO_ATTACHMENTS } = useDatabaseQuery({
    key: ["attachments", "entries", entryIds],
    topics: ["attachments"],
    query: (connection) => listEntryAttachments(connection, userId, entryIds),
    isEnabled: entryIds.length > 0,
  });
  const draftAttachments = useDraftAttachments(draftKey);
  return [...savedAttachments, ...draftAttachments.filter((draft) => draft.parentId === parentId)];
}

/** The number of attachments by entry uuid. Saving a draft deletes those of the entries it omits. */
export function useDraftAttachmentCounts(draftKey: string): ReadonlyMap<string, number> {
  const attachments = useDraftAttachments(draftKey);
  return useMemo(() => {
    const counts = new Map<string, number>();
    for (const { parentId } of attachments) counts.set(parentId, (counts.get(parentId) ?? 0) + 1);
    return counts;
  }, [attachments]);
}
