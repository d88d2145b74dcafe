import { useState } from "react";

import type { CalendarDate } from "@/domain/facility-time";
import {
  countPeriodDays,
  type ExportKind,
  type ExportPeriod,
  getRecentPeriod,
  MAX_EXPORT_DAY_COUNT,
  MAX_EXPORT_ENCLOSURE_COUNT,
  setPeriodEnd,
} from "@/domain/record-export";
import { type ExportDownload, useExportDownload } from "@/hooks/export/use-export-download";
import { useSyncStatus } from "@/hooks/session/use-sync-status";
import { useFacilityDate } from "@/hooks/use-facility-date";
import { useFormatters } from "@/hooks/use-formatters";

const DEFAULT_DAY_COUNT = 30;

export type ExportBlocker = "offline" | "periodTooLong" | "tooManyEnclosures";

export interface ExportForm {
  kind: ExportKind;
  setKind(kind: ExportKind): void;
  period: ExportPeriod;
  dayCount: number;
  endsToday: boolean;
  selectRecentDays(dayCount: number): void;
  selectDate(end: keyof ExportPeriod, date: CalendarDate): void;
  /** Empty for every enclosure. */
  enclosureIds: string[];
  setEnclosureIds(enclosureIds: string[]): void;
  /** The user's entries that the server does not have yet. */
  pendingCount: number;
  /** Why the export cannot start, or null. */
  blocker: ExportBlocker | null;
  download: ExportDownload;
  submitExport(): void;
}

function findBlocker(
  isOnline: boolean,
  dayCount: number,
  enclosureCount: number,
): ExportBlocker | null {
  if (!isOnline) return "offline";
  if (dayCount > MAX_EXPORT_DAY_COUNT) return "periodTooLong";
  return enclosureCount > MAX_EXPORT_ENCLOSURE_COUNT ? "tooManyEnclosures" : null;
}

export function useExportForm(): ExportForm {
  const today = useFacilityDate();
  const { decimalSeparator } = useFormatters();
  const { isOnline, pendingCount } = useSyncStatus();
  const download = useExportDownload();
  const [kind, setKind] = useState<ExportKind>("readings");
  const [period, setPeriod] = useState(() => getRecentPeriod(today, DEFAULT_DAY_COUNT));
  const [enclosureIds, setEnclosureIds] = useState<string[]>([]);

  const dayCount = countPeriodDays(period);
  // Excel splits at semicolons in the regions that write decimal commas.
  const delimiter = decimalSeparator === "," ? "semicolon" : "comma";

  return {
    kind,
    setKind,
    period,
    dayCount,
    endsToday: period.to === today,
    selectRecentDays: (count) => setPeriod(getRecentPeriod(today, count)),
    selectDate: (end, date) => setPeriod(setPeriodEnd(period, end, date, today)),
    enclosureIds,
    setEnclosureIds,
    pendingCount,
    blocker: findBlocker(isOnline, dayCount, enclosureIds.length),
    download,
    submitExport: () => download.startDownload({ kind, ...period, enclosureIds, delimiter }),
  };
}
