import { createInstance, type i18n as I18n } from "i18next";

import { en } from "@/i18n/locales/en";
import { es } from "@/i18n/locales/es";
import type { LanguagePreference } from "@/state/preferences";

const resources = { en: { translation: en }, es: { translation: es } };

export type Language = keyof typeof resources;

/** `deviceLanguageCodes` is in the user's order of preference. */
export function selectLanguage(
  preference: LanguagePreference,
  deviceLanguageCodes: (string | null)[],
): Language {
  if (preference !== "system") return preference;
  return deviceLanguageCodes.find((code): code is Language => !!code && code in resources) ?? "en";
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    resources,
    lng: language,
    fallbackLng: "en",
    initAsync: false,
    // React Native renders strings as text, never as markup.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
