import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { StatusPill } from "@/components/ui/status-pill";
import type { IconName } from "@/constants/icons";
import type { RangeStatus } from "@/domain/range";

export const rangeStatusIcons: Partial<Record<string, IconName>> = {
  above: "arrow-up-bold",
  below: "arrow-down-bold",
};

/** Renders nothing for a value in range. */
export function RangeStatusPill({ status }: { status: RangeStatus }): ReactElement | null {
  const { t } = useTranslation();
  if (status === "inRange") return null;
  return (
    <StatusPill tone="danger" icon={rangeStatusIcons[status]} label={t(`water.status.${status}`)} />
  );
}
