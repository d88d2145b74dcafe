import { and, eq, sql } from "drizzle-orm";

import type { Connection, Transaction } from "@/db/database";
import { deleteDraftAttachments } from "@/db/repositories/attachment-lifecycle";
import { drafts } from "@/db/schema";

export interface DraftId {
  userId: string;
  key: string;
}

/** A form's unsaved values, as typed. `Values` must survive JSON serialization. */
export interface Draft<Values> extends DraftId {
  values: Values;
  updatedAt: number;
}

function matchDraft({ userId, key }: DraftId) {
  return and(eq(drafts.userId, userId), eq(drafts.key, key));
}

export async function findDraft<Values>(
  connection: Connection,
  draftId: DraftId,
): Promise<Draft<Values> | null> {
  const [draft] = await connection.select().from(drafts).where(matchDraft(draftId));
  return (draft as Draft<Values> | undefined) ?? null;
}

export async function listDrafts<Values>(
  connection: Connection,
  userId: string,
  keyPrefix = "",
): Promise<Draft<Values>[]> {
  const rows = await connection
    .select()
    .from(drafts)
    .where(and(eq(drafts.userId, userId), sql`instr(${drafts.key}, ${keyPrefix}) = 1`));
  return rows as Draft<Values>[];
}

export async function saveDraft(transaction: Transaction, draft: Draft<unknown>): Promise<void> {
  await transaction
    .insert(drafts)
    .values(draft)
    .onConflictDoUpdate({
      target: [drafts.userId, drafts.key],
      set: { values: draft.values, updatedAt: draft.updatedAt },
    });
  transaction.markChanged("drafts");
}

/** Also deletes the attachments that were captured for the draft and not saved with an entry. */
export async function deleteDraft(transaction: Transaction, draftId: DraftId): Promise<void> {
  await transaction.delete(drafts).where(matchDraft(draftId));
  await deleteDraftAttachments(transaction, draftId.userId, draftId.key);
  transaction.markChanged("drafts");
}
