import rateLimit from '@fastify/rate-limit';
import {millisecondsInDay} from 'date-fns/constants';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import {ApiError} from '../http/api-error.js';

/** Enough for a school whose students share one IP address. */
export const MAX_DAILY_COUNT_PER_ADDRESS = 500;

/**
 * Returns a function that runs `operation` under the limit of the request's IPv4
 * address or IPv6 /64 network, which is kept in memory only. The request counts
 * only if `operation` calls `spendQuota`, which throws a 429 at the limit.
 */
export async function createAddressLimiter(app: FastifyInstance) {
  await app.register(rateLimit, {global: false});
  const countRequest = app.createRateLimit({
    max: MAX_DAILY_COUNT_PER_ADDRESS,
    timeWindow: millisecondsInDay,
  });

  return async <Result>(
    request: FastifyRequest,
    operation: (spendQuota: () => void) => Result,
  ): Promise<Result> => {
    // Counting first and refunding later holds the limit under concurrency.
    const quota = await countRequest(request);
    let isSpent = false;
    try {
      return operation(() => {
        if (!quota.isAllowed && quota.isExceeded) {
          throw new ApiError(
            429,
            'rate_limited',
            `An IP address may send ${quota.max} suggestions in 24 hours`,
            {retryAfterSeconds: quota.ttlInSeconds},
          );
        }
        isSpent = true;
      });
    } finally {
      if (!isSpent) {
        await countRequest(request, {refund: true});
      }
    }
  };
}
