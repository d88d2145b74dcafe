import { useTranslation } from "react-i18next";

import type { UnionizedAmmonia } from "@/domain/sample-ammonia";
import { useFormatters } from "@/hooks/use-formatters";

/** Gives `{ share: "6.6%", concentration: "0.0066 mg/L" }`. */
export function useAmmoniaText(
  ammonia: UnionizedAmmonia | null,
): { share: string; concentration: string } | null {
  const { t } = useTranslation();
  const { formatMeasurement, formatNumber } = useFormatters();
  if (!ammonia) return null;
  const percent = Number((ammonia.fraction * 100).toPrecision(2));
  return {
    share: t("water.ammonia.percent", {
      percent: percent < 0.01 ? `<${formatNumber(0.01)}` : formatNumber(percent),
    }),
    concentration: formatMeasurement(ammonia.concentration, ammonia.decimals, ammonia.unit),
  };
}
