import type { Device } from '@upbow/shared/device';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { AppShell } from '@/components/shell/AppShell';
import { usePreloadRoutes } from '@/hooks/usePreloadRoutes';

void preventAutoHideAsync();

const routes = require.context('../app');

export function App({ device }: { device: Device }): ReactNode {
  usePreloadRoutes(routes);
  return (
    <AppShell device={device}>
      <ExpoRoot context={routes} />
    </AppShell>
  );
}
