import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { radii, spacing } from "@/constants/layout";
import type { PinInput } from "@/hooks/auth/use-pin-input";
import { useColorTokens } from "@/hooks/use-color-tokens";

const DIGIT_ROWS = [
  ["1", "2", "3"],
  ["4", "5", "6"],
  ["7", "8", "9"],
];
const MIN_KEY_HEIGHT = 56;
const MAX_KEY_HEIGHT = 88;
const KEY_HEIGHT_PER_WINDOW_HEIGHT = 0.09;

/** Its keys are much larger than the system keyboard's, for wet hands and gloves. */
export function PinKeypad({ input }: { input: PinInput }): ReactElement {
  const { t } = useTranslation();
  const colors = useColorTokens();
  const preferredHeight = useWindowDimensions().height * KEY_HEIGHT_PER_WINDOW_HEIGHT;
  const minHeight = Math.min(Math.max(preferredHeight, MIN_KEY_HEIGHT), MAX_KEY_HEIGHT);

  const renderDigitKey = (digit: string): ReactElement => (
    <Touchable
      key={digit}
      onPress={() => input.appendDigit(digit)}
      style={[styles.key, { minHeight, backgroundColor: colors.card, borderColor: colors.border }]}
    >
      <AppText variant="valueDisplay">{digit}</AppText>
    </Touchable>
  );

  return (
    <View style={styles.keypad}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits[0]} style={styles.row}>
          {digits.map(renderDigitKey)}
        </View>
      ))}
      <View style={styles.row}>
        <View style={styles.key} />
        {renderDigitKey("0")}
        <Touchable
          aria-label={t("auth.pin.deleteDigit")}
          onPress={input.deleteDigit}
          style={styles.key}
        >
          <Icon name="backspace-outline" size={28} color="textSecondary" />
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { gap: spacing.sm },
  row: { flexDirection: "row", gap: spacing.sm },
  key: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: "transparent",
  },
});
