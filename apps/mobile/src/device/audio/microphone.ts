import type { CaptureRequest } from '@upbow/shared/device';
import { createPcm16Decoder } from '@upbow/shared/pitch';
import { AudioManager } from 'react-native-audio-api';
import LiveAudioStream from 'react-native-live-audio-stream';

import { holdAudioSession } from './audio-session';
import type { CleanupScope } from './cleanup-scope';
import { createMicrophone } from './create-microphone';

/** Android's VOICE_RECOGNITION source has no gain control or noise suppression. */
const VOICE_RECOGNITION_SOURCE = 6;

const STREAM_OPTIONS = {
  // Both platforms resample the hardware's rate to this one.
  sampleRate: 44_100,
  channels: 1,
  bitsPerSample: 16,
  audioSource: VOICE_RECOGNITION_SOURCE,
  bufferSize: 2048,
  // Required by the library's types, and ignored by its native code.
  wavFile: '',
};

/**
 * The library reports no errors. When another app has the microphone, iOS stops sending chunks and
 * Android sends zeros.
 */
const SIGNAL_TIMEOUT_MS = 2000;

async function obtainPermission(canPrompt: boolean): Promise<boolean> {
  if ((await AudioManager.checkRecordingPermissions()) === 'Granted') {
    return true;
  }
  return canPrompt && (await AudioManager.requestRecordingPermissions()) === 'Granted';
}

function startStream(request: CaptureRequest, scope: CleanupScope): void {
  const decodeChunk = createPcm16Decoder();
  let hasSignal = false;
  const signalCheck = setInterval(() => {
    if (!hasSignal) {
      request.onFault('busy');
    }
    hasSignal = false;
  }, SIGNAL_TIMEOUT_MS);

  scope.addCleanup(() => {
    clearInterval(signalCheck);
    // On Android this promise never settles.
    void LiveAudioStream.stop();
  });

  LiveAudioStream.init(STREAM_OPTIONS);
  LiveAudioStream.on('data', (base64) => {
    if (!scope.isClosed) {
      const samples = decodeChunk(base64);
      // Withholding zeros keeps the fault on screen while a retry finds the microphone still busy.
      if (samples.some((sample) => sample !== 0)) {
        hasSignal = true;
        request.onSamples(samples, STREAM_OPTIONS.sampleRate);
      }
    }
  });
  LiveAudioStream.start();
}

async function openCapture(request: CaptureRequest, scope: CleanupScope): Promise<void> {
  if (!(await obtainPermission(request.canPrompt))) {
    request.onFault('denied');
  }
  if (scope.isClosed) {
    return;
  }
  await holdAudioSession(scope, 'recording');
  const { availableInputs } = await AudioManager.getDevicesInfo();
  if (availableInputs.length === 0) {
    request.onFault('missing');
  }
  if (!scope.isClosed) {
    startStream(request, scope);
  }
}

export const microphone = createMicrophone(openCapture, () => 'busy');
