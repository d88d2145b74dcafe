import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ScreenBody, type ScreenBodyProps } from "@/components/ui/screen-body";
import { StackHeader, type StackHeaderProps } from "@/components/ui/stack-header";
import { useColorTokens } from "@/hooks/use-color-tokens";

/** A screen pushed over the tabs. */
export function StackScreen(props: StackHeaderProps & ScreenBodyProps): ReactElement {
  const colors = useColorTokens();
  const insets = useSafeAreaInsets();
  return (
    <View style={{ flex: 1, backgroundColor: colors.page }}>
      <StackHeader {...props} />
      <ScreenBody bottomInset={insets.bottom} {...props} />
    </View>
  );
}
