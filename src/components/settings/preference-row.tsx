import { type ReactElement, useState } from "react";

import { AppText } from "@/components/ui/app-text";
import { IconBadge } from "@/components/ui/icon-badge";
import { ListRow } from "@/components/ui/list-row";
import { OptionSheet } from "@/components/ui/option-sheet";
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

  return (
    <>
      <ListRow
        title={title}
        leading={<IconBadge tone="accent" icon={icon} />}
        trailing={<AppText color="textSecondary">{selectedLabel}</AppText>}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        title={title}
        message={message}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
