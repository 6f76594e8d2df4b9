import type { Device } from '@upbow/shared/device';
import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { type AppRuntime, createAppRuntime } from '@/stores/app-runtime';
import type { AppStores } from '@/stores/app-stores';

const RuntimeContext = createContext<AppRuntime | null>(null);

interface AppProviderProps {
  device: Device;
  children: ReactNode;
}

/** Supplies the device's adapters, and the stores built on them, to the whole app. */
export function AppProvider({ device, children }: AppProviderProps): ReactNode {
  const [runtime] = useState(() => createAppRuntime(device));

  useEffect(() => {
    void runtime.start();
    return runtime.stop;
  }, [runtime]);

  return <RuntimeContext value={runtime}>{children}</RuntimeContext>;
}

export function useRuntime(): AppRuntime {
  const runtime = use(RuntimeContext);
  if (!runtime) {
    throw new Error('useRuntime requires an AppProvider ancestor');
  }
  return runtime;
}

export function useStores(): AppStores {
  return useStore(useRuntime().stores);
}

export function useDevice(): Device {
  return useRuntime().stores.getState().device;
}
