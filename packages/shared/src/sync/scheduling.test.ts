import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import {
  createPairedApps,
  getOnlyStore,
  interceptRequest,
  launchSyncApp,
  listSessionIds,
  saveSession,
} from '../../test';
import { CHANGE_DELAY_MS, MAX_BACKOFF_MS, MIN_BACKOFF_MS, POLL_INTERVAL_MS } from './scheduler';

const HOUR_MS = 3_600_000;

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Starts the phone's triggers, and clears the request log after its launch cycle. */
async function startPhone() {
  const apps = await createPairedApps();
  const stopSync = apps.phone.sync.start();
  await vi.advanceTimersByTimeAsync(0);
  apps.server.requests.length = 0;
  return { ...apps, stopSync };
}

const listPaths = (server) => server.requests.map(({ url }) => new URL(url).pathname);

test('start syncs at once', async () => {
  const { server, phone } = await createPairedApps();
  await saveSession(phone, 'queued');
  phone.sync.start();
  await vi.advanceTimersByTimeAsync(0);

  expect(getOnlyStore(server).records.has('queued')).toBe(true);
});

test('consecutive changes share one cycle', async () => {
  const { server, phone } = await startPhone();
  await saveSession(phone, 'first');
  await saveSession(phone, 'second');
  await vi.advanceTimersByTimeAsync(CHANGE_DELAY_MS);

  expect(listPaths(server)).toEqual(['/sync/push', '/sync/pull']);
});

test('polling brings in another device’s change', async () => {
  const { phone, tablet } = await startPhone();
  await saveSession(tablet, 'remote');
  await tablet.sync.syncNow();
  await vi.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  expect(listSessionIds(phone)).toEqual(['remote']);
});

test('an idle poll is one request, with no write, scan, publication or change of phase', async () => {
  const { server, phone } = await startPhone();
  await saveSession(phone, 'synced');
  await phone.sync.syncNow();
  server.requests.length = 0;
  const onChange = vi.fn();
  phone.repository.state.subscribe(onChange);
  phone.sync.state.subscribe(({ phase }) => phase !== 'synced' && onChange());
  const spies = [
    onChange,
    vi.spyOn(phone.storage, 'setMany'),
    vi.spyOn(phone.repository.records, 'listRecords'),
    vi.spyOn(phone.adapters.secrets, 'readSecret'),
  ];
  phone.clock.advanceSeconds(10);
  await vi.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  expect(listPaths(server)).toEqual(['/sync/pull']);
  spies.forEach((spy) => expect(spy).not.toHaveBeenCalled());
});

test('polling pauses in the background and resumes at once in the foreground', async () => {
  const { server, phone } = await startPhone();
  phone.lifecycle.setForeground(false);
  await vi.advanceTimersByTimeAsync(HOUR_MS);
  expect(server.requests).toEqual([]);

  phone.lifecycle.setForeground(true);
  await vi.advanceTimersByTimeAsync(0);

  expect(listPaths(server)).toEqual(['/sync/pull']);
});

test('entering the background pushes a waiting change at once', async () => {
  const { server, phone } = await startPhone();
  await saveSession(phone, 'queued');
  phone.lifecycle.setForeground(false);
  await vi.advanceTimersByTimeAsync(0);

  expect(getOnlyStore(server).records.has('queued')).toBe(true);
});

test('entering the background saves the time of the last idle poll', async () => {
  const { phone } = await startPhone();
  phone.clock.setTime('2026-03-02T12:00Z');
  await vi.advanceTimersByTimeAsync(POLL_INTERVAL_MS);
  phone.lifecycle.setForeground(false);
  await vi.advanceTimersByTimeAsync(0);

  expect((await launchSyncApp(phone)).getStatus().lastSyncedAt).toBe('2026-03-02T12:00:00.000Z');
});

test('changes wait offline and are sent on reconnect', async () => {
  const { phone } = await startPhone();
  phone.adapters.network.setOnline(false);
  await saveSession(phone, 'queued');
  await vi.advanceTimersByTimeAsync(0);
  expect(phone.getStatus()).toMatchObject({ phase: 'failed', fault: 'offline', pendingCount: 1 });

  phone.adapters.network.setOnline(true);
  await vi.advanceTimersByTimeAsync(0);

  expect(phone.getStatus()).toMatchObject({ phase: 'synced', fault: null, pendingCount: 0 });
});

