/// <reference types="node" />

import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';

import { readLog, readTable } from '@upbow/shared/csv';

/** Prints what the CSV import reads from the file at `path`, in the process's time zone. */
async function printLog(path: string | undefined): Promise<void> {
  if (!path) {
    throw new Error('Usage: npm run -s dev:read-log -- FILE');
  }
  // npm runs scripts in the project root, and keeps the caller's directory in INIT_CWD.
  const table = await readTable(await readFile(resolve(String(process.env.INIT_CWD ?? ''), path)));
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const log = await readLog(table, { timeZone, now: Date.now() });
  const sessions = log.sessions.map(({ localDate, startedAt, label, durationSeconds, notes }) => ({
    localDate,
    startedAt,
    label,
    durationSeconds,
    notes,
  }));
  console.log(
    JSON.stringify({ sessions, skipped: log.skipped, questions: log.questions }, null, 2),
  );
}

printLog(process.argv[2]).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
