/** The types of this file are mirrored by targets/widget/Snapshot.swift. */

export interface WidgetTile {
  count: number;
  /** Follows the count: "items open". */
  label: string;
  /** A second line, for the medium size. */
  detail: string;
  url: string;
}

export interface WidgetCounts {
  /** The counts are labeled with their date, because the system can redraw a widget late. */
  dateLabel: string;
  /** The facility's next midnight on the device's clock, in epoch milliseconds. */
  expiresAt: number;
  /** The fraction of required checklist items that are done. */
  progress: number;
  checklist: WidgetTile;
  alerts: WidgetTile;
}

/** Anyone holding the device can read a widget, so it carries no names and no entry values. */
export interface WidgetSnapshot {
  title: string;
  /** Shown while `counts` is null or has expired. */
  message: string;
  counts: WidgetCounts | null;
}

export function getCurrentCounts({ counts }: WidgetSnapshot, nowMs: number): WidgetCounts | null {
  return counts && nowMs < counts.expiresAt ? counts : null;
}
