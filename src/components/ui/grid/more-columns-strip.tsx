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

interface MoreColumnsStripProps {
  layout: GridLayout;
  /** The visible width beside the frozen column. */
  pageWidth: number;
  scrollX: SharedValue<number>;
  onScrollTo: (x: number) => void;
}

/** With less room beside the frozen column, a touch target would hide too much of the grid. */
const MIN_PAGE_WIDTH_FOR_BUTTON = 360;
const NARROW_STRIP_WIDTH = 28;
/** Scroll offsets are rounded to whole pixels, and column widths are not. */
const ROUNDING_TOLERANCE = 1;

export function getStripWidth(pageWidth: number): number {
  return pageWidth >= MIN_PAGE_WIDTH_FOR_BUTTON ? MIN_TOUCH_TARGET : NARROW_STRIP_WIDTH;
}

/**
 * Covers the right edge while columns are cut off there, and counts them. Where it is as wide as a
 * touch target, it is a button that scrolls to them.
 */
export function MoreColumnsStrip({
  layout: { columnOffsets, columnWidths, headerHeight },
  pageWidth,
  scrollX,
  onScrollTo,
}: MoreColumnsStripProps): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColorTokens();
  const [hiddenCount, setHiddenCount] = useState(0);
  const width = getStripWidth(pageWidth);
  const columnEnds = columnOffsets.map((offset, index) => offset + (columnWidths[index] ?? 0));

  useAnimatedReaction(
    () => {
      const visibleEnd = scrollX.get() + pageWidth + ROUNDING_TOLERANCE;
      if (columnEnds.every((end) => end <= visibleEnd)) return 0;
      return columnEnds.filter((end) => end > visibleEnd - width).length;
    },
    (count, previousCount) => {
      if (count !== previousCount) scheduleOnRN(setHiddenCount, count);
    },
  );

  if (hiddenCount === 0) return null;

  const style = [
    styles.strip,
    { width, backgroundColor: colors.accentTint, borderColor: colors.border },
  ];
  const content = (
    <>
      <View style={[styles.count, { height: headerHeight }]}>
        <AppText
          variant="captionStrong"
          color="accent"
          maxFontSizeMultiplier={1}
        >{`+${hiddenCount}`}</AppText>
      </View>
      <View style={styles.arrow}>
        <Icon name="chevron-right" color="accent" />
      </View>
    </>
  );
  return width < MIN_TOUCH_TARGET ? (
    <View aria-hidden style={[style, styles.passThrough]}>
      {content}
    </View>
  ) : (
    <Touchable
      aria-label={t("common.grid.moreColumns", { count: hiddenCount })}
      onPress={() => onScrollTo(columnOffsets.at(-hiddenCount) ?? 0)}
      style={style}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: {
    position: "absolute",
    top: 0,
    right: 0,
    bottom: 0,
    alignItems: "center",
    borderLeftWidth: 1,
  },
  passThrough: { pointerEvents: "none" },
  count: { justifyContent: "center" },
  arrow: { flex: 1, justifyContent: "center" },
});
