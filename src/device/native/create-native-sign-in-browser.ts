import { openAuthSessionAsync } from "expo-web-browser";

import { SIGN_IN_REDIRECT_URI } from "@/constants/links";
import type { SignInBrowser } from "@/device/core-services";

export function createNativeSignInBrowser(): SignInBrowser {
  return {
    redirectUri: SIGN_IN_REDIRECT_URI,
    async open(url) {
      const result = await openAuthSessionAsync(url, SIGN_IN_REDIRECT_URI, {
        preferEphemeralSession: true,
      });
      return result.type === "success" ? result.url : null;
    },
  };
}
