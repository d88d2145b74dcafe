import type { Config } from "../config.js";
import { html } from "../pages/html.js";
import type { Language } from "../pages/language.js";
import {
  renderError,
  renderMessagePage,
  renderPage,
  renderPasswordField,
} from "../pages/layout.js";
import type { SignInFailure } from "./credential-verifier.js";

const ENGLISH_TEXT = {
  title: "Sign in",
  introduction: "Use your Tidefern username and password.",
  username: "Username",
  password: "Password",
  forgotPassword: "Forgot your password? Ask your administrator for a new link.",
  sharedDevice: "On a shared device, don’t let the browser save your password.",
  rejected: "That username and password don’t match. Check both and try again.",
  formatThrottled: (minutes: number) => `Too many attempts. Try again in ${minutes} min.`,
  invalidLinkTitle: "This link doesn’t work",
  invalidLink: "Close this page and start signing in again from the Tidefern app.",
};

const TEXT: Record<Language, typeof ENGLISH_TEXT> = {
  en: ENGLISH_TEXT,
  es: {
    title: "Iniciar sesión",
    introduction: "Usa tu usuario y tu contraseña de Tidefern.",
    username: "Usuario",
    password: "Contraseña",
    forgotPassword: "¿Olvidaste tu contraseña? Pide un enlace nuevo a tu administrador.",
    sharedDevice: "En un dispositivo compartido, no dejes que el navegador guarde tu contraseña.",
    rejected: "El usuario y la contraseña no coinciden. Revísalos e inténtalo de nuevo.",
    formatThrottled: (minutes) => `Demasiados intentos. Inténtalo de nuevo en ${minutes} min.`,
    invalidLinkTitle: "Este enlace no funciona",
    invalidLink: "Cierra esta página y vuelve a iniciar sesión desde la app de Tidefern.",
  },
};

interface SignInForm {
  facilityName: string;
  username: string;
  failure?: SignInFailure;
}

function describeFailure(failure: SignInFailure, language: Language): string {
  return failure.outcome === "throttled"
    ? TEXT[language].formatThrottled(Math.ceil(failure.retryAfterSeconds / 60))
    : TEXT[language].rejected;
}

export function renderSignInPage(
  config: Config,
  language: Language,
  { facilityName, username, failure }: SignInForm,
): string {
  const text = TEXT[language];
  // The form has no action, so it posts to the page's own URL with the OAuth parameters.
  const content = html`
    <form class="card" method="post">
      <h2>${text.title}</h2>
      <p class="secondary">${text.introduction}</p>
      ${failure && renderError(describeFailure(failure, language))}
      <label for="username">${text.username}</label>
      <input
        id="username"
        name="username"
        value="${username}"
        autocomplete="username"
        autocapitalize="none"
        autocorrect="off"
        spellcheck="false"
        maxlength="254"
        required
      />
      ${renderPasswordField({ language, name: "password", label: text.password, autocomplete: "current-password", hasAutofocus: username !== "" })}
      <button class="primary" type="submit">${text.title}</button>
    </form>
    <p class="footnote">${text.forgotPassword}</p>
    <p class="footnote">${text.sharedDevice}</p>
  `;
  return renderPage(config, { language, title: text.title, facilityName, content });
}

export function renderInvalidLinkPage(config: Config, language: Language): string {
  const { invalidLinkTitle, invalidLink } = TEXT[language];
  return renderMessagePage(config, language, invalidLinkTitle, invalidLink);
}
