import { useTranslation } from "react-i18next";

import type { ChecklistValue } from "@/domain/entries";
import type { ChecklistItem } from "@/domain/reference";
import type { ChecklistCell } from "@/hooks/checklist/use-checklist-cell";
import { useAuthorName } from "@/hooks/use-author-name";
import { useFormatters } from "@/hooks/use-formatters";

export interface ChecklistText {
  /** "Yes", "25.4 °C", or the text itself. */
  formatValue(value: ChecklistValue, unit?: string | null): string;
  /** "Relief keeper · 7:42", "Not saved · Yesterday 25.3", "Required" */
  describeCell(cell: ChecklistCell, isToday: boolean): string;
  /** "Expected: Yes" */
  describeExpectation(item: ChecklistItem): string;
  getOptions(item: ChecklistItem): { value: string | boolean; label: string }[];
}

export function useChecklistText(): ChecklistText {
  const { t } = useTranslation();
  const { formatMeasurement, formatRange, formatTimestamp } = useFormatters();
  const getAuthorName = useAuthorName();

  function formatValue(value: ChecklistValue, unit?: string | null): string {
    if (typeof value === "boolean") return t(value ? "common.yes" : "common.no");
    if (typeof value === "number")
      return formatMeasurement({ value, qualifier: null }, undefined, unit);
    return value ?? t("checklist.notAnswered");
  }

  function describeState({ item, answer, isEdited }: ChecklistCell): string {
    if (isEdited) return t("common.notSaved");
    if (!answer || answer.value === null)
      return t(item.required ? "checklist.required" : "checklist.optional");
    return `${getAuthorName(answer.entry.userId)} · ${formatTimestamp(answer.occurredAt)}`;
  }

  return {
    formatValue,

    describeCell(cell, isToday) {
      if (typeof cell.previousValue !== "number") return describeState(cell);
      // A no-break space keeps the value beside its label when the line wraps.
      const previous = t(isToday ? "checklist.previousValue" : "checklist.dayBeforeValue", {
        value: formatValue(cell.previousValue),
      }).replaceAll(" ", "\u00a0");
      return `${describeState(cell)} · ${previous}`;
    },

    describeExpectation: (item) =>
      t("checklist.expected", {
        value: formatRange(item, item.unit) ?? formatValue(item.expectedValue, item.unit),
      }),

    getOptions: (item) =>
      (item.kind === "bool" ? [true, false] : (item.choices ?? [])).map((value) => ({
        value,
        label: formatValue(value),
      })),
  };
}
