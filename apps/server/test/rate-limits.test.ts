import { MAX_BATCH_SIZE } from '@upbow/shared/protocol';
import { describe, expect, it, onTestFinished } from 'vitest';

import { ApiClient, createRecords, createRegisteredClient, createSecret } from './api-client';
import { startInProcessServer } from './in-process-server';

async function startServer(env) {
  const server = await startInProcessServer({ env });
  onTestFinished(server.close);
  return server;
}

it('accepts a first sync of ten years under the default limits', async () => {
  const client = await createRegisteredClient(
    await startServer({ RATE_LIMIT_REQUESTS: undefined }),
  );
  const records = createRecords(29_200);
  for (let start = 0; start < records.length; start += MAX_BATCH_SIZE) {
    await client.pushRecords(records.slice(start, start + MAX_BATCH_SIZE));
  }

  let page = await client.pullPage();
  let pulledCount = page.records.length;
  while (page.hasMore) {
    page = await client.pullPage({ since: page.records.at(-1).syncedAt });
    pulledCount += page.records.length;
  }
  expect(pulledCount).toBe(records.length);
});

it('answers 429 with Retry-After past the request limit', async () => {
  const client = await createRegisteredClient(await startServer({ RATE_LIMIT_REQUESTS: '1' }));
  const { status, retryAfter } = await client.sendJson('GET', '/sync/pull');
  expect(status).toBe(429);
  expect(Number(retryAfter)).toSatisfy((seconds) => seconds >= 1 && seconds <= 60);
});

it('accepts requests again after the window', async () => {
  const server = await startServer({ RATE_LIMIT_REQUESTS: '1' });
  const client = await createRegisteredClient(server);
  await server.pool.query('UPDATE rate_limits SET expire = expire - 60000');
  expect(await client.getPullStatus()).toBe(200);
});

it('counts only failed claims against the claim limit', async () => {
  const server = await startServer({ RATE_LIMIT_FAILED_CLAIMS: '1' });
  const validLookup = await (await createRegisteredClient(server)).createOffer();
  const client = new ApiClient(server);
  const statuses = [];
  for (const lookup of [validLookup, validLookup, createSecret(), validLookup]) {
    statuses.push((await client.claimOffer(lookup)).status);
  }
  expect(statuses).toEqual([200, 200, 404, 429]);
});

describe('X-Forwarded-For', () => {
  it.each([
    ['separates clients behind a trusted proxy', 'loopback', ['192.0.2.1', '192.0.2.2'], 204],
    ['is ignored with no trusted proxy', undefined, ['192.0.2.1', '192.0.2.2'], 429],
    [
      'ignores entries that the client added',
      'loopback',
      ['192.0.2.1', '192.0.2.2, 192.0.2.1'],
      429,
    ],
    ['counts an IPv6 /64 as one client', 'loopback', ['2001:db8::1', '2001:db8::2'], 429],
    ['separates IPv6 prefixes', 'loopback', ['2001:db8::1', '2001:db8:0:1::1'], 204],
    ['counts invalid addresses as one client', 'loopback', ['first', 'second'], 429],
  ])('%s', async (_title, trustedProxies, headerValues, expectedStatus) => {
    const server = await startServer({
      TRUSTED_PROXIES: trustedProxies,
      RATE_LIMIT_REGISTRATIONS: '1',
    });
    const [first, second] = headerValues.map(
      (value) => new ApiClient(server, createSecret(), { 'X-Forwarded-For': value }),
    );
    await first.registerDevice();
    expect((await second.registerDevice()).status).toBe(expectedStatus);
  });
});
