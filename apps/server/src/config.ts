import path from 'node:path';

import * as z from 'zod';

// This file and the bundle, dist/main.js, are both one level below the package.
const PACKAGE_DIRECTORY = path.join(import.meta.dirname, '..');

export const MIGRATIONS_DIRECTORY = path.join(PACKAGE_DIRECTORY, 'migrations');

export const DEFAULT_PORT = 4300;

const DATABASE_URL_MESSAGE = 'required, for example postgresql://upbow@localhost/upbow';

const limitSchema = z.coerce.number().int().positive();

const configSchema = z.object({
  DATABASE_URL: z.string(DATABASE_URL_MESSAGE).min(1, DATABASE_URL_MESSAGE),
  PORT: z.coerce.number().int().min(0).max(65_535).default(DEFAULT_PORT),
  HOST: z.string().default('0.0.0.0'),
  TRUSTED_PROXIES: z.string().optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
  WEB_DIRECTORY: z.string().default(path.join(PACKAGE_DIRECTORY, '../mobile/dist')),
  MAX_STORE_RECORDS: limitSchema.default(100_000),
  MAX_STORE_BYTES: limitSchema.default(256 * 1024 * 1024),
  RATE_LIMIT_REQUESTS: limitSchema.default(1200),
  RATE_LIMIT_REGISTRATIONS: limitSchema.default(60),
  RATE_LIMIT_FAILED_CLAIMS: limitSchema.default(20),
});

export type Config = z.infer<typeof configSchema>;

export class ConfigError extends Error {}

export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const result = configSchema.safeParse(environment);
  if (!result.success) {
    const lines = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
    throw new ConfigError(lines.join('\n'));
  }
  return result.data;
}
