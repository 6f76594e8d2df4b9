import { describe, expect, test } from 'vitest';

import { createPairedApps, getOnlyStore, launchSyncApp, syncInOrder } from '../../test';
import { importCsv } from '../../test/csv';
import { setRestDay } from '../repository';

const REST_DATE = '2026-07-14';

test('no request holds the date of a rest day', async () => {
  const { server, phone } = await createPairedApps();
  await setRestDay(phone.repository, REST_DATE, true);
  await phone.sync.syncNow();

  expect(getOnlyStore(server).records.size).toBe(1);
  expect(JSON.stringify(server.requests)).not.toContain(REST_DATE);
});

test('the same import has no id in common between two stores', async () => {
  async function listServerIds(seed) {
    const { server, phone } = await createPairedApps(seed);
    await importCsv(phone.repository, 'Date,Area,Minutes,Piece\n2026-03-01,Bowing,15,Gavotte');
    await phone.sync.syncNow();
    return [...getOnlyStore(server).records.keys()];
  }

  expect(new Set([...(await listServerIds(1)), ...(await listServerIds(2))]).size).toBe(6);
});

describe('a record with a masked id', () => {
  test('is listed by its local id when the server refuses it', async () => {
    const { server, phone } = await createPairedApps();
    server.maxRecordCount = 0;
    await setRestDay(phone.repository, REST_DATE, true);
    await phone.sync.syncNow();

    expect(phone.getStatus().rejected).toMatchObject([{ id: `rest-day:${REST_DATE}` }]);
  });

  test('is not queued again when a full pull returns an unreadable revision', async () => {
    const { server, phone, tablet } = await createPairedApps();
    await setRestDay(phone.repository, REST_DATE, true);
    await syncInOrder(phone, tablet);
    const [row] = getOnlyStore(server).records.values();
    row.updatedAt = '2026-03-03T00:00:00.000Z';
    const document = JSON.parse(tablet.storage.values.get('sync'));
    document.data.progress.refetchSince = '1970-01-01T00:00:00.000Z';
    tablet.storage.values.set('sync', JSON.stringify(document));
    server.requests.length = 0;

    const restarted = await launchSyncApp(tablet);
    await restarted.sync.syncNow();

    expect(restarted.getStatus().unreadableCount).toBe(1);
    expect(server.requests.filter(({ method }) => method === 'POST')).toEqual([]);
  });
});
