import type { Connection } from "@/db/database";
import { listDrafts, type Draft } from "@/db/repositories/drafts";
import { entries } from "@/db/schema";
import { isInList } from "@/db/sql-helpers";
import { WELFARE_DRAFT_PREFIX, type AssessmentTarget } from "@/domain/welfare/subjects";

/** Omits the correction of an assessment that has since been deleted, which cannot be opened. */
export async function listAssessmentDrafts<Stored extends { values: { target: AssessmentTarget } }>(
  connection: Connection,
  userId: string,
): Promise<Draft<Stored>[]> {
  const drafts = await listDrafts<Stored>(connection, userId, WELFARE_DRAFT_PREFIX);
  const getCorrectedId = (draft: Draft<Stored>) => draft.values.values.target.correctedEntryId;
  const correctedEntries = await connection
    .select({ chainId: entries.chainId })
    .from(entries)
    .where(
      isInList(
        entries.chainId,
        drafts.flatMap((draft) => getCorrectedId(draft) ?? []),
      ),
    );
  return drafts.filter((draft) => {
    const correctedId = getCorrectedId(draft);
    return !correctedId || correctedEntries.some(({ chainId }) => chainId === correctedId);
  });
}
