import type { UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";

import { listAssessmentDrafts } from "@/db/repositories/assessment-drafts";
import {
  getPreviousTotals,
  listAssessmentChains,
  listWorstScoreFlags,
  type AssessmentFilter,
  type PreviousTotal,
  type WorstScoreFlag,
} from "@/db/repositories/assessments";
import type { Draft } from "@/db/repositories/drafts";
import type { CorrectionChain } from "@/domain/corrections";
import type { WelfareAssessment } from "@/domain/entries";
import type { WelfareProtocol } from "@/domain/reference";
import type { StoredDraft } from "@/hooks/forms/draft-store";
import { useDatabaseQuery } from "@/hooks/session/use-database-query";
import { useReference } from "@/hooks/session/use-reference";
import { useSession } from "@/hooks/session/use-session";
import type { AssessmentValues } from "@/hooks/welfare/use-assessment-form";

export type AssessmentChain = CorrectionChain<WelfareAssessment>;
export type AssessmentDraft = Draft<StoredDraft<AssessmentValues>>;

const PAGE_SIZE = 20;

/** `before` is the time of a saved assessment; without it the totals are the latest ones. */
export function usePreviousTotals(
  protocol: WelfareProtocol,
  animalIds: string[],
  before?: number,
): UseQueryResult<Map<string, PreviousTotal>> {
  return useDatabaseQuery({
    key: ["previous-totals", protocol.id, animalIds, before],
    topics: ["welfare"],
    query: (connection) => getPreviousTotals(connection, protocol, { animalIds, before }),
  });
}

export function useWorstScoreFlags(animalIds: string[]): UseQueryResult<WorstScoreFlag[]> {
  const { protocols } = useReference();
  return useDatabaseQuery({
    key: ["worst-score-flags", animalIds, protocols],
    topics: ["welfare"],
    query: (connection) => listWorstScoreFlags(connection, animalIds, protocols),
  });
}

interface AssessmentPages {
  query: UseQueryResult<AssessmentChain[]>;
  /** Does nothing once every assessment on the device is loaded. */
  loadMore: () => void;
}

/** Newest first. */
export function useAssessmentPages(filter: AssessmentFilter): AssessmentPages {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useDatabaseQuery({
    key: ["assessment-chains", filter, limit],
    topics: ["welfare"],
    keepsPreviousResult: true,
    query: (connection) => listAssessmentChains(connection, filter, limit),
  });
  return {
    query,
    loadMore() {
      if (query.data?.length === limit) setLimit(limit + PAGE_SIZE);
    },
  };
}

/** Every assessment of one animal on the device, which pruning keeps to a few for each protocol. */
export function useAnimalAssessments(animalId: string): UseQueryResult<AssessmentChain[]> {
  return useDatabaseQuery({
    key: ["animal-assessments", animalId],
    topics: ["welfare"],
    query: (connection) => listAssessmentChains(connection, { animalIds: [animalId] }),
  });
}

export function useAssessmentDrafts(): UseQueryResult<AssessmentDraft[]> {
  const { userId } = useSession();
  return useDatabaseQuery({
    key: ["assessment-drafts"],
    topics: ["drafts", "welfare"],
    query: (connection) => listAssessmentDrafts<StoredDraft<AssessmentValues>>(connection, userId),
  });
}
