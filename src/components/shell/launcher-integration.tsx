import { usePendingLink } from "@/hooks/system/use-pending-link";
import { useShortcutItems } from "@/hooks/system/use-shortcut-items";

/** A component of its own, because it renders again on every navigation. */
export function LauncherIntegration(): null {
  useShortcutItems();
  usePendingLink();
  return null;
}
