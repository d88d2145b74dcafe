import { useRef, type ComponentRef, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ChoiceButtons, type ChoiceOption } from "@/components/ui/choice-buttons";
import { GridCellFrame } from "@/components/ui/grid/grid-cell-frame";
import { useGridCell } from "@/components/ui/grid/use-grid-cell";
import { Icon } from "@/components/ui/icon";
import { toneColorNames, type Tone } from "@/constants/color-tokens";
import type { IconName } from "@/constants/icons";

interface GridChoiceCellProps<Value> {
  options: readonly ChoiceOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  tone?: Tone;
  /** Repeats the meaning of `tone` without color. */
  icon?: IconName;
  isDisabled?: boolean;
}

/** A cell with a few short options, such as Yes and No. Its column needs 58 per option, plus 32. */
export function GridChoiceCell<Value extends string | number | boolean>({
  tone,
  icon,
  onChange,
  ...choiceProps
}: GridChoiceCellProps<Value>): ReactElement {
  const firstOptionRef = useRef<ComponentRef<typeof View>>(null);
  const cell = useGridCell(firstOptionRef);
  return (
    <GridCellFrame isActive={cell.isActive} tone={tone}>
      <View style={styles.content}>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} size={16} color={tone && toneColorNames[tone].foreground} />
          </View>
        )}
        <ChoiceButtons
          firstOptionRef={firstOptionRef}
          variant="compact"
          label={cell.label}
          onChange={(value) => {
            cell.select();
            onChange(value);
          }}
          {...choiceProps}
        />
      </View>
    </GridCellFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
  },
  // Outside the row's layout, so that the options do not move under a finger when it appears.
  icon: { position: "absolute", top: 0, bottom: 0, left: 2, justifyContent: "center" },
});
