import type { Pool } from 'pg';

import type { Config } from './config';

export interface ServerContext {
  config: Config;
  pool: Pool;
  /** Milliseconds since the Unix epoch. */
  getNow: () => number;
}
