import { FakeClock } from '@upbow/shared/test';
import { beforeAll, beforeEach, expect, it } from 'vitest';

import { createRecord, createRegisteredClient } from './api-client';
import { startInProcessServer } from './in-process-server';

const STORE_TABLES = ['stores', 'devices', 'records', 'stamp_ranges', 'pairing_offers'];
const MAX_STORE_BYTES = 400;

const clock = new FakeClock('2026-03-02T09:00:00.000Z');
const storeSizedRecord = createRecord({ body: 'A'.repeat(MAX_STORE_BYTES) });
let server;
let client;

async function countRows(table) {
  return (await server.pool.query(`SELECT FROM ${table}`)).rowCount;
}

beforeAll(async () => {
  server = await startInProcessServer({
    env: { MAX_STORE_BYTES: String(MAX_STORE_BYTES) },
    getNow: () => clock.getTime(),
  });
  return server.close;
});

beforeEach(async () => {
  await server.pool.query('DELETE FROM stores');
  client = await createRegisteredClient(server);
  await client.pushRecords([storeSizedRecord]);
});

it.each([
  ['is deleted', () => client.sendJson('DELETE', '/sync/all')],
  ['loses its last device', () => client.removeDevice(client)],
])('keeps no row of a store that %s', async (_title, endStore) => {
  await client.createOffer();
  await endStore();
  expect(await Promise.all(STORE_TABLES.map(countRows))).toEqual([0, 0, 0, 0, 0]);
});

it('deletes a store whose last device joins another', async () => {
  const other = await createRegisteredClient(server);
  await client.claimOffer(await other.createOffer());
  expect([await countRows('stores'), await countRows('records')]).toEqual([1, 0]);
});

it('keeps a store whose only device claims its own offer', async () => {
  await client.claimOffer(await client.createOffer());
  expect((await client.pullPage()).records).toMatchObject([storeSizedRecord]);
});

it("rejects an offer with the lookup of another store's offer", async () => {
  const other = await createRegisteredClient(server);
  expect((await other.sendOffer(await client.createOffer())).status).toBe(409);
});

it('applies MAX_STORE_BYTES to new records only', async () => {
  const longerEdit = { ...storeSizedRecord, rev: 'b', body: `${storeSizedRecord.body}AAAA` };
  const { rejected } = await client.pushRecords([createRecord({ id: 'new' }), longerEdit]);
  expect(rejected).toEqual([{ index: 0, id: 'new', reason: 'store-full' }]);
});

it("frees a tombstone's quota once when two purges overlap", async () => {
  await client.pushRecords([{ ...storeSizedRecord, rev: 'b', deleted: true }]);
  clock.advanceSeconds(91 * 86_400);
  await Promise.all([server.purgeTombstones(), server.purgeTombstones()]);
  const { rows } = await server.pool.query('SELECT record_count, byte_count FROM stores');
  expect(rows).toEqual([{ record_count: 0, byte_count: 0 }]);
});

it('purges expired offers', async () => {
  await client.createOffer();
  clock.advanceSeconds(601);
  await server.purgeTombstones();
  expect(await countRows('pairing_offers')).toBe(0);
});
