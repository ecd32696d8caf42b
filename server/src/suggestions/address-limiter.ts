import rateLimit from '@fastify/rate-limit';
import {millisecondsInDay} from 'date-fns/constants';
import type {FastifyInstance} from 'fastify';
import {ApiError} from '../http/api-error.js';

/** Enough for a school whose students share one IP address. */
export const MAX_DAILY_COUNT_PER_ADDRESS = 500;

type AddressLimiter = ReturnType<FastifyInstance['createRateLimit']>;

/** Counts by IPv4 address or IPv6 /64 network, in memory only. */
export async function createAddressLimiter(
  app: FastifyInstance,
): Promise<AddressLimiter> {
  await app.register(rateLimit, {global: false});
  return app.createRateLimit({
    max: MAX_DAILY_COUNT_PER_ADDRESS,
    timeWindow: millisecondsInDay,
  });
}

export function assertQuotaRemains(
  quota: Awaited<ReturnType<AddressLimiter>>,
): void {
  if (!quota.isAllowed && quota.isExceeded) {
    throw new ApiError(
      429,
      'rate_limited',
      `An IP address may send ${quota.max} suggestions in 24 hours`,
      {retryAfterSeconds: quota.ttlInSeconds},
    );
  }
}
