import type { StoredReading } from "@/domain/readings";
import { hasPermission, type Enclosure, type Parameter, type Reference } from "@/domain/reference";
import { findTestedParameter } from "@/domain/tested-parameters";

/** The enclosures whose alerts the user is shown: their own, or all of them with `exhibits.all`. */
export function getAlertEnclosures(reference: Reference): Enclosure[] {
  return hasPermission(reference, "exhibits.all")
    ? reference.enclosures
    : reference.assignedEnclosures;
}

/** Omits a parameter that the enclosure no longer tests, because no retest could close its alert. */
export function selectAlerts<Candidate extends { reading: StoredReading }>(
  candidates: Candidate[],
  enclosures: Enclosure[],
  { parametersById }: Reference,
): (Candidate & { enclosure: Enclosure; parameter: Parameter })[] {
  const enclosuresById = new Map(enclosures.map((enclosure) => [enclosure.id, enclosure]));
  return candidates.flatMap((candidate) => {
    const enclosure = enclosuresById.get(candidate.reading.entry.enclosureId);
    const parameter = parametersById.get(candidate.reading.entry.parameterId);
    if (!enclosure || !parameter || parameter.isArchived) return [];
    return findTestedParameter(enclosure, parameter)
      ? [{ ...candidate, enclosure, parameter }]
      : [];
  });
}
