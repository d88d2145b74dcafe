import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Touchable } from "@/components/ui/touchable";
import { LARGE_FONT_SCALE, MIN_TOUCH_TARGET, radii, spacing } from "@/constants/layout";
import { useColorTokens } from "@/hooks/use-color-tokens";

interface SegmentedControlProps<Value> {
  /** The accessible name of the tab list. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Sizes each segment by its label, for a header or a toolbar. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isCompact = false,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useColorTokens();
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.input }, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, !isCompact && styles.growing]}
          >
            <View
              style={[
                styles.segment,
                isSelected && { backgroundColor: colors.card, borderColor: colors.border },
              ]}
            >
              <AppText
                variant="captionStrong"
                color={isSelected ? "text" : "textSecondary"}
                align="center"
                maxFontSizeMultiplier={LARGE_FONT_SCALE}
                style={[styles.label, isCompact && styles.compactLabel]}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", borderRadius: radii.input },
  target: { flexShrink: 1, minHeight: MIN_TOUCH_TARGET, padding: 3 },
  growing: { flexGrow: 1 },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: spacing.sm,
    borderRadius: radii.input - 3,
    borderWidth: 1,
    borderColor: "transparent",
  },
  label: { fontSize: 14 },
  compactLabel: { paddingHorizontal: spacing.xs },
});
