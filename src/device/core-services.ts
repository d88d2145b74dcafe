import type { SqlDriver } from "@/device/sql-driver";

export type Unsubscribe = () => void;

export interface BuildSettings {
  apiUrl: string;
  isDevelopment: boolean;
}

/** A rejected read means "try later" (the device may be locked), never "no value". */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}

/** Synchronous storage for preferences and flags. It is not for secrets or entries. */
export interface KeyValueStorage {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
}

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number;
}

/** The system's report, which can be wrong in either direction. */
export interface NetworkStatus {
  isConnected(): Promise<boolean>;
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  isInForeground(): boolean;
  subscribe(listener: (isInForeground: boolean) => void): Unsubscribe;
}

export interface RandomSource {
  /** Version 7. It starts with the time, so a batch of new rows changes few pages of an index. */
  createUuid(): string;
  /** Cryptographically secure. */
  createBytes(byteCount: number): Uint8Array;
}

export interface SignInBrowser {
  redirectUri: string;
  /** Resolves with the URL that the page redirected to, or null if the user closed the page. */
  open(url: string): Promise<string | null>;
}

/** What sign-in, storage and sync need from the device. */
export interface CoreServices {
  buildSettings: BuildSettings;
  openDatabase(fileName: string): Promise<SqlDriver>;
  secureStorage: SecureStorage;
  keyValueStorage: KeyValueStorage;
  /** The device's own clock, uncorrected. */
  clock: Clock;
  network: NetworkStatus;
  lifecycle: AppLifecycle;
  fetch(url: string, options?: RequestInit): Promise<Response>;
  random: RandomSource;
  signInBrowser: SignInBrowser;
}
