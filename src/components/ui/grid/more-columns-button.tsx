import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAnimatedReaction, type SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { AppText } from "@/components/ui/app-text";
import type { GridLayout } from "@/components/ui/grid/use-grid-layout";
import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { MIN_TOUCH_TARGET } from "@/constants/layout";
import { useColorTokens } from "@/hooks/use-color-tokens";

interface MoreColumnsButtonProps {
  layout: GridLayout;
  /** The visible width beside the frozen column. */
  pageWidth: number;
  scrollX: SharedValue<number>;
  onScrollTo: (x: number) => void;
}

export const MORE_COLUMNS_BUTTON_WIDTH = MIN_TOUCH_TARGET;
/** With less room beside the frozen column, the button would hide too much of the grid. */
export const MIN_PAGE_WIDTH_FOR_BUTTON = 360;
/** Scroll offsets are rounded to whole pixels, and column widths are not. */
const ROUNDING_TOLERANCE = 1;

/** Covers the right edge while columns are cut off there, counts them, and scrolls to them. */
export function MoreColumnsButton({
  layout: { columnOffsets, columnWidths, headerHeight },
  pageWidth,
  scrollX,
  onScrollTo,
}: MoreColumnsButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColorTokens();
  const [hiddenCount, setHiddenCount] = useState(0);
  const columnEnds = columnOffsets.map((offset, index) => offset + (columnWidths[index] ?? 0));

  useAnimatedReaction(
    () => {
      const visibleEnd = scrollX.get() + pageWidth + ROUNDING_TOLERANCE;
      if (columnEnds.every((end) => end <= visibleEnd)) return 0;
      return columnEnds.filter((end) => end > visibleEnd - MORE_COLUMNS_BUTTON_WIDTH).length;
    },
    (count, previousCount) => {
      if (count !== previousCount) scheduleOnRN(setHiddenCount, count);
    },
  );

  if (hiddenCount === 0) return null;

  return (
    <Touchable
      aria-label={t("common.grid.moreColumns", { count: hiddenCount })}
      onPress={() => onScrollTo(columnOffsets.at(-hiddenCount) ?? 0)}
      style={[styles.button, { backgroundColor: colors.accentTint, borderColor: colors.border }]}
    >
      <View style={[styles.count, { height: headerHeight }]}>
        <AppText variant="captionStrong" color="accent">{`+${hiddenCount}`}</AppText>
      </View>
      <View style={styles.arrow}>
        <Icon name="chevron-right" size={26} color="accent" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: "absolute",
    top: 0,
    right: 0,
    bottom: 0,
    alignItems: "center",
    width: MORE_COLUMNS_BUTTON_WIDTH,
    borderLeftWidth: 1,
  },
  count: { justifyContent: "center" },
  arrow: { flex: 1, justifyContent: "center" },
});
