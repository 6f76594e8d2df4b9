import { AppState } from 'react-native';
import { AudioManager, type SessionOptions } from 'react-native-audio-api';

import type { CleanupScope } from './cleanup-scope';

type AudioUse = 'recording' | 'playback';

const SESSION_OPTIONS: Record<AudioUse, SessionOptions> = {
  // Measurement mode turns off the gain control and equaliser that iOS applies to speech.
  recording: {
    iosCategory: 'playAndRecord',
    iosMode: 'measurement',
    iosOptions: ['defaultToSpeaker', 'allowBluetoothA2DP'],
    iosAllowHaptics: true,
  },
  playback: { iosCategory: 'playback', iosMode: 'default', iosOptions: ['mixWithOthers'] },
};

/** iOS has one audio session per app, which the microphone and the speaker share. */
const holders = new Map<CleanupScope, AudioUse>();

function updateSession(): Promise<void> {
  if (holders.size > 0) {
    const isRecording = [...holders.values()].includes('recording');
    AudioManager.setAudioSessionOptions(SESSION_OPTIONS[isRecording ? 'recording' : 'playback']);
  }
  return AudioManager.setAudioSessionActivity(holders.size > 0);
}

/** Holds the audio session until `scope` closes. Rejects if iOS refuses, as it does in a call. */
export function holdAudioSession(scope: CleanupScope, use: AudioUse): Promise<void> {
  holders.set(scope, use);
  scope.addCleanup(() => {
    holders.delete(scope);
    updateSession().catch(() => undefined);
  });
  return updateSession();
}

/** Upbow has no background audio mode, so leaving the app counts as an interruption too. */
export function watchInterruptions(scope: CleanupScope, onInterruption: () => void): void {
  AudioManager.observeAudioInterruptions('gainTransientMayDuck');
  const subscriptions = [
    AudioManager.addSystemEventListener('interruption', ({ type }) => {
      if (type === 'began') {
        onInterruption();
      }
    }),
    AppState.addEventListener('change', (state) => {
      if (state === 'background') {
        onInterruption();
      }
    }),
  ];
  scope.addCleanup(() => {
    subscriptions.forEach((subscription) => subscription.remove());
    AudioManager.observeAudioInterruptions(false);
  });
}
