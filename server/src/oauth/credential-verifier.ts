import { RateLimiterPostgres } from "rate-limiter-flexible";

import type { Dependencies } from "../dependencies.js";
import { consumePoint } from "../middleware/rate-limit.js";
import type { User } from "../models/user.js";
import { toNameKey } from "../name-key.js";
import { hashPassword, verifyPassword } from "../users/password.js";
import type { Credentials } from "./schemas.js";
import { hashToken } from "./tokens.js";

const FAILURE_WINDOW_SECONDS = 15 * 60;

interface SignInAttempt extends Credentials {
  facilityId: string;
  address: string;
}

export type SignInFailure =
  { outcome: "rejected" } | { outcome: "throttled"; retryAfterSeconds: number };

type Verification = { outcome: "verified"; user: User } | SignInFailure;

async function isPasswordCorrect(user: User | null, password: string): Promise<boolean> {
  if (user?.passwordHash) return verifyPassword(user.passwordHash, password);
  // Hashing takes as long as verifying, so the response time does not reveal unknown usernames.
  await hashPassword(password);
  return false;
}

/**
 * Only failures count towards the limits, because a whole facility shares one address. An attempt
 * is counted first and refunded on success, so that parallel guesses cannot exceed a limit.
 */
export function createCredentialVerifier({
  config,
  database,
}: Dependencies): (attempt: SignInAttempt) => Promise<Verification> {
  function createLimiter(keyPrefix: string, points: number): RateLimiterPostgres {
    return new RateLimiterPostgres({
      storeClient: database.sequelize,
      tableName: "rate_limits",
      tableCreated: true,
      clearExpiredByTimeout: false,
      duration: FAILURE_WINDOW_SECONDS,
      keyPrefix,
      points,
    });
  }
  const accountLimiter = createLimiter("account", config.rateLimits.signInFailuresPerAccount);
  const addressLimiter = createLimiter("address", config.rateLimits.signInFailuresPerAddress);

  return async ({ facilityId, address, password, ...attempt }) => {
    const username = toNameKey(attempt.username);
    // Hashed for a fixed key length, and because people type passwords into the username field.
    const accountKey = hashToken(`${facilityId} ${username}`);
    const addressKey = hashToken(address);
    const addressDelay = await consumePoint(addressLimiter, addressKey);
    if (addressDelay !== null) return { outcome: "throttled", retryAfterSeconds: addressDelay };
    const accountDelay = await consumePoint(accountLimiter, accountKey);
    if (accountDelay !== null) {
      // One blocked person who keeps trying must not use up their colleagues' attempts.
      await addressLimiter.reward(addressKey);
      return { outcome: "throttled", retryAfterSeconds: accountDelay };
    }

    const user = await database.models.User.findOne({ where: { facilityId, username } });
    const isVerified = await isPasswordCorrect(user, password);
    if (!user || !isVerified) return { outcome: "rejected" };

    await addressLimiter.reward(addressKey);
    await accountLimiter.delete(accountKey);
    return { outcome: "verified", user };
  };
}
