import { useValue } from "@legendapp/state/react";
import { useFonts } from "expo-font";
import { Stack } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, type ReactElement } from "react";

import { DatabaseFailureScreen } from "@/components/shell/database-failure-screen";
import { fontSources } from "@/constants/fonts";
import { useAppServices } from "@/hooks/use-app-services";

export function RootNavigator(): ReactElement | null {
  const { auth } = useAppServices();
  const { status } = useValue(auth.state$);
  // If a font fails to load, the system font is drawn instead.
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  const isReady = (areFontsLoaded || fontError !== null) && status !== "starting";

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
