import type { ActiveTimer } from '@upbow/shared/timer';
import { useStore } from 'zustand';

import { useStores } from '@/providers';

export function useActiveTimer(): ActiveTimer | null {
  return useStore(useStores().timer.state, (state) => state.value);
}

/** Unlike `useActiveTimer`, does not re-render while the timer's notes are being typed. */
export function useTimerState(): ActiveTimer['state'] | 'idle' {
  return useStore(useStores().timer.state, (state) => state.value?.state ?? 'idle');
}
