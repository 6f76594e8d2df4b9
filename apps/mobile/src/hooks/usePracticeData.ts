import type { PracticeData } from '@upbow/shared/repository';
import { useStore } from 'zustand';

import { useStores } from '@/providers';

/** `select` must return a stable value: part of the data, not an object built from it. */
export function usePracticeData<Selection>(select: (data: PracticeData) => Selection): Selection {
  return useStore(useStores().repository.state, select);
}

export function useIsHistoryLoading(): boolean {
  return usePracticeData((data) => data.partialHistoryStart !== null);
}
