import { useValue } from "@legendapp/state/react";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { Account } from "@/auth/account-registry";
import type { LoginRejection } from "@/auth/auth-state";
import { MAX_FACILITY_NAME_LENGTH } from "@/domain/text-limits";
import { useAccounts } from "@/hooks/auth/use-accounts";
import { useBrowserSignIn } from "@/hooks/auth/use-browser-sign-in";
import { useLengthError } from "@/hooks/forms/use-length-error";
import { useAppServices } from "@/hooks/use-app-services";

export interface SignInForm {
  /** By name, so that each person finds their row where it was yesterday. */
  accounts: Account[];
  hasSeveralFacilities: boolean;
  /** Why the previous user was signed out. */
  rejection: LoginRejection | null;
  facilityName: string;
  errorMessage: string | null;
  /** `errorMessage` is about `facilityName`, and not about the network or the account. */
  isNameInvalid: boolean;
  /** The next step, after an error whose message names only the cause. Otherwise what Continue does. */
  hint: string;
  isPending: boolean;
  changeFacilityName(facilityName: string): void;
  submit(): void;
}

export function useSignInForm(): SignInForm {
  const { t } = useTranslation();
  const state = useValue(useAppServices().auth.state$);
  const accounts = useAccounts();
  const { isPending, error, clearError, signIn } = useBrowserSignIn();
  const [facilityName, setFacilityName] = useState(accounts.at(-1)?.facility.name ?? "");
  const [isNameMissing, setIsNameMissing] = useState(false);
  const errorKey = isNameMissing ? "facilityNameMissing" : error;
  const lengthError = useLengthError(facilityName, MAX_FACILITY_NAME_LENGTH);

  return {
    accounts: [...accounts].sort((first, second) =>
      first.displayName.localeCompare(second.displayName),
    ),
    hasSeveralFacilities: new Set(accounts.map(({ facility }) => facility.id)).size > 1,
    rejection: state.status === "signedOut" ? state.rejection : null,
    facilityName,
    errorMessage: lengthError ?? (errorKey && t(`auth.errors.${errorKey}`)),
    isNameInvalid: isNameMissing || lengthError !== null || error === "facilityNotFound",
    hint: t(
      error === "facilityNotFound" || error === "noFieldAccess"
        ? `auth.errorHints.${error}`
        : "auth.signInHint",
    ),
    isPending,

    changeFacilityName(text) {
      setFacilityName(text);
      setIsNameMissing(false);
      clearError();
    },

    submit() {
      if (facilityName.trim() === "") setIsNameMissing(true);
      else if (lengthError === null) signIn({ facilityName });
    },
  };
}
