import type { ObservablePrimitive } from "@legendapp/state";
import { Mutex } from "async-mutex";

import { type Account, createAccountProfile, createAccountRegistry } from "@/auth/account-registry";
import type { AuthState, LoginRejection } from "@/auth/auth-state";
import {
  authenticateInBrowser,
  type NewLogin,
  type SignInFailure,
  type SignInRequest,
} from "@/auth/browser-sign-in";
import { createOAuthClient } from "@/auth/oauth-client";
import { findPinRefusal, type PinRefusal } from "@/auth/pin-access";
import { createPinStore, type PinVerification } from "@/auth/pin-store";
import { createRevocationQueue } from "@/auth/revocation-queue";
import { createSessionController, type SessionDependencies } from "@/auth/session-controller";
import { createTokenStore } from "@/auth/token-store";
import { createDatabaseRegistry } from "@/db/database-registry";
import { getUserWorkCounts, type UserWorkCounts } from "@/db/repositories/queue";
import { deleteDeviceUser } from "@/db/repositories/reference";

export interface BrowserSignInRequest extends SignInRequest {
  /** This account chooses a new PIN, but only if it is the one that signs in on the page. */
  pinResetAccountId?: string;
}

export type PinSignInResult = PinVerification | { status: "refused"; refusal: PinRefusal };

/** Apart from `start`, a method rejects if the device's storage fails, and can be called again. */
export interface AuthService {
  state$: ObservablePrimitive<AuthState>;
  accounts$: ObservablePrimitive<Account[]>;
  /** Resumes the active user without a PIN. A repeated call only retries a `databaseFailure`. */
  start(): Promise<void>;
  /** Resolves with null once the state is `choosingPin` or the session is open. */
  signInWithBrowser(request: BrowserSignInRequest): Promise<SignInFailure | null>;
  /** Leaves `choosingPin` by storing the login with this PIN. */
  completeSignIn(pin: string): Promise<void>;
  /** Leaves `choosingPin` by revoking the login. */
  cancelSignIn(): Promise<void>;
  signInWithPin(accountId: string, pin: string): Promise<PinSignInResult>;
  /** Counts towards the attempt limit, like `signInWithPin`. */
  verifyPin(accountId: string, pin: string): Promise<PinVerification>;
  changePin(accountId: string, pin: string): Promise<void>;
  /** Keeps the user's tokens, queue and drafts for their next sign-in. */
  signOut(): Promise<void>;
  getWorkCounts(accountId: string): Promise<UserWorkCounts>;
  removeAccount(accountId: string): Promise<"removed" | "hasUnsyncedWork">;
}

