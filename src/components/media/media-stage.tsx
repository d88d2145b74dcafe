import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { radii, spacing } from "@/constants/layout";
import { useIsShortWindow } from "@/hooks/media/use-is-short-window";
import { useColorTokens } from "@/hooks/use-color-tokens";

const MAX_CONTROLS_WIDTH = 480;
const SIDE_CONTROLS_WIDTH = 200;

interface MediaStageProps {
  children: ReactNode;
  /** Within reach of a thumb: a row below the stage, or a column beside it in a short window. */
  controls?: ReactNode;
  /** Drawn above the controls. */
  notice?: ReactNode;
}

/** The frame that the viewfinder, the recorder and every player share, so that none of them jumps. */
export function MediaStage({ children, controls, notice }: MediaStageProps): ReactElement {
  const colors = useColorTokens();
  const isShort = useIsShortWindow();
  return (
    <View style={[styles.layout, isShort && styles.sideLayout]}>
      <View style={[styles.stage, { backgroundColor: colors.card }]}>{children}</View>
      <View style={[styles.footer, isShort && styles.sideFooter]}>
        {notice}
        <View style={[styles.controls, isShort && styles.sideControls]}>{controls}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1 },
  sideLayout: { flexDirection: "row", paddingBottom: spacing.sm },
  stage: { flex: 1, marginHorizontal: spacing.sm, borderRadius: radii.sheet, overflow: "hidden" },
  footer: {
    alignSelf: "center",
    gap: spacing.md,
    width: "100%",
    maxWidth: MAX_CONTROLS_WIDTH,
    padding: spacing.lg,
  },
  sideFooter: { width: SIDE_CONTROLS_WIDTH, paddingVertical: 0 },
  controls: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-evenly",
    gap: spacing.md,
    minHeight: 80,
  },
  sideControls: { flexDirection: "column", gap: spacing.lg },
});
