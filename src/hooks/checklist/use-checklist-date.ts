import { useState } from "react";

import { addDays, type CalendarDate } from "@/domain/facility-time";
import { useFacilityDate } from "@/hooks/use-facility-date";

export interface ChecklistDate {
  /** It stays the same when the facility's midnight passes, and `today` moves on. */
  date: CalendarDate;
  today: CalendarDate;
  setDate(date: CalendarDate): void;
}

/** `initialDate` comes from a link, so anything but a date is ignored. */
export function useChecklistDate(initialDate?: string): ChecklistDate {
  const today = useFacilityDate();
  const [date, setDate] = useState(() =>
    initialDate && addDays(initialDate, 0) === initialDate ? initialDate : today,
  );
  return { date, today, setDate };
}
