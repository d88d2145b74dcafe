import { DarkTheme, DefaultTheme, ThemeProvider, type Theme } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useMemo, type ReactElement, type ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { SheetHost } from "@/components/ui/sheet-host";
import { ToastProvider } from "@/components/ui/toast-provider";
import { colorTokens, type ColorScheme } from "@/constants/color-tokens";
import { ColorSchemeContext } from "@/hooks/use-color-tokens";

interface UiProvidersProps {
  colorScheme: ColorScheme;
  children: ReactNode;
}

function createNavigationTheme(colorScheme: ColorScheme): Theme {
  const { accent, page, text, border, danger } = colorTokens[colorScheme];
  return {
    ...(colorScheme === "dark" ? DarkTheme : DefaultTheme),
    colors: { primary: accent, background: page, card: page, text, border, notification: danger },
  };
}

/** Everything that the components of this directory need above them, apart from safe area insets. */
export function UiProviders({ colorScheme, children }: UiProvidersProps): ReactElement {
  const navigationTheme = useMemo(() => createNavigationTheme(colorScheme), [colorScheme]);
  return (
    <ColorSchemeContext value={colorScheme}>
      <ThemeProvider value={navigationTheme}>
        <GestureHandlerRootView style={{ flex: 1, backgroundColor: colorTokens[colorScheme].page }}>
          <StatusBar style={colorScheme === "dark" ? "light" : "dark"} />
          <KeyboardProvider>
            <ToastProvider>
              <SheetHost>{children}</SheetHost>
            </ToastProvider>
          </KeyboardProvider>
        </GestureHandlerRootView>
      </ThemeProvider>
    </ColorSchemeContext>
  );
}
