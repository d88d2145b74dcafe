import { useValue } from "@legendapp/state/react";
import { useLocales } from "expo-localization";
import type { i18n as I18n } from "i18next";
import { useEffect, useState } from "react";

import { useAppServices } from "@/hooks/use-app-services";
import { createI18n, selectLanguage } from "@/i18n/create-i18n";

/** An i18next instance that follows the language preference and the device's languages. */
export function useAppI18n(): I18n {
  const { preferences$ } = useAppServices();
  const deviceLanguageCodes = useLocales().map((locale) => locale.languageCode);
  const language = selectLanguage(useValue(preferences$.language), deviceLanguageCodes);
  const [i18n] = useState(() => createI18n(language));

  useEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [i18n, language]);

  return i18n;
}
