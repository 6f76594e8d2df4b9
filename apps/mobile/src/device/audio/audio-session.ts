import { AudioManager, type SessionOptions } from 'react-native-audio-api';

import type { CleanupScope } from './cleanup-scope';

/** Measurement mode turns off the gain control and equaliser that iOS applies to speech. */
const RECORDING_OPTIONS: SessionOptions = {
  iosCategory: 'playAndRecord',
  iosMode: 'measurement',
  iosOptions: ['defaultToSpeaker', 'allowBluetoothA2DP'],
  iosAllowHaptics: true,
};

/** Holds the audio session until `scope` closes. Rejects if iOS refuses, as it does in a call. */
export async function holdAudioSession(scope: CleanupScope): Promise<void> {
  AudioManager.setAudioSessionOptions(RECORDING_OPTIONS);
  scope.addCleanup(() => {
    AudioManager.setAudioSessionActivity(false).catch(() => undefined);
  });
  await AudioManager.setAudioSessionActivity(true);
}
