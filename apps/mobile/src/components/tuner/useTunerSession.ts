import { TunerSession } from '@upbow/shared/tuner';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useIsForeground } from '@/hooks/useIsForeground';
import { useKeepScreenAwake } from '@/hooks/useKeepScreenAwake';
import { useDevice, useSetting, useStores } from '@/providers';

export interface TunerProps {
  session: TunerSession;
}

/** The tuner would take Upbow's own tone for the violin. */
export function useIsTunerPaused(): boolean {
  return useStore(useStores().sound.state, (state) => state.isPitchAudible);
}

/** Holds the microphone only while the calling screen is focused and in the foreground. */
export function useTunerSession(): TunerSession {
  const device = useDevice();
  const referenceA4 = useSetting('referenceA4');
  const tunerMode = useSetting('tunerMode');
  const pureFifths = useSetting('pureFifths');
  const baroquePitch = useSetting('baroquePitch');
  const settings = useMemo(
    () => ({ referenceA4, tunerMode, pureFifths, baroquePitch }),
    [referenceA4, tunerMode, pureFifths, baroquePitch],
  );
  const [session] = useState(() => new TunerSession(device.microphone, settings));
  const isFocused = useIsFocused();
  const isPaused = useIsTunerPaused();
  const isListening = useIsForeground() && isFocused && !isPaused;

  useKeepScreenAwake(isFocused);

  useEffect(() => session.changeSettings(settings), [session, settings]);

  useEffect(() => {
    if (isListening) {
      session.start();
    }
    return () => session.stop();
  }, [isListening, session]);

  useEffect(
    () =>
      session.state.subscribe((state, previous) => {
        if (state.tunedStrings.length > previous.tunedStrings.length) {
          device.playHaptic('success');
        }
      }),
    [device, session],
  );

  return session;
}
