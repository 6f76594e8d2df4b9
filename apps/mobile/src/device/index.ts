import type { Device } from '@upbow/shared/device';
import { randomUUID } from 'expo-crypto';

import { microphone } from './audio/microphone';
import { speaker } from './audio/speaker';
import { createDocuments } from './documents';
import { playHaptic } from './haptics';
import { createInstanceLock } from './instance-lock';
import { keepScreenAwake } from './keep-awake';
import { lifecycle } from './lifecycle';
import { getLocale, getTimeZone } from './locale';
import { createReminderScheduler } from './reminder-scheduler';
import { createStorage } from './storage';
import { createSyncAdapters } from './sync';
import { openSettings } from './system-settings';
import { updates } from './updates';

export function createDevice(): Device {
  const clock = { getTime: () => Date.now(), getTimeZone };
  return {
    storage: createStorage('upbow'),
    instanceLock: createInstanceLock(),
    clock,
    random: { createUuid: randomUUID },
    lifecycle,
    sync: createSyncAdapters(),
    updates,
    microphone,
    speaker,
    documents: createDocuments(),
    reminderScheduler: createReminderScheduler(clock),
    openSettings,
    getLocale,
    playHaptic,
    keepScreenAwake,
  };
}
