import { describe, expect, it } from 'vitest';

import { createTestDevice, launchApp, listSessions, logDays } from '../../test/fixtures';
import { createRevocableStorage } from './revocable-storage';

describe('revoked storage', () => {
  it('rejects a save that was already queued', async () => {
    const device = createTestDevice();
    const storage = createRevocableStorage(device.storage);
    const { repository } = await launchApp({ ...device, storage });
    await logDays(repository, '2026-03-01');

    const pendingSave = logDays(repository, '2026-03-02');
    storage.revokeWrites();

    await expect(pendingSave).rejects.toThrow('revoked');
    expect(listSessions((await launchApp(device)).repository)).toMatchObject([
      { localDate: '2026-03-01' },
    ]);
  });

  it('rejects removals', async () => {
    const storage = createRevocableStorage(createTestDevice().storage);

    storage.revokeWrites();

    await expect(storage.removeMany(['timer'])).rejects.toThrow('revoked');
  });
});
