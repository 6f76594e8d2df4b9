import type { LocalDate } from '@upbow/shared/dates';
import { useStore } from 'zustand';

import { useStores } from '@/providers';

export function useToday(): LocalDate {
  return useStore(useStores().today, (state) => state.date);
}

export function useTimeZone(): string {
  return useStore(useStores().today, (state) => state.timeZone);
}
