import type { ComponentRef, ReactElement, ReactNode, Ref } from "react";
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type TextStyle,
  type ViewStyle,
} from "react-native";

import { useInputAppearance } from "@/components/ui/use-input-appearance";
import { useInputFocus } from "@/components/ui/use-input-focus";
import { useInputText } from "@/components/ui/use-input-text";
import { MIN_TOUCH_TARGET, radii, spacing } from "@/constants/layout";
import { getMaxFontScale } from "@/constants/text-variants";
import { useColorTokens } from "@/hooks/use-color-tokens";

export type TextInputHandle = ComponentRef<typeof TextInput>;

/** `maxLength` truncates pasted text without a message: use `useLengthError` instead. */
export interface InputBoxProps extends Omit<TextInputProps, "style" | "maxLength"> {
  ref?: Ref<TextInputHandle>;
  /** The accessible name. */
  label: string;
  /** Only colors the box. Phones have no invalid state, so give the reason as `accessibilityHint`. */
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  inputStyle?: StyleProp<TextStyle>;
}

/** The filled box that text, search and number fields share. */
export function InputBox({
  label,
  isInvalid = false,
  leading,
  trailing,
  style,
  inputStyle,
  ...inputProps
}: InputBoxProps): ReactElement {
  const colors = useColorTokens();
  const appearanceProps = useInputAppearance();
  const { isFocused, focusProps } = useInputFocus(inputProps);
  const textProps = useInputText(inputProps);
  return (
    <View
      style={[
        styles.box,
        { backgroundColor: colors.input, borderColor: isFocused ? colors.accent : colors.input },
        inputProps.readOnly && { backgroundColor: colors.page, borderColor: colors.page },
        isInvalid && { backgroundColor: colors.dangerTint, borderColor: colors.danger },
        style,
      ]}
    >
      {leading}
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={getMaxFontScale("body")}
        style={[
          styles.input,
          { color: colors.text },
          inputProps.multiline && styles.multiline,
          inputStyle,
        ]}
        {...appearanceProps}
        {...inputProps}
        {...focusProps}
        {...textProps}
      />
      {trailing}
    </View>
  );
}

const BORDER_WIDTH = 2;

const styles = StyleSheet.create({
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 10,
    borderRadius: radii.input,
    borderWidth: BORDER_WIDTH,
  },
  // The box draws the focus ring, and the input extends over its border to be a full touch target.
  input: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET,
    marginVertical: -BORDER_WIDTH,
    padding: 0,
    fontSize: 16,
  },
  multiline: { minHeight: 88, paddingVertical: spacing.md, textAlignVertical: "top" },
});
