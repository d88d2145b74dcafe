import type { UseQueryResult } from "@tanstack/react-query";

import { findCorrectionChain } from "@/db/repositories/correction-chains";
import type { CorrectionChain } from "@/domain/corrections";
import type { CorrectableEntry, EntryOfKind } from "@/domain/entries";
import { useDatabaseQuery } from "@/hooks/session/use-database-query";

/** The data is null when the device has no such entry. */
export function useCorrectionChain<Kind extends CorrectableEntry["kind"]>(
  kind: Kind,
  entryId: string,
): UseQueryResult<CorrectionChain<EntryOfKind<Kind>> | null> {
  return useDatabaseQuery({
    key: ["correction-chain", kind, entryId],
    topics: [kind],
    query: (connection) => findCorrectionChain(connection, kind, entryId),
  });
}
