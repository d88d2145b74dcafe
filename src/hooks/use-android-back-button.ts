import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

/** While the caller is mounted, the system's Back runs `onPress` instead of navigating. */
export function useAndroidBackButton(onPress: () => void): void {
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
