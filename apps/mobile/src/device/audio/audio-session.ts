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

/**
 * The library deactivates on a concurrent queue. An immediate deactivation could overtake the
 * recorder's `stop`, or finish after the next activation and pause the new sound.
 */
const DEACTIVATION_DELAY_MS = 1000;

/** iOS has one audio session per app, which the microphone and the speaker share. */
const holders = new Map<CleanupScope, AudioUse>();
let deactivationTimeout: ReturnType<typeof setTimeout> | undefined;
let interruptionWatcherCount = 0;

function applySessionOptions(): void {
  const isRecording = [...holders.values()].includes('recording');
  AudioManager.setAudioSessionOptions(SESSION_OPTIONS[isRecording ? 'recording' : 'playback']);
}

function deactivateSession(): void {
  AudioManager.setAudioSessionActivity(false).catch(() => undefined);
}

/** Holds the audio session until `scope` closes. Rejects if iOS refuses, as it does in a call. */
export function holdAudioSession(scope: CleanupScope, use: AudioUse): Promise<void> {
  clearTimeout(deactivationTimeout);
  holders.set(scope, use);
  applySessionOptions();
  scope.addCleanup(() => {
    holders.delete(scope);
    applySessionOptions();
    if (holders.size === 0) {
      deactivationTimeout = setTimeout(deactivateSession, DEACTIVATION_DELAY_MS);
    }
  });
  return AudioManager.setAudioSessionActivity(true);
}

/** Reports a call, disconnected headphones on iOS, and leaving the app, which has no background audio. */
export function watchInterruptions(scope: CleanupScope, onInterruption: () => void): void {
  interruptionWatcherCount += 1;
  AudioManager.observeAudioInterruptions('gainTransientMayDuck');
  const subscriptions = [
    AudioManager.addSystemEventListener('interruption', ({ type }) => {
      if (type === 'began') {
        onInterruption();
      }
    }),
    AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
      if (reason === 'OldDeviceUnavailable') {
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
    // An output closes asynchronously, so the next one can already be open.
    interruptionWatcherCount -= 1;
    if (interruptionWatcherCount === 0) {
      AudioManager.observeAudioInterruptions(false);
    }
  });
}
