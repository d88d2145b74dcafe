import type { ReactElement, ReactNode } from "react";
import { I18nextProvider } from "react-i18next";

import { UiProviders } from "@/components/ui/ui-providers";
import { useAppColorScheme } from "@/hooks/shell/use-app-color-scheme";
import { useAppI18n } from "@/hooks/shell/use-app-i18n";

export function AppProviders({ children }: { children: ReactNode }): ReactElement {
  const i18n = useAppI18n();
  const colorScheme = useAppColorScheme();
  return (
    <I18nextProvider i18n={i18n}>
      <UiProviders colorScheme={colorScheme}>{children}</UiProviders>
    </I18nextProvider>
  );
}
