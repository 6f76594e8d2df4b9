import { useCallback, useSyncExternalStore } from 'react';

import { useDevice } from '@/providers';

export function useIsForeground(): boolean {
  const { lifecycle } = useDevice();
  const subscribe = useCallback(
    (onChange: () => void) => lifecycle.subscribe(onChange),
    [lifecycle],
  );
  return useSyncExternalStore(subscribe, () => lifecycle.isForeground());
}
