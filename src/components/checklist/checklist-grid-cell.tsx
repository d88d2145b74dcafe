import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text";
import { GridButtonCell } from "@/components/ui/grid/grid-button-cell";
import { GridChoiceCell } from "@/components/ui/grid/grid-choice-cell";
import { GridInputCell } from "@/components/ui/grid/grid-input-cell";
import { Icon } from "@/components/ui/icon";
import { OptionSheet } from "@/components/ui/option-sheet";
import type { Tone } from "@/constants/color-tokens";
import type { IconName } from "@/constants/icons";
import type { ChecklistItem, Enclosure } from "@/domain/reference";
import { useChecklistCell, type ChecklistCell } from "@/hooks/checklist/use-checklist-cell";
import type { ChecklistEditor } from "@/hooks/checklist/use-checklist-editor";
import { useChecklistText } from "@/hooks/checklist/use-checklist-text";

function getAppearance({ error, status }: ChecklistCell): { tone?: Tone; icon?: IconName } {
  if (error) return { tone: "danger", icon: "alert-circle" };
  return status === "unexpected" ? { tone: "warning", icon: "alert" } : {};
}

function ChoiceSheetCell({
  cell,
  enclosureName,
}: {
  cell: ChecklistCell;
  enclosureName: string;
}): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { item, input } = cell;
  const { tone, icon } = getAppearance(cell);
  const isAnswered = input !== "";

  return (
    <>
      <GridButtonCell
        tone={tone}
        valueLabel={isAnswered ? String(input) : t("checklist.notAnswered")}
        onPress={() => setIsOpen(!cell.isReadOnly)}
      >
        {icon && <Icon name={icon} size={16} color="warning" />}
        {isAnswered ? (
          <AppText
            variant="bodyStrong"
            color={tone ? "warning" : "text"}
            numberOfLines={2}
            align="center"
          >
            {input}
          </AppText>
        ) : (
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {t("checklist.notAnswered")}
          </AppText>
        )}
        {!cell.isReadOnly && <Icon name="chevron-down" size={18} color="textSecondary" />}
      </GridButtonCell>
      <OptionSheet
        isOpen={isOpen}
        title={item.label}
        message={enclosureName}
        options={(item.choices ?? []).map((choice) => ({ value: choice, label: choice }))}
        value={String(input)}
        onSelect={cell.setInput}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

interface ChecklistGridCellProps {
  editor: ChecklistEditor;
  enclosure: Enclosure;
  templateId: string;
  item: ChecklistItem;
}

export function ChecklistGridCell({
  editor,
  enclosure,
  templateId,
  item,
}: ChecklistGridCellProps): ReactElement {
  const { t } = useTranslation();
  const { formatValue, getOptions } = useChecklistText();
  const cell = useChecklistCell(editor, { enclosureId: enclosure.id, templateId, item });
  const { input, setInput, isReadOnly, previousValue } = cell;

  if (item.kind === "choice") return <ChoiceSheetCell cell={cell} enclosureName={enclosure.name} />;
  if (item.kind === "bool") {
    return (
      <GridChoiceCell
        options={getOptions(item)}
        value={input}
        isDisabled={isReadOnly}
        onChange={setInput}
        {...getAppearance(cell)}
      />
    );
  }
  return (
    <GridInputCell
      kind={item.kind}
      value={String(input)}
      readOnly={isReadOnly}
      hint={
        typeof previousValue === "number"
          ? t("checklist.grid.lastValue", { value: formatValue(previousValue) })
          : undefined
      }
      accessibilityHint={cell.error ?? undefined}
      onChangeText={setInput}
      {...getAppearance(cell)}
    />
  );
}
