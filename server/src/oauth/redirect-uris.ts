import type { Config } from "../config.js";

export const APP_REDIRECT_URI = "app.tidefern://oauth/callback";

export function getRedirectUris(config: Config): string[] {
  return [APP_REDIRECT_URI, ...config.extraRedirectUris];
}
