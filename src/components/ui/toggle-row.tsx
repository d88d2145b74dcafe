import type { ReactElement, ReactNode } from "react";
import { Switch } from "react-native";

import { ListRow } from "@/components/ui/list-row";
import { useColorTokens } from "@/hooks/use-color-tokens";

interface ToggleRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function ToggleRow({ value, onChange, ...rowProps }: ToggleRowProps): ReactElement {
  const colors = useColorTokens();
  return (
    <ListRow
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          hitSlop={12}
          trackColor={{ true: colors.accent, false: colors.border }}
        />
      }
      {...rowProps}
    />
  );
}
