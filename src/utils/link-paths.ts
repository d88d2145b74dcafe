import { createAppUrl, SIGN_IN_REDIRECT_URI } from "@/constants/links";

const URL_PREFIX = createAppUrl("");
const DEVELOPMENT_CLIENT_URL = createAppUrl("expo-development-client");

/** The route that `url` opens, or null if it is not a link to a particular screen of this app. */
export function getLinkPath(url: string): `/${string}` | null {
  const isConsumedElsewhere = [SIGN_IN_REDIRECT_URI, DEVELOPMENT_CLIENT_URL].some((prefix) =>
    url.startsWith(prefix),
  );
  if (!url.startsWith(URL_PREFIX) || isConsumedElsewhere) return null;
  // The router would open a path that starts with two slashes as an external address.
  const path = url.slice(URL_PREFIX.length).replace(/^[/\\]+/, "");
  return path === "" ? null : `/${path}`;
}
