import { useValue } from "@legendapp/state/react";
import { Stack } from "expo-router";
import type { ReactElement } from "react";

import { useAppServices } from "@/hooks/use-app-services";

export default function SignedOutLayout(): ReactElement {
  const { auth } = useAppServices();
  const isChoosingPin = useValue(() => auth.state$.get().status === "choosingPin");
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={!isChoosingPin}>
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="enter-pin" />
      </Stack.Protected>
      <Stack.Protected guard={isChoosingPin}>
        <Stack.Screen name="choose-pin" />
      </Stack.Protected>
    </Stack>
  );
}
