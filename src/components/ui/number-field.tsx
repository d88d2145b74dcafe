import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";

import { AppText } from "@/components/ui/app-text";
import { InputBox, type InputBoxProps } from "@/components/ui/input-box";
import { useNumberPadTarget } from "@/components/ui/number-pad-context";
import { useInputFocus } from "@/components/ui/use-input-focus";
import { fontFamilies, getMaxFontScale } from "@/constants/text-variants";
import { useColorTokens } from "@/hooks/use-color-tokens";
import { useFontScale } from "@/hooks/use-font-scale";
import { applyNumberPadKey } from "@/utils/number-pad-keys";

interface NumberFieldProps extends InputBoxProps {
  /** The raw text as typed. Parsing belongs to the form. */
  value: string;
  onChangeText: (text: string) => void;
  unit?: string | null;
  /** Adds the < and > keys to the accessory bar. */
  hasQualifierKeys?: boolean;
  /** Handles Next and Enter. By default the next input on the screen gets the focus. */
  onNext?: () => void;
}

const MAX_SHORT_UNIT_LENGTH = 5;
const BOX_WIDTH = { shortUnit: 132, longUnit: 156 };
const MAX_FONT_SCALE = getMaxFontScale("valueLarge");

export function hasLongUnit(unit: string | null | undefined): boolean {
  return (unit?.length ?? 0) > MAX_SHORT_UNIT_LENGTH;
}

function focusNextInput(): void {
  KeyboardController.setFocusTo("next");
}

export function NumberField({
  unit,
  hasQualifierKeys = false,
  onNext = focusNextInput,
  style,
  ...inputProps
}: NumberFieldProps): ReactElement {
  const colors = useColorTokens();
  const { isFocused, focusProps } = useInputFocus(inputProps);
  const width =
    BOX_WIDTH[hasLongUnit(unit) ? "longUnit" : "shortUnit"] * useFontScale(MAX_FONT_SCALE);
  useNumberPadTarget(isFocused, {
    hasQualifierKeys,
    onKey: (key) => inputProps.onChangeText(applyNumberPadKey(inputProps.value, key)),
    onNext,
  });
  return (
    <InputBox
      inputMode="decimal"
      autoComplete="off"
      autoCorrect={false}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      submitBehavior="submit"
      onSubmitEditing={() => onNext()}
      trailing={
        unit ? (
          <AppText
            variant="caption"
            color={inputProps.isInvalid ? "danger" : "textSecondary"}
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[styles.unit, hasLongUnit(unit) && styles.longUnit]}
          >
            {unit}
          </AppText>
        ) : null
      }
      style={[{ width }, style]}
      inputStyle={[styles.input, inputProps.isInvalid && { color: colors.danger }]}
      {...inputProps}
      {...focusProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: fontFamilies.value, fontSize: 20, textAlign: "right" },
  unit: { maxWidth: "45%" },
  longUnit: { fontSize: 11, lineHeight: 14 },
});
