import { useTranslation } from "react-i18next";

import type { WelfareScore } from "@/domain/entries";
import type { Animal, WelfareProtocol } from "@/domain/reference";
import { getScoreLabel, getWorstScore } from "@/domain/welfare/scale";
import { getSpeciesName } from "@/domain/welfare/subjects";
import { TOTAL_DECIMALS } from "@/domain/welfare/total";
import { useReference } from "@/hooks/session/use-reference";
import { useFormatters } from "@/hooks/use-formatters";

export interface WelfareText {
  /** "4.2", or a dash without a total. */
  formatTotal: (total: number | null | undefined) => string;
  /** "4.2 of 5" */
  describeTotal: (protocol: WelfareProtocol, total: number) => string;
  /** "4, Good" */
  describeScore: (protocol: WelfareProtocol, score: number) => string;
  /** "Nutrition 4 · Behavior 5" */
  describeScores: (protocol: WelfareProtocol, scores: WelfareScore[]) => string;
  /** "1 (poor) to 5 (excellent)" */
  describeScale: (protocol: WelfareProtocol) => string;
  /** "Nutrition, Behavior" */
  describeCriteria: (protocol: WelfareProtocol, criterionIds: string[]) => string;
  getIdentifier: (animalId: string) => string;
  /** "Yellow tang · group of 10" */
  describeSpecies: (animal: Animal) => string;
  /** "Yellow tang · group of 10 · Coral Reef" */
  describeAnimal: (animal: Animal) => string;
  /** The identifier of one animal, or what several have in common: an enclosure or a species. */
  describeSubject: (animalIds: string[]) => string;
}

const NO_TOTAL = "–";

export function useWelfareText(): WelfareText {
  const { t } = useTranslation();
  const { animalsById, enclosuresById } = useReference();
  const { formatNumber } = useFormatters();

  function describeScaleEnd(protocol: WelfareProtocol, score: number): string {
    const defaultLabel = t(
      score === getWorstScore(protocol) ? "welfare.scale.worst" : "welfare.scale.best",
    );
    return `${score} (${getScoreLabel(protocol, score) ?? defaultLabel})`;
  }

  function describeSpecies(animal: Animal): string {
    const name = getSpeciesName(animal);
    return animal.isGroup ? `${name} · ${t("welfare.groupOf", { count: animal.count })}` : name;
  }

  function describeSubject(animalIds: string[]): string {
    const animals = animalIds.flatMap((id) => animalsById.get(id) ?? []);
    const [first] = animals;
    if (!first) return t("welfare.unknownAnimal");
    if (animalIds.length === 1) return first.identifier;
    const enclosure = enclosuresById.get(first.enclosureId);
    if (enclosure && animals.every(({ enclosureId }) => enclosureId === enclosure.id))
      return enclosure.name;
    return animals.every(({ taxon }) => taxon === first.taxon)
      ? getSpeciesName(first)
      : t("welfare.mixedGroup");
  }

  return {
    formatTotal: (total) =>
      typeof total === "number" ? formatNumber(total, TOTAL_DECIMALS) : NO_TOTAL,
    describeTotal: ({ scaleMax }, total) =>
      t("welfare.totalOf", { total: formatNumber(total, TOTAL_DECIMALS), max: scaleMax }),
    describeScore: (protocol, score) =>
      [String(score), getScoreLabel(protocol, score)].filter(Boolean).join(", "),
    describeScores: ({ criteria }, scores) =>
      criteria
        .map(
          ({ id, label }) =>
            `${label}\u00a0${scores.find(({ criterionId }) => criterionId === id)?.score}`,
        )
        .join(" · "),
    describeScale: (protocol) =>
      t("welfare.scale.range", {
        min: describeScaleEnd(protocol, protocol.scaleMin),
        max: describeScaleEnd(protocol, protocol.scaleMax),
      }),
    describeCriteria: ({ criteria }, criterionIds) =>
      criteria
        .filter(({ id }) => criterionIds.includes(id))
        .map(({ label }) => label)
        .join(", "),
    getIdentifier: (animalId) =>
      animalsById.get(animalId)?.identifier ?? t("welfare.unknownAnimal"),
    describeSpecies,
    describeAnimal: (animal) =>
      [describeSpecies(animal), enclosuresById.get(animal.enclosureId)?.name]
        .filter(Boolean)
        .join(" · "),
    describeSubject,
  };
}
