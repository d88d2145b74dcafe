import type { Entry } from "@/domain/entries";
import { useReference } from "@/hooks/session/use-reference";
import { useFormatters } from "@/hooks/use-formatters";

/** An entry's number apart from its unit. Null if its value is not a number. */
export function useEntryMeasurement(entry: Entry): { number: string; unit?: string | null } | null {
  const { checklistItemsById, parametersById } = useReference();
  const { formatMeasurement } = useFormatters();

  if (entry.kind === "reading") {
    const parameter = parametersById.get(entry.parameterId);
    return { number: formatMeasurement(entry, parameter?.decimals), unit: parameter?.unit };
  }
  if (entry.kind !== "checklist" || typeof entry.value !== "number") return null;
  return {
    number: formatMeasurement({ value: entry.value, qualifier: null }),
    unit: checklistItemsById.get(entry.itemId)?.unit,
  };
}
