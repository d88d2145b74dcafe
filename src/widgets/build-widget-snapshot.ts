import type { i18n as I18n } from "i18next";

import type { AuthState } from "@/auth/auth-state";
import { createAppUrl } from "@/constants/links";
import type { Connection } from "@/db/database";
import { listChecklistAnswers } from "@/db/repositories/checklists";
import { listAlertReadings } from "@/db/repositories/readings";
import { getAlertEnclosures, selectAlerts } from "@/domain/alerts";
import {
  calculateSavedProgress,
  type ChecklistProgress,
  countOpenItems,
  getItemsByEnclosureId,
  sumProgress,
} from "@/domain/checklist";
import { type CalendarDate, getFacilityDate, getNextMidnight } from "@/domain/facility-time";
import type { Reference } from "@/domain/reference";
import type { Session } from "@/sync/open-session";
import type { ServerClock } from "@/sync/server-clock";
import { createFormatters } from "@/utils/formatters";
import type { WidgetCounts, WidgetSnapshot } from "@/widgets/widget-snapshot";

async function readProgress(
  connection: Connection,
  { facility, assignedEnclosures, templates }: Reference,
  date: CalendarDate,
): Promise<ChecklistProgress> {
  const enclosureIds = assignedEnclosures.map(({ id }) => id);
  const { timezone } = facility;
  const answers = await listChecklistAnswers(connection, { date, timezone, enclosureIds });
  const itemsByEnclosureId = getItemsByEnclosureId(templates, date);
  return sumProgress(
    enclosureIds.map((id) => calculateSavedProgress(itemsByEnclosureId.get(id) ?? [], answers[id])),
  );
}

async function countAlerts(connection: Connection, reference: Reference): Promise<number> {
  const alertReadings = await listAlertReadings(connection);
  return selectAlerts(alertReadings, getAlertEnclosures(reference), reference).length;
}

async function buildCounts(
  { database, reference$ }: Session,
  clock: ServerClock,
  { t, language }: I18n,
): Promise<WidgetCounts> {
  const reference = reference$.peek();
  const { timezone } = reference.facility;
  const now = new Date(clock.now());
  const today = getFacilityDate(now, timezone);
  const progress = await database.read((connection) => readProgress(connection, reference, today));
  const alertCount = await database.read((connection) => countAlerts(connection, reference));

  const { doneCount, requiredCount } = progress;
  const openItemCount = countOpenItems(progress);
  const { formatShortDate } = createFormatters({
    t,
    languageTag: language,
    decimalSeparator: ".",
    uses24HourClock: true,
    timezone,
    today,
  });
  return {
    dateLabel: formatShortDate(today),
    expiresAt: getNextMidnight(now, timezone).getTime() - clock.getOffsetMs(),
    progress: requiredCount > 0 ? doneCount / requiredCount : 0,
    checklist: {
      count: openItemCount,
      label: t("system.widget.openItems", { count: openItemCount }),
      detail:
        requiredCount > 0
          ? t("system.widget.progress", { doneCount, requiredCount })
          : t("system.widget.noItems"),
      url: createAppUrl("checklists"),
    },
    alerts: {
      count: alertCount,
      label: t("system.widget.alerts", { count: alertCount }),
      detail: t(alertCount > 0 ? "system.widget.outOfRange" : "system.widget.nothingFlagged"),
      url: createAppUrl("alerts"),
    },
  };
}

export function buildMessageSnapshot(
  reason: "signedOut" | "outdated",
  { t }: I18n,
): WidgetSnapshot {
  return { title: t("auth.appName"), message: t(`system.widget.${reason}`), counts: null };
}

/** The content of both platforms' widgets. Its counts follow the same rules as Home's. */
export async function buildWidgetSnapshot(
  authState: AuthState,
  clock: ServerClock,
  i18n: I18n,
): Promise<WidgetSnapshot> {
  const { status } = authState;
  const isSignedOut = status === "signedOut" || status === "choosingPin";
  return {
    ...buildMessageSnapshot(isSignedOut ? "signedOut" : "outdated", i18n),
    counts: status === "signedIn" ? await buildCounts(authState.session, clock, i18n) : null,
  };
}
