import { type ActiveTimer, getElapsedMilliseconds, getElapsedSeconds } from '@upbow/shared/timer';
import { useCallback, useSyncExternalStore } from 'react';

import { useDevice } from '@/providers';

import { useIsForeground } from './useIsForeground';

/** Re-renders on each second boundary of `timer`. A fixed interval would drift and skip seconds. */
export function useElapsedSeconds(timer: ActiveTimer | null): number {
  const { clock } = useDevice();
  const isForeground = useIsForeground();

  const subscribe = useCallback(
    (onTick: () => void) => {
      let timeout: ReturnType<typeof setTimeout> | undefined;
      const scheduleTick = (): void => {
        if (isForeground && timer?.state === 'running') {
          onTick();
          const delayMs = 1000 - (getElapsedMilliseconds(timer, clock.getTime()) % 1000);
          timeout = setTimeout(scheduleTick, delayMs);
        }
      };
      scheduleTick();
      return () => clearTimeout(timeout);
    },
    [clock, isForeground, timer],
  );

  return useSyncExternalStore(subscribe, () =>
    timer ? getElapsedSeconds(timer, clock.getTime()) : 0,
  );
}
