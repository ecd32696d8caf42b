import {millisecondsInSecond, secondsInMinute} from 'date-fns/constants';
import {RateLimiterMemory} from 'rate-limiter-flexible';
import {ApiError} from '../../http/api-error.js';

const WINDOW_SECONDS = 15 * secondsInMinute;

interface LoginAttempt {
  ip: string;
  email: string;
}

/**
 * Checked in order. The account's own limit comes last, so that a single
 * address is refused before it can lock a moderator out.
 */
const LIMITS = [
  {maxFailureCount: 30, getKey: ({ip}: LoginAttempt) => ip},
  {maxFailureCount: 5, getKey: ({ip, email}: LoginAttempt) => `${ip} ${email}`},
  {maxFailureCount: 50, getKey: ({email}: LoginAttempt) => email},
];

/** Counts failed logins in memory only: no address reaches the disk. */
export function createLoginThrottle() {
  const counters = LIMITS.map(limit => ({
    ...limit,
    limiter: new RateLimiterMemory({
      points: limit.maxFailureCount,
      duration: WINDOW_SECONDS,
    }),
  }));

  /** Call before checking the password, so that concurrent guesses count. Throws a 429. */
  async function countAttempt(attempt: LoginAttempt): Promise<void> {
    for (const {limiter, getKey, maxFailureCount} of counters) {
      const {consumedPoints, msBeforeNext} = await limiter.penalty(
        getKey(attempt),
      );
      if (consumedPoints > maxFailureCount) {
        throw new ApiError(429, 'rate_limited', 'Too many failed logins', {
          retryAfterSeconds: Math.ceil(msBeforeNext / millisecondsInSecond),
        });
      }
    }
  }

  /** Takes a successful login off the counts. */
  async function discountAttempt(attempt: LoginAttempt): Promise<void> {
    for (const {limiter, getKey} of counters) {
      await limiter.reward(getKey(attempt));
    }
  }

  return {countAttempt, discountAttempt};
}
