import type { Animal, Enclosure, Reference } from "@/domain/reference";

/**
 * What an assessment form is for, as its route parameters: one animal, an enclosure, a taxon (within
 * `enclosureId`, if set), or the correction of a saved assessment.
 */
export type AssessmentTarget = {
  protocolId: string;
  animalId?: string;
  enclosureId?: string;
  taxon?: string;
  correctedEntryId?: string;
};

export const WELFARE_DRAFT_PREFIX = "welfare/";

export function getDraftKey({
  protocolId,
  animalId,
  enclosureId,
  taxon,
  correctedEntryId,
}: AssessmentTarget): string {
  return (
    WELFARE_DRAFT_PREFIX + [protocolId, animalId, enclosureId, correctedEntryId, taxon].join("/")
  );
}

/** In the order of `enclosures`, then by identifier. */
export function listAnimalsIn(
  enclosures: readonly Pick<Enclosure, "id">[],
  reference: Reference,
): Animal[] {
  return enclosures.flatMap(({ id }) => reference.animalsByEnclosureId.get(id) ?? []);
}

export function listGroupMembers(
  { enclosureId, taxon }: AssessmentTarget,
  reference: Reference,
): Animal[] {
  const animals = listAnimalsIn(
    enclosureId ? [{ id: enclosureId }] : reference.enclosures,
    reference,
  );
  return taxon ? animals.filter((animal) => animal.taxon === taxon) : animals;
}

export function getSpeciesName({ commonName, taxon }: Animal): string {
  return commonName ?? taxon;
}

/** The identifier, species or enclosure name, or undefined if the facility has no such subject. */
export function getTargetName(
  { animalId, taxon, enclosureId }: AssessmentTarget,
  reference: Reference,
): string | undefined {
  if (animalId) return reference.animalsById.get(animalId)?.identifier;
  if (!taxon) return reference.enclosuresById.get(enclosureId ?? "")?.name;
  const member = [...reference.animalsById.values()].find((animal) => animal.taxon === taxon);
  return member && getSpeciesName(member);
}
