export type MicrophoneFault = 'denied' | 'missing' | 'busy';

export interface CaptureRequest {
  /** Whether the system's permission prompt may be shown. */
  canPrompt: boolean;
  /** `samples` are mono, from -1 to 1, and valid only during the call. */
  onSamples(samples: Float32Array, sampleRate: number): void;
  /** Capture has failed or ended, and the microphone is released. */
  onFault(fault: MicrophoneFault): void;
}

export interface Microphone {
  /** Returns the function that releases the microphone. It is safe to call during the prompt. */
  startCapture(request: CaptureRequest): () => void;
}
