import { useIsFocused } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, MaxFontScaleContext } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { radii, spacing } from "@/constants/layout";
import type { TabDefinition, TabNavigatorProps } from "@/device/control-services";
import { useColorTokens } from "@/hooks/use-color-tokens";

/** Four labels share one line, so a larger scale truncates the longest. */
const MAX_LABEL_FONT_SCALE = 1.2;

interface TabButtonProps {
  tab: TabDefinition;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ tab, isSelected, onPress }: TabButtonProps): ReactElement {
  const { label, icon, selectedIcon = icon, badgeCount = 0 } = tab;
  const colors = useColorTokens();
  const color = isSelected ? "accent" : "textSecondary";
  return (
    <Touchable
      role="tab"
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.indicator, isSelected && { backgroundColor: colors.accentTint }]}>
        <Icon name={isSelected ? selectedIcon : icon} size={24} color={color} />
        {badgeCount > 0 && (
          <View style={[styles.badge, { backgroundColor: colors.danger }]}>
            <AppText
              variant="captionStrong"
              color="onAccent"
              align="center"
              style={styles.smallText}
            >
              {badgeCount}
            </AppText>
          </View>
        )}
      </View>
      <AppText variant="captionStrong" color={color} numberOfLines={1} style={styles.smallText}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** Hides a tab that is not selected from the accessibility tree, as the native tab bar does. */
function TabContent({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={{ flex: 1, visibility: useIsFocused() ? "visible" : "hidden" }}>{children}</View>
  );
}

export function PreviewTabNavigator({ tabs }: TabNavigatorProps): ReactElement {
  const colors = useColorTokens();
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabContent>{children}</TabContent>}
      tabBar={({ state, navigateToTab }) => (
        <View
          role="tablist"
          style={[styles.bar, { backgroundColor: colors.card, borderColor: colors.border }]}
        >
          {state.routes.map((route, index) => {
            const tab = tabs.find(({ name }) => name === route.name);
            return (
              tab && (
                <MaxFontScaleContext key={route.key} value={MAX_LABEL_FONT_SCALE}>
                  <TabButton
                    tab={tab}
                    isSelected={index === state.index}
                    onPress={() => navigateToTab(route.key)}
                  />
                </MaxFontScaleContext>
              )
            );
          })}
        </View>
      )}
    >
      {tabs.map(({ name, label }) => (
        <Tabs.Screen key={name} name={name} options={{ title: label }} />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    justifyContent: "center",
    paddingHorizontal: spacing.sm,
    borderTopWidth: 1,
  },
  tab: {
    flex: 1,
    maxWidth: 160,
    alignItems: "center",
    gap: 2,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  indicator: {
    alignItems: "center",
    justifyContent: "center",
    width: 60,
    height: 32,
    borderRadius: radii.pill,
  },
  badge: {
    position: "absolute",
    top: -1,
    left: 33,
    minWidth: 16,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
  },
  smallText: { fontSize: 11, lineHeight: 16 },
});
