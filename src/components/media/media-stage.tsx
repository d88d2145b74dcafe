import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { radii, spacing } from "@/constants/layout";
import { useColorTokens } from "@/hooks/use-color-tokens";

const MAX_CONTROLS_WIDTH = 480;

interface MediaStageProps {
  children: ReactNode;
  /** A row below the stage, within reach of a thumb. */
  controls?: ReactNode;
  /** Drawn between the stage and the controls. */
  notice?: ReactNode;
}

/** The frame that the viewfinder, the recorder and every player share, so that none of them jumps. */
export function MediaStage({ children, controls, notice }: MediaStageProps): ReactElement {
  const colors = useColorTokens();
  return (
    <>
      <View style={[styles.stage, { backgroundColor: colors.card }]}>{children}</View>
      <View style={styles.footer}>
        {notice}
        <View style={styles.controls}>{controls}</View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, marginHorizontal: spacing.sm, borderRadius: radii.sheet, overflow: "hidden" },
  footer: {
    alignSelf: "center",
    gap: spacing.md,
    width: "100%",
    maxWidth: MAX_CONTROLS_WIDTH,
    padding: spacing.lg,
  },
  controls: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-evenly",
    gap: spacing.md,
    minHeight: 80,
  },
});
