import type { Config } from "../config.js";
import { html } from "../pages/html.js";
import type { Language } from "../pages/language.js";
import {
  renderError,
  renderMessagePage,
  renderPage,
  renderPasswordField,
} from "../pages/layout.js";
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from "../users/password.js";
import { PASSWORD_LINK_LIFETIME_DAYS } from "./password-links.js";

const ENGLISH_TEXT = {
  title: "Choose your password",
  introduction: `Use at least ${MIN_PASSWORD_LENGTH} characters. A few unrelated words work well.`,
  facility: "Facility",
  username: "Username",
  password: "New password",
  confirmation: "Repeat the password",
  submit: "Save password",
  length: `Use between ${MIN_PASSWORD_LENGTH} and ${MAX_PASSWORD_LENGTH} characters.`,
  mismatch: "The two passwords don’t match. Type them again.",
  savedTitle: "Your password is saved",
  saved: "Open the Tidefern app and sign in with these details and your new password.",
  invalidLinkTitle: "This link no longer works",
  invalidLink: `A link works once, for ${PASSWORD_LINK_LIFETIME_DAYS} days. Ask your administrator for a new one.`,
};

const TEXT: Record<Language, typeof ENGLISH_TEXT> = {
  en: ENGLISH_TEXT,
  es: {
    title: "Elige tu contraseña",
    introduction: `Usa al menos ${MIN_PASSWORD_LENGTH} caracteres. Varias palabras sin relación funcionan bien.`,
    facility: "Centro",
    username: "Usuario",
    password: "Contraseña nueva",
    confirmation: "Repite la contraseña",
    submit: "Guardar contraseña",
    length: `Usa entre ${MIN_PASSWORD_LENGTH} y ${MAX_PASSWORD_LENGTH} caracteres.`,
    mismatch: "Las dos contraseñas no coinciden. Escríbelas de nuevo.",
    savedTitle: "Tu contraseña está guardada",
    saved: "Abre la app de Tidefern e inicia sesión con estos datos y tu contraseña nueva.",
    invalidLinkTitle: "Este enlace ya no funciona",
    invalidLink: `Un enlace sirve una sola vez, durante ${PASSWORD_LINK_LIFETIME_DAYS} días. Pide uno nuevo a tu administrador.`,
  },
};

export type PasswordRefusal = "length" | "mismatch";

export interface Account {
  facilityName: string;
  username: string;
}

export function renderPasswordForm(
  config: Config,
  language: Language,
  { facilityName, username }: Account,
  refusal?: PasswordRefusal,
): string {
  const text = TEXT[language];
  const field = { language, autocomplete: "new-password" } as const;
  // The read-only username lets a password manager store the password under the right account.
  const content = html`
    <form class="card" method="post">
      <h2>${text.title}</h2>
      <p class="secondary">${text.introduction}</p>
      ${refusal && renderError(text[refusal])}
      <label for="username">${text.username}</label>
      <input id="username" value="${username}" autocomplete="username" readonly />
      ${renderPasswordField({ ...field, name: "password", label: text.password })}
      ${renderPasswordField({ ...field, name: "confirmation", label: text.confirmation })}
      <button class="primary" type="submit">${text.submit}</button>
    </form>
  `;
  return renderPage(config, { language, title: text.title, facilityName, content });
}

export function renderSavedPage(
  config: Config,
  language: Language,
  { facilityName, username }: Account,
): string {
  const text = TEXT[language];
  const content = html`
    <section class="card">
      <h2>${text.savedTitle}</h2>
      <p class="secondary">${text.saved}</p>
      <label for="facility">${text.facility}</label>
      <input id="facility" value="${facilityName}" readonly />
      <label for="username">${text.username}</label>
      <input id="username" value="${username}" readonly />
    </section>
  `;
  return renderPage(config, { language, title: text.savedTitle, facilityName, content });
}

export function renderExpiredLinkPage(config: Config, language: Language): string {
  const { invalidLinkTitle, invalidLink } = TEXT[language];
  return renderMessagePage(config, language, invalidLinkTitle, invalidLink);
}
