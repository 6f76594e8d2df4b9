import type { FastifyBaseLogger } from 'fastify';
import type { Pool } from 'pg';

import { purgeExpiredData } from './database/purge';

const PURGE_INTERVAL_MS = 3_600_000;

/** Purges now and hourly. The returned function stops the schedule and awaits a running purge. */
export function schedulePurge(pool: Pool, logger: FastifyBaseLogger): () => Promise<void> {
  async function runPurge(): Promise<void> {
    try {
      await purgeExpiredData(pool, Date.now());
    } catch (error) {
      logger.error({ err: error }, 'Purge failed');
    }
  }

  let lastPurge = runPurge();
  const timer = setInterval(() => {
    lastPurge = lastPurge.then(runPurge);
  }, PURGE_INTERVAL_MS);

  return () => {
    clearInterval(timer);
    return lastPurge;
  };
}
