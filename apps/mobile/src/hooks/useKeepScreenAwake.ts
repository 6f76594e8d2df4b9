import { useEffect } from 'react';

import { useDevice } from '@/providers';

import { useIsForeground } from './useIsForeground';

export function useKeepScreenAwake(isEnabled: boolean): void {
  const device = useDevice();
  // Browsers release a wake lock when the tab is hidden, so it is requested again on return.
  const isForeground = useIsForeground();

  useEffect(
    () => (isEnabled && isForeground ? device.keepScreenAwake() : undefined),
    [device, isEnabled, isForeground],
  );
}
