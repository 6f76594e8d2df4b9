import type { SoundSettings } from '@upbow/shared/sound';
import { useStore } from 'zustand';

import { useWrite } from '@/hooks/useWrite';
import { useStores } from '@/providers';

/** While the trainer runs, `bpm` is the tempo that it has reached. */
export function useSoundSettings(): [SoundSettings, (changes: Partial<SoundSettings>) => void] {
  const { sound } = useStores();
  const runWrite = useWrite();
  const settings = useStore(sound.settings.state, (state) => state.value);
  const bpm = useStore(sound.state, (state) => state.beat?.bpm) ?? settings.bpm;
  return [{ ...settings, bpm }, (changes) => void runWrite(sound.changeSettings(changes))];
}
