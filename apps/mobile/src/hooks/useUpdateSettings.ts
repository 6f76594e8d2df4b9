import type { Settings } from '@upbow/shared/records';
import { updateSettings } from '@upbow/shared/repository';

import { useStores } from '@/providers';

import { useWrite } from './useWrite';

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { repository } = useStores();
  const runWrite = useWrite();
  return (changes) => void runWrite(updateSettings(repository, changes));
}
