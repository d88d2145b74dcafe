import { use, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { NumberPadTargetContext } from "@/components/ui/number-pad-context";
import { MIN_TOUCH_TARGET, spacing } from "@/constants/layout";
import { useColorTokens } from "@/hooks/use-color-tokens";

const SIGN_KEY = { key: "-", icon: "minus", labelKey: "common.numberPad.minus" } as const;
const QUALIFIER_KEYS = [
  { key: "<", icon: "less-than", labelKey: "common.numberPad.lessThan" },
  { key: ">", icon: "greater-than", labelKey: "common.numberPad.greaterThan" },
] as const;

/** The keys that the decimal pad lacks, shown while it is open for a number input. */
export function NumberPadBar(): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColorTokens();
  const target = use(NumberPadTargetContext);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  if (!target || !isKeyboardVisible) return null;

  const keys = target.hasQualifierKeys ? [SIGN_KEY, ...QUALIFIER_KEYS] : [SIGN_KEY];
  return (
    <View role="toolbar" style={[styles.bar, { borderColor: colors.border }]}>
      {keys.map(({ key, icon, labelKey }) => (
        <IconButton
          key={key}
          isFilled
          icon={icon}
          iconSize={20}
          label={t(labelKey)}
          onPress={() => target.onKey(key)}
        />
      ))}
      <View style={styles.spacer} />
      <Button
        variant="secondary"
        label={t("common.next")}
        onPress={target.onNext}
        style={styles.action}
      />
      <Button
        variant="text"
        label={t("common.done")}
        onPress={() => Keyboard.dismiss()}
        style={styles.action}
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
  action: { flexShrink: 1, minHeight: MIN_TOUCH_TARGET, paddingHorizontal: spacing.md },
});
