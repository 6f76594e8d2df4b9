import type { KeyValueStorage } from '../device';

export interface RevocableStorage extends KeyValueStorage {
  /** Makes every later write reject, including writes that are already queued elsewhere. */
  revokeWrites(): void;
}

export function createRevocableStorage(storage: KeyValueStorage): RevocableStorage {
  let isRevoked = false;

  function assertWritable(): void {
    if (isRevoked) {
      throw new Error('Write access to storage was revoked for this instance');
    }
  }

  return {
    getAllKeys: () => storage.getAllKeys(),
    getItem: (key) => storage.getItem(key),
    async setMany(entries) {
      assertWritable();
      await storage.setMany(entries);
    },
    async removeMany(keys) {
      assertWritable();
      await storage.removeMany(keys);
    },
    revokeWrites() {
      isRevoked = true;
    },
  };
}
