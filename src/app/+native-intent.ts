import { SIGN_IN_REDIRECT_URI } from "@/constants/links";

/** Android also delivers the sign-in redirect as a deep link. The sign-in browser consumes it. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return path.startsWith(SIGN_IN_REDIRECT_URI) ? null : path;
}
