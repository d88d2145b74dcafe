import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/ui/app-text";
import { ScreenBody, type ScreenBodyProps } from "@/components/ui/screen-body";
import { spacing } from "@/constants/layout";
import { useColorTokens } from "@/hooks/use-color-tokens";
import { useWidthClass } from "@/hooks/use-width-class";

interface LargeTitleProps {
  title: string;
  /** A small line above the title, such as the date. */
  overline?: string;
  actions?: ReactNode;
}

// A title is one word, which must fit beside two actions.
const MAX_TITLE_FONT_SCALE = 1.2;

function LargeTitle({ title, overline, actions }: LargeTitleProps): ReactElement {
  const isNarrow = useWidthClass() === "narrow";
  return (
    <View style={styles.titleRow}>
      <View style={styles.fill}>
        {overline ? (
          <AppText variant="label" color="textSecondary">
            {overline}
          </AppText>
        ) : null}
        <AppText
          role="heading"
          variant="display"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          style={isNarrow && styles.narrowTitle}
        >
          {title}
        </AppText>
      </View>
      {actions}
    </View>
  );
}

/** The root of a tab. */
export function TabScreen({
  title,
  overline,
  actions,
  children,
  ...bodyProps
}: Partial<LargeTitleProps> & ScreenBodyProps): ReactElement {
  const colors = useColorTokens();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.fill, { backgroundColor: colors.page, paddingTop: insets.top }]}>
      <ScreenBody bottomInset={insets.bottom} {...bodyProps}>
        {title !== undefined && <LargeTitle title={title} overline={overline} actions={actions} />}
        {children}
      </ScreenBody>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  narrowTitle: { fontSize: 30 },
  titleRow: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: 60,
    paddingTop: spacing.xs,
  },
});
