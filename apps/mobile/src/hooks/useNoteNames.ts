import type { Language } from '@upbow/shared/records';

import { useFormatters, useSetting } from '@/providers';

/** Returns the note naming system that the player chose, or else their language's. */
export function useNoteNames(): Language {
  const { language } = useFormatters();
  return useSetting('noteNames') ?? language;
}
