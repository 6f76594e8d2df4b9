import type { ActiveTimer } from '@upbow/shared/timer';
import { useStore } from 'zustand';

import { useStores } from '@/providers';

export function useActiveTimer(): ActiveTimer | null {
  return useStore(useStores().timer.state, (state) => state.value);
}

export function useIsTimerRunning(): boolean {
  return useStore(useStores().timer.state, (state) => state.value?.state === 'running');
}

export function useIsTimerIdle(): boolean {
  return useStore(useStores().timer.state, (state) => state.value === null);
}
