import { buildApp } from '../src/app';
import { parseConfig } from '../src/config';
import { migrateDatabase } from '../src/database/migrate';
import { createPool } from '../src/database/pool';
import { purgeExpiredData } from '../src/database/purge';
import { createHttpEndpoint } from './api-client';
import { createTestDatabase, RELAXED_RATE_LIMITS } from './server-process';

/** The real server on a database of its own. Unlike a child process, it can take a fake clock. */
export async function startInProcessServer({ env = {}, getNow = Date.now } = {}) {
  const database = await createTestDatabase();
  const config = parseConfig({
    ...RELAXED_RATE_LIMITS,
    DATABASE_URL: database.url,
    LOG_LEVEL: 'error',
    ...env,
  });
  const pool = createPool(database.url);
  const app = await buildApp({ config, pool, getNow });
  await migrateDatabase(database.url, app.log);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  return {
    ...createHttpEndpoint(url),
    pool,
    purgeTombstones: () => purgeExpiredData(pool, getNow()),
    async close() {
      await app.close();
      await pool.end();
      await database.drop();
    },
  };
}
