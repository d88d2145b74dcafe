import { useValue } from "@legendapp/state/react";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect } from "react";
import { useColorScheme } from "react-native";

import { colorTokens, type ColorScheme } from "@/constants/color-tokens";
import { useAppServices } from "@/hooks/use-app-services";

/** Also colors the window behind the app, which shows under the system bars and on rotation. */
export function useAppColorScheme(): ColorScheme {
  const { preferences$, reportError } = useAppServices();
  const theme = useValue(preferences$.theme);
  const systemColorScheme = useColorScheme() === "dark" ? "dark" : "light";
  const colorScheme = theme === "system" ? systemColorScheme : theme;

  useEffect(() => {
    setBackgroundColorAsync(colorTokens[colorScheme].page).catch(reportError);
  }, [colorScheme, reportError]);

  return colorScheme;
}
