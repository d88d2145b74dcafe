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
  isLoading: boolean;
  /** The checklist, the readings that are out of range, welfare, then the other readings. */
  metrics: EnclosureMetric[];
  alertCount: number;
}

const NO_VALUE = "–";

function useChecklistMetrics(enclosures: Enclosure[]): EnclosureMetric[] | undefined {
  const { t } = useTranslation();
  const [row] = useChecklistRound(enclosures, useFacilityDate()).rows;
  if (!row?.hasChecklist) return row && [];

  const { doneCount, requiredCount, unexpectedCount } = row.progress;
  const openText =
    requiredCount > 0
      ? t("home.tiles.openItemCount", { count: countOpenItems(row.progress) })
      : t("checklist.noRequiredItems");
  return [
    {
      key: "checklist",
      label: t("enclosures.kinds.checklist"),
      value: requiredCount > 0 ? `${doneCount}/${requiredCount}` : NO_VALUE,
      caption:
        unexpectedCount > 0 ? t("checklist.unexpectedCount", { count: unexpectedCount }) : openText,
      color: unexpectedCount > 0 ? "warning" : undefined,
      href: `/checklists/${row.enclosure.id}`,
    },
  ];
}

function useReadingMetrics(
  enclosure: Enclosure,
  enclosures: Enclosure[],
): EnclosureMetric[] | undefined {
  const { t } = useTranslation();
  const reference = useReference();
  const { formatMeasurement, formatTimestamp } = useFormatters();
  const { status, getLatest, isDue } = useLatestReadings(enclosures);
  const { alerts } = useOpenAlerts(enclosures);

  function describeState(parameter: TestedParameter): Pick<EnclosureMetric, "caption" | "color"> {
    const alert = alerts.find((candidate) => candidate.parameter.id === parameter.id);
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

  if (status === "pending") return undefined;
  return listTestedParameters(enclosure, reference).map((parameter) => {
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
}

function useWelfareMetrics(enclosure: Enclosure): EnclosureMetric[] | undefined {
  const { t } = useTranslation();
  const { animalsByEnclosureId, protocols } = useReference();
  const { formatDay } = useFormatters();
  const { describeTotal, formatTotal } = useWelfareText();
  const animalIds = (animalsByEnclosureId.get(enclosure.id) ?? []).map(({ id }) => id);
  const { data: welfare, isPending } = useDatabaseQuery({
    key: ["enclosure-welfare", animalIds, protocols],
    topics: ["welfare"],
    query: (connection) => findLatestEnclosureWelfare(connection, animalIds, protocols),
  });
  if (!welfare) return isPending ? undefined : [];

  const day = formatDay(welfare.occurredAt);
  return [
    {
      key: "welfare",
      label: t("enclosures.kinds.welfare"),
      value: describeTotal(welfare.protocol, welfare.meanTotal),
      caption:
        welfare.animalCount > 1
          ? t("enclosures.worstTotal", { total: formatTotal(welfare.worstTotal), day })
          : `${welfare.protocol.name} · ${day}`,
      href: `/welfare/assessment/${welfare.entryId}`,
    },
  ];
}

export function useEnclosureMetrics(enclosure: Enclosure): EnclosureMetrics {
  const enclosures = useMemo(() => [enclosure], [enclosure]);
  const checklist = useChecklistMetrics(enclosures);
  const readings = useReadingMetrics(enclosure, enclosures);
  const welfare = useWelfareMetrics(enclosure);
  if (!checklist || !readings || !welfare) return { isLoading: true, metrics: [], alertCount: 0 };

  const alerts = readings.filter(({ color }) => color === "danger");
  const otherReadings = readings.filter((metric) => !alerts.includes(metric));
  return {
    isLoading: false,
    metrics: [...checklist, ...alerts, ...welfare, ...otherReadings],
    alertCount: alerts.length,
  };
}
