import fc from 'fast-check';
import { beforeAll, expect, it } from 'vitest';

import { ApiClient, createRecord, createRegisteredClient, createSecret } from './api-client';
import { startInProcessServer } from './in-process-server';

const PROPERTY_OPTIONS = { seed: 5, numRuns: 200 };
const POST_PATHS = ['/sync/register', '/sync/push', '/pair/offer', '/pair/claim'];

const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.constantFrom(
    '',
    'a\0b',
    '\ud800',
    '%00',
    '%zz',
    'NULL',
    '__proto__',
    `'"{},\\`,
    'A'.repeat(300),
    '0000-01-01T00:00:00.000Z',
    '0000-01-01T00:00:00+23:59',
    '9999-12-31T23:59:59.999Z',
    '9999-12-31T23:59:59.999999999999-23:59',
    '2026-02-30T00:00:00.000Z',
    '2026-03-01T10:00Z',
  ),
);
const valueArbitrary = fc.oneof(textArbitrary, fc.jsonValue());

/** `validObject` with one field replaced. */
function createMutationArbitrary(validObject) {
  return fc
    .tuple(fc.constantFrom(...Object.keys(validObject)), valueArbitrary)
    .map(([field, value]) => ({ ...validObject, [field]: value }));
}

let server;
let client;

function expectNoServerError({ status, body }) {
  expect(status).toBeLessThan(500);
  if (status >= 400) {
    expect(Object.keys(JSON.parse(body))).toEqual(['error', 'message']);
  }
}

beforeAll(async () => {
  server = await startInProcessServer();
  client = await createRegisteredClient(server);
  return server.close;
});

it('stores the valid record of a push whatever the other entries are', async () => {
  const entriesArbitrary = fc.array(
    fc.oneof(valueArbitrary, createMutationArbitrary(createRecord({ id: 'duplicate' }))),
  );
  await fc.assert(
    fc.asyncProperty(entriesArbitrary, async (entries) => {
      const record = createRecord();
      await client.pushRecords([...entries, record]);
      expect((await client.pullPage()).records.at(-1)).toMatchObject(record);
    }),
    PROPERTY_OPTIONS,
  );
});

it.each(POST_PATHS)('never answers a malformed body for %s with a 5xx', async (path) => {
  const validBody = {
    lookup: createSecret(),
    wrappedDataKey: 'AAAA',
    platform: 'web',
    records: [],
  };
  const jsonArbitrary = fc
    .oneof(valueArbitrary, createMutationArbitrary(validBody))
    .map((body) => JSON.stringify(body));
  await fc.assert(
    fc.asyncProperty(fc.oneof(textArbitrary, jsonArbitrary), async (body) => {
      expectNoServerError(await client.sendText('POST', path, body));
    }),
    PROPERTY_OPTIONS,
  );
});

it.each([
  ['GET', '/sync/pull?since='],
  ['GET', '/sync/pull?seen='],
  ['GET', '/assets/'],
  ['DELETE', '/devices/'],
])('never answers %s %s and malformed text with a 5xx', async (method, prefix) => {
  await fc.assert(
    fc.asyncProperty(textArbitrary, async (text) => {
      expectNoServerError(await client.sendText(method, prefix + text.replaceAll('+', '%2B')));
    }),
    PROPERTY_OPTIONS,
  );
});

it.each(POST_PATHS)('never answers deep nesting for %s with a 5xx', async (path) => {
  const nested = '['.repeat(100_000) + ']'.repeat(100_000);
  const body = `{"records":[${nested},{"id":${nested}}],"lookup":${nested},"platform":${nested}}`;
  expectNoServerError(await client.sendText('POST', path, body));
});

it.each(['text/plain', 'application/xml'])('answers a %s body with 415', async (contentType) => {
  const sender = new ApiClient(server, client.token, { 'Content-Type': contentType });
  expect((await sender.sendJson('POST', '/sync/push', { records: [] })).status).toBe(415);
});

it.each([
  ['base64', 204, `${'aB3+/'.repeat(8)}aB3=`],
  ['base64url', 204, 'aB-_'.repeat(8)],
  ['129-character', 401, 'a'.repeat(129)],
  ['punctuation', 401, '!'.repeat(64)],
])('answers the registration of a %s token with %i', async (_title, status, token) => {
  expect((await new ApiClient(server, token).registerDevice()).status).toBe(status);
});
