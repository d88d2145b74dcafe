import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { IconBadge } from "@/components/ui/icon-badge";
import { ListRow } from "@/components/ui/list-row";
import { SelectableRow } from "@/components/ui/selectable-row";
import { RowGroup } from "@/components/ui/row-group";
import { Sheet } from "@/components/ui/sheet";
import type { IconName } from "@/constants/icons";

interface PreferenceRowProps<Value> {
  icon: IconName;
  title: string;
  /** Explains the choice in its sheet. */
  message: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Shows the current choice, and opens a sheet with all the options. */
export function PreferenceRow<Value extends string>({
  icon,
  title,
  message,
  options,
  value,
  onChange,
}: PreferenceRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;

  function selectOption(selectedValue: Value): void {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <ListRow
        title={title}
        leading={<IconBadge tone="accent" icon={icon} />}
        trailing={<AppText color="textSecondary">{selectedLabel}</AppText>}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={title} message={message}>
        <View role="radiogroup" aria-label={title}>
          <RowGroup>
            {options.map((option) => (
              <SelectableRow
                key={option.value}
                title={option.label}
                isSelected={option.value === value}
                onPress={() => selectOption(option.value)}
              />
            ))}
          </RowGroup>
        </View>
      </Sheet>
    </>
  );
}
