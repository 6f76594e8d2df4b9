// Comes first, since it compiles only the schemas that are created after it.
import 'zod/compile';

import closeWithGrace from 'close-with-grace';

import { buildApp } from './app';
import { type Config, ConfigError, parseConfig } from './config';
import { migrateDatabase } from './database/migrate';
import { createPool } from './database/pool';
import { schedulePurge } from './purge-schedule';

const SHUTDOWN_TIMEOUT_MS = 20_000;

async function startServer(config: Config): Promise<void> {
  const pool = createPool(config.DATABASE_URL);
  const app = await buildApp({ config, pool, getNow: Date.now });
  await migrateDatabase(config.DATABASE_URL, app.log);
  const stopPurge = schedulePurge(pool, app.log);

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: app.log }, async ({ err, signal }) => {
    app.log[err ? 'error' : 'info']({ err, signal }, 'Shutting down');
    await Promise.all([app.close(), stopPurge()]);
    await pool.end();
  });
  await app.listen({ host: config.HOST, port: config.PORT });
}

try {
  await startServer(parseConfig(process.env));
} catch (error) {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
}
