import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { IconButton } from "@/components/ui/icon-button";
import type { IconName } from "@/constants/icons";
import { radii, spacing } from "@/constants/layout";
import { useAttachments } from "@/hooks/media/use-attachments";
import { type AttachRequest, useMediaOverlay } from "@/hooks/media/use-media-overlay";
import { useColorTokens } from "@/hooks/use-color-tokens";

interface AttachButtonProps extends AttachRequest {
  icon?: IconName;
  isFilled?: boolean;
}

/** Opens the sheet that lists an entry's attachments and adds more. */
export function AttachButton({
  target,
  subject,
  icon = "camera-outline",
  isFilled = false,
}: AttachButtonProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColorTokens();
  const overlay$ = useMediaOverlay();
  const count = useAttachments(target).length;
  return (
    <View>
      <IconButton
        icon={icon}
        iconSize={22}
        color={count > 0 ? "accent" : "textSecondary"}
        isFilled={isFilled}
        label={
          count > 0
            ? t("media.attachWithCount", { subject, count })
            : t("media.attach", { subject })
        }
        onPress={() => overlay$.sources.set({ target, subject })}
      />
      {count > 0 && (
        <View aria-hidden style={[styles.badge, { backgroundColor: colors.accent }]}>
          <AppText variant="valueSmall" color="onAccent" allowFontScaling={false}>
            {count}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: "absolute",
    top: 3,
    right: 1,
    alignItems: "center",
    justifyContent: "center",
    minWidth: 18,
    height: 18,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    pointerEvents: "none",
  },
});
