import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { ConfirmationSheet } from "@/components/ui/confirmation-sheet";
import { IconButton } from "@/components/ui/icon-button";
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
  const [isConfirming, setIsConfirming] = useState(false);
  if (cells.length === 0) return null;

  const buttonProps = { label: t("water.discard.action"), onPress: () => setIsConfirming(true) };
  return (
    <>
      {isCompact ? (
        <IconButton icon="trash-can-outline" color="textSecondary" {...buttonProps} />
      ) : (
        <Button variant="text" {...buttonProps} />
      )}
      <ConfirmationSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t("water.discard.title", { count: cells.length })}
        message={t("water.discard.message")}
        confirmLabel={t("water.discard.confirm")}
        isDestructive
        onConfirm={() => {
          setIsConfirming(false);
          void test.discard(enclosures);
        }}
      />
    </>
  );
}
