import { Mutex } from "async-mutex";

import { LoginRejectedError, type TokenSource } from "@/api/token-source";
import type { LoginRejection } from "@/auth/auth-state";
import type { OAuthClient, TokenResult, Tokens } from "@/auth/oauth-client";
import type { RevocationQueue } from "@/auth/revocation-queue";
import { createSecretStore, type SecretStoreDevice } from "@/auth/secret-store";

export interface TokenStoreOptions {
  device: SecretStoreDevice;
  oauth: Pick<OAuthClient, "refreshTokens">;
  revocations: RevocationQueue;
  onLoginConfirmed(accountId: string): void;
  onLoginRejected(accountId: string, rejection: LoginRejection): void;
}

export interface TokenStore {
  /** Stores or, given null, deletes an account's tokens. The previous ones are queued for revocation. */
  replaceTokens(accountId: string, tokens: Tokens | null): Promise<void>;
  /** The source reads and writes only this account's tokens, whoever is signed in by then. */
  createTokenSource(accountId: string): TokenSource;
}

export function createTokenStore(options: TokenStoreOptions): TokenStore {
  const { device, oauth, revocations, onLoginConfirmed, onLoginRejected } = options;
  const storedTokens = createSecretStore<Tokens>(device, "tokens");
  const writeMutex = new Mutex();
  /** By refresh token. A request can outlive its session, and the user's next session joins it. */
  const refreshesInFlight = new Map<string, Promise<void>>();

  function rejectLogin(accountId: string, rejection: LoginRejection): never {
    onLoginRejected(accountId, rejection);
    throw new LoginRejectedError(`login was rejected with reason ${rejection}`);
  }

  async function readTokens(accountId: string): Promise<Tokens> {
    return (await storedTokens.read(accountId)) ?? rejectLogin(accountId, "loginExpired");
  }

  async function applyRefreshResult(accountId: string, sentToken: string, result: TokenResult) {
    // The account was removed, or signed in again, while the request was in flight.
    if ((await storedTokens.read(accountId))?.refreshToken !== sentToken) return;

    if (result.status === "rejected") rejectLogin(accountId, result.rejection);
    await storedTokens.write(accountId, result.tokens);
    onLoginConfirmed(accountId);
  }

  function refreshTokens(accountId: string, refreshToken: string): Promise<void> {
    const refresh =
      refreshesInFlight.get(refreshToken) ??
      oauth
        .refreshTokens(refreshToken)
        .then((result) =>
          writeMutex.runExclusive(() => applyRefreshResult(accountId, refreshToken, result)),
        )
        .finally(() => refreshesInFlight.delete(refreshToken));
    refreshesInFlight.set(refreshToken, refresh);
    return refresh;
  }

  return {
    replaceTokens: (accountId, tokens) =>
      writeMutex.runExclusive(async () => {
        const previousTokens = await storedTokens.read(accountId);
        if (tokens) await storedTokens.write(accountId, tokens);
        else await storedTokens.remove(accountId);
        if (previousTokens && previousTokens.refreshToken !== tokens?.refreshToken) {
          await revocations.enqueue(previousTokens.refreshToken);
        }
      }),

    createTokenSource: (accountId) => ({
      getAccessToken: async () => (await readTokens(accountId)).accessToken,

      async refreshAccessToken(rejectedToken) {
        const { accessToken, refreshToken } = await readTokens(accountId);
        if (accessToken !== rejectedToken) return accessToken;
        await refreshTokens(accountId, refreshToken);
        return (await readTokens(accountId)).accessToken;
      },
    }),
  };
}
