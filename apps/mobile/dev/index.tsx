import '@expo/metro-runtime';
import '@/device/configure-zod';

import type { Device } from '@upbow/shared/device';
import {
  createFakeSyncAdapters,
  FakeReminderScheduler,
  MemorySyncServer,
} from '@upbow/shared/test';
import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { createDevice } from '@/device';

import { createSampleStorage } from './sample-storage';
import { toneMicrophone } from './tone-microphone';

const realDevice = createDevice();

// Everything that persists is replaced, so the sample never reads or writes real data.
const device: Device = {
  ...realDevice,
  storage: createSampleStorage(realDevice.clock),
  microphone: toneMicrophone,
  reminderScheduler: new FakeReminderScheduler(),
  sync: createFakeSyncAdapters(new MemorySyncServer()),
  instanceLock: { acquire: () => Promise.resolve('acquired') },
};

registerRootComponent(() => <App device={device} />);
