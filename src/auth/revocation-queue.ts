import { Mutex } from "async-mutex";

import { ApiError } from "@/api/api-error";
import type { OAuthClient } from "@/auth/oauth-client";
import { createSecretStore, type SecretStoreDevice } from "@/auth/secret-store";

const PENDING_IDS_KEY = "auth.pendingRevocationIds";

/** Keeps discarded refresh tokens until the server has revoked them, since a device may be offline. */
export interface RevocationQueue {
  enqueue(refreshToken: string): Promise<void>;
  /** Stops at the first request that fails. The remaining tokens wait for the next call. */
  flush(): Promise<void>;
}

export function createRevocationQueue(
  device: SecretStoreDevice,
  oauth: Pick<OAuthClient, "revokeToken">,
): RevocationQueue {
  const refreshTokens = createSecretStore<string>(device, "revocation");
  const flushMutex = new Mutex();

  function listPendingIds(): string[] {
    return JSON.parse(device.keyValueStorage.getString(PENDING_IDS_KEY) ?? "[]") as string[];
  }

  function savePendingIds(ids: string[]): void {
    device.keyValueStorage.set(PENDING_IDS_KEY, JSON.stringify(ids));
  }

  async function revokePendingTokens(): Promise<void> {
    for (const id of listPendingIds()) {
      const refreshToken = await refreshTokens.read(id);
      if (refreshToken !== null) await oauth.revokeToken(refreshToken);
      await refreshTokens.remove(id);
      savePendingIds(listPendingIds().filter((pendingId) => pendingId !== id));
    }
  }

  return {
    async enqueue(refreshToken) {
      const id = device.random.createUuid();
      await refreshTokens.write(id, refreshToken);
      savePendingIds([...listPendingIds(), id]);
    },

    async flush() {
      try {
        await flushMutex.runExclusive(revokePendingTokens);
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
      }
    },
  };
}
