import type { SignInBrowser } from "@/device/core-services";

const CLOSED_POLL_INTERVAL_MS = 300;

/**
 * Opens the sign-in page in a popup. The popup returns to a static page, because a second copy
 * of the app could not open the database.
 */
export function createPopupSignInBrowser(): SignInBrowser {
  return {
    redirectUri: `${location.origin}/sign-in-return.html`,
    open(url) {
      const popup = window.open(url, "_blank", "popup,width=430,height=780");
      if (!popup) return Promise.reject(new Error("The browser blocked the sign-in popup"));

      return new Promise((resolve) => {
        const listeners = new AbortController();
        const pollTimer = setInterval(() => {
          if (popup.closed) finishSignIn(null);
        }, CLOSED_POLL_INTERVAL_MS);

        function finishSignIn(redirectUrl: string | null): void {
          clearInterval(pollTimer);
          listeners.abort();
          popup?.close();
          resolve(redirectUrl);
        }

        function handleMessage(event: MessageEvent<string>): void {
          if (event.source === popup && event.origin === location.origin) finishSignIn(event.data);
        }
        window.addEventListener("message", handleMessage, { signal: listeners.signal });
      });
    },
  };
}
