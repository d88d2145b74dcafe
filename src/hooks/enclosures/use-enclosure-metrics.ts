import type { Href } from "expo-router";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import type { ColorName } from "@/constants/color-tokens";
import { findLatestEnclosureWelfare } from "@/db/repositories/enclosure-welfare";
import { countOpenItems } from "@/domain/checklist";
import { getReadingStatus } from "@/domain/readings";
import type { Enclosure } from "@/domain/reference";
import { listTestedParameters, type TestedParameter } from "@/domain/tested-parameters";
import { useOpenAlerts } from "@/hooks/alerts/use-open-alerts";
import { useChecklistRound } from "@/hooks/checklist/use-checklist-round";
import { useDatabaseQuery } from "@/hooks/session/use-database-query";
import { useReference } from "@/hooks/session/use-reference";
import { useFacilityDate } from "@/hooks/use-facility-date";
import { useFormatters } from "@/hooks/use-formatters";
import { useLatestReadings } from "@/hooks/water/use-latest-readings";
import { useWelfareText } from "@/hooks/welfare/use-welfare-text";

export interface EnclosureMetric {
  key: string;
  label: string;
  value: string;
  unit?: string | null;
  caption: string;
  color?: ColorName;
  href: Href;
}

export interface EnclosureMetrics {
  status: "pending" | "error" | "success";
  retry(): void;
  /** The checklist, the readings that are out of range, welfare, then the other readings. */
  metrics: EnclosureMetric[];
  alertCount: number;
}

interface MetricGroup {
  /** `metrics` is valid only once all of these have succeeded. */
  queries: Pick<EnclosureMetrics, "status" | "retry">[];
  metrics: EnclosureMetric[];
}

const NO_VALUE = "–";

function useChecklistMetrics(enclosures: Enclosure[]): MetricGroup {
  const { t } = useTranslation();
  const round = useChecklistRound(enclosures, useFacilityDate());
  const [row] = round.rows;
  if (!row?.hasChecklist) return { queries: [round], metrics: [] };

  const { doneCount, requiredCount, unexpectedCount } = row.progress;
  const openText =
    requiredCount > 0
      ? t("home.tiles.openItemCount", { count: countOpenItems(row.progress) })
      : t("checklist.noRequiredItems");
  const metric: EnclosureMetric = {
    key: "checklist",
    label: t("enclosures.kinds.checklist"),
    value: requiredCount > 0 ? `${doneCount}/${requiredCount}` : NO_VALUE,
    caption:
      unexpectedCount > 0 ? t("checklist.unexpectedCount", { count: unexpectedCount }) : openText,
    color: unexpectedCount > 0 ? "warning" : undefined,
    href: `/checklists/${row.enclosure.id}`,
  };
  return { queries: [round], metrics: [metric] };
}

function useReadingMetrics(enclosure: Enclosure, enclosures: Enclosure[]): MetricGroup {
  const { t } = useTranslation();
  const reference = useReference();
  const { formatMeasurement, formatTimestamp } = useFormatters();
  const latestReadings = useLatestReadings(enclosures);
  const openAlerts = useOpenAlerts(enclosures);
  const { getLatest, isDue } = latestReadings;

  function describeState(parameter: TestedParameter): Pick<EnclosureMetric, "caption" | "color"> {
    const alert = openAlerts.alerts.find((candidate) => candidate.parameter.id === parameter.id);
    if (alert) {
      const direction = getReadingStatus(alert.reading.entry) === "below" ? "low" : "high";
      return {
        caption: t(`enclosures.readings.${direction}`, { time: formatTimestamp(alert.openedAt) }),
        color: "danger",
      };
    }
    const latest = getLatest(enclosure.id, parameter.id);
    if (!latest) return { caption: t("enclosures.readings.none") };
    const time = formatTimestamp(latest.occurredAt);
    if (isDue(enclosure.id, parameter))
      return { caption: t("enclosures.readings.due", { time }), color: "warning" };
    return { caption: latest.isOutOfRange ? time : t("enclosures.readings.inRange", { time }) };
  }

  const metrics = listTestedParameters(enclosure, reference).map((parameter): EnclosureMetric => {
    const latest = getLatest(enclosure.id, parameter.id);
    return {
      key: parameter.id,
      label: parameter.name,
      value: latest ? formatMeasurement(latest, parameter.decimals) : NO_VALUE,
      unit: latest && parameter.unit,
      href: `/water/history/${enclosure.id}/${parameter.id}`,
      ...describeState(parameter),
    };
  });
  return { queries: [latestReadings, openAlerts], metrics };
}

function useWelfareMetrics(enclosure: Enclosure): MetricGroup {
  const { t } = useTranslation();
  const { animalsByEnclosureId, protocols } = useReference();
  const { formatDay } = useFormatters();
  const { describeTotal, formatTotal } = useWelfareText();
  const animalIds = (animalsByEnclosureId.get(enclosure.id) ?? []).map(({ id }) => id);
  const {
    data: welfare,
    status,
    refetch,
  } = useDatabaseQuery({
    key: ["enclosure-welfare", animalIds, protocols],
    topics: ["welfare"],
    query: (connection) => findLatestEnclosureWelfare(connection, animalIds, protocols),
  });
  const queries = [{ status, retry: () => void refetch() }];
  if (!welfare) return { queries, metrics: [] };

  const day = formatDay(welfare.occurredAt);
  const metric: EnclosureMetric = {
    key: "welfare",
    label: t("enclosures.kinds.welfare"),
    value: describeTotal(welfare.protocol, welfare.meanTotal),
    caption:
      welfare.animalCount > 1
        ? t("enclosures.worstTotal", { total: formatTotal(welfare.worstTotal), day })
        : `${welfare.protocol.name} · ${day}`,
    href: `/welfare/assessment/${welfare.entryId}`,
  };
  return { queries, metrics: [metric] };
}

export function useEnclosureMetrics(enclosure: Enclosure): EnclosureMetrics {
  const enclosures = useMemo(() => [enclosure], [enclosure]);
  const checklist = useChecklistMetrics(enclosures);
  const readings = useReadingMetrics(enclosure, enclosures);
  const welfare = useWelfareMetrics(enclosure);
  const queries = [checklist, readings, welfare].flatMap((group) => group.queries);
  const unfinishedQuery =
    queries.find(({ status }) => status === "error") ??
    queries.find(({ status }) => status === "pending");

  const alerts = readings.metrics.filter(({ color }) => color === "danger");
  const otherReadings = readings.metrics.filter((metric) => !alerts.includes(metric));
  return {
    status: unfinishedQuery?.status ?? "success",
    retry: () => queries.forEach((query) => query.retry()),
    metrics: [...checklist.metrics, ...alerts, ...welfare.metrics, ...otherReadings],
    alertCount: alerts.length,
  };
}
