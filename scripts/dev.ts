// Runs the sync server and Expo together. Arguments are passed to `expo start`.
import { type ChildProcess, spawn } from 'node:child_process';

import { ensureLocalDatabase } from '../apps/server/dev/local-database';
import { DEFAULT_PORT } from '../apps/server/src/config';

const SYNC_PORT = process.env.PORT ?? String(DEFAULT_PORT);

async function findDatabaseUrl(): Promise<string | null> {
  try {
    return process.env.DATABASE_URL ?? (await ensureLocalDatabase('upbow_dev'));
  } catch (error) {
    // A refused connection to localhost is an AggregateError, which has a code but no message.
    const { message, code } = error as NodeJS.ErrnoException;
    console.warn(`PostgreSQL is not available (${message || code}), so the app runs without sync.`);
    return null;
  }
}

function startSyncServer(databaseUrl: string): ChildProcess {
  return spawn('tsx', ['watch', '--clear-screen=false', 'apps/server/src/main.ts'], {
    // Expo reads the terminal's keys.
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { LOG_LEVEL: 'error', ...process.env, DATABASE_URL: databaseUrl, PORT: SYNC_PORT },
  });
}

function startExpo(): ChildProcess {
  return spawn('npm', ['run', 'dev', '-w', '@upbow/mobile', '--', ...process.argv.slice(2)], {
    stdio: 'inherit',
    // The app uses none of Expo's online services, and offline mode starts with no network.
    env: { EXPO_OFFLINE: '1', ...process.env, EXPO_PUBLIC_SYNC_PORT: SYNC_PORT },
  });
}

async function startDevelopment(): Promise<void> {
  const databaseUrl = await findDatabaseUrl();
  const syncServer = databaseUrl ? startSyncServer(databaseUrl) : null;
  // Ctrl-C needs no handler: the terminal sends SIGINT to the whole process group.
  startExpo().on('exit', (exitCode) => {
    syncServer?.kill();
    process.exitCode = exitCode ?? 1;
  });
}

void startDevelopment();
