import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { NativeTabs } from "expo-router/native-tabs";
import type { ReactElement } from "react";

import type { TabNavigatorProps } from "@/device/control-services";
import { useColorTokens } from "@/hooks/use-color-tokens";

const { Trigger } = NativeTabs;

export function NativeTabNavigator({ tabs }: TabNavigatorProps): ReactElement {
  const colors = useColorTokens();
  return (
    <NativeTabs
      backgroundColor={colors.card}
      indicatorColor={colors.accentTint}
      badgeBackgroundColor={colors.danger}
      badgeTextColor={colors.onAccent}
      iconColor={{ default: colors.textSecondary, selected: colors.accent }}
      labelStyle={{ default: { color: colors.textSecondary }, selected: { color: colors.accent } }}
      labelVisibilityMode="labeled"
    >
      {tabs.map(({ name, label, icon, selectedIcon = icon, badgeCount = 0 }) => (
        <Trigger key={name} name={name}>
          <Trigger.Label>{label}</Trigger.Label>
          <Trigger.Icon
            renderingMode="template"
            src={{
              default: <Trigger.VectorIcon family={MaterialCommunityIcons} name={icon} />,
              selected: <Trigger.VectorIcon family={MaterialCommunityIcons} name={selectedIcon} />,
            }}
          />
          {badgeCount > 0 && <Trigger.Badge>{String(badgeCount)}</Trigger.Badge>}
        </Trigger>
      ))}
    </NativeTabs>
  );
}
