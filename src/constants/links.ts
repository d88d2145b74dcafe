export const URL_SCHEME = "app.tidefern";

/** The server compares this with its registered redirect URIs character for character. */
export const SIGN_IN_REDIRECT_URI = `${URL_SCHEME}://oauth/callback`;

/** `path` has no leading slash. */
export function createAppUrl(path: string): string {
  return `${URL_SCHEME}://${path}`;
}
