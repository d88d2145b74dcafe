import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { toneColorNames, type Tone } from "@/constants/color-tokens";
import type { IconName } from "@/constants/icons";
import { radii, spacing } from "@/constants/layout";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useColorTokens } from "@/hooks/use-color-tokens";

interface NoticeBannerProps {
  tone: Tone;
  title: string;
  message?: string;
  icon?: IconName;
  /** Makes the whole banner a button with a chevron. */
  onPress?: () => void;
  /** A control at the end of a banner that has no `onPress`. */
  trailing?: ReactNode;
}

export const toneIcons: Record<Tone, IconName> = {
  neutral: "information-outline",
  accent: "information",
  success: "check-circle",
  warning: "alert",
  danger: "alert-circle",
};

/** A danger banner without `onPress` is an error message, and is announced. */
export function NoticeBanner({
  tone,
  title,
  message,
  icon = toneIcons[tone],
  onPress,
  trailing,
}: NoticeBannerProps): ReactElement {
  const colors = useColorTokens();
  const { foreground, background } = toneColorNames[tone];
  const isError = tone === "danger" && !onPress;
  useAnnouncement(isError ? [title, message].filter(Boolean).join(". ") : null);

  const style = [styles.banner, { backgroundColor: colors[background] }];
  const content = (
    <>
      <Icon name={icon} size={26} color={foreground} />
      <View style={styles.text}>
        <AppText variant="heading" color={foreground}>
          {title}
        </AppText>
        {message ? (
          <AppText variant="caption" color={foreground}>
            {message}
          </AppText>
        ) : null}
      </View>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={style}>
      {content}
      <Icon name="chevron-right" color={foreground} />
    </Touchable>
  ) : (
    <View role={isError ? "alert" : undefined} style={style}>
      {content}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderRadius: radii.card,
  },
  text: { flex: 1 },
});
