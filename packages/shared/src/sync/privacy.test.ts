import { describe, expect, test, vi } from 'vitest';

import {
  catchFault,
  createPairedApps,
  createUnpairedApps,
  dropResponse,
  FAKE_SERVER_URL,
  getOnlyStore,
  launchSyncApp,
  saveSession,
  syncInOrder,
} from '../../test';
import { createArea, updateSettings } from '../repository';
import { MAX_SERVER_URL_LENGTH } from './server-url';

const OTHER_SERVER_URL = 'https://other.upbow.test';

const getCredentials = (app) => JSON.parse(app.adapters.secrets.value).data;

test('nothing leaves the device while sync is off', async () => {
  const { server, phone } = await createUnpairedApps();
  const stopSync = phone.sync.start();
  await saveSession(phone, 'private');
  await phone.sync.syncNow();
  stopSync();

  expect(server.requests).toEqual([]);
});

test('no request holds a note, an area name, the data key or the pairing code', async () => {
  const { server, phone } = await createPairedApps();
  await createArea(phone.repository, 'area', {
    name: 'Vibrato',
    dailyGoalMinutes: 5,
    colour: '#111111',
  });
  await saveSession(phone, 'session', { notes: 'Chaconne' });
  await phone.sync.syncNow();
  const { code } = await phone.sync.createPairingCode();

  const bodies = [...getOnlyStore(server).records.values()].map(({ body }) => atob(body));
  const traffic = JSON.stringify(server.requests) + bodies.join();
  expect(bodies).toHaveLength(2);
  for (const secret of ['Vibrato', 'Chaconne', code, getCredentials(phone).pairing.dataKey]) {
    expect(traffic).not.toContain(secret);
  }
});

test('the length of a body does not reveal the theme', async () => {
  const { server, phone } = await createPairedApps();
  const lengths = new Set();
  for (const theme of ['system', 'light', 'dark']) {
    await updateSettings(phone.repository, { theme });
    await phone.sync.syncNow();
    lengths.add(atob(getOnlyStore(server).records.get('setting:theme').body).length);
  }

  expect(lengths.size).toBe(1);
});

test('ordinary storage holds neither the token nor the data key', async () => {
  const { phone } = await createPairedApps();
  const { token, dataKey } = getCredentials(phone).pairing;

  expect(JSON.stringify(phone.storage.writes)).not.toMatch(new RegExp(`${token}|${dataKey}`));
});

test('the token and the data key are erased once the store is deleted', async () => {
  const { phone } = await createPairedApps();
  const { token, dataKey } = getCredentials(phone).pairing;
  await phone.sync.turnOff({ deleteStore: true });
  await phone.sync.syncNow();

  expect(phone.adapters.secrets.value).not.toMatch(new RegExp(`${token}|${dataKey}`));
});

describe('the server URL', () => {
  test('can change without the new server receiving an old token', async () => {
    const { server, phone } = await createUnpairedApps();
    dropResponse(phone, '/sync/register');
    await catchFault(phone.sync.turnOn());
    await phone.sync.setServerUrl(OTHER_SERVER_URL);
    await phone.sync.turnOn();
    await phone.sync.syncNow();

    const origins = server.requests
      .filter(({ headers }) => headers.Authorization === server.requests[0].headers.Authorization)
      .map(({ url }) => new URL(url).origin);
    expect(new Set(origins)).toEqual(new Set([FAKE_SERVER_URL]));
    expect(phone.getStatus()).toMatchObject({ phase: 'synced', serverUrl: OTHER_SERVER_URL });
  });

  test('of a pairing ignores a new default', async () => {
    const { server, phone } = await createPairedApps();
    phone.adapters.defaultServerUrl = OTHER_SERVER_URL;
    server.requests.length = 0;
    await syncInOrder(await launchSyncApp(phone));

    expect(server.requests.map(({ url }) => new URL(url).origin)).toEqual([FAKE_SERVER_URL]);
  });

  test('cannot change while sync is on', async () => {
    const { phone } = await createPairedApps();

    await expect(phone.sync.setServerUrl(OTHER_SERVER_URL)).rejects.toThrow('while sync is on');
  });

  test.each([
    [null, 'noServer'],
    ['http://sync.upbow.test', 'insecureServer'],
  ])('%s fails with %s before any request', async (defaultServerUrl, fault) => {
    const { server, phone } = await createUnpairedApps();
    phone.adapters.defaultServerUrl = defaultServerUrl;

    expect(await catchFault(phone.sync.turnOn())).toBe(fault);
    expect(server.requests).toEqual([]);
  });
});

describe('the secret store', () => {
  test('is not read by load', async () => {
    const { phone } = await createPairedApps();
    const readSecret = vi.spyOn(phone.adapters.secrets, 'readSecret');

    expect((await launchSyncApp(phone)).getStatus().phase).toBe('syncing');
    expect(readSecret).not.toHaveBeenCalled();
  });

  test.each([{ isReadable: false }, { value: '{"version":2}' }])(
    'is not overwritten in state %o',
    async (state) => {
      const { phone } = await createPairedApps();
      const { value } = Object.assign(phone.adapters.secrets, state);
      const restarted = await launchSyncApp(phone);
      await restarted.sync.syncNow();

      expect(restarted.getStatus()).toMatchObject({ phase: 'failed', fault: 'secretStore' });
      expect(await catchFault(restarted.sync.turnOn())).toBe('secretStore');
      expect(await catchFault(restarted.sync.turnOff({ deleteStore: true }))).toBe('secretStore');
      expect(phone.adapters.secrets.value).toBe(value);
    },
  );

  test('is not needed to turn off a device that does not sync', async () => {
    const { phone } = await createUnpairedApps();
    phone.adapters.secrets.isReadable = false;

    expect(await catchFault(phone.sync.turnOff({ deleteStore: true }))).toBeNull();
  });

  test('stays under 2 KB and keeps a pending deletion through many failed attempts', async () => {
    const { server, phone } = await createUnpairedApps();
    const setLongestUrl = (index) =>
      phone.sync.setServerUrl(
        `https://${index}`.padEnd(MAX_SERVER_URL_LENGTH - '.test'.length, 'x') + '.test',
      );
    phone.adapters.network.server = {
      sendRequest: (request) =>
        request.method === 'POST'
          ? server.sendRequest(request)
          : Promise.reject(new Error('Timeout')),
    };
    for (let index = 0; index < 10; index += 1) {
      await phone.sync.turnOff({ deleteStore: index === 1 });
      await setLongestUrl(index);
      await phone.sync.turnOn();
    }
    await catchFault(phone.sync.join('0000-0000-0000-0000'));

    expect(phone.adapters.secrets.value.length).toBeLessThan(2048);
    expect(getCredentials(phone).revocations[0].deleteStore).toBe(true);
  });
});
