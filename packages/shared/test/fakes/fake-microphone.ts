import type { CaptureRequest, Microphone, MicrophoneFault } from '../../src/device';

export class FakeMicrophone implements Microphone {
  /** When set, every capture fails with it. */
  fault: MicrophoneFault | null = null;
  activeRequest: CaptureRequest | null = null;
  promptCount = 0;

  startCapture(request: CaptureRequest) {
    this.promptCount += request.canPrompt ? 1 : 0;
    if (this.fault) {
      request.onFault(this.fault);
    } else {
      this.activeRequest = request;
    }
    return () => {
      this.activeRequest = null;
    };
  }

  playSamples(samples: Float32Array, sampleRate = 44_100, chunkLength = 1024) {
    for (let start = 0; start < samples.length; start += chunkLength) {
      this.activeRequest?.onSamples(samples.subarray(start, start + chunkLength), sampleRate);
    }
  }
}