test('retries back off exponentially, with jitter, up to a limit', async () => {
  const { server, phone } = await startPhone();
  server.forcedError = { status: 503 };
  await phone.sync.syncNow();

  const fractions = [];
  for (let retry = 0; retry < 10; retry += 1) {
    const startTime = Date.now();
    await vi.advanceTimersToNextTimerAsync();
    fractions.push(
      (Date.now() - startTime) / Math.min(MIN_BACKOFF_MS * 2 ** retry, MAX_BACKOFF_MS),
    );
  }

  expect(Math.min(...fractions)).toBeGreaterThanOrEqual(0.5);
  expect(Math.max(...fractions)).toBeLessThanOrEqual(1);
  expect(new Set(fractions).size).toBeGreaterThan(5);
});

test('no automatic trigger shortens Retry-After', async () => {
  const { server, phone } = await startPhone();
  server.forcedError = { status: 429, retryAfter: '120' };
  await phone.sync.syncNow();
  server.forcedError = null;
  await saveSession(phone, 'queued');
  for (const isActive of [false, true]) {
    phone.lifecycle.setForeground(isActive);
    phone.adapters.network.setOnline(isActive);
  }
  await vi.advanceTimersByTimeAsync(120_000);
  expect(server.requests).toHaveLength(1);

  await vi.advanceTimersByTimeAsync(MIN_BACKOFF_MS);

  expect(phone.getStatus()).toMatchObject({ phase: 'synced', pendingCount: 0 });
});

test('Retry-After can be an HTTP date', async () => {
  const { server, phone } = await startPhone();
  server.forcedError = { status: 503, retryAfter: 'Mon, 02 Mar 2026 09:05:00 GMT' };
  await phone.sync.syncNow();
  await vi.advanceTimersByTimeAsync(300_000 + MIN_BACKOFF_MS);

  expect(server.requests).toHaveLength(2);
});

test('a request that times out is reported as unreachable', async () => {
  const { server, phone } = await startPhone();
  server.delayMs = HOUR_MS;
  await vi.advanceTimersByTimeAsync(POLL_INTERVAL_MS + 60_000);

  expect(phone.getStatus()).toMatchObject({ phase: 'failed', fault: 'unreachable' });
});

test.each([
  [200, 'server'],
  [429, 'rateLimited'],
  [500, 'server'],
])('an HTML response with status %i gives the fault %s', async (status, fault) => {
  const { phone } = await startPhone();
  interceptRequest(phone, '/sync/pull', async () => ({ status, retryAfter: null, body: '<html>' }));
  await phone.sync.syncNow();

  expect(phone.getStatus()).toMatchObject({ phase: 'failed', fault });
});

test('polling does not resend a rejected record', async () => {
  const { server, phone } = await startPhone();
  server.maxRecordCount = 0;
  await saveSession(phone, 'rejected');
  await vi.advanceTimersByTimeAsync(3 * POLL_INTERVAL_MS);

  expect(listPaths(server).filter((path) => path === '/sync/push')).toHaveLength(1);
});

test('a pending deletion is retried until the server is back', async () => {
  const { server, phone } = await startPhone();
  server.isDown = true;
  await phone.sync.turnOff({ deleteStore: true });
  await vi.advanceTimersByTimeAsync(HOUR_MS);
  server.isDown = false;
  await vi.advanceTimersByTimeAsync(HOUR_MS);

  expect(listPaths(server)).toEqual(['/sync/all']);
});

test('stopping ends every trigger', async () => {
  const { server, phone, stopSync } = await startPhone();
  stopSync();
  await saveSession(phone, 'queued');
  phone.lifecycle.setForeground(false);
  phone.lifecycle.setForeground(true);
  await vi.advanceTimersByTimeAsync(HOUR_MS);

  expect(server.requests).toEqual([]);
});
