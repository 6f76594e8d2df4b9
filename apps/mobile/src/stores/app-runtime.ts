import type { Device } from '@upbow/shared/device';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { type AppStores, createAppStores, type StartupStatus } from './app-stores';
import { watchClock } from './watch-clock';
import { watchGoal } from './watch-goal';
import { watchReminders } from './watch-reminders';
import { watchSound } from './watch-sound';

export interface AppRuntime {
  stores: StoreApi<AppStores>;
  /** Replaces the stores with new ones and loads them from storage. */
  start: (options?: { stealLock: boolean }) => Promise<void>;
  stop: () => void;
}

/** Each runs while the app is ready, and returns the function that stops it. */
const BACKGROUND_TASKS: ((stores: AppStores) => () => void)[] = [
  watchClock,
  watchReminders,
  watchSound,
  watchGoal,
  ({ sync }) => sync.start(),
  ({ device, startup }) =>
    device.updates.subscribe((applyUpdate) => startup.setState({ applyUpdate })),
];

async function loadStores(stores: AppStores, stealLock: boolean): Promise<StartupStatus> {
  const lockResult = await stores.device.instanceLock.acquire({
    steal: stealLock,
    onLost() {
      stores.storage.revokeWrites();
      stores.startup.setState({ status: 'held-elsewhere' });
    },
  });
  if (lockResult !== 'acquired') {
    return lockResult;
  }
  await Promise.all([
    stores.repository.load(),
    stores.reminders.load(),
    stores.sound.settings.load(),
  ]);
  await Promise.all([stores.timer.load(), stores.sync.load()]);
  return 'ready';
}

function runBackgroundTasks(stores: AppStores): void {
  const stopFunctions = BACKGROUND_TASKS.map((startTask) => startTask(stores));
  const unsubscribe = stores.startup.subscribe(({ status }) => {
    if (status !== 'ready') {
      stopFunctions.forEach((stopTask) => stopTask());
      unsubscribe();
    }
  });
}

export function createAppRuntime(device: Device): AppRuntime {
  const currentStores = createStore(() => createAppStores(device));

  function stop(): void {
    const { storage, startup } = currentStores.getState();
    storage.revokeWrites();
    startup.setState({ status: 'unavailable' });
  }

  async function start(options = { stealLock: false }): Promise<void> {
    stop();
    const stores = createAppStores(device);
    currentStores.setState(stores, true);

    const status = await loadStores(stores, options.stealLock).catch(() => 'unavailable' as const);
    // A lost lock, a newer format or `stop` may have ended this start-up in the meantime.
    if (stores.startup.getState().status === 'loading') {
      stores.startup.setState({ status });
      if (status === 'ready') {
        runBackgroundTasks(stores);
      }
    }
  }

  return { stores: currentStores, start, stop };
}