export function createAuthService(dependencies: SessionDependencies): AuthService {
  const { device, reportError } = dependencies;
  const accounts = createAccountRegistry(device);
  const databases = createDatabaseRegistry(device);
  const oauth = createOAuthClient(device);
  const pins = createPinStore(device);
  const revocations = createRevocationQueue(device, oauth);
  const tokens = createTokenStore({
    device,
    oauth,
    revocations,
    onLoginConfirmed: accounts.confirmLogin,
    onLoginRejected: handleLoginRejection,
  });
  const sessions = createSessionController({ ...dependencies, accounts, databases, tokens });
  const transitionMutex = new Mutex();
  let loginAwaitingPin: NewLogin | null = null;

  /** State transitions run one at a time, so that two sessions are never open together. */
  function serializeCalls<Arguments extends unknown[], Result>(
    transition: (...args: Arguments) => Promise<Result>,
  ): (...args: Arguments) => Promise<Result> {
    return (...args) => transitionMutex.runExclusive(() => transition(...args));
  }

  function getAccount(accountId: string): Account {
    const account = accounts.findAccount(accountId);
    if (!account) throw new Error(`accountId (${accountId}) is not on this device`);
    return account;
  }

  function flushRevocations(): void {
    revocations.flush().catch(reportError);
  }

  function handleLoginRejection(accountId: string, rejection: LoginRejection): void {
    accounts.updateAccount(accountId, { rejection });
    transitionMutex.runExclusive(signOutRejectedAccount).catch(reportError);
  }

  async function signOutRejectedAccount(): Promise<void> {
    const rejection = accounts.getActiveAccount()?.rejection;
    if (rejection) await sessions.deactivate(rejection);
  }

  async function resumeActiveAccount(): Promise<void> {
    const { status } = sessions.state$.peek();
    if (status !== "starting" && status !== "databaseFailure") return;

    accounts.recordDeviceTime();
    flushRevocations();
    const account = accounts.getActiveAccount();
    if (account && !account.rejection) await sessions.activate(account);
    else await sessions.deactivate(account?.rejection ?? null);
  }

  async function storeLogin(login: NewLogin): Promise<void> {
    const profile = createAccountProfile(login.reference);
    await tokens.replaceTokens(profile.id, login.tokens);
    loginAwaitingPin = null;
    await sessions.activate(accounts.addAccount(profile), login.reference);
    flushRevocations();
  }

  async function acceptLogin(login: NewLogin, pinResetAccountId?: string): Promise<void> {
    const profile = createAccountProfile(login.reference);
    await sessions.deactivate(null);
    if (profile.id !== pinResetAccountId && (await pins.hasUsablePin(profile.id))) {
      await storeLogin(login);
    } else {
      loginAwaitingPin = login;
      sessions.state$.set({ status: "choosingPin", profile });
    }
  }

  async function signInWithBrowser(request: BrowserSignInRequest): Promise<SignInFailure | null> {
    const result = await authenticateInBrowser(device, oauth, request);
    if (result.status === "failed") return result.failure;
    await transitionMutex.runExclusive(() => acceptLogin(result.login, request.pinResetAccountId));
    return null;
  }

  async function completeSignIn(pin: string): Promise<void> {
    if (!loginAwaitingPin) return;
    await pins.setPin(createAccountProfile(loginAwaitingPin.reference).id, pin);
    await storeLogin(loginAwaitingPin);
  }

  async function cancelSignIn(): Promise<void> {
    if (!loginAwaitingPin) return;
    const { refreshToken } = loginAwaitingPin.tokens;
    loginAwaitingPin = null;
    await sessions.deactivate(null);
    await revocations.enqueue(refreshToken);
    flushRevocations();
  }

  async function verifyPin(accountId: string, pin: string): Promise<PinVerification> {
    const verification = await pins.verifyPin(accountId, pin);
    if (verification.status === "locked") accounts.updateAccount(accountId, { isPinLocked: true });
    return verification;
  }

  async function signInWithPin(accountId: string, pin: string): Promise<PinSignInResult> {
    accounts.recordDeviceTime();
    const refusal = findPinRefusal(getAccount(accountId), device.clock.now());
    if (refusal) return { status: "refused", refusal };

    const verification = await verifyPin(accountId, pin);
    if (verification.status === "correct") {
      await sessions.deactivate(null);
      await sessions.activate(getAccount(accountId));
    }
    return verification;
  }

  async function getWorkCounts(accountId: string): Promise<UserWorkCounts> {
    const { facility, userId } = getAccount(accountId);
    const database = await databases.getDatabase(facility.id);
    return database.read((connection) => getUserWorkCounts(connection, userId));
  }

  async function removeAccount(accountId: string): Promise<"removed" | "hasUnsyncedWork"> {
    const { facility, userId } = getAccount(accountId);
    const { entryCount, mediaCount } = await getWorkCounts(accountId);
    if (entryCount + mediaCount > 0) return "hasUnsyncedWork";

    if (accounts.getActiveAccount()?.id === accountId) await sessions.deactivate(null);
    await tokens.replaceTokens(accountId, null);
    await pins.removePin(accountId);
    accounts.removeAccount(accountId);
    flushRevocations();
    // Drafts stay for the user's return, because removing an account needs no PIN.
    const database = await databases.getDatabase(facility.id);
    await database.write((transaction) => deleteDeviceUser(transaction, userId));
    return "removed";
  }

  device.lifecycle.subscribe(accounts.recordDeviceTime);
  device.network.subscribe((isConnected) => {
    if (isConnected) flushRevocations();
  });

  return {
    state$: sessions.state$,
    accounts$: accounts.accounts$,
    start: () => transitionMutex.runExclusive(resumeActiveAccount).catch(reportError),
    signInWithBrowser,
    completeSignIn: serializeCalls(completeSignIn),
    cancelSignIn: serializeCalls(cancelSignIn),
    signInWithPin: serializeCalls(signInWithPin),
    verifyPin,
    changePin: pins.setPin,
    signOut: serializeCalls(() => sessions.deactivate(null)),
    getWorkCounts,
    removeAccount: serializeCalls(removeAccount),
  };
}
