import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DiscardDraftButton } from "@/components/forms/discard-draft-button";
import type { Enclosure } from "@/domain/reference";
import { useWaterSummary } from "@/hooks/water/use-water-summary";
import type { WaterTest } from "@/hooks/water/use-water-test";

interface DiscardButtonProps {
  test: WaterTest;
  enclosures: Enclosure[];
  isCompact?: boolean;
}

/** Renders nothing while there is no unsaved input. */
export function DiscardButton({
  test,
  enclosures,
  isCompact,
}: DiscardButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { cells } = useWaterSummary(test, enclosures);
  if (cells.length === 0) return null;

  return (
    <DiscardDraftButton
      isCompact={isCompact}
      label={t("water.discard.action")}
      confirmation={{
        title: t("water.discard.title", { count: cells.length }),
        message: t("water.discard.message"),
        confirmLabel: t("water.discard.confirm"),
      }}
      onDiscard={() => void test.discardReadings(enclosures)}
    />
  );
}
