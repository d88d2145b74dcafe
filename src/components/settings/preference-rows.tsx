import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PreferenceRow } from "@/components/settings/preference-row";
import { RowGroup } from "@/components/ui/row-group";
import { useAppServices } from "@/hooks/use-app-services";
import type { LanguagePreference, ThemePreference } from "@/state/preferences";

const THEMES: ThemePreference[] = ["system", "light", "dark"];
const LANGUAGES: LanguagePreference[] = ["system", "en", "es"];

export function PreferenceRows(): ReactElement {
  const { t } = useTranslation();
  const { preferences$ } = useAppServices();
  const theme = useValue(preferences$.theme);
  const language = useValue(preferences$.language);
  return (
    <RowGroup>
      <PreferenceRow
        icon="theme-light-dark"
        title={t("settings.theme.title")}
        message={t("settings.theme.message")}
        options={THEMES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
        value={theme}
        onChange={(value) => preferences$.theme.set(value)}
      />
      <PreferenceRow
        icon="translate"
        title={t("settings.language.title")}
        message={t("settings.language.message")}
        options={LANGUAGES.map((value) => ({ value, label: t(`settings.language.${value}`) }))}
        value={language}
        onChange={(value) => preferences$.language.set(value)}
      />
    </RowGroup>
  );
}
