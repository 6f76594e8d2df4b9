import { beforeAll, describe, expect, test, vi } from 'vitest';

import {
  createHistory,
  createPairedApps,
  dropResponse,
  listSessionIds,
  syncInOrder,
} from '../../test';
import { createNodeCipher } from '../../test/sync/node-cipher';

async function createAppsWithHistory(dayCount: number, notes = '') {
  const apps = await createPairedApps(1000, { createCipher: createNodeCipher });
  await apps.phone.repository.records.write(() => ({ upserts: createHistory(dayCount, notes) }));
  apps.server.requests.length = 0;
  return apps;
}

const countRequests = (server, path) =>
  server.requests.filter(({ url }) => url.includes(path)).length;

describe('a first sync of ten years', () => {
  let apps;
  let yieldCount;

  beforeAll(async () => {
    apps = await createAppsWithHistory(3650);
    const setTimeoutSpy = vi.spyOn(globalThis, 'setTimeout');
    await syncInOrder(apps.phone, apps.tablet);
    yieldCount = setTimeoutSpy.mock.calls.length;
    setTimeoutSpy.mockRestore();
  });

  test('delivers every record in full batches', () => {
    expect(listSessionIds(apps.tablet)).toHaveLength(29_200);
    expect(countRequests(apps.server, '/sync/push')).toBe(59);
  });

  test('writes each page about once', () => {
    const { writes, values } = apps.tablet.storage;

    expect(writes.flatMap(Object.keys).length).toBeLessThan(1.25 * values.size);
  });

  test('yields to the event loop at least once per 100 records and device', () => {
    expect(yieldCount).toBeGreaterThanOrEqual(2 * 292);
  });
});

test('the longest notes are pushed without a refused request', async () => {
  const { server, phone } = await createAppsWithHistory(20, '\u0001'.repeat(2000));
  await phone.sync.syncNow();

  expect(phone.getStatus()).toMatchObject({ phase: 'synced', pendingCount: 0, rejected: [] });
  expect(Math.max(...server.requests.map(({ body = '' }) => body.length))).toBeLessThan(1_000_000);
});

test('an interrupted upload resumes at the failed batch', async () => {
  const { server, phone } = await createAppsWithHistory(150);
  dropResponse(phone, '/sync/push', 2);
  await syncInOrder(phone, phone);

  expect(phone.getStatus().pendingCount).toBe(0);
  expect(countRequests(server, '/sync/push')).toBe(4);
});

test('an interrupted download resumes at the failed page', async () => {
  const { server, phone, tablet } = await createAppsWithHistory(150);
  await phone.sync.syncNow();
  server.requests.length = 0;
  dropResponse(tablet, '/sync/pull', 2);
  await syncInOrder(tablet, tablet);

  expect(listSessionIds(tablet)).toHaveLength(1200);
  expect(countRequests(server, '/sync/pull')).toBe(4);
});
