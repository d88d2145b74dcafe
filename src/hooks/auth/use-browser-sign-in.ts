import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { BrowserSignInRequest } from "@/auth/auth-service";
import type { SignInFailure } from "@/auth/browser-sign-in";
import { useAppServices } from "@/hooks/use-app-services";

type SignInError = Exclude<SignInFailure, "canceled"> | "deviceFailure";

export interface BrowserSignIn {
  isPending: boolean;
  error: SignInError | null;
  clearError(): void;
  signIn(request: BrowserSignInRequest): void;
}

/** On success the authentication state changes, and the layouts navigate. */
export function useBrowserSignIn(): BrowserSignIn {
  const { i18n } = useTranslation();
  const { auth, reportError } = useAppServices();
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<SignInError | null>(null);

  function signIn(request: BrowserSignInRequest): void {
    if (isPending) return;
    setIsPending(true);
    setError(null);
    auth
      .signInWithBrowser({ ...request, language: i18n.language })
      .then((failure) => setError(failure === "canceled" ? null : failure))
      .catch((cause: unknown) => {
        reportError(cause);
        setError("deviceFailure");
      })
      .finally(() => setIsPending(false));
  }

  return { isPending, error, clearError: () => setError(null), signIn };
}
