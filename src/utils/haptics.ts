import * as Haptics from "expo-haptics";

// A device without a vibration motor rejects, which must not fail the action that asked for it.
const ignoreRejection = (): void => undefined;

export function playLightHaptic(): void {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignoreRejection);
}

export function playWarningHaptic(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning).catch(ignoreRejection);
}
