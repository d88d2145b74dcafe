import { Stack } from "expo-router";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText, MaxFontScaleContext } from "@/components/ui/app-text";
import { IconButton } from "@/components/ui/icon-button";
import { useContentStyle } from "@/components/ui/use-content-style";
import { spacing } from "@/constants/layout";
import { useColorTokens } from "@/hooks/use-color-tokens";
import { useGoBack } from "@/hooks/use-go-back";
import { useIsTablet } from "@/hooks/use-is-tablet";
import { useWidthClass } from "@/hooks/use-width-class";

export interface StackHeaderProps {
  title: string;
  subtitle?: string;
  /** On a phone the navigator renders them, so contexts that the screen provides do not reach them. */
  actions?: ReactNode;
  /** Replaces the default, which goes back. */
  onBack?: () => void;
  /** Aligns a tablet's header with content that uses the full width. */
  isWide?: boolean;
}

// The native header has a fixed height: 56 on Android and 44 on iOS, and less in landscape.
const MAX_FONT_SCALE = Platform.OS === "ios" ? 1 : 1.25;
// iOS centers the title whatever `headerTitleAlign` says.
const TITLE_ALIGNMENT = Platform.OS === "ios" ? "center" : "left";
/** The back button, the header's own insets and the margins around the title. */
const TITLE_INSET = 88;

function BackButton({ onBack }: Pick<StackHeaderProps, "onBack">): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <IconButton
      icon="chevron-left"
      iconSize={30}
      label={t("common.back")}
      onPress={onBack ?? goBack}
    />
  );
}

/** A tablet has room for a large title and for controls that the native header cannot hold. */
function TabletHeader({
  title,
  subtitle,
  actions,
  onBack,
  isWide,
}: StackHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  const contentStyle = useContentStyle(isWide);
  return (
    <View style={[styles.tabletHeader, contentStyle, { paddingTop: insets.top + spacing.lg }]}>
      <Stack.Screen options={{ title, headerShown: false }} />
      <View style={[styles.tabletTitleRow, Boolean(actions) && styles.besideActions]}>
        <BackButton onBack={onBack} />
        <View style={styles.titles}>
          {subtitle ? (
            <AppText variant="captionStrong" color="textSecondary">
              {subtitle}
            </AppText>
          ) : null}
          <AppText role="heading" variant="display" numberOfLines={2}>
            {title}
          </AppText>
        </View>
      </View>
      {actions ? <View style={styles.tabletActions}>{actions}</View> : null}
    </View>
  );
}

interface NativeTitleProps extends Pick<StackHeaderProps, "title" | "subtitle"> {
  actionsWidth: number;
}

function NativeTitle({ title, subtitle, actionsWidth }: NativeTitleProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const titleVariant = useWidthClass() === "narrow" ? "titleSmall" : "title";
  // The header does not shrink a custom title view, which would then run under the actions.
  const maxWidth = width - TITLE_INSET - actionsWidth;
  const textProps = {
    align: TITLE_ALIGNMENT,
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  } as const;
  return (
    <View style={[styles.titles, { maxWidth }, width > height && styles.singleLine]}>
      <AppText role="heading" variant={titleVariant} style={styles.titles} {...textProps}>
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="caption" color="textSecondary" style={styles.titles} {...textProps}>
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
}

function NativeHeader({ title, subtitle, actions, onBack }: StackHeaderProps): ReactElement {
  const colors = useColorTokens();
  const [actionsWidth, setActionsWidth] = useState(0);
  return (
    <Stack.Screen
      options={{
        title,
        headerShown: true,
        headerShadowVisible: false,
        headerStyle: { backgroundColor: colors.page },
        headerTitleAlign: "left",
        // The system's back button is missing after a deep link, which would leave no way out.
        headerBackVisible: false,
        headerLeft: () => <BackButton onBack={onBack} />,
        headerTitle: () => (
          <NativeTitle
            title={title}
            subtitle={subtitle}
            actionsWidth={actions ? actionsWidth : 0}
          />
        ),
        headerRight: actions
          ? () => (
              <View
                style={styles.actions}
                onLayout={({ nativeEvent }) => setActionsWidth(nativeEvent.layout.width)}
              >
                <MaxFontScaleContext value={MAX_FONT_SCALE}>{actions}</MaxFontScaleContext>
              </View>
            )
          : undefined,
      }}
    />
  );
}

/** The header of the pushed screen that renders it. */
export function StackHeader(props: StackHeaderProps): ReactElement {
  return useIsTablet() ? <TabletHeader {...props} /> : <NativeHeader {...props} />;
}

const styles = StyleSheet.create({
  tabletHeader: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
    paddingBottom: spacing.sm,
  },
  tabletTitleRow: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    minHeight: 60,
    marginLeft: -spacing.md,
  },
  // A long title wraps before it pushes icon buttons onto a line of their own.
  besideActions: { maxWidth: "80%" },
  tabletActions: {
    flexDirection: "row",
    flexWrap: "wrap",
    flexShrink: 1,
    alignItems: "center",
    gap: spacing.sm,
  },
  titles: { flexShrink: 1 },
  singleLine: { flexDirection: "row", alignItems: "baseline", gap: spacing.sm },
  // No padding: the native header already insets its items by the gutter.
  actions: { flexDirection: "row", alignItems: "center" },
});
