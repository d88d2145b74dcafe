import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DetailLine } from "@/components/welfare/detail-line";
import type { WelfareProtocol } from "@/domain/reference";
import { getTrend } from "@/domain/welfare/scale";
import { useWelfareText } from "@/hooks/welfare/use-welfare-text";

interface TotalChangeProps {
  protocol: WelfareProtocol;
  total: number;
  previousTotal: number;
}

const TREND_STYLES = {
  better: { icon: "trending-up", color: "success" },
  worse: { icon: "trending-down", color: "danger" },
  unchanged: { icon: "trending-neutral", color: "textSecondary" },
} as const;

/** Says "better" or "worse", because a higher total is either, depending on the protocol. */
export function TotalChange({ protocol, total, previousTotal }: TotalChangeProps): ReactElement {
  const { t } = useTranslation();
  const { formatTotal } = useWelfareText();
  const trend = getTrend(protocol, total, previousTotal);
  const difference = formatTotal(Math.abs(total - previousTotal));
  return <DetailLine {...TREND_STYLES[trend]} text={t(`welfare.trend.${trend}`, { difference })} />;
}
