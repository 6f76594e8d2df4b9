/* global AudioWorkletProcessor, registerProcessor */

const CHUNK_LENGTH = 1024;

/** Gathers the audio thread's 128-sample blocks into chunks for the main thread. */
class CaptureProcessor extends AudioWorkletProcessor {
  chunk = new Float32Array(CHUNK_LENGTH);
  sampleCount = 0;

  process([[block = []]]) {
    for (const sample of block) {
      this.chunk[this.sampleCount] = sample;
      this.sampleCount += 1;
      if (this.sampleCount === CHUNK_LENGTH) {
        this.port.postMessage(this.chunk);
        this.sampleCount = 0;
      }
    }
    return true;
  }
}

registerProcessor('capture', CaptureProcessor);
