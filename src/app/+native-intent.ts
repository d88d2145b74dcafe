import { SIGN_IN_REDIRECT_URI } from "@/constants/links";

/**
 * Android also delivers the sign-in redirect as a deep link. The sign-in browser consumes it, unless
 * the process was killed during the sign-in and the redirect is the `initial` link of a new one.
 */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  if (!path.startsWith(SIGN_IN_REDIRECT_URI)) return path;
  return initial ? "/" : null;
}
