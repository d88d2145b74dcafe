import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SaveFooter } from "@/components/forms/save-footer";
import { Button } from "@/components/ui/button";
import type { Enclosure } from "@/domain/reference";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { useWidthClass } from "@/hooks/use-width-class";
import type { ExhibitForm } from "@/hooks/water/use-exhibit-form";
import { useWaterSummary } from "@/hooks/water/use-water-summary";
import type { WaterTest } from "@/hooks/water/use-water-test";

interface ExhibitFormFooterProps {
  test: WaterTest;
  enclosure: Enclosure;
  form: ExhibitForm;
}

export function ExhibitFormFooter({ test, enclosure, form }: ExhibitFormFooterProps): ReactElement {
  const { t } = useTranslation();
  const { problemCells, canSave, saveLabel } = useWaterSummary(test, [enclosure]);
  const isNarrow = useWidthClass() !== "regular";
  const isLargeText = useIsLargeText();
  const hasRoomForCount = !form.hasNextExhibit || !(isNarrow || isLargeText);
  const [problemCell] = problemCells;

  function getHint(): string {
    if (problemCell?.problem) {
      return t(`water.problem.${problemCell.problem}`, { name: problemCell.parameter.name });
    }
    if (!canSave) return t("water.emptyHint");
    return t(form.hasNextExhibit ? "water.nextExhibitHint" : "water.partialHint");
  }

  return (
    <SaveFooter
      label={hasRoomForCount ? saveLabel : t("common.save")}
      hint={getHint()}
      isHalfWidth
      isDisabled={!canSave}
      isSaving={test.draft.isSaving}
      hasSaveFailed={test.draft.hasSaveFailed}
      onSave={() => void form.saveAndClose()}
    >
      {form.hasNextExhibit && (
        <Button
          variant="secondary"
          label={t("water.nextExhibit")}
          isDisabled={problemCell !== undefined || test.draft.isSaving}
          onPress={() => void form.goToNextExhibit()}
        />
      )}
    </SaveFooter>
  );
}
