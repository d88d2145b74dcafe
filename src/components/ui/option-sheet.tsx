import type { ReactElement } from "react";
import { View } from "react-native";

import { RowGroup } from "@/components/ui/row-group";
import { SelectableRow } from "@/components/ui/selectable-row";
import { Sheet, type SheetProps } from "@/components/ui/sheet";

interface OptionSheetProps<Value> extends Omit<SheetProps, "children"> {
  options: readonly { value: Value; label: string; caption?: string }[];
  value: Value;
  onSelect: (value: Value) => void;
}

/** A sheet with one radio group, which closes on a choice. */
export function OptionSheet<Value extends string>({
  options,
  value,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title}>
        <RowGroup>
          {options.map((option) => (
            <SelectableRow
              key={option.value}
              title={option.label}
              subtitle={option.caption}
              isSelected={option.value === value}
              onPress={() => {
                sheetProps.onClose();
                onSelect(option.value);
              }}
            />
          ))}
        </RowGroup>
      </View>
    </Sheet>
  );
}
