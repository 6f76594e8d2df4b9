import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Device } from '@upbow/shared/device';
import { randomUUID } from 'expo-crypto';

import { microphone } from './audio/microphone';
import { playHaptic } from './haptics';
import { createInstanceLock } from './instance-lock';
import { keepScreenAwake } from './keep-awake';
import { lifecycle } from './lifecycle';
import { getLocale, getTimeZone } from './locale';
import { createReminderScheduler } from './reminder-scheduler';
import { openSettings } from './system-settings';

export function createDevice(): Device {
  const clock = { getTime: () => Date.now(), getTimeZone };
  return {
    // The named store has no size cap, unlike the default export.
    storage: createAsyncStorage('upbow'),
    instanceLock: createInstanceLock(),
    clock,
    random: { createUuid: randomUUID },
    lifecycle,
    microphone,
    reminderScheduler: createReminderScheduler(clock),
    openSettings,
    getLocale,
    playHaptic,
    keepScreenAwake,
  };
}
