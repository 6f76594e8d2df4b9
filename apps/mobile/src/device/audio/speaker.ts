import type { Speaker } from '@upbow/shared/device';
import { AudioContext } from 'react-native-audio-api';

import { holdAudioSession, watchInterruptions } from './audio-session';
import { CleanupScope } from './cleanup-scope';
import { createSynthesizer } from './synthesizer';

export const speaker: Speaker = {
  openOutput(onInterruption) {
    const scope = new CleanupScope();
    holdAudioSession(scope, 'playback').catch(() => onInterruption?.());
    if (onInterruption) {
      watchInterruptions(scope, onInterruption);
    }
    const context = new AudioContext();
    return {
      ...createSynthesizer(context),
      // iOS refuses to deactivate a session whose engine is still running.
      close: () => void context.close().finally(() => scope.close()),
    };
  },
};
