import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SectionLabel } from "@/components/ui/section-label";
import { ParameterChartCard } from "@/components/water/parameter-chart-card";
import { HISTORY_READING_COUNT } from "@/domain/readings";
import type { Enclosure } from "@/domain/reference";
import { useWaterHistory } from "@/hooks/water/use-water-history";

interface ReadingTrendProps {
  enclosure: Enclosure;
  parameterId: string;
}

/** The chart that shows whether a reading is plausible. One reading alone gets none. */
export function ReadingTrend({ enclosure, parameterId }: ReadingTrendProps): ReactElement | null {
  const { t } = useTranslation();
  const { data: histories } = useWaterHistory(enclosure);
  const history = histories?.find(({ parameter }) => parameter.id === parameterId);
  if (!history || history.readings.length < 2) return null;
  return (
    <>
      <SectionLabel title={t("water.history.title", { count: HISTORY_READING_COUNT })} />
      {/* The card fills its parent, for equal heights in the history’s columns. */}
      <View>
        <ParameterChartCard enclosureId={enclosure.id} history={history} />
      </View>
    </>
  );
}
