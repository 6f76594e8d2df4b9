import { describe, expect, test } from 'vitest';

import {
  createPairedApps,
  getOnlyStore,
  launchSyncApp,
  listSessionIds,
  listSessions,
  runBeforeResponse,
  saveSession,
  syncInOrder,
} from '../../test';
import { deleteSession } from '../repository';

const PAGE_KEY = 'records/2026-03/0';

async function createAppsWithSessions(...ids: string[]) {
  const apps = await createPairedApps();
  for (const id of ids) {
    await saveSession(apps.phone, id);
  }
  await syncInOrder(apps.phone, apps.tablet);
  return apps;
}

async function deleteAndPurge({ server, serverClock, phone }, id: string) {
  await deleteSession(phone.repository, phone.repository.findRecord('session', id));
  await phone.sync.syncNow();
  serverClock.advanceSeconds(91 * 86_400);
  server.purgeTombstones();
}

describe('after a purge', () => {
  test('a device that was offline for 91 days drops the deleted session only', async () => {
    const apps = await createAppsWithSessions('deleted', 'kept');
    await saveSession(apps.tablet, 'unsent');
    await deleteAndPurge(apps, 'deleted');
    await apps.tablet.sync.syncNow();

    expect(listSessionIds(apps.tablet)).toEqual(['kept', 'unsent']);
  });

  test('a device erases its own tombstone', async () => {
    const apps = await createAppsWithSessions('deleted');
    await deleteAndPurge(apps, 'deleted');
    await apps.phone.sync.syncNow();

    expect(apps.phone.repository.records.getRecord('deleted')).toBeUndefined();
  });

  test('a pull that was between two pages starts again', async () => {
    const apps = await createAppsWithSessions('deleted', 'kept');
    apps.server.pageSize = 1;
    runBeforeResponse(apps.laptop, '/sync/pull', () => deleteAndPurge(apps, 'deleted'));
    await apps.laptop.sync.syncNow();

    expect(listSessionIds(apps.laptop)).toEqual(['kept']);
  });
});

test('acknowledged records are sent again to a restored server that has newer stamps', async () => {
  const { server, serverClock, phone, tablet } = await createAppsWithSessions('backed-up');
  const backup = server.createBackup();
  await saveSession(phone, 'lost');
  await phone.sync.syncNow();
  server.restoreBackup(backup);
  serverClock.advanceSeconds(60);
  await saveSession(tablet, 'new');
  await syncInOrder(tablet, phone, tablet);

  expect(listSessionIds(tablet)).toEqual(['backed-up', 'lost', 'new']);
});

test('a pull starts again if the server is restored between two pages', async () => {
  const { server, phone, laptop } = await createAppsWithSessions('backed-up');
  const backup = server.createBackup();
  await saveSession(phone, 'first');
  await saveSession(phone, 'second');
  await phone.sync.syncNow();
  server.pageSize = 2;
  runBeforeResponse(laptop, '/sync/pull', () => server.restoreBackup(backup));
  await laptop.sync.syncNow();

  expect(listSessionIds(laptop)).toEqual(['backed-up']);
});

describe('local storage faults', () => {
  test('a full disk is reported, and the records arrive once there is space', async () => {
    const { laptop } = await createAppsWithSessions('remote');
    laptop.storage.remainingWriteCount = 0;
    await laptop.sync.syncNow();
    expect(laptop.getStatus()).toMatchObject({ phase: 'failed', fault: 'storage' });

    laptop.storage.remainingWriteCount = Infinity;
    await laptop.sync.syncNow();

    expect(listSessionIds(laptop)).toEqual(['remote']);
  });

  test.each([
    ['a damaged page', (storage) => storage.values.set(PAGE_KEY, '{')],
    ['an unreadable page', (storage) => storage.unreadableKeys.add(PAGE_KEY)],
    ['an invalid entry', (storage) => storage.values.set(PAGE_KEY, '{"version":1,"data":[{}]}')],
  ])('the records of %s come back from the server', async (_, damageStorage) => {
    const { phone } = await createAppsWithSessions('recovered');
    damageStorage(phone.storage);
    const restarted = await launchSyncApp(phone);
    await restarted.sync.syncNow();

    expect(listSessionIds(restarted)).toEqual(['recovered']);
  });

  test('a damaged page causes only one full pull', async () => {
    const { server, phone } = await createAppsWithSessions('recovered');
    phone.storage.values.set(PAGE_KEY, '{');
    await syncInOrder(await launchSyncApp(phone));
    await syncInOrder(await launchSyncApp(phone));

    expect(server.requests.at(-1).url).toContain('since=2026');
  });

  test('sync resumes from the secret when its document is damaged', async () => {
    const { laptop } = await createAppsWithSessions('remote');
    laptop.storage.values.set('sync', '{');
    const restarted = await launchSyncApp(laptop);
    await restarted.sync.syncNow();

    expect(listSessionIds(restarted)).toEqual(['remote']);
  });
});

describe('an unreadable record', () => {
  async function createAppsWithUnreadableRecord(changes: object = { body: 'AgAA' }) {
    const apps = await createAppsWithSessions('readable', 'unreadable');
    const { records } = getOnlyStore(apps.server);
    const original = records.get('unreadable');
    records.set('unreadable', { ...original, ...changes });
    await apps.laptop.sync.syncNow();
    return { ...apps, repairRecord: () => records.set('unreadable', original) };
  }

  test.each([
    { body: 'AgAA' },
    { deleted: true },
    { kind: 'other' },
    { rev: 'other' },
    { updatedAt: '2030-01-01T00:00:00.000Z' },
  ])('is counted and skipped when the server returns %o', async (changes) => {
    const { laptop } = await createAppsWithUnreadableRecord(changes);

    expect(listSessionIds(laptop)).toEqual(['readable']);
    expect(laptop.getStatus()).toMatchObject({ phase: 'synced', unreadableCount: 1 });
  });

  test('is fetched again at the next launch, after the cursor has passed it', async () => {
    const { laptop, repairRecord } = await createAppsWithUnreadableRecord();
    await saveSession(laptop, 'later');
    await laptop.sync.syncNow();
    repairRecord();
    const restarted = await launchSyncApp(laptop);
    await restarted.sync.syncNow();

    expect(listSessionIds(restarted)).toEqual(['later', 'readable', 'unreadable']);
    expect(restarted.getStatus().unreadableCount).toBe(0);
  });

  test('does not keep an older local revision pending', async () => {
    const { laptop } = await createAppsWithUnreadableRecord();
    laptop.clock.advanceSeconds(-60);
    await saveSession(laptop, 'unreadable');
    await laptop.sync.syncNow();

    expect(laptop.getStatus()).toMatchObject({ pendingCount: 0, unreadableCount: 1 });
  });
});

test('an edit keeps the fields that a newer release added', async () => {
  const { phone, tablet } = await createPairedApps();
  await saveSession(phone, 'extended', { tempo: 96 });
  await syncInOrder(phone, tablet);
  await saveSession(tablet, 'extended', { notes: 'Edited' });
  await syncInOrder(tablet, phone);

  expect(listSessions(phone.repository)).toMatchObject([{ notes: 'Edited', tempo: 96 }]);
});

test('a record of an unknown kind is stored', async () => {
  const { phone, tablet } = await createPairedApps();
  const piece = { id: 'recital', kind: 'recital', deleted: false, title: 'Chaconne' };
  await phone.repository.saveDrafts(() => [piece]);
  await syncInOrder(phone, tablet);

  expect(tablet.repository.records.getRecord('recital')).toMatchObject(piece);
});
