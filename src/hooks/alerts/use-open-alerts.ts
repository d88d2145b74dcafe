import { useMemo } from "react";

import { listAlertReadings, type AlertReading } from "@/db/repositories/readings";
import { getAlertEnclosures, selectAlerts } from "@/domain/alerts";
import type { Enclosure, Parameter } from "@/domain/reference";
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

/** By default it covers the user's enclosures, or all of them with `exhibits.all`. */
export function useOpenAlerts(enclosures?: Enclosure[]): OpenAlerts {
  const reference = useReference();
  const { data, status, refetch } = useDatabaseQuery({
    key: ["alert-readings"],
    topics: ["reading"],
    query: listAlertReadings,
  });
  const coveredEnclosures = enclosures ?? getAlertEnclosures(reference);

  return useMemo(() => {
    const alerts = selectAlerts(data ?? [], coveredEnclosures, reference);
    const enclosureIds = new Set(alerts.map(({ enclosure }) => enclosure.id));
    return { alerts, enclosureIds, status, retry: () => void refetch() };
  }, [data, coveredEnclosures, reference, status, refetch]);
}
