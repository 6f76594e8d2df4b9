import type { FastifyBaseLogger } from 'fastify';
import { runner } from 'node-pg-migrate';

import { MIGRATIONS_DIRECTORY } from '../config';

export async function migrateDatabase(
  databaseUrl: string,
  logger: FastifyBaseLogger,
): Promise<void> {
  await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    // Instances that start together migrate one at a time.
    advisoryLockMode: 'wait',
    logger,
  });
}
