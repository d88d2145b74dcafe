import type { UseQueryResult } from "@tanstack/react-query";

import { findDraft } from "@/db/repositories/drafts";
import { isSampleEmpty, type WaterDraft } from "@/domain/water-test";
import type { StoredDraft } from "@/hooks/forms/draft-store";
import { useDatabaseQuery } from "@/hooks/session/use-database-query";
import { useSession } from "@/hooks/session/use-session";

export const WATER_DRAFT_KEY = "water";

/** The stored draft's samples, for a screen that does not edit them. */
export function useWaterDraftSamples(): UseQueryResult<WaterDraft["samples"]> {
  const draftId = { userId: useSession().userId, key: WATER_DRAFT_KEY };
  return useDatabaseQuery({
    key: ["water-draft"],
    topics: ["drafts"],
    async query(connection) {
      const draft = await findDraft<StoredDraft<WaterDraft>>(connection, draftId);
      return draft?.values.values.samples ?? {};
    },
  });
}

export function useHasWaterDraft(): boolean {
  const { data: samples = {} } = useWaterDraftSamples();
  return !Object.values(samples).every(isSampleEmpty);
}
