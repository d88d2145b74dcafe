import { useEffect, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { RowGroup } from "@/components/ui/row-group";
import { radii, spacing } from "@/constants/layout";
import { useColorTokens } from "@/hooks/use-color-tokens";

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
}

const PULSE_DURATION_MS = 800;

export function Skeleton({ width = "100%", height }: SkeletonProps): ReactElement {
  const colors = useColorTokens();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  return (
    <Animated.View
      style={[styles.block, { width, height, backgroundColor: colors.input }, pulseStyle]}
    />
  );
}

interface SkeletonGroupProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Presents its skeletons to screen readers as one loading indicator. */
export function SkeletonGroup(viewProps: SkeletonGroupProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-busy aria-label={t("common.loading")} {...viewProps} />
  );
}

/** The loading state of a list or a form. */
export function SkeletonList({ rowCount = 4 }: { rowCount?: number }): ReactElement {
  return (
    <SkeletonGroup>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton width={48} height={48} />
            <View style={styles.lines}>
              <Skeleton width="55%" height={14} />
              <Skeleton width="80%" height={10} />
            </View>
          </View>
        ))}
      </RowGroup>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radii.input },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
  },
  lines: { flex: 1, gap: spacing.sm },
});
