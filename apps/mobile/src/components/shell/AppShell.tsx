import type { Device } from '@upbow/shared/device';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { KeyboardProvider } from '@/components/ui/keyboard-views';
import { AppearanceProvider, AppProvider } from '@/providers';

import { StartupGate } from './StartupGate';
import { SystemChrome } from './SystemChrome';

interface AppShellProps {
  device: Device;
  children: ReactNode;
}

/** Everything that surrounds the router. `children` render once the player's data has loaded. */
export function AppShell({ device, children }: AppShellProps): ReactNode {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <AppProvider device={device}>
          <AppearanceProvider>
            <SystemChrome />
            <StartupGate>{children}</StartupGate>
          </AppearanceProvider>
        </AppProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
