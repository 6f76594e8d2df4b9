import { MAX_BATCH_SIZE, MAX_RECORD_BODY_LENGTH, MAX_REQUEST_BYTES } from '@upbow/shared/protocol';
import { EPOCH_TIMESTAMP } from '@upbow/shared/records';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { ApiClient, createRecord, createRecords, createRegisteredClient } from './api-client';
import { clock, CONTRACT_SERVERS, MAX_STORE_RECORDS } from './contract-servers';

const DAY_SECONDS = 86_400;

describe.each(CONTRACT_SERVERS)('$name', ({ startServer }) => {
  let server;
  let client;

  beforeAll(async () => {
    server = await startServer();
    return server.close;
  });

  beforeEach(async () => {
    client = await createRegisteredClient(server);
  });

  describe('register', () => {
    it('creates an empty store from a request with no body', async () => {
      const newClient = new ApiClient(server);
      expect((await newClient.sendJson('POST', '/sync/register')).status).toBe(204);
      expect(await newClient.pullPage()).toEqual({
        records: [],
        hasMore: false,
        head: EPOCH_TIMESTAMP,
        knownThrough: EPOCH_TIMESTAMP,
        purgedThrough: EPOCH_TIMESTAMP,
      });
    });

    it('keeps the store when repeated', async () => {
      await client.pushRecords(createRecords(1));
      expect((await client.registerDevice()).status).toBe(204);
      expect((await client.pullPage()).records).toHaveLength(1);
    });
  });

  describe('push', () => {
    it("stamps a record with the server's time", async () => {
      const record = createRecord();
      expect(await client.pushRecords([record])).toEqual({ rejected: [] });
      const syncedAt = new Date(clock.getTime()).toISOString();
      expect((await client.pullPage()).records).toEqual([{ ...record, syncedAt }]);
    });

    it("keeps stamps increasing when the server's clock goes back", async () => {
      await client.pushRecords(createRecords(1));
      const { head } = await client.pullPage();
      clock.advanceSeconds(-60);
      await client.pushRecords([createRecord({ id: 'later' })]);
      expect((await client.pullPage({ since: head })).records).toMatchObject([{ id: 'later' }]);
    });

    it.each([
      ['the later updatedAt', { rev: 'z' }, { updatedAt: '2026-03-01T10:00:00.001Z' }],
      ['the greater rev at equal updatedAt', { rev: 'Z' }, { rev: 'a' }],
      [
        'year 9999 over year 0000',
        { updatedAt: '0000-01-01T00:00:00.000Z' },
        { updatedAt: '9999-12-31T23:59:59.999Z' },
      ],
    ])('keeps %s, in either order', async (_title, loser, winner) => {
      await client.pushRecords([
        createRecord({ id: 'x', ...loser }),
        createRecord({ id: 'y', ...winner }),
      ]);
      await client.pushRecords([
        createRecord({ id: 'x', ...winner }),
        createRecord({ id: 'y', ...loser }),
      ]);
      expect((await client.pullPage()).records).toMatchObject([winner, winner]);
    });

    it.each([
      ['loses', 'a'],
      ['repeats', 'b'],
    ])('restamps the stored revision when the pushed one %s', async (_title, rev) => {
      const stored = createRecord({ rev: 'b' });
      await client.pushRecords([stored]);
      const { head } = await client.pullPage();
      await client.pushRecords([{ ...stored, rev, body: 'AAAA' }]);
      expect((await client.pullPage({ since: head })).records).toMatchObject([stored]);
    });

    it('keeps the newest of duplicate ids in one push', async () => {
      await client.pushRecords(['a', 'c', 'b'].map((rev) => createRecord({ id: 'x', rev })));
      expect((await client.pullPage()).records).toMatchObject([{ id: 'x', rev: 'c' }]);
    });

    it('rejects records one by one', async () => {
      const { rejected } = await client.pushRecords([
        null,
        createRecord({ id: 'undated', updatedAt: 'yesterday' }),
        createRecord({ id: 'valid' }),
        createRecord({ id: 'large', body: 'A'.repeat(MAX_RECORD_BODY_LENGTH + 4) }),
      ]);
      expect(rejected).toEqual([
        { index: 0, id: null, reason: 'invalid' },
        { index: 1, id: 'undated', reason: 'invalid' },
        { index: 3, id: 'large', reason: 'too-large' },
      ]);
      expect((await client.pullPage()).records).toMatchObject([{ id: 'valid' }]);
    });

    it('accepts only edits and deletions when the store is full', async () => {
      const records = createRecords(MAX_STORE_RECORDS);
      await client.pushRecords(records.slice(0, MAX_BATCH_SIZE));
      await client.pushRecords(records.slice(MAX_BATCH_SIZE));
      const { head } = await client.pullPage();
      const changes = [
        { ...records[0], rev: 'b' },
        { ...records[1], rev: 'b', deleted: true },
      ];

      const { rejected } = await client.pushRecords([...changes, createRecord({ id: 'new' })]);

      expect(rejected).toEqual([{ index: 2, id: 'new', reason: 'store-full' }]);
      expect((await client.pullPage({ since: head })).records).toMatchObject(changes);
    });

    it.each([
      ['invalid JSON', 400, '{"records":'],
      ['too many records', 400, JSON.stringify({ records: createRecords(MAX_BATCH_SIZE + 1) })],
      ['too many bytes', 413, JSON.stringify({ records: ['A'.repeat(MAX_REQUEST_BYTES)] })],
    ])('answers %s with %i', async (_title, status, body) => {
      const response = await client.sendText('POST', '/sync/push', body);
      expect(response.status).toBe(status);
      expect(Object.keys(JSON.parse(response.body))).toEqual(['error', 'message']);
    });
  });

  describe('pull', () => {
    it('pages through records that were pushed in one millisecond', async () => {
      const records = createRecords(MAX_BATCH_SIZE + 1);
      await client.pushRecords(records.slice(0, 300));
      await client.pushRecords(records.slice(300));

      const first = await client.pullPage();
      const second = await client.pullPage({
        since: first.records.at(-1).syncedAt,
        seen: first.head,
      });

      expect([first.hasMore, second.hasMore]).toEqual([true, false]);
      expect(second.knownThrough).toBe(first.head);
      expect([...first.records, ...second.records]).toMatchObject(records);
    });

    it('reports no further page after exactly one full page', async () => {
      await client.pushRecords(createRecords(MAX_BATCH_SIZE));
      expect((await client.pullPage()).hasMore).toBe(false);
    });

    it.each([
      ['before every stamp', '2026-05-01T09:00:00.000Z', EPOCH_TIMESTAMP],
      ['inside a push', '2026-05-01T10:00:00.001Z', '2026-05-01T10:00:00.001Z'],
      ['between pushes', '2026-05-01T10:00:30.000Z', '2026-05-01T10:00:00.002Z'],
      ['after the head', '2027-01-01T00:00:00.000Z', '2026-05-01T10:01:00.000Z'],
      ['with a UTC offset', '2026-05-01T12:00:00+02:00', '2026-05-01T10:00:00.000Z'],
    ])('gives knownThrough for a cursor %s', async (_title, since, expected) => {
      clock.setTime('2026-05-01T10:00:00.000Z');
      await client.pushRecords(createRecords(3));
      clock.advanceSeconds(60);
      await client.pushRecords(createRecords(1));
      expect((await client.pullPage({ since })).knownThrough).toBe(expected);
    });

    it('answers an invalid cursor with 400', async () => {
      expect((await client.sendJson('GET', '/sync/pull?since=yesterday')).status).toBe(400);
    });
  });

  describe('purge', () => {
    it('keeps a tombstone for 90 days from its stamp', async () => {
      await client.pushRecords([createRecord({ deleted: true, updatedAt: EPOCH_TIMESTAMP })]);
      clock.advanceSeconds(90 * DAY_SECONDS);
      await server.purgeTombstones();
      expect(await client.pullPage()).toMatchObject({
        records: [{ deleted: true }],
        purgedThrough: EPOCH_TIMESTAMP,
      });
    });

    it('removes older tombstones only, and reports their highest stamp', async () => {
      await client.pushRecords([true, true, false].map((deleted) => createRecord({ deleted })));
      const { records, head } = await client.pullPage();
      clock.advanceSeconds(90 * DAY_SECONDS + 1);
      await server.purgeTombstones();
      expect(await client.pullPage()).toMatchObject({
        records: [records[2]],
        head,
        purgedThrough: records[1].syncedAt,
      });
    });
  });
});
