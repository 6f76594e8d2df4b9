import type { Clock, KeyValueStorage } from '@upbow/shared/device';
import { MemoryStorage } from '@upbow/shared/test';

import { writeSampleHistory } from './sample-history';

/** Returns in-memory storage whose reads wait until the sample history is in it. */
export function createSampleStorage(clock: Clock): KeyValueStorage {
  const storage = new MemoryStorage();
  const seeding = writeSampleHistory(storage, clock, { dayCount: 420 });
  return {
    getAllKeys: () => seeding.then(() => storage.getAllKeys()),
    getItem: (key) => seeding.then(() => storage.getItem(key)),
    setMany: (entries) => storage.setMany(entries),
    removeMany: (keys) => storage.removeMany(keys),
  };
}
