import type { KeyValueStorage } from '../device';

export interface RevocableStorage extends KeyValueStorage {
  /** Makes every later write reject, including writes that are already queued elsewhere. */
  revokeWrites(): void;
  /** Removes every key. Writes are revoked first, so that none of them can put data back. */
  eraseAndRevoke(): Promise<void>;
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
    async eraseAndRevoke() {
      assertWritable();
      isRevoked = true;
      try {
        await storage.removeMany(await storage.getAllKeys());
      } catch (error) {
        isRevoked = false;
        throw error;
      }
    },
  };
}
