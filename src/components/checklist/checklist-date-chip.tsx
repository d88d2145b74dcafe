import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/ui/chip";
import { OptionSheet } from "@/components/ui/option-sheet";
import { EDITABLE_DAY_COUNT, READABLE_DAY_COUNT } from "@/domain/checklist";
import { addDays, type CalendarDate } from "@/domain/facility-time";
import type { ChecklistDate } from "@/hooks/checklist/use-checklist-date";
import { useFormatters } from "@/hooks/use-formatters";

export function ChecklistDateChip({
  checklistDate,
}: {
  checklistDate: ChecklistDate;
}): ReactElement {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const { date, today, setDate } = checklistDate;
  const dates = Array.from({ length: READABLE_DAY_COUNT }, (_, ageInDays) =>
    addDays(today, -ageInDays),
  );

  function getLabel(option: CalendarDate): string {
    if (option === today) return t("checklist.today");
    return option === dates[1] ? t("checklist.yesterday") : formatShortDate(option);
  }

  return (
    <>
      <Chip
        icon="calendar-blank-outline"
        tone={date === today ? undefined : "warning"}
        label={getLabel(date)}
        aria-label={t("checklist.changeDay", { date: getLabel(date) })}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        title={t("checklist.chooseDay")}
        options={dates.map((option, ageInDays) => ({
          value: option,
          label: getLabel(option),
          caption:
            ageInDays < EDITABLE_DAY_COUNT ? formatShortDate(option) : t("checklist.readOnly"),
        }))}
        value={date}
        onSelect={setDate}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
