import { useMemo, useState } from "react";

import type { Animal, WelfareProtocol } from "@/domain/reference";
import { getMaxAnimalCount } from "@/domain/welfare/score-sheet";
import { listGroupMembers, type AssessmentTarget } from "@/domain/welfare/subjects";
import { useReference } from "@/hooks/session/use-reference";
import { useDueAssessments } from "@/hooks/welfare/use-due-assessments";
import { toggleMember } from "@/utils/toggle-member";

interface MemberSelection {
  members: Animal[];
  dueMembers: Animal[];
  isLoading: boolean;
  selectedIds: ReadonlySet<string>;
  /** In the order of `members`. */
  selectedMembers: Animal[];
  maxCount: number;
  selectOnly: (animals: Animal[]) => void;
  toggleAnimal: (animalId: string) => void;
}

export function useMemberSelection(
  protocol: WelfareProtocol,
  target: AssessmentTarget,
  startsWithDue: boolean,
): MemberSelection {
  const reference = useReference();
  const members = useMemo(() => listGroupMembers(target, reference), [target, reference]);
  const { dueAssessments, isError } = useDueAssessments(members);
  const dueMembers = (dueAssessments ?? [])
    .filter((due) => due.protocol.id === protocol.id)
    .map(({ animal }) => animal);
  const [chosenIds, setChosenIds] = useState<ReadonlySet<string> | null>(null);
  const selectedIds =
    chosenIds ?? new Set((startsWithDue ? dueMembers : members).map(({ id }) => id));

  return {
    members,
    dueMembers,
    isLoading: dueAssessments === undefined && !isError,
    selectedIds,
    selectedMembers: members.filter(({ id }) => selectedIds.has(id)),
    maxCount: getMaxAnimalCount(protocol.criteria.length),
    selectOnly: (animals) => setChosenIds(new Set(animals.map(({ id }) => id))),
    toggleAnimal: (animalId) => setChosenIds(toggleMember(selectedIds, animalId)),
  };
}
