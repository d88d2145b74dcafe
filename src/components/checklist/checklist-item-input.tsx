import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ChoiceButtons } from "@/components/ui/choice-buttons";
import { NumberField } from "@/components/ui/number-field";
import { TextField } from "@/components/ui/text-field";
import type { ChecklistInput } from "@/domain/checklist-draft";
import type { ChecklistCell } from "@/hooks/checklist/use-checklist-cell";
import { useChecklistText } from "@/hooks/checklist/use-checklist-text";

interface ChecklistItemInputProps {
  cell: ChecklistCell;
  /** The input has a line of its own. */
  isWide: boolean;
  onChange: (input: ChecklistInput) => void;
  onFocusChange: (isFocused: boolean) => void;
}

export function ChecklistItemInput({
  cell,
  isWide,
  onChange,
  onFocusChange,
}: ChecklistItemInputProps): ReactElement {
  const { t } = useTranslation();
  const { getOptions } = useChecklistText();
  const { item, input, isReadOnly } = cell;

  if (item.kind === "bool" || item.kind === "choice") {
    return (
      <ChoiceButtons
        label={item.label}
        variant={isWide ? "fill" : "compact"}
        options={getOptions(item)}
        value={input}
        isDisabled={isReadOnly}
        onChange={onChange}
      />
    );
  }

  const textProps = {
    label: item.label,
    value: String(input),
    readOnly: isReadOnly,
    isInvalid: cell.error !== null,
    accessibilityHint: cell.error ?? undefined,
    onChangeText: onChange,
    onFocus: () => onFocusChange(true),
    onBlur: () => onFocusChange(false),
  };
  return item.kind === "number" ? (
    <NumberField
      unit={item.unit}
      style={isWide ? styles.wideNumber : styles.number}
      {...textProps}
    />
  ) : (
    <TextField
      isLabelHidden
      multiline
      placeholder={isReadOnly ? undefined : t("checklist.textPlaceholder")}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  // As wide as a pair of Yes and No buttons, plus room for a unit.
  number: { width: 118 },
  wideNumber: { width: "100%" },
});
