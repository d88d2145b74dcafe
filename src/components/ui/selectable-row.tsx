import type { ReactElement, ReactNode } from "react";

import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";

interface SelectableRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  role?: "radio" | "checkbox";
  isSelected: boolean;
  onPress: () => void;
}

const optionIcons = {
  radio: { selected: "check-circle", unselected: "circle-outline" },
  checkbox: { selected: "checkbox-marked", unselected: "checkbox-blank-outline" },
} as const;

export function SelectableRow({
  role = "radio",
  isSelected,
  ...rowProps
}: SelectableRowProps): ReactElement {
  const icon = optionIcons[role][isSelected ? "selected" : "unselected"];
  return (
    <ListRow
      role={role}
      aria-checked={isSelected}
      endIcon={<Icon name={icon} size={24} color={isSelected ? "accent" : "textSecondary"} />}
      {...rowProps}
    />
  );
}
