import { useState } from "react";
import type { TextInputProps } from "react-native";

type FocusHandlers = Pick<TextInputProps, "onFocus" | "onBlur">;

/** Tracks whether an input has the focus. `focusProps` also call the given handlers. */
export function useInputFocus({ onFocus, onBlur }: FocusHandlers): {
  isFocused: boolean;
  focusProps: FocusHandlers;
} {
  const [isFocused, setIsFocused] = useState(false);
  return {
    isFocused,
    focusProps: {
      onFocus(event) {
        setIsFocused(true);
        onFocus?.(event);
      },
      onBlur(event) {
        setIsFocused(false);
        onBlur?.(event);
      },
    },
  };
}
