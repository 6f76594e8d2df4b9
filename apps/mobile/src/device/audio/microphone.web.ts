import type { CaptureRequest, MicrophoneFault } from '@upbow/shared/device';

import type { CleanupScope } from './cleanup-scope';
import { createMicrophone } from './create-microphone';

/** Speech processing treats a steady tone as noise and removes most of it. */
const AUDIO_CONSTRAINTS: MediaTrackConstraints = {
  sampleRate: 44_100,
  channelCount: 1,
  echoCancellation: false,
  noiseSuppression: false,
  autoGainControl: false,
};

const FAULTS_BY_ERROR_NAME: Record<string, MicrophoneFault> = {
  NotAllowedError: 'denied',
  SecurityError: 'denied',
  NotFoundError: 'missing',
};

function classifyError(error: unknown): MicrophoneFault {
  return (error instanceof DOMException && FAULTS_BY_ERROR_NAME[error.name]) || 'busy';
}

async function openCapture(request: CaptureRequest, scope: CleanupScope): Promise<void> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: AUDIO_CONSTRAINTS });
  for (const track of stream.getTracks()) {
    track.onended = () => request.onFault('missing');
    track.onmute = () => request.onFault('busy');
    scope.addCleanup(() => track.stop());
  }
  if (scope.isClosed) {
    return;
  }

  // The context keeps its default rate, because Firefox cannot connect a stream to any other.
  const context = new AudioContext();
  scope.addCleanup(() => void context.close());
  await context.audioWorklet.addModule('/capture-worklet.js');
  if (scope.isClosed) {
    return;
  }

  const captureNode = new AudioWorkletNode(context, 'capture', { numberOfOutputs: 0 });
  captureNode.port.onmessage = ({ data }: MessageEvent<Float32Array>) =>
    request.onSamples(data, context.sampleRate);
  scope.addCleanup(() => (captureNode.port.onmessage = null));
  context.createMediaStreamSource(stream).connect(captureNode);
}

export const microphone = createMicrophone(openCapture, classifyError);
