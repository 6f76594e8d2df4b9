import { expect, test } from 'vitest';

import {
  createFakeSyncAdapters,
  createSyncDevice,
  FAKE_SERVER_URL,
  launchSyncApp,
  MemorySyncServer,
} from '../../test';
import { decryptRecord, unwrapDataKey } from './encryption';
import { IdMask } from './id-mask';
import { derivePairingKeys } from './pairing-code';

// Every later release must read these values. The vectors were computed with node:crypto.
const CODE = '01AB-CDEF-GH1K-MNPQ';
const LOOKUP = 'f75d3f43b03d36156ef655605ba421c5698e87faba5e3033aca731e97f28de95';
const DATA_KEY = new Uint8Array(32).fill(0xbb);
const WRAPPED_DATA_KEY =
  'AQcHBwcHBwcHBwcHB+EuYYMUAhqB0VxD8ousjEQLLBAWIRX8tT/CnNB8NBKu9BkHAO/UWh3b1OXwSsKL4Q==';
const STAMP = '2026-03-02T09:00:00.000Z';
const HEADER = {
  id: 'setting:theme',
  kind: 'setting',
  updatedAt: STAMP,
  rev: 'a',
  deleted: false,
  syncedAt: STAMP,
};
const BODY =
  'AQcHBwcHBwcHBwcHB3NzzhgLMoVcmie1HEw7/FYDjZ+KMG3be621S42WaGxSbsDNbdYxiUCMenXiP4DfHGDrKdNLxpECtVmIaHMsycdsP8CY+6TFcr10X5pQ55By';

const { cryptography } = createFakeSyncAdapters(new MemorySyncServer());

test('a version 1 pairing code finds and unwraps the data key', async () => {
  const { lookup, wrappingKey } = derivePairingKeys(CODE);
  const cipher = await cryptography.createCipher(wrappingKey);

  expect(lookup).toBe(LOOKUP);
  expect(await unwrapDataKey(cipher, WRAPPED_DATA_KEY)).toEqual(DATA_KEY);
});

test('a version 1 body decrypts', async () => {
  const cipher = await cryptography.createCipher(DATA_KEY);

  expect(await decryptRecord(cipher, { ...HEADER, body: BODY })).toEqual({
    ...HEADER,
    value: 'dark',
  });
});

test('a version 1 id mask gives the same server id', () => {
  expect(new IdMask(DATA_KEY).toServerId('rest-day:2026-03-02')).toBe(
    'masked:2d2be51a1e1019ffc562986f268d5d96',
  );
});

test('version 1 credentials and progress resume at the stored cursor', async () => {
  const server = new MemorySyncServer();
  const device = createSyncDevice(server, 1);
  const serverUrl = FAKE_SERVER_URL;
  const pairing = { id: 'pairing', serverUrl, token: 'a'.repeat(64), dataKey: 'b'.repeat(64) };
  const progress = {
    pairingId: 'pairing',
    serverUrl,
    cursor: STAMP,
    refetchSince: null,
    unreadableIds: [],
    pageFaultSignature: '',
    lastSyncedAt: STAMP,
  };
  device.adapters.secrets.value = JSON.stringify({
    version: 1,
    data: { nextToken: 'c'.repeat(64), attempt: null, pairing, revocations: [] },
  });
  device.storage.values.set(
    'sync',
    JSON.stringify({
      version: 1,
      data: { customServerUrl: null, isUnauthorized: false, progress },
    }),
  );
  await (await launchSyncApp(device)).sync.syncNow();

  const [{ url, headers }] = server.requests;
  expect(headers.Authorization).toBe(`Bearer ${pairing.token}`);
  expect(new URL(url).searchParams.get('since')).toBe(STAMP);
});
