import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { FieldError } from "@/components/ui/field-error";
import { InputBox, type InputBoxProps } from "@/components/ui/input-box";

interface TextFieldProps extends InputBoxProps {
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  error?: string | null;
}

export function TextField({
  isLabelHidden = false,
  error,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="caption" color="textSecondary">
          {inputProps.label}
        </AppText>
      )}
      <InputBox isInvalid={Boolean(error)} accessibilityHint={error ?? undefined} {...inputProps} />
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
