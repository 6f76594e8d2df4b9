import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import path from 'node:path';

import { Client, escapeIdentifier, type QueryResult } from 'pg';

/** The defaults of Linux distributions, and of Homebrew and Postgres.app. */
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const CONNECTION_TIMEOUT_MS = 5000;

/** Prefers the Unix socket, as psql does, because peer authentication does not work over TCP. */
export function getLocalDatabaseUrl(databaseName: string): string {
  const { PGHOST, PGPORT: port = '5432', PGUSER: user = userInfo().username } = process.env;
  const socketDirectory = SOCKET_DIRECTORIES.find((directory) =>
    existsSync(path.join(directory, `.s.PGSQL.${port}`)),
  );
  const parameters = new URLSearchParams({
    host: PGHOST ?? socketDirectory ?? 'localhost',
    port,
    user,
  });
  return `postgresql:///${databaseName}?${parameters.toString()}`;
}

/** Runs `sql` on a connection of its own. */
export async function runQuery(
  databaseUrl: string,
  sql: string,
  values?: unknown[],
): Promise<QueryResult> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}

/** Creates `databaseName` on the local PostgreSQL server if it is missing, and returns its URL. */
export async function ensureLocalDatabase(databaseName: string): Promise<string> {
  const adminUrl = getLocalDatabaseUrl('postgres');
  const { rowCount } = await runQuery(adminUrl, 'SELECT FROM pg_database WHERE datname = $1', [
    databaseName,
  ]);
  if (rowCount === 0) {
    await runQuery(adminUrl, `CREATE DATABASE ${escapeIdentifier(databaseName)}`);
  }
  return getLocalDatabaseUrl(databaseName);
}
