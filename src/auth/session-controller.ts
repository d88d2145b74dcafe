import { ObservableHint, observablePrimitive, type ObservablePrimitive } from "@legendapp/state";

import { type Account, type AccountRegistry, createAccountProfile } from "@/auth/account-registry";
import type { AuthState, LoginRejection } from "@/auth/auth-state";
import type { TokenStore } from "@/auth/token-store";
import type { DatabaseRegistry } from "@/db/database-registry";
import type { ReferenceData } from "@/domain/reference";
import { openSession, type SessionOptions } from "@/sync/open-session";

export type SessionDependencies = Pick<SessionOptions, "clock" | "device" | "reportError">;

interface SessionControllerOptions extends SessionDependencies {
  accounts: AccountRegistry;
  databases: DatabaseRegistry;
  tokens: TokenStore;
}

/** Owns the one open session. The caller runs one method at a time. */
export interface SessionController {
  state$: ObservablePrimitive<AuthState>;
  /** Ends in `signedIn` or `databaseFailure`. */
  activate(account: Account, initialReference?: ReferenceData): Promise<void>;
  /** Ends in `signedOut`. The user's tokens, entries and drafts stay on the device. */
  deactivate(rejection: LoginRejection | null): Promise<void>;
}

export function createSessionController({
  accounts,
  databases,
  tokens,
  ...dependencies
}: SessionControllerOptions): SessionController {
  const state$ = observablePrimitive<AuthState>({ status: "starting" });

  return {
    state$,

    async activate({ id, facility, userId }, initialReference) {
      accounts.setActiveAccountId(id);
      try {
        const session = await openSession({
          ...dependencies,
          database: await databases.getDatabase(facility.id),
          facilityId: facility.id,
          userId,
          tokenSource: tokens.createTokenSource(id),
          initialReference,
        });
        // A complete pull shows that the server still accepts the login.
        session.syncStatus$.lastSyncedAt.onChange(() => accounts.confirmLogin(id));
        // Without the hint, Legend State would traverse the whole session on each change.
        state$.set(ObservableHint.opaque<AuthState>({ status: "signedIn", session }));
      } catch (error) {
        dependencies.reportError(error);
        state$.set({ status: "databaseFailure" });
      }
    },

    async deactivate(rejection) {
      const previousState = state$.peek();
      accounts.setActiveAccountId(null);
      accounts.recordDeviceTime();
      // The screens unmount first, so that none of them uses a closed session.
      state$.set({ status: "signedOut", rejection });
      if (previousState.status !== "signedIn") return;

      const { session } = previousState;
      const profile = createAccountProfile(session.reference$.peek());
      accounts.updateAccount(profile.id, profile);
      await session.close();
    },
  };
}
