import type { Href } from "expo-router";

import type { Feature } from "@/constants/color-tokens";
import { getItemsByEnclosureId } from "@/domain/checklist";
import type { EntryKind } from "@/domain/entries";
import { hasPermission, type Enclosure, type Permission } from "@/domain/reference";
import { listTestedParameters } from "@/domain/tested-parameters";
import { useReference } from "@/hooks/session/use-reference";
import { useFacilityDate } from "@/hooks/use-facility-date";

export interface EntryOption {
  kind: EntryKind;
  feature: Feature;
  href: Href;
}

/** What the active user may record for this enclosure today. */
export function useEntryOptions(enclosure: Enclosure): EntryOption[] {
  const reference = useReference();
  const today = useFacilityDate();
  const { id } = enclosure;
  const options: (EntryOption & { permission: Permission; applies: boolean })[] = [
    {
      kind: "checklist",
      feature: "checklist",
      href: `/checklists/${id}`,
      permission: "checklist.write",
      applies: getItemsByEnclosureId(reference.templates, today).has(id),
    },
    {
      kind: "reading",
      feature: "water",
      href: `/water/${id}`,
      permission: "water.write",
      applies: listTestedParameters(enclosure, reference).length > 0,
    },
    {
      kind: "welfare",
      feature: "welfare",
      href: `/welfare?enclosureId=${id}`,
      permission: "welfare.write",
      applies: reference.protocols.length > 0 && reference.animalsByEnclosureId.has(id),
    },
    {
      kind: "note",
      feature: "note",
      href: `/note/new?enclosureId=${id}`,
      permission: "note.write",
      applies: true,
    },
  ];
  return enclosure.isArchived
    ? []
    : options.filter(({ permission, applies }) => applies && hasPermission(reference, permission));
}
