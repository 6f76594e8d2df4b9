import {
  createFakeSyncAdapters,
  FakeMicrophone,
  FakeReminderScheduler,
  MemoryStorage,
  MemorySyncServer,
  SeededRandom,
} from '@upbow/shared/test';

import { openSettings } from '@/device/system-settings';
import { updates } from '@/device/updates';

class FakeLifecycle {
  private isInForeground = true;
  private readonly listeners = new Set<() => void>();

  isForeground() {
    return this.isInForeground;
  }

  subscribe(listener: () => void) {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  setForeground(isForeground: boolean) {
    this.isInForeground = isForeground;
    this.listeners.forEach((listener) => listener());
  }
}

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
    playHaptic: jest.fn(),
    wakeLockCount: 0,
    keepScreenAwake() {
      device.wakeLockCount += 1;
      return () => void (device.wakeLockCount -= 1);
    },
  };
  return device;
}
