import { useMemo } from "react";

import { listAlertReadings, type AlertReading } from "@/db/repositories/readings";
import { hasPermission, type Enclosure, type Parameter, type Reference } from "@/domain/reference";
import { findTestedParameter } from "@/domain/tested-parameters";
import { useDatabaseQuery } from "@/hooks/session/use-database-query";
import { useReference } from "@/hooks/session/use-reference";

export interface OpenAlert extends AlertReading {
  enclosure: Enclosure;
  parameter: Parameter;
}

export interface OpenAlerts {
  /** Newest first. Empty while loading. */
  alerts: OpenAlert[];
  /** The enclosures that have one of `alerts`. */
  enclosureIds: ReadonlySet<string>;
  status: "pending" | "error" | "success";
  retry: () => void;
}

/** Omits a parameter that the enclosure no longer tests, because no retest could close its alert. */
function selectAlerts(
  alertReadings: AlertReading[],
  enclosures: Enclosure[],
  { parametersById }: Reference,
): OpenAlert[] {
  const enclosuresById = new Map(enclosures.map((enclosure) => [enclosure.id, enclosure]));
  return alertReadings.flatMap((alertReading) => {
    const enclosure = enclosuresById.get(alertReading.reading.entry.enclosureId);
    const parameter = parametersById.get(alertReading.reading.entry.parameterId);
    if (!enclosure || !parameter || parameter.isArchived) return [];
    return findTestedParameter(enclosure, parameter)
      ? { ...alertReading, enclosure, parameter }
      : [];
  });
}

/** By default it covers the user's enclosures, or all of them with `exhibits.all`. */
export function useOpenAlerts(enclosures?: Enclosure[]): OpenAlerts {
  const reference = useReference();
  const { data, status, refetch } = useDatabaseQuery({
    key: ["alert-readings"],
    topics: ["reading"],
    query: listAlertReadings,
  });
  const defaultEnclosures = hasPermission(reference, "exhibits.all")
    ? reference.enclosures
    : reference.assignedEnclosures;
  const coveredEnclosures = enclosures ?? defaultEnclosures;

  return useMemo(() => {
    const alerts = selectAlerts(data ?? [], coveredEnclosures, reference);
    const enclosureIds = new Set(alerts.map(({ enclosure }) => enclosure.id));
    return { alerts, enclosureIds, status, retry: () => void refetch() };
  }, [data, coveredEnclosures, reference, status, refetch]);
}
