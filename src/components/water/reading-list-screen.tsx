import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CorrectionHistory } from "@/components/corrections/correction-history";
import { RowGroup } from "@/components/ui/row-group";
import { SectionLabel } from "@/components/ui/section-label";
import { SkeletonList } from "@/components/ui/skeleton";
import { StackScreen } from "@/components/ui/stack-screen";
import { EmptyMessage, ErrorMessage } from "@/components/ui/status-message";
import { ReadingRow } from "@/components/water/reading-row";
import { ReadingStatisticsTiles } from "@/components/water/reading-statistics-tiles";
import { WaterNotFoundScreen } from "@/components/water/water-not-found-screen";
import { findTestedParameter, type SeriesId } from "@/domain/tested-parameters";
import { useReference } from "@/hooks/session/use-reference";
import { useFormatters } from "@/hooks/use-formatters";
import { useReadingChains } from "@/hooks/water/use-water-history";

/** The recent readings of one parameter in one exhibit, with their corrections. */
export function ReadingListScreen({ enclosureId, parameterId }: SeriesId): ReactElement {
  const { t } = useTranslation();
  const { formatMeasurement } = useFormatters();
  const { enclosuresById, parametersById } = useReference();
  const { data: chains, status, refetch } = useReadingChains({ enclosureId, parameterId });
  const enclosure = enclosuresById.get(enclosureId);
  const definition = parametersById.get(parameterId);
  const parameter = enclosure && definition && findTestedParameter(enclosure, definition);
  if (!enclosure || !parameter) return <WaterNotFoundScreen subject="exhibit" />;

  const currentReadings = (chains ?? [])
    .map(({ head }) => head)
    .filter(({ isCurrent }) => isCurrent);
  return (
    <StackScreen title={parameter.name} subtitle={enclosure.name}>
      {status === "pending" && <SkeletonList rowCount={6} />}
      {status === "error" && <ErrorMessage onRetry={() => void refetch()} />}
      {chains?.length === 0 && (
        <EmptyMessage
          habitat={enclosure.habitat ?? undefined}
          icon="chart-line"
          title={t("water.history.noReadings")}
          message={t("water.history.noReadingsMessage")}
        />
      )}
      {chains && chains.length > 0 && (
        <>
          <ReadingStatisticsTiles parameter={parameter} readings={[...currentReadings].reverse()} />
          <SectionLabel title={t("water.history.readings")} count={chains.length} />
          <RowGroup>
            {chains.map((chain) => (
              <ReadingRow key={chain.id} stored={chain.head} parameter={parameter}>
                <CorrectionHistory
                  chain={chain}
                  describeEntry={(entry) => formatMeasurement(entry, parameter.decimals)}
                />
              </ReadingRow>
            ))}
          </RowGroup>
        </>
      )}
    </StackScreen>
  );
}
