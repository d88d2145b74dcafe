import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Touchable } from "@/components/ui/touchable";
import { radii, spacing } from "@/constants/layout";
import { useColorTokens } from "@/hooks/use-color-tokens";
import { playLightHaptic } from "@/utils/haptics";

interface ShutterButtonProps {
  action: "takePhoto" | "startRecording" | "stopRecording";
  isDisabled: boolean;
  onPress: () => void;
}

export function ShutterButton({ action, isDisabled, onPress }: ShutterButtonProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColorTokens();
  return (
    <Touchable
      aria-label={t(`media.capture.${action}`)}
      disabled={isDisabled}
      onPress={() => {
        playLightHaptic();
        onPress();
      }}
      style={[styles.ring, { borderColor: colors.text }, isDisabled && styles.disabled]}
    >
      <View
        style={[
          action === "stopRecording" ? styles.square : styles.disc,
          { backgroundColor: action === "takePhoto" ? colors.text : colors.danger },
        ]}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignItems: "center",
    justifyContent: "center",
    width: 80,
    height: 80,
    borderRadius: radii.pill,
    borderWidth: 4,
  },
  disc: { width: 62, height: 62, borderRadius: radii.pill },
  square: { width: 32, height: 32, borderRadius: spacing.sm },
  disabled: { opacity: 0.4 },
});
