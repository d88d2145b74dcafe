import type { UseQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";

import { listLatestAssessments } from "@/db/repositories/assessments";
import type { Animal, WelfareProtocol } from "@/domain/reference";
import { createDueCheck } from "@/domain/tested-parameters";
import { listAnimalsIn } from "@/domain/welfare/subjects";
import { useDatabaseQuery } from "@/hooks/session/use-database-query";
import { useReference } from "@/hooks/session/use-reference";
import { useFacilityDate } from "@/hooks/use-facility-date";

export interface DueAssessment {
  animal: Animal;
  protocol: WelfareProtocol;
  /** Undefined for an animal that was never assessed on the protocol. */
  lastAssessedAt: number | undefined;
}

interface DueAssessments extends Pick<UseQueryResult, "isError" | "refetch"> {
  /** By protocol, then in the order of `animals`. Undefined while loading. */
  dueAssessments: DueAssessment[] | undefined;
}

export function useDueAssessments(animals: Animal[]): DueAssessments {
  const reference = useReference();
  const today = useFacilityDate();
  const protocols = useMemo(
    () => reference.protocols.filter(({ intervalDays }) => intervalDays !== null),
    [reference],
  );
  const animalIds = animals.map(({ id }) => id);
  const protocolIds = protocols.map(({ id }) => id);
  const { data, isError, refetch } = useDatabaseQuery({
    key: ["latest-assessments", animalIds, protocolIds],
    topics: ["welfare"],
    query: (connection) => listLatestAssessments(connection, { animalIds, protocolIds }),
  });

  const dueAssessments = useMemo(() => {
    if (!data) return undefined;
    const isDue = createDueCheck(today, reference.facility.timezone);
    const timesByKey = new Map(
      data.map((latest) => [`${latest.protocolId}/${latest.animalId}`, latest.occurredAt]),
    );
    return protocols.flatMap((protocol) =>
      animals
        .map((animal) => ({
          animal,
          protocol,
          lastAssessedAt: timesByKey.get(`${protocol.id}/${animal.id}`),
        }))
        .filter(({ lastAssessedAt }) => isDue(protocol.intervalDays, lastAssessedAt)),
    );
  }, [animals, data, protocols, reference, today]);

  return { dueAssessments, isError, refetch };
}

export function countDueAnimals(dueAssessments: DueAssessment[]): number {
  return new Set(dueAssessments.map(({ animal }) => animal.id)).size;
}

/** The animals in the user's enclosures that are due on any protocol. Undefined while loading. */
export function useDueAnimalCount(): number | undefined {
  const reference = useReference();
  const animals = useMemo(
    () => listAnimalsIn(reference.assignedEnclosures, reference),
    [reference],
  );
  const { dueAssessments } = useDueAssessments(animals);
  return dueAssessments && countDueAnimals(dueAssessments);
}
