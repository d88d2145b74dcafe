import { useTranslation } from "react-i18next";

import type { Feature } from "@/constants/color-tokens";
import type { Entry, EntryKind, WelfareAssessment } from "@/domain/entries";
import { useChecklistText } from "@/hooks/checklist/use-checklist-text";
import { useReference } from "@/hooks/session/use-reference";
import { useFormatters } from "@/hooks/use-formatters";

export interface EntryDescription {
  feature: Feature;
  /** What was recorded: "pH", "Quarterly review". */
  title: string;
  /** Where, or about whom: "Coral Reef", "5 animals". */
  subject: string;
  /** "8.70", "Yes", or a note's text. Null for an assessment. */
  value: string | null;
  /** "Correction" or "Voided". Null for an original. */
  revision: string | null;
}

const FEATURE_BY_KIND: Record<EntryKind, Feature> = {
  checklist: "checklist",
  reading: "water",
  welfare: "welfare",
  note: "note",
};

/** Returns a function that puts an entry of any kind into a keeper's words. */
export function useEntryDescription(): (entry: Entry) => EntryDescription {
  const { t } = useTranslation();
  const reference = useReference();
  const { formatMeasurement } = useFormatters();
  const { formatValue } = useChecklistText();
  const unknownName = t("queue.entry.unknown");

  function describeAnimals({ animalIds }: WelfareAssessment): string {
    const [firstId = ""] = animalIds;
    if (animalIds.length > 1) return t("queue.entry.animalCount", { count: animalIds.length });
    return reference.animalsById.get(firstId)?.identifier ?? unknownName;
  }

  function describeContent(entry: Entry): { title: string | undefined; value: string | null } {
    switch (entry.kind) {
      case "checklist": {
        const item = reference.checklistItemsById.get(entry.itemId);
        return {
          title: item?.label,
          value:
            entry.value === null ? t("queue.entry.cleared") : formatValue(entry.value, item?.unit),
        };
      }
      case "reading": {
        const parameter = reference.parametersById.get(entry.parameterId);
        return {
          title: parameter?.name,
          value: formatMeasurement(entry, parameter?.decimals, parameter?.unit),
        };
      }
      case "welfare":
        return { title: reference.protocolsById.get(entry.protocolId)?.name, value: null };
      case "note":
        return { title: t("queue.entry.note"), value: entry.text };
    }
  }

  function describeRevision(entry: Entry): string | null {
    if (entry.kind === "checklist" || entry.rootEntryId === null) return null;
    return t(entry.isVoid ? "queue.entry.void" : "queue.entry.correction");
  }

  return (entry) => {
    const { title = unknownName, value } = describeContent(entry);
    const subject =
      entry.kind === "welfare"
        ? describeAnimals(entry)
        : (reference.enclosuresById.get(entry.enclosureId)?.name ?? unknownName);
    return {
      feature: FEATURE_BY_KIND[entry.kind],
      title,
      subject,
      value,
      revision: describeRevision(entry),
    };
  };
}
