import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/ui/app-text";
import { ScreenBody, type ScreenBodyProps } from "@/components/ui/screen-body";
import { spacing } from "@/constants/layout";
import { useColorTokens } from "@/hooks/use-color-tokens";

interface LargeTitleProps {
  title: string;
  /** A small line above the title, such as the date. */
  overline?: string;
  actions?: ReactNode;
}

function LargeTitle({ title, overline, actions }: LargeTitleProps): ReactElement {
  return (
    <View style={styles.titleRow}>
      <View style={styles.fill}>
        {overline ? (
          <AppText variant="label" color="textSecondary">
            {overline}
          </AppText>
        ) : null}
        <AppText role="heading" variant="display">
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
      <ScreenBody {...bodyProps}>
        {title !== undefined && <LargeTitle title={title} overline={overline} actions={actions} />}
        {children}
      </ScreenBody>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  titleRow: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: 60,
    paddingTop: spacing.xs,
  },
});
