import { randomBytes } from "node:crypto";

import { v7 as createTimeOrderedUuid } from "uuid";

import type {
  AppLifecycle,
  Clock,
  CoreServices,
  KeyValueStorage,
  NetworkStatus,
  SecureStorage,
  Unsubscribe,
} from "@/device/core-services";

import { createSqlJsDisk, type SqlJsDisk } from "./sql-js-disk";

const TEST_API_URL = "https://api.tidefern.test";

export interface TestClock extends Clock {
  setTime(instant: string | number): void;
  advanceBy(durationMs: number): void;
}

export interface TestCoreServices extends CoreServices {
  disk: SqlJsDisk;
  clock: TestClock;
  /** `setConnected` changes only the reported status. Replace `fetch` to make requests fail. */
  network: NetworkStatus & { setConnected(isConnected: boolean): void };
  lifecycle: AppLifecycle & { setInForeground(isInForeground: boolean): void };
}

/** An offset from `Date.now()`, so that it also follows Jest's fake timers. */
export function createTestClock(): TestClock {
  let offsetMs = 0;
  return {
    now: () => Date.now() + offsetMs,
    setTime(instant) {
      offsetMs = new Date(instant).getTime() - Date.now();
    },
    advanceBy(durationMs) {
      offsetMs += durationMs;
    },
  };
}

/** What `fetch` does without a connection. */
export function failWithNetworkError(): Promise<never> {
  return Promise.reject(new TypeError("Network request failed"));
}

function createObservableFlag() {
  const listeners = new Set<(value: boolean) => void>();
  let currentValue = true;
  return {
    get: () => currentValue,
    set(value: boolean) {
      currentValue = value;
      for (const listener of [...listeners]) listener(value);
    },
    subscribe(listener: (value: boolean) => void): Unsubscribe {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getString: (key) => values.get(key),
    set: (key, value) => void values.set(key, value),
    remove: (key) => void values.delete(key),
  };
}

/** Enforces the key pattern and value size that expo-secure-store requires on a phone. */
function createMemorySecureStorage(): SecureStorage {
  const storage = createMemoryStorage();
  return {
    getItem: async (key) => storage.getString(key) ?? null,
    async setItem(key, value) {
      if (!/^[\w.-]+$/.test(key)) throw new Error(`key (${key}) has an invalid character`);
      if (Buffer.byteLength(value) >= 2048) throw new Error(`value of ${key} exceeds 2047 bytes`);
      storage.set(key, value);
    },
    deleteItem: async (key) => storage.remove(key),
  };
}

/** One device. Its storage persists for as long as the returned object does. */
export function createTestCoreServices(
  overrides: Partial<Omit<CoreServices, "clock" | "network" | "lifecycle">> = {},
): TestCoreServices {
  const disk = createSqlJsDisk();
  const connection = createObservableFlag();
  const foreground = createObservableFlag();
  return {
    buildSettings: { apiUrl: TEST_API_URL, isDevelopment: false },
    disk,
    openDatabase: (fileName) => disk.openDatabase(fileName),
    secureStorage: createMemorySecureStorage(),
    keyValueStorage: createMemoryStorage(),
    clock: createTestClock(),
    network: {
      isConnected: async () => connection.get(),
      subscribe: connection.subscribe,
      setConnected: connection.set,
    },
    lifecycle: {
      isInForeground: foreground.get,
      subscribe: foreground.subscribe,
      setInForeground: foreground.set,
    },
    fetch: failWithNetworkError,
    random: {
      createUuid: () => createTimeOrderedUuid({ random: randomBytes(16) }),
      createBytes: (byteCount) => randomBytes(byteCount),
    },
    signInBrowser: { redirectUri: "app.tidefern://oauth/callback", open: async () => null },
    ...overrides,
  };
}
