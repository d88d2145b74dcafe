import { useMemo, useState } from "react";

import { findDraft } from "@/db/repositories/drafts";
import type { Enclosure } from "@/domain/reference";
import { createSearchMatcher, createSearchText } from "@/domain/search-text";
import { listTestedParameters } from "@/domain/tested-parameters";
import { includeDraftEnclosures, isSampleEmpty, type WaterDraft } from "@/domain/water-test";
import { useOpenAlerts } from "@/hooks/alerts/use-open-alerts";
import type { StoredDraft } from "@/hooks/forms/draft-store";
import { useDatabaseQuery } from "@/hooks/session/use-database-query";
import { useReference } from "@/hooks/session/use-reference";
import { useSession } from "@/hooks/session/use-session";
import { useLatestReadings, type LatestReadings } from "@/hooks/water/use-latest-readings";
import { WATER_DRAFT_KEY } from "@/hooks/water/use-water-test";

export interface ExhibitStatus {
  dueParameterNames: string[];
  lastSampledAt: number | null;
  hasAlert: boolean;
  hasDraft: boolean;
}

export interface ExhibitPicker extends Pick<LatestReadings, "status" | "retry"> {
  query: string;
  setQuery: (query: string) => void;
  enclosures: Enclosure[];
  getExhibitStatus: (enclosure: Enclosure) => ExhibitStatus;
}

/** A search covers the whole facility, because staff cover each other's shifts. */
export function useExhibitPicker(scopedEnclosures: Enclosure[]): ExhibitPicker {
  const reference = useReference();
  const { userId } = useSession();
  const [query, setQuery] = useState("");
  const isSearching = query.trim() !== "";
  const { data: draft } = useDatabaseQuery({
    key: ["water-draft"],
    topics: ["drafts"],
    query: (connection) =>
      findDraft<StoredDraft<WaterDraft>>(connection, { userId, key: WATER_DRAFT_KEY }),
  });
  const samples = draft?.values.values.samples;
  const listedEnclosures = useMemo(
    () => includeDraftEnclosures(scopedEnclosures, samples ?? {}, reference),
    [scopedEnclosures, samples, reference],
  );
  const { status, retry, getLastSampledAt, isDue } = useLatestReadings(
    isSearching ? reference.enclosures : listedEnclosures,
  );
  const { enclosureIds: alertEnclosureIds } = useOpenAlerts(reference.enclosures);
  const searchIndex = useMemo(
    () =>
      reference.enclosures.map((enclosure) => ({
        enclosure,
        text: createSearchText(enclosure.name),
      })),
    [reference],
  );

  const matchesQuery = createSearchMatcher(query);
  const enclosures = isSearching
    ? searchIndex.filter(({ text }) => matchesQuery(text)).map(({ enclosure }) => enclosure)
    : listedEnclosures;

  function getExhibitStatus(enclosure: Enclosure): ExhibitStatus {
    const parameters = listTestedParameters(enclosure, reference);
    return {
      dueParameterNames: parameters
        .filter((parameter) => isDue(enclosure.id, parameter))
        .map(({ name }) => name),
      lastSampledAt: getLastSampledAt(enclosure),
      hasAlert: alertEnclosureIds.has(enclosure.id),
      hasDraft: !isSampleEmpty(samples?.[enclosure.id]),
    };
  }

  return { status, retry, query, setQuery, enclosures, getExhibitStatus };
}
