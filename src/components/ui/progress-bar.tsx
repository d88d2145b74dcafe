import type { ReactElement } from "react";
import { View } from "react-native";
import { Bar } from "react-native-progress";
import { useReducedMotion } from "react-native-reanimated";

import type { ColorName } from "@/constants/color-tokens";
import { ANIMATION_DURATION_MS } from "@/constants/layout";
import { useColorTokens } from "@/hooks/use-color-tokens";

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** The accessible name. Omit it where adjacent text already states the progress. */
  label?: string;
  trackColor?: ColorName;
}

const BAR_HEIGHT = 6;
const ANIMATION_CONFIG = { duration: ANIMATION_DURATION_MS };

export function ProgressBar({
  progress,
  label,
  trackColor = "input",
}: ProgressBarProps): ReactElement {
  const colors = useColorTokens();
  const isMotionReduced = useReducedMotion();
  return (
    <View
      accessible={label !== undefined}
      aria-hidden={label === undefined}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
    >
      <Bar
        progress={progress}
        width={null}
        height={BAR_HEIGHT}
        borderWidth={0}
        borderRadius={BAR_HEIGHT / 2}
        color={progress >= 1 ? colors.success : colors.accent}
        unfilledColor={colors[trackColor]}
        animated={!isMotionReduced}
        animationType="timing"
        animationConfig={ANIMATION_CONFIG}
      />
    </View>
  );
}
