import { observablePrimitive, type ObservablePrimitive } from "@legendapp/state";

import type { LoginRejection } from "@/auth/auth-state";
import type { CoreServices } from "@/device/core-services";
import type { Facility, ReferenceData } from "@/domain/reference";

const ACCOUNTS_KEY = "auth.accounts";
const ACTIVE_ACCOUNT_ID_KEY = "auth.activeAccountId";

export interface AccountProfile {
  id: string;
  userId: string;
  username: string;
  displayName: string;
  facility: Facility;
}

/** Its times are from the device's own clock, so that a constant skew cancels out. */
export interface Account extends AccountProfile {
  /** When the server last accepted the login. */
  confirmedAt: number;
  /** The latest time that the clock has shown since `confirmedAt`. */
  latestObservedAt: number;
  /** Set from the server's refusal until the user passes the sign-in page again. */
  rejection: LoginRejection | null;
  /** Mirrors the attempt count in secure storage, which is what enforces the limit. */
  isPinLocked: boolean;
}

/** The accounts on this device. It holds no secret, so it is readable while secure storage is not. */
export interface AccountRegistry {
  /** In the order of their latest sign-in on the institution's page. */
  accounts$: ObservablePrimitive<Account[]>;
  findAccount(accountId: string): Account | undefined;
  /** Replaces the account if the device already has it. */
  addAccount(profile: AccountProfile): Account;
  updateAccount(accountId: string, changes: Partial<Account>): void;
  removeAccount(accountId: string): void;
  /** Starts a new offline period. */
  confirmLogin(accountId: string): void;
  /** Remembers the clock's current time, so that setting it back is detected later. */
  recordDeviceTime(): void;
  getActiveAccount(): Account | undefined;
  setActiveAccountId(accountId: string | null): void;
}

export function createAccountProfile({
  facility,
  user,
}: Pick<ReferenceData, "facility" | "user">): AccountProfile {
  const { id: userId, username, displayName } = user;
  return { id: `${facility.id}.${userId}`, userId, username, displayName, facility };
}

export function createAccountRegistry({
  clock,
  keyValueStorage,
}: Pick<CoreServices, "clock" | "keyValueStorage">): AccountRegistry {
  const accounts$ = observablePrimitive(
    JSON.parse(keyValueStorage.getString(ACCOUNTS_KEY) ?? "[]") as Account[],
  );

  function saveAccounts(accounts: Account[]): void {
    keyValueStorage.set(ACCOUNTS_KEY, JSON.stringify(accounts));
    accounts$.set(accounts);
  }

  function listOtherAccounts(accountId: string): Account[] {
    return accounts$.peek().filter(({ id }) => id !== accountId);
  }

  function findAccount(accountId: string | undefined): Account | undefined {
    return accounts$.peek().find(({ id }) => id === accountId);
  }

  function updateAccount(accountId: string, changes: Partial<Account>): void {
    saveAccounts(
      accounts$
        .peek()
        .map((account) => (account.id === accountId ? { ...account, ...changes } : account)),
    );
  }

  function createConfirmation(): Pick<Account, "confirmedAt" | "latestObservedAt"> {
    const now = clock.now();
    return { confirmedAt: now, latestObservedAt: now };
  }

  return {
    accounts$,
    findAccount,
    updateAccount,

    addAccount(profile) {
      const account = { ...profile, ...createConfirmation(), rejection: null, isPinLocked: false };
      saveAccounts([...listOtherAccounts(profile.id), account]);
      return account;
    },

    removeAccount: (accountId) => saveAccounts(listOtherAccounts(accountId)),
    confirmLogin: (accountId) => updateAccount(accountId, createConfirmation()),

    recordDeviceTime() {
      saveAccounts(
        accounts$.peek().map((account) => ({
          ...account,
          latestObservedAt: Math.max(account.latestObservedAt, clock.now()),
        })),
      );
    },

    getActiveAccount: () => findAccount(keyValueStorage.getString(ACTIVE_ACCOUNT_ID_KEY)),

    setActiveAccountId(accountId) {
      if (accountId === null) keyValueStorage.remove(ACTIVE_ACCOUNT_ID_KEY);
      else keyValueStorage.set(ACTIVE_ACCOUNT_ID_KEY, accountId);
    },
  };
}
