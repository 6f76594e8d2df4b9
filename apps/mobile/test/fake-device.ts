import {
  createFakeSyncAdapters,
  FakeLifecycle,
  FakeMicrophone,
  FakeReminderScheduler,
  FakeSpeaker,
  MemoryStorage,
  MemorySyncServer,
  SeededRandom,
} from '@upbow/shared/test';

import { openSettings } from '@/device/system-settings';
import { updates } from '@/device/updates';

/** A `Device` whose clock follows Jest's fake timers. */
export function createFakeDevice(storage = new MemoryStorage()) {
  const device = {
    storage,
    instanceLock: { acquire: async () => 'acquired' },
    clock: { getTime: () => Date.now(), getTimeZone: () => 'Europe/Berlin' },
    random: new SeededRandom(7),
    lifecycle: new FakeLifecycle(),
    getLocale: () => ({ languageTags: ['en-GB'], uses24HourClock: true }),
    microphone: new FakeMicrophone(),
    openSettings,
    reminderScheduler: new FakeReminderScheduler(),
    sync: createFakeSyncAdapters(new MemorySyncServer()),
    updates,
    speaker: new FakeSpeaker(),
    documents: {
      pickFile: jest.fn(),
      exportFile: jest.fn(async () => undefined),
      exportPage: jest.fn(async () => undefined),
      exportText: jest.fn(async () => undefined),
    },
    playHaptic: jest.fn(),
    wakeLockCount: 0,
    keepScreenAwake() {
      device.wakeLockCount += 1;
      return () => void (device.wakeLockCount -= 1);
    },
  };
  return device;
}
