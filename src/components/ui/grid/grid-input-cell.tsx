import { useRef, type ReactElement, type ReactNode } from "react";
import { Keyboard, StyleSheet, TextInput, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { GridCellFrame } from "@/components/ui/grid/grid-cell-frame";
import { useGridCell } from "@/components/ui/grid/use-grid-cell";
import { MAX_GRID_FONT_SCALE } from "@/components/ui/grid/use-grid-layout";
import { Icon } from "@/components/ui/icon";
import type { TextInputHandle } from "@/components/ui/input-box";
import { useNumberPadTarget } from "@/components/ui/number-pad-context";
import { useInputAppearance } from "@/components/ui/use-input-appearance";
import { useInputFocus } from "@/components/ui/use-input-focus";
import { useInputText } from "@/components/ui/use-input-text";
import { toneColorNames, type Tone } from "@/constants/color-tokens";
import type { IconName } from "@/constants/icons";
import { spacing } from "@/constants/layout";
import { fontFamilies } from "@/constants/text-variants";
import { useColorTokens } from "@/hooks/use-color-tokens";
import { applyNumberPadKey } from "@/utils/number-pad-keys";

interface GridInputCellProps {
  kind?: "number" | "text";
  value: string;
  onChangeText: (text: string) => void;
  onBlur?: () => void;
  /** Shown in an empty cell, in a style that differs from a value: "last 8.12". */
  hint?: string;
  tone?: Tone;
  /** Repeats the meaning of `tone` without color. */
  icon?: IconName;
  /** Spoken after the name and value, such as "above the range". It must explain a danger tone. */
  accessibilityHint?: string;
  /** A control before the input. */
  leading?: ReactNode;
  hasQualifierKeys?: boolean;
  readOnly?: boolean;
}

/** A cell that is edited in place. Its accessible name is "row label, column label". */
export function GridInputCell({
  kind = "number",
  hint,
  tone,
  icon,
  leading,
  hasQualifierKeys = false,
  onBlur,
  accessibilityHint,
  ...inputProps
}: GridInputCellProps): ReactElement {
  const colors = useColorTokens();
  const appearanceProps = useInputAppearance();
  const inputRef = useRef<TextInputHandle>(null);
  const cell = useGridCell(inputRef);
  const { isFocused, focusProps } = useInputFocus({ onFocus: cell.select, onBlur });
  const textProps = useInputText(inputProps);
  const isNumber = kind === "number";
  const color = tone ? toneColorNames[tone].foreground : "text";

  function handleNext(): void {
    if (!cell.moveToNextInput()) Keyboard.dismiss();
  }

  useNumberPadTarget(isFocused && isNumber, {
    hasQualifierKeys,
    onKey: (key) => inputProps.onChangeText(applyNumberPadKey(inputProps.value, key)),
    onNext: handleNext,
  });

  return (
    <GridCellFrame isActive={cell.isActive} tone={tone}>
      {leading}
      {icon && <Icon name={icon} size={16} color={color} style={styles.icon} />}
      {hint && inputProps.value === "" && !isFocused ? (
        <View aria-hidden style={styles.hint}>
          <AppText
            variant="caption"
            color="textSecondary"
            align={isNumber ? "right" : "left"}
            numberOfLines={2}
          >
            {hint}
          </AppText>
        </View>
      ) : null}
      <TextInput
        ref={inputRef}
        aria-label={cell.label}
        accessibilityHint={accessibilityHint ?? hint}
        inputMode={isNumber ? "decimal" : "text"}
        enterKeyHint={isNumber ? undefined : "next"}
        autoComplete="off"
        autoCorrect={!isNumber}
        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        submitBehavior="submit"
        onSubmitEditing={handleNext}
        style={[
          styles.input,
          isNumber && styles.number,
          Boolean(icon ?? leading) && styles.afterIcon,
          { color: colors[color] },
        ]}
        {...cell.tabKeyProps}
        {...focusProps}
        {...appearanceProps}
        {...inputProps}
        {...textProps}
      />
    </GridCellFrame>
  );
}

const styles = StyleSheet.create({
  icon: { alignSelf: "center", marginLeft: 10 },
  hint: {
    position: "absolute",
    inset: 0,
    justifyContent: "center",
    paddingHorizontal: spacing.md,
    pointerEvents: "none",
  },
  input: {
    flex: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: 0,
    fontSize: 15,
  },
  number: { fontFamily: fontFamilies.value, fontSize: 16, textAlign: "right" },
  afterIcon: { paddingLeft: 0 },
});
