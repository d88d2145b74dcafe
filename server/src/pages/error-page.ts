import type { ErrorRequestHandler } from "express";

import type { Config } from "../config.js";
import { reportError } from "../middleware/error-handler.js";
import { getLanguage, type Language } from "./language.js";
import { renderMessagePage } from "./layout.js";

const TEXT: Record<Language, { title: string; message: string }> = {
  en: {
    title: "Something went wrong",
    message: "Go back and try again in a moment. If it keeps happening, tell your administrator.",
  },
  es: {
    title: "Algo salió mal",
    message:
      "Vuelve atrás e inténtalo de nuevo en un momento. Si sigue pasando, avisa a tu administrador.",
  },
};

/** For routes that a person opens in a browser, which would show a problem document as raw JSON. */
export function createPageErrorHandler(config: Config): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const { status } = reportError(error, request);
    const language = getLanguage(request);
    const { title, message } = TEXT[language];
    response.status(status).send(renderMessagePage(config, language, title, message));
  };
}
