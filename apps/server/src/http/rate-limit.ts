import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { ServerContext } from '../context';
import { HttpError } from './errors';

const WINDOW_SECONDS = {
  RATE_LIMIT_REQUESTS: 60,
  RATE_LIMIT_REGISTRATIONS: 3600,
  RATE_LIMIT_FAILED_CLAIMS: 600,
};

/** An IPv6 subscriber controls a whole /64 prefix, so the prefix counts as one client. */
function getClientKey(clientAddress: string): string {
  if (!ipaddr.isValid(clientAddress)) {
    return 'unknown';
  }
  const address = ipaddr.process(clientAddress);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

/** A fixed-window limit per client address, counted in PostgreSQL so that instances share it. */
export class RateLimit {
  private readonly limiter: RateLimiterPostgres;

  constructor({ config, pool }: ServerContext, setting: keyof typeof WINDOW_SECONDS) {
    this.limiter = new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: setting,
      points: config[setting],
      duration: WINDOW_SECONDS[setting],
    });
  }

  /** Throws a 429 if `clientAddress` has no points left in the current window. */
  async consumePoint(clientAddress: string): Promise<void> {
    try {
      await this.limiter.consume(getClientKey(clientAddress));
    } catch (error) {
      if (error instanceof RateLimiterRes) {
        const retryAfterSeconds = Math.max(1, Math.ceil(error.msBeforeNext / 1000));
        throw new HttpError(429, 'Rate limit exceeded', { 'retry-after': retryAfterSeconds });
      }
      throw error;
    }
  }

  async refundPoint(clientAddress: string): Promise<void> {
    await this.limiter.reward(getClientKey(clientAddress));
  }
}
