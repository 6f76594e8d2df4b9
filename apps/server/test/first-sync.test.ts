import {
  createHistory,
  createSyncDevice,
  joinStore,
  launchSyncApp,
  listSessionIds,
} from '@upbow/shared/test';
import { createNodeCipher } from '@upbow/shared/test/node-cipher';
import { expect, onTestFinished, test } from 'vitest';

import { startInProcessServer } from './in-process-server';

const DEFAULT_RATE_LIMITS = {
  RATE_LIMIT_REQUESTS: undefined,
  RATE_LIMIT_REGISTRATIONS: undefined,
  RATE_LIMIT_FAILED_CLAIMS: undefined,
};

function launchClient(server, seed) {
  const device = createSyncDevice(server, seed);
  device.adapters.defaultServerUrl = server.url;
  device.adapters.cryptography.createCipher = createNodeCipher;
  return launchSyncApp(device);
}

test('ten years sync within the default limits', { timeout: 180_000 }, async () => {
  const server = await startInProcessServer({ env: DEFAULT_RATE_LIMITS });
  onTestFinished(server.close);
  const phone = await launchClient(server, 1);
  const tablet = await launchClient(server, 2);
  const upserts = createHistory(3650, 'Slow bows on the G string, then 音階 in thirds');
  await phone.repository.records.write(() => ({ upserts }));

  await phone.sync.turnOn();
  await phone.sync.syncNow();
  await joinStore(tablet, phone);

  const expectedStatus = { phase: 'synced', pendingCount: 0, rejected: [], unreadableCount: 0 };
  expect([phone.getStatus(), tablet.getStatus()]).toMatchObject([expectedStatus, expectedStatus]);
  expect(listSessionIds(tablet)).toHaveLength(29_200);
});
