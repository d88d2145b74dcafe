import { Stack } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { IconButton } from "@/components/ui/icon-button";
import { spacing } from "@/constants/layout";
import { useColorTokens } from "@/hooks/use-color-tokens";
import { useGoBack } from "@/hooks/use-go-back";

export interface StackHeaderProps {
  title: string;
  subtitle?: string;
  /** Rendered by the navigator, so contexts that the screen provides do not reach them. */
  actions?: ReactNode;
  /** Replaces the default, which goes back. */
  onBack?: () => void;
}

// The native header has a fixed height.
const MAX_FONT_SCALE = 1.15;

/** Configures the native stack header of the screen that renders it. */
export function StackHeader({ title, subtitle, actions, onBack }: StackHeaderProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColorTokens();
  const goBack = useGoBack();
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
        headerLeft: () => (
          <IconButton
            icon="chevron-left"
            iconSize={30}
            label={t("common.back")}
            onPress={onBack ?? goBack}
          />
        ),
        headerTitle: () => (
          <View style={styles.titles}>
            <AppText
              role="heading"
              variant="title"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {title}
            </AppText>
            {subtitle ? (
              <AppText
                variant="caption"
                color="textSecondary"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {subtitle}
              </AppText>
            ) : null}
          </View>
        ),
        headerRight: actions ? () => <View style={styles.actions}>{actions}</View> : undefined,
      }}
    />
  );
}

const styles = StyleSheet.create({
  titles: { flexShrink: 1 },
  actions: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
});
