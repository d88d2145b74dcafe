import { useMemo, useState } from "react";

import type { Enclosure } from "@/domain/reference";
import { createSearchMatcher, createSearchText } from "@/domain/search-text";
import { includeDraftEnclosures, isSampleEmpty } from "@/domain/water-test";
import { useOpenAlerts } from "@/hooks/alerts/use-open-alerts";
import { useReference } from "@/hooks/session/use-reference";
import { useWaterDraftSamples } from "@/hooks/water/use-water-draft";

export interface ExhibitPicker {
  status: "pending" | "error" | "success";
  retry: () => void;
  query: string;
  setQuery: (query: string) => void;
  isSearching: boolean;
  enclosures: Enclosure[];
  hasAlert: (enclosure: Enclosure) => boolean;
  hasDraft: (enclosure: Enclosure) => boolean;
}

/** A search covers the whole facility, because staff cover each other's shifts. */
export function useExhibitPicker(scopedEnclosures: Enclosure[]): ExhibitPicker {
  const reference = useReference();
  const [query, setQuery] = useState("");
  const isSearching = query.trim() !== "";
  const { data: samples = {}, status, refetch } = useWaterDraftSamples();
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
    : includeDraftEnclosures(scopedEnclosures, samples, reference);

  return {
    status,
    retry: () => void refetch(),
    query,
    setQuery,
    isSearching,
    enclosures,
    hasAlert: ({ id }) => alertEnclosureIds.has(id),
    hasDraft: ({ id }) => !isSampleEmpty(samples[id]),
  };
}
