import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Device } from '@upbow/shared/device';
import { randomUUID } from 'expo-crypto';

import { microphone } from './audio/microphone';
import { playHaptic } from './haptics';
import { createInstanceLock } from './instance-lock';
import { keepScreenAwake } from './keep-awake';
import { lifecycle } from './lifecycle';
import { getLocale, getTimeZone } from './locale';
import { openSettings } from './system-settings';

export function createDevice(): Device {
  return {
    // The named store has no size cap, unlike the default export.
    storage: createAsyncStorage('upbow'),
    instanceLock: createInstanceLock(),
    clock: { getTime: () => Date.now(), getTimeZone },
    random: { createUuid: randomUUID },
    lifecycle,
    microphone,
    openSettings,
    getLocale,
    playHaptic,
    keepScreenAwake,
  };
}
