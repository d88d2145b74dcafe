import { useValue } from "@legendapp/state/react";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { hasPermission } from "@/domain/reference";
import { SHORTCUTS } from "@/domain/shortcuts";
import { useAppServices } from "@/hooks/use-app-services";

/** Lists the shortcuts that the active user may use. They stay in place after a sign-out. */
export function useShortcutItems(): void {
  const { t } = useTranslation();
  const { auth, device, reportError } = useAppServices();
  const reference = useValue(() => {
    const state = auth.state$.get();
    return state.status === "signedIn" ? state.session.reference$.get() : null;
  });

  useEffect(() => {
    if (!reference) return;
    const items = SHORTCUTS.filter(({ permission }) => hasPermission(reference, permission)).map(
      (shortcut) => ({ ...shortcut, title: t(`system.shortcuts.${shortcut.feature}`) }),
    );
    device.system.shortcuts.setItems(items).catch(reportError);
  }, [reference, t, device, reportError]);
}
