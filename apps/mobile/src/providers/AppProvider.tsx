import type { Device } from '@upbow/shared/device';
import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { type AppRuntime, createAppRuntime } from '@/stores/app-runtime';
import type { AppStores } from '@/stores/app-stores';

interface AppContextValue {
  runtime: AppRuntime;
  stores: AppStores;
}

const AppContext = createContext<AppContextValue | null>(null);

interface AppProviderProps {
  device: Device;
  children: ReactNode;
}

/** Supplies the device's adapters, and the stores built on them, to the whole app. */
export function AppProvider({ device, children }: AppProviderProps): ReactNode {
  const [runtime] = useState(() => createAppRuntime(device));

  const stores = useStore(runtime.stores);

  useEffect(() => {
    void runtime.start();
    return runtime.stop;
  }, [runtime]);

  return <AppContext value={{ runtime, stores }}>{children}</AppContext>;
}

function useAppContext(): AppContextValue {
  const value = use(AppContext);
  if (!value) {
    throw new Error('useAppContext requires an AppProvider ancestor');
  }
  return value;
}

export function useRuntime(): AppRuntime {
  return useAppContext().runtime;
}

export function useStores(): AppStores {
  return useAppContext().stores;
}

export function useDevice(): Device {
  return useStores().device;
}
