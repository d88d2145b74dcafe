import { and, eq } from "drizzle-orm";

import type { Connection } from "@/db/database";
import type { DraftId } from "@/db/repositories/drafts";
import { attachments } from "@/db/schema";

export async function hasDraftAttachments(
  connection: Connection,
  { userId, key }: DraftId,
): Promise<boolean> {
  const rows = await connection
    .select({ id: attachments.id })
    .from(attachments)
    .where(
      and(
        eq(attachments.userId, userId),
        eq(attachments.uploadState, "draft"),
        eq(attachments.draftKey, key),
      ),
    )
    .limit(1);
  return rows.length > 0;
}
