import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import type { ColorName } from "@/constants/color-tokens";
import { spacing } from "@/constants/layout";
import { useIsLargeText } from "@/hooks/use-is-large-text";

interface ListRowProps extends Pick<ViewProps, "aria-label" | "aria-checked" | "role" | "testID"> {
  title: string;
  titleColor?: ColorName;
  /** Drawn directly after the title, such as an alert icon. */
  titleAccessory?: ReactNode;
  subtitle?: string;
  subtitleColor?: ColorName;
  leading?: ReactNode;
  /** Holds no control when the row has `onPress`. */
  trailing?: ReactNode;
  /** Drawn below the text and the trailing content, such as a progress bar. */
  children?: ReactNode;
  hasChevron?: boolean;
  /** An icon at the end of the row, which stays there when large text stacks the rest. */
  endIcon?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  titleAccessory,
  subtitle,
  subtitleColor = "textSecondary",
  leading,
  trailing,
  children,
  hasChevron = false,
  endIcon,
  onPress,
  ...viewProps
}: ListRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {leading ? <View style={isLargeText && styles.topAligned}>{leading}</View> : null}
      <View style={styles.body}>
        <View style={isLargeText ? styles.stackedLine : styles.line}>
          <View style={!isLargeText && styles.text}>
            <View style={styles.titleLine}>
              <AppText variant="heading" color={titleColor} style={styles.title}>
                {title}
              </AppText>
              {titleAccessory}
            </View>
            {subtitle ? (
              <AppText variant="caption" color={subtitleColor}>
                {subtitle}
              </AppText>
            ) : null}
          </View>
          {trailing}
        </View>
        {children}
      </View>
      {endIcon}
      {hasChevron && <Icon name="chevron-right" color="textSecondary" />}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row} {...viewProps}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row} {...viewProps}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 60,
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
  },
  topAligned: { alignSelf: "flex-start", marginTop: spacing.xs },
  body: { flex: 1, gap: spacing.sm },
  line: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  stackedLine: { alignItems: "flex-start", gap: spacing.sm },
  text: { flex: 1 },
  titleLine: { flexDirection: "row", alignItems: "center", gap: 6 },
  title: { flexShrink: 1 },
});
