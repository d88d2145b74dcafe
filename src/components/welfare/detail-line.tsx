import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import type { ColorName } from "@/constants/color-tokens";
import type { IconName } from "@/constants/icons";
import { getMaxFontScale } from "@/constants/text-variants";
import { useFontScale } from "@/hooks/use-font-scale";

interface DetailLineProps {
  icon: IconName;
  color: ColorName;
  text: string;
}

/** A caption with an icon that follows the text's size. */
export function DetailLine({ icon, color, text }: DetailLineProps): ReactElement {
  const fontScale = useFontScale(getMaxFontScale("caption"));
  return (
    <View style={styles.line}>
      <Icon name={icon} size={16 * fontScale} color={color} style={{ marginTop: fontScale }} />
      <AppText variant="caption" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", gap: 6 },
  text: { flexShrink: 1 },
});
