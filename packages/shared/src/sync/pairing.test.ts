import { describe, expect, test } from 'vitest';

import {
  catchFault,
  createPairedApps,
  createUnpairedApps,
  dropResponse,
  interceptRequest,
  joinStore,
  launchSyncApp,
  listSessionIds,
  runBeforeResponse,
  saveSession,
  syncInOrder,
} from '../../test';
import { deleteSession } from '../repository';

async function createAppsWithCode() {
  const apps = await createUnpairedApps();
  await saveSession(apps.phone, 'on-phone');
  await apps.phone.sync.turnOn();
  await apps.phone.sync.syncNow();
  return { ...apps, ...(await apps.phone.sync.createPairingCode()) };
}

describe('a pairing code', () => {
  test('has four groups of four characters and lasts ten minutes', async () => {
    const { phone, code, expiresAt } = await createAppsWithCode();

    expect(code).toMatch(/^[0-9A-HJKMNP-TV-Z]{4}(-[0-9A-HJKMNP-TV-Z]{4}){3}$/);
    expect(expiresAt).toBe(phone.clock.getTime() + 600_000);
  });

  test.each([
    ['used', ({ laptop, code }) => laptop.sync.join(code)],
    ['expired', ({ serverClock }) => serverClock.advanceSeconds(601)],
    ['replaced', ({ phone }) => phone.sync.createPairingCode()],
  ])('is refused once it is %s', async (_, invalidateCode) => {
    const apps = await createAppsWithCode();
    await invalidateCode(apps);

    expect(await catchFault(apps.tablet.sync.join(apps.code))).toBe('invalidCode');
    expect(apps.tablet.getStatus().phase).toBe('off');
  });

  test('can be retried after a lost response and a restart', async () => {
    const { tablet, code } = await createAppsWithCode();
    dropResponse(tablet, '/pair/claim');
    expect(await catchFault(tablet.sync.join(code))).toBe('unreachable');

    expect(await catchFault((await launchSyncApp(tablet)).sync.join(code))).toBeNull();
  });
});

describe('joining', () => {
  test('merges both histories', async () => {
    const { phone, tablet, code } = await createAppsWithCode();
    await saveSession(tablet, 'on-tablet');
    await tablet.sync.join(code.toLowerCase());
    await syncInOrder(tablet, phone);

    expect(listSessionIds(phone)).toEqual(['on-phone', 'on-tablet']);
    expect(listSessionIds(tablet)).toEqual(['on-phone', 'on-tablet']);
  });

  test('a purged store keeps the records that another store had confirmed', async () => {
    const { server, serverClock, phone, tablet } = await createAppsWithCode();
    await saveSession(tablet, 'on-tablet');
    await tablet.sync.turnOn();
    await deleteSession(phone.repository, await saveSession(phone, 'deleted'));
    await syncInOrder(tablet, phone);
    serverClock.advanceSeconds(91 * 86_400);
    server.purgeTombstones();
    await joinStore(tablet, phone);
    await phone.sync.syncNow();

    expect(listSessionIds(phone)).toEqual(['on-phone', 'on-tablet']);
  });

  test('with a lost response does not let turnOn write to that store', async () => {
    const { server, phone, tablet, code } = await createAppsWithCode();
    dropResponse(tablet, '/pair/claim');
    await catchFault(tablet.sync.join(code));
    await tablet.sync.turnOn();
    await tablet.sync.syncNow();

    expect(server.database.stores.size).toBe(2);
    expect(await phone.sync.listDevices()).toHaveLength(1);
  });
});

describe('a removed device', () => {
  async function createAppsWithRemovedPhone() {
    const apps = await createAppsWithCode();
    await apps.tablet.sync.join(apps.code);
    const devices = await apps.tablet.sync.listDevices();
    await apps.tablet.sync.removeDevice(devices.find(({ isCurrent }) => !isCurrent).id);
    await syncInOrder(apps.tablet, apps.phone);
    return apps;
  }

  test('turns sync off and keeps its records, across a restart', async () => {
    const { phone } = await createAppsWithRemovedPhone();

    for (const app of [phone, await launchSyncApp(phone)]) {
      expect(app.getStatus()).toMatchObject({ phase: 'off', fault: 'unauthorized' });
      expect(listSessionIds(app)).toEqual(['on-phone']);
    }
  });

  test('never registers again by itself', async () => {
    const { server, phone } = await createAppsWithRemovedPhone();
    server.requests.length = 0;
    await syncInOrder(phone, await launchSyncApp(phone));

    expect(server.requests).toEqual([]);
  });
});

describe('turning off', () => {
  test('without deleteStore leaves the store to the other devices', async () => {
    const { phone, tablet } = await createPairedApps();
    await phone.sync.turnOff({ deleteStore: false });
    await phone.sync.syncNow();

    expect(phone.getStatus()).toMatchObject({ phase: 'off', fault: null });
    expect(await tablet.sync.listDevices()).toHaveLength(2);
  });

  test('with deleteStore stops another device from refilling the server', async () => {
    const { server, phone, tablet } = await createPairedApps();
    await saveSession(tablet, 'unsent');
    await phone.sync.turnOff({ deleteStore: true });
    await syncInOrder(phone, tablet);

    expect(server.database.stores.size).toBe(0);
    expect(tablet.getStatus()).toMatchObject({ phase: 'off', fault: 'unauthorized' });
    expect(listSessionIds(tablet)).toEqual(['unsent']);
  });

  test('offline deletes the store later, even after storage is erased', async () => {
    const { server, phone } = await createPairedApps();
    phone.adapters.network.setOnline(false);
    await phone.sync.turnOff({ deleteStore: true });
    await phone.sync.syncNow();
    phone.storage.values.clear();
    expect(server.database.stores.size).toBe(1);

    phone.adapters.network.setOnline(true);
    await syncInOrder(await launchSyncApp(phone));

    expect(server.database.stores.size).toBe(0);
  });

  test('with deleteStore during a push leaves nothing on the server', async () => {
    const { server, phone } = await createPairedApps();
    await saveSession(phone, 'in-flight');
    interceptRequest(phone, '/sync/push', async (forwardRequest) => {
      await phone.sync.turnOff({ deleteStore: true });
      return forwardRequest();
    });
    await syncInOrder(phone, phone);

    expect(server.database.stores.size).toBe(0);
  });

  test('discards a pull that is in flight', async () => {
    const { phone, tablet } = await createPairedApps();
    await saveSession(tablet, 'remote');
    runBeforeResponse(phone, '/sync/pull', () => phone.sync.turnOff({ deleteStore: false }));
    await syncInOrder(tablet, phone);

    expect(listSessionIds(phone)).toEqual([]);
    expect((await launchSyncApp(phone)).getStatus()).toMatchObject({ phase: 'off', fault: null });
  });
});

test('a reinstall that kept the secret gets its records back', async () => {
  const { phone } = await createAppsWithCode();
  phone.storage.values.clear();
  const reinstalled = await launchSyncApp(phone);
  await reinstalled.sync.syncNow();

  expect(listSessionIds(reinstalled)).toEqual(['on-phone']);
});

test('a device restored without its secret reports that sync is off', async () => {
  const { phone } = await createAppsWithCode();
  phone.adapters.secrets.value = null;
  const restored = await launchSyncApp(phone);
  await restored.sync.syncNow();

  expect(restored.getStatus()).toMatchObject({ phase: 'off', fault: 'unauthorized' });
});
