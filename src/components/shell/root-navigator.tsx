import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useValue } from "@legendapp/state/react";
import { useFonts } from "expo-font";
import { Stack } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, type ReactElement } from "react";

import { DatabaseFailureScreen } from "@/components/shell/database-failure-screen";
import { useAppServices } from "@/hooks/use-app-services";

export function RootNavigator(): ReactElement | null {
  const { auth } = useAppServices();
  const { status } = useValue(auth.state$);
  // The text fonts are embedded in the build. Without this, the first screen's icons appear late.
  const [isIconFontLoaded, fontError] = useFonts(MaterialCommunityIcons.font);
  const isReady = (isIconFontLoaded || fontError !== null) && status !== "starting";

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  if (status === "databaseFailure") return <DatabaseFailureScreen />;
  return (
    <Stack screenOptions={{ headerShown: false, animation: "fade" }}>
      <Stack.Protected guard={status === "signedIn"}>
        <Stack.Screen name="(signed-in)" />
      </Stack.Protected>
      <Stack.Protected guard={status !== "signedIn"}>
        <Stack.Screen name="(signed-out)" />
      </Stack.Protected>
    </Stack>
  );
}
