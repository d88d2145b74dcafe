import { and, eq } from "drizzle-orm";

import type { Connection } from "@/db/database";
import type { DraftId } from "@/db/repositories/drafts";
import { attachments } from "@/db/schema";

/** The uuids of the draft's future entries that have an attachment. */
export async function listDraftAttachmentParentIds(
  connection: Connection,
  { userId, key }: DraftId,
): Promise<string[]> {
  const rows = await connection
    .selectDistinct({ parentId: attachments.parentId })
    .from(attachments)
    .where(
      and(
        eq(attachments.userId, userId),
        eq(attachments.uploadState, "draft"),
        eq(attachments.draftKey, key),
      ),
    );
  return rows.map(({ parentId }) => parentId);
}
