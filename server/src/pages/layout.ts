import type { Config } from "../config.js";
import { type Html, html } from "./html.js";
import type { Language } from "./language.js";

const TEXT: Record<Language, { tagline: string; show: string; hide: string }> = {
  en: { tagline: "Animal care, logged where it happens.", show: "Show", hide: "Hide" },
  es: { tagline: "El cuidado animal, registrado donde ocurre.", show: "Mostrar", hide: "Ocultar" },
};

interface Page {
  language: Language;
  title: string;
  facilityName?: string;
  content: Html;
}

interface PasswordField {
  language: Language;
  name: string;
  label: string;
  autocomplete: "current-password" | "new-password";
  hasAutofocus?: boolean;
}

export function renderPage(
  config: Config,
  { language, title, facilityName, content }: Page,
): string {
  const assetsPath = new URL(`${config.publicUrl}/assets`).pathname;
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
        <meta name="color-scheme" content="light dark" />
        <title>${title} · ${facilityName ?? "Tidefern"}</title>
        <link rel="icon" href="${assetsPath}/icon.svg" />
        <link rel="stylesheet" href="${assetsPath}/page.css" />
        <script type="module" src="${assetsPath}/page.js"></script>
      </head>
      <body>
        <header>
          <div class="column">
            <h1>${facilityName ?? "Tidefern"}</h1>
            <p>${facilityName ? "Tidefern" : TEXT[language].tagline}</p>
          </div>
        </header>
        <main class="column">${content}</main>
      </body>
    </html>`.markup;
}

export function renderError(message: string): Html {
  return html`<p class="error" role="alert">${message}</p>`;
}

export function renderPasswordField({
  language,
  name,
  label,
  autocomplete,
  hasAutofocus,
}: PasswordField): Html {
  const { show, hide } = TEXT[language];
  return html`
    <label for="${name}">${label}</label>
    <div class="password">
      <input
        id="${name}"
        name="${name}"
        type="password"
        autocomplete="${autocomplete}"
        autocapitalize="none"
        autocorrect="off"
        spellcheck="false"
        required
        ${hasAutofocus && "autofocus"}
      />
      <button type="button" aria-controls="${name}" data-show="${show}" data-hide="${hide}" hidden>
        ${show}
      </button>
    </div>
  `;
}

export function renderMessagePage(
  config: Config,
  language: Language,
  title: string,
  message: string,
): string {
  const content = html`
    <section class="card">
      <h2>${title}</h2>
      <p class="secondary">${message}</p>
    </section>
  `;
  return renderPage(config, { language, title, content });
}
