import { useStore } from 'zustand';

import { useStores } from '@/providers';

export function useIsSyncOn(): boolean {
  return useStore(useStores().sync.state, ({ phase }) => phase !== 'off');
}
