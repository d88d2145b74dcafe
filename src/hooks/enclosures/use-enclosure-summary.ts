import { useTranslation } from "react-i18next";

import type { Enclosure } from "@/domain/reference";
import { useReference } from "@/hooks/session/use-reference";

/** "Exhibit · 14 species · 212 animals" */
export function useEnclosureSummary({ id, type }: Enclosure): string {
  const { t } = useTranslation();
  const animals = useReference().animalsByEnclosureId.get(id) ?? [];
  const typeName = t(`enclosures.types.${type}`);
  if (animals.length === 0) return typeName;
  const speciesCount = new Set(animals.map(({ taxon }) => taxon)).size;
  const animalCount = animals.reduce((sum, { count }) => sum + count, 0);
  // No-break spaces keep each count beside its noun when the line wraps.
  return [
    typeName,
    t("enclosures.speciesCount", { count: speciesCount }),
    t("queue.entry.animalCount", { count: animalCount }),
  ]
    .map((part) => part.replaceAll(" ", "\u00a0"))
    .join(" · ");
}
