import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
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
  const { icon, color } = TREND_STYLES[trend];
  return (
    <View style={styles.row}>
      <Icon name={icon} size={16} color={color} />
      <AppText variant="caption" color={color}>
        {t(`welfare.trend.${trend}`, { difference: formatTotal(Math.abs(total - previousTotal)) })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: "row", alignItems: "center", gap: 4 } });
