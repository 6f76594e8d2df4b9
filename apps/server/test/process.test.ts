import { Client } from 'pg';
import { beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';

import { runQuery } from '../dev/local-database';
import {
  ApiClient,
  createHttpEndpoint,
  createRecord,
  createRegisteredClient,
  WRAPPED_DATA_KEY,
} from './api-client';
import { createTestDatabase, startServerProcess } from './server-process';

const WAIT_TIMEOUT_MS = 20_000;

let database;

beforeAll(async () => {
  database = await createTestDatabase();
  return database.drop;
});

it('exits with one line when DATABASE_URL is not set', async () => {
  await expect(startServerProcess({ databaseUrl: undefined })).rejects.toThrow(
    /code 1: DATABASE_URL: required[^\n]*$/,
  );
});

describe('a running server', () => {
  const record = createRecord();
  let server;
  let client;

  beforeEach(async () => {
    server = await startServerProcess({ databaseUrl: database.url });
    client = await createRegisteredClient(createHttpEndpoint(server.url));
    return () => server.kill();
  });

  /** Starts a push that waits for its store's lock until `releaseLock` is called. */
  async function startBlockedPush() {
    const lockHolder = new Client(database.url);
    await lockHolder.connect();
    await lockHolder.query('BEGIN; SELECT FROM stores FOR UPDATE');
    const response = client.sendJson('POST', '/sync/push', { records: [record] });
    const backendPid = await vi.waitUntil(async () => {
      const { rows } = await runQuery(
        database.url,
        `SELECT pid FROM pg_stat_activity
         WHERE datname = current_database() AND wait_event_type = 'Lock'`,
      );
      return rows[0]?.pid;
    }, WAIT_TIMEOUT_MS);
    return { response, backendPid, releaseLock: () => lockHolder.end() };
  }

  it('answers /health with no token', async () => {
    expect(await (await fetch(`${server.url}/health`)).json()).toEqual({ status: 'ok' });
  });

  it('completes a push in flight before it exits on SIGTERM', async () => {
    const push = await startBlockedPush();
    const exit = server.kill('SIGTERM');
    await vi.waitUntil(() => server.readLog().includes('Shutting down'), WAIT_TIMEOUT_MS);
    await push.releaseLock();

    expect((await push.response).status).toBe(200);
    await exit;
    expect(server.getExitCode()).toBe(0);
  });

  it('survives the loss of a database connection during a push', async () => {
    const push = await startBlockedPush();
    await runQuery(database.url, 'SELECT pg_terminate_backend($1)', [push.backendPid]);
    expect((await push.response).status).toBe(500);
    await push.releaseLock();

    expect(await client.pushRecords([record])).toEqual({ rejected: [] });
  });

  it('logs no secret or content, even for a database error that quotes a row', async () => {
    const lookup = await client.createOffer();
    const laptop = new ApiClient(createHttpEndpoint(server.url));
    await laptop.claimOffer(lookup);
    await client.pushRecords([record]);
    await client.sendText('POST', '/sync/push', record.body);
    await client.sendText('GET', `/join/${lookup}?token=${client.token}`);
    await runQuery(database.url, "ALTER TABLE records ADD CHECK (kind <> 'failing')");
    await client.sendJson('POST', '/sync/push', {
      records: [{ ...record, kind: 'failing', rev: 'b' }],
    });
    await server.kill();

    const log = server.readLog();
    const privateValues = [
      client.token,
      laptop.token,
      lookup,
      WRAPPED_DATA_KEY,
      record.id,
      record.body,
    ];
    expect(log).toContain('violates check constraint');
    expect(privateValues.filter((value) => log.includes(value))).toEqual([]);
  });
});
