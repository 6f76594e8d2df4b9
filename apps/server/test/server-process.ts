import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { getLocalDatabaseUrl, runQuery } from '../dev/local-database';

const LISTENING_PATTERN = /Server listening at http:\S+:(\d+)/;

/** Parallel tests all connect from one address. */
export const RELAXED_RATE_LIMITS = {
  RATE_LIMIT_REQUESTS: '10000000',
  RATE_LIMIT_REGISTRATIONS: '10000000',
  RATE_LIMIT_FAILED_CLAIMS: '10000000',
};

export interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

export interface ServerProcessOptions {
  databaseUrl: string;
  /** Defaults to a free port. */
  port?: number;
  env?: Record<string, string>;
}

export interface ServerProcess {
  url: string;
  /** Sends `signal`, SIGTERM by default, and waits for the process to exit. */
  kill(signal?: NodeJS.Signals): Promise<void>;
  readLog(): string;
  getExitCode(): number | null;
}

/** Creates an empty database on the server of `DATABASE_URL`, or else on the local server. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const adminUrl = process.env.DATABASE_URL ?? getLocalDatabaseUrl('postgres');
  const databaseName = `upbow_test_${randomBytes(8).toString('hex')}`;
  await runQuery(adminUrl, `CREATE DATABASE ${databaseName}`);

  const url = new URL(adminUrl);
  url.pathname = `/${databaseName}`;
  return {
    url: url.href,
    async drop() {
      await runQuery(adminUrl, `DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`);
    },
  };
}

/** Runs the built server, with relaxed rate limits unless `env` sets them. */
export async function startServerProcess({
  databaseUrl,
  port = 0,
  env,
}: ServerProcessOptions): Promise<ServerProcess> {
  // Playwright loads this file as CommonJS, where import.meta does not exist.
  const entryPath = createRequire(path.resolve('package.json')).resolve('@upbow/server');
  const child = spawn(process.execPath, [entryPath], {
    env: {
      ...process.env,
      ...RELAXED_RATE_LIMITS,
      DATABASE_URL: databaseUrl,
      HOST: 'localhost',
      PORT: String(port),
      ...env,
      // The port is read from the log.
      LOG_LEVEL: 'info',
    },
  });
  const closed = once(child, 'close');
  const logLines: string[] = [];
  const readLog = (): string => logLines.join('\n');

  const boundPort = await new Promise<string>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        logLines.push(line);
        const loggedPort = LISTENING_PATTERN.exec(line)?.[1];
        if (loggedPort) {
          resolve(loggedPort);
        }
      });
    }
    child.on('close', (code) => reject(new Error(`Server exited with code ${code}: ${readLog()}`)));
  });

  return {
    url: `http://localhost:${boundPort}`,
    async kill(signal) {
      child.kill(signal);
      await closed;
    },
    readLog,
    getExitCode: () => child.exitCode,
  };
}

export interface TemporaryServer {
  url: string;
  databaseUrl: string;
  close: () => Promise<void>;
}

/** Runs the built server on a database of its own, which `close` drops. */
export async function startTemporaryServer(port?: number): Promise<TemporaryServer> {
  const database = await createTestDatabase();
  try {
    const server = await startServerProcess({ databaseUrl: database.url, port });
    return {
      url: server.url,
      databaseUrl: database.url,
      close: async () => {
        await server.kill('SIGKILL');
        await database.drop();
      },
    };
  } catch (error) {
    await database.drop();
    throw error;
  }
}
