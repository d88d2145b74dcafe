import { eq } from "drizzle-orm";

import type { Connection } from "@/db/database";
import { findStoredEntry, listStoredEntries } from "@/db/repositories/stored-entries";
import { entries } from "@/db/schema";
import { groupIntoChains, type CorrectionChain } from "@/domain/corrections";
import {
  getChainId,
  type CorrectableEntry,
  type EntryOfKind,
  type StoredEntry,
} from "@/domain/entries";

/** `entryId` is the id of the original or of any of its corrections. */
export async function findCorrectionChain<Kind extends CorrectableEntry["kind"]>(
  connection: Connection,
  kind: Kind,
  entryId: string,
): Promise<CorrectionChain<EntryOfKind<Kind>> | null> {
  const stored = await findStoredEntry(connection, entryId);
  const versions = await listStoredEntries(connection, {
    where: eq(entries.chainId, stored ? getChainId(stored.entry) : entryId),
  });
  const versionsOfKind = versions.filter(({ entry }) => entry.kind === kind);
  return groupIntoChains(versionsOfKind as StoredEntry<EntryOfKind<Kind>>[])[0] ?? null;
}
