import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Touchable, type TouchableProps } from "@/components/ui/touchable";
import { MIN_TOUCH_TARGET, radii, spacing } from "@/constants/layout";
import { useColorTokens } from "@/hooks/use-color-tokens";
import { useIsTablet } from "@/hooks/use-is-tablet";
import { playLightHaptic } from "@/utils/haptics";

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  /** A second, smaller line. */
  caption?: string | null;
  "aria-label"?: string;
}

interface ChoiceButtonsProps<Value> {
  /** The accessible name of the radio group. */
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** "compact" takes the width that it needs, "fill" grows and wraps, "score" has equal widths. */
  variant?: "compact" | "fill" | "score";
  isDisabled?: boolean;
  firstOptionRef?: TouchableProps["ref"];
  style?: StyleProp<ViewStyle>;
}

const MAX_SCORES_PER_LINE = { phone: 5, tablet: 7 };

/** A basis just too wide for one more option, so that a long scale wraps into even lines. */
function getScoreBasis(optionCount: number, isTablet: boolean): `${number}%` {
  const lineCount = Math.ceil(optionCount / MAX_SCORES_PER_LINE[isTablet ? "tablet" : "phone"]);
  return `${100 / (Math.ceil(optionCount / lineCount) + 1)}%`;
}

export function ChoiceButtons<Value extends string | number | boolean>({
  label,
  options,
  value,
  onChange,
  variant = "fill",
  isDisabled = false,
  firstOptionRef,
  style,
}: ChoiceButtonsProps<Value>): ReactElement {
  const colors = useColorTokens();
  const scoreBasis = getScoreBasis(options.length, useIsTablet());
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, variant !== "compact" && styles.wrapping, style]}
    >
      {options.map((option, index) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            ref={index === 0 ? firstOptionRef : undefined}
            role="radio"
            aria-label={option["aria-label"] ?? option.label}
            // VoiceOver does not read the name of the group.
            accessibilityHint={label}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => {
              playLightHaptic();
              onChange(option.value);
            }}
            style={[
              styles.option,
              styles[variant],
              variant === "score" && { flexBasis: scoreBasis },
              { backgroundColor: isSelected ? colors.accent : colors.input },
              isDisabled && !isSelected && styles.disabled,
            ]}
          >
            <AppText
              variant={variant === "score" ? "value" : "bodyStrong"}
              color={isSelected ? "onAccent" : "textSecondary"}
              align="center"
            >
              {option.label}
            </AppText>
            {option.caption ? (
              <AppText
                variant="caption"
                color={isSelected ? "onAccent" : "textSecondary"}
                align="center"
                style={styles.caption}
              >
                {option.caption}
              </AppText>
            ) : null}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", gap: 6 },
  wrapping: { flexWrap: "wrap" },
  option: {
    alignItems: "center",
    justifyContent: "center",
    minHeight: MIN_TOUCH_TARGET,
    paddingVertical: spacing.xs,
    borderRadius: radii.input,
  },
  compact: { minWidth: 52, paddingHorizontal: spacing.sm },
  fill: { flexGrow: 1, minWidth: 64, maxWidth: "100%", paddingHorizontal: spacing.sm },
  score: { flexGrow: 1 },
  caption: { paddingHorizontal: spacing.xs, paddingBottom: 2 },
  disabled: { opacity: 0.5 },
});
