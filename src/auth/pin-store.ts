import { pbkdf2Async } from "@noble/hashes/pbkdf2.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex } from "@noble/hashes/utils.js";
import { Mutex } from "async-mutex";

import { createSecretStore, type SecretStoreDevice } from "@/auth/secret-store";

export const PIN_LENGTH = 6;
const MAX_PIN_ATTEMPT_COUNT = 5;

const PIN_PATTERN = new RegExp(`^[0-9]{${PIN_LENGTH}}$`);
const SALT_BYTE_COUNT = 16;
/**
 * Hermes has no JIT compiler, which limits the cost. No affordable cost protects a million
 * possible PINs from an offline search: secure storage and the attempt limit do that.
 */
const ITERATION_COUNT = 2_000;

interface PinRecord {
  salt: string;
  iterationCount: number;
  hash: string;
  failedAttemptCount: number;
}

export type PinVerification =
  | { status: "correct" }
  | { status: "incorrect"; remainingAttemptCount: number }
  | { status: "locked" };

export interface PinStore {
  hasUsablePin(accountId: string): Promise<boolean>;
  setPin(accountId: string, pin: string): Promise<void>;
  verifyPin(accountId: string, pin: string): Promise<PinVerification>;
  removePin(accountId: string): Promise<void>;
}

async function hashPin(pin: string, salt: string, iterationCount: number): Promise<string> {
  return bytesToHex(await pbkdf2Async(sha256, pin, salt, { c: iterationCount }));
}

function isUsable(record: PinRecord | null): record is PinRecord {
  return record !== null && record.failedAttemptCount < MAX_PIN_ATTEMPT_COUNT;
}

export function createPinStore(device: SecretStoreDevice): PinStore {
  const records = createSecretStore<PinRecord>(device, "pin");
  const attemptMutex = new Mutex();

  async function setPin(accountId: string, pin: string): Promise<void> {
    if (!PIN_PATTERN.test(pin)) throw new RangeError(`pin must be exactly ${PIN_LENGTH} digits`);

    const salt = bytesToHex(device.random.createBytes(SALT_BYTE_COUNT));
    await records.write(accountId, {
      salt,
      iterationCount: ITERATION_COUNT,
      hash: await hashPin(pin, salt, ITERATION_COUNT),
      failedAttemptCount: 0,
    });
  }

  async function attemptPin(accountId: string, pin: string): Promise<PinVerification> {
    const record = await records.read(accountId);
    if (!isUsable(record)) return { status: "locked" };

    // The attempt is stored before the comparison, so that killing the app cannot undo it.
    const failedAttemptCount = record.failedAttemptCount + 1;
    await records.write(accountId, { ...record, failedAttemptCount });

    if ((await hashPin(pin, record.salt, record.iterationCount)) === record.hash) {
      await records.write(accountId, { ...record, failedAttemptCount: 0 });
      return { status: "correct" };
    }
    const remainingAttemptCount = MAX_PIN_ATTEMPT_COUNT - failedAttemptCount;
    return remainingAttemptCount > 0
      ? { status: "incorrect", remainingAttemptCount }
      : { status: "locked" };
  }

  return {
    hasUsablePin: async (accountId) => isUsable(await records.read(accountId)),
    setPin,
    verifyPin: (accountId, pin) => attemptMutex.runExclusive(() => attemptPin(accountId, pin)),
    removePin: (accountId) => records.remove(accountId),
  };
}
