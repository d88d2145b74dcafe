import type { RequestHandler } from "express";
import { type RateLimiterAbstract, RateLimiterMemory, RateLimiterRes } from "rate-limiter-flexible";

import type { Config } from "../config.js";
import { ProblemError } from "../errors.js";
import { findUser } from "./authentication.js";

const WINDOW_SECONDS = 60;

/** Consumes one point. Returns null within the limit, or else the seconds until the next one. */
export async function consumePoint(
  limiter: RateLimiterAbstract,
  key: string,
): Promise<number | null> {
  try {
    await limiter.consume(key);
    return null;
  } catch (error) {
    if (error instanceof RateLimiterRes) return Math.max(1, Math.ceil(error.msBeforeNext / 1000));
    throw error;
  }
}

/**
 * Counts requests per user, or per address if there is no valid token. The counters are in each
 * instance's memory, because a shared store would add a database write to every poll.
 */
export function createRateLimiter({ rateLimits }: Config): RequestHandler {
  const duration = WINDOW_SECONDS;
  const userLimiter = new RateLimiterMemory({ points: rateLimits.requestsPerUser, duration });
  const addressLimiter = new RateLimiterMemory({ points: rateLimits.requestsPerAddress, duration });

  return async (request, response, next) => {
    const user = findUser(request);
    const limiter = user ? userLimiter : addressLimiter;
    const retryAfterSeconds = await consumePoint(limiter, user?.id ?? String(request.ip));
    if (retryAfterSeconds !== null) {
      response.set("Retry-After", String(retryAfterSeconds));
      throw new ProblemError("rate_limited", `The limit is ${limiter.points} requests per minute.`);
    }
    next();
  };
}
