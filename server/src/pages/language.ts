import type { Request } from "express";

const LANGUAGES = ["en", "es"] as const;

export type Language = (typeof LANGUAGES)[number];

/** The app's language (`ui_locales`) comes first, since it can differ from the browser's. */
export function getLanguage(request: Request): Language {
  const { ui_locales: uiLocales } = request.query;
  const requestedLanguage =
    typeof uiLocales === "string" ? uiLocales.slice(0, 2) : request.acceptsLanguages(...LANGUAGES);
  return LANGUAGES.find((language) => language === requestedLanguage) ?? "en";
}
