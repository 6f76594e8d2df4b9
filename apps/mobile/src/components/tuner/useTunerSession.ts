import { TunerSession } from '@upbow/shared/tuner';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';

import { useIsForeground } from '@/hooks/useIsForeground';
import { useKeepScreenAwake } from '@/hooks/useKeepScreenAwake';
import { useDevice, useSetting } from '@/providers';

export interface TunerProps {
  session: TunerSession;
}

/** Holds the microphone for exactly as long as the calling screen is in sight. */
export function useTunerSession(): TunerSession {
  const device = useDevice();
  const referenceA4 = useSetting('referenceA4');
  const tunerMode = useSetting('tunerMode');
  const settings = useMemo(() => ({ referenceA4, tunerMode }), [referenceA4, tunerMode]);
  const [session] = useState(() => new TunerSession(device.microphone, settings));
  const isFocused = useIsFocused();
  const isListening = useIsForeground() && isFocused;

  useKeepScreenAwake(isListening);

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
