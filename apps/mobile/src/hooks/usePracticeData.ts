import type { PracticeData } from '@upbow/shared/repository';
import { useDeferredValue } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/providers';

/** `select` must return a stable value: part of the data, not an object built from it. */
export function usePracticeData<Selection>(select: (data: PracticeData) => Selection): Selection {
  return useStore(useStores().repository.state, select);
}

/** Updates in an interruptible render, so that a save does not wait for a screen that is hidden. */
export function useDeferredHistory(): PracticeData['history'] {
  return useDeferredValue(usePracticeData((data) => data.history));
}

export function useIsHistoryLoading(): boolean {
  return usePracticeData((data) => data.partialHistoryStart !== null);
}
