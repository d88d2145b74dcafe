import { use, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { NumberPadTargetContext } from "@/components/ui/number-pad-context";
import { NumberPadKeys } from "@/components/ui/number-pad-keys";
import { MIN_TOUCH_TARGET, spacing } from "@/constants/layout";
import { useColorTokens } from "@/hooks/use-color-tokens";
import { useIsLargeText } from "@/hooks/use-is-large-text";

/** The accessory bar, shown above the keyboard while a number input has the focus. */
export function NumberPadBar(): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColorTokens();
  const isLargeText = useIsLargeText();
  const target = use(NumberPadTargetContext);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  if (!target || !isKeyboardVisible) return null;

  return (
    <View role="toolbar" style={[styles.bar, { borderColor: colors.border }]}>
      <NumberPadKeys hasQualifierKeys={target.hasQualifierKeys} onKey={target.onKey} />
      <View style={styles.spacer} />
      {isLargeText ? (
        <IconButton
          isFilled
          icon="arrow-right"
          color="accent"
          label={t("common.next")}
          onPress={target.onNext}
        />
      ) : (
        <Button
          variant="secondary"
          label={t("common.next")}
          onPress={target.onNext}
          style={styles.next}
        />
      )}
      <IconButton
        icon="keyboard-close"
        color="accent"
        label={t("common.done")}
        onPress={() => Keyboard.dismiss()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
  },
  spacer: { flex: 1 },
  next: { flexShrink: 1, width: 128, minHeight: MIN_TOUCH_TARGET, paddingHorizontal: spacing.xs },
});
