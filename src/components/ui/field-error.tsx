import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import type { IconName } from "@/constants/icons";
import { LARGE_FONT_SCALE } from "@/constants/layout";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useFontScale } from "@/hooks/use-font-scale";

interface FieldErrorProps {
  message: string;
  icon?: IconName;
}

export function FieldError({ message, icon = "alert-circle" }: FieldErrorProps): ReactElement {
  useAnnouncement(message);
  const iconScale = useFontScale(LARGE_FONT_SCALE);
  return (
    <View role="alert" style={styles.row}>
      <Icon name={icon} size={18 * iconScale} color="danger" />
      <AppText variant="captionStrong" color="danger" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", gap: 6 },
  message: { flexShrink: 1 },
});
