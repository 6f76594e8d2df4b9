import { toByteArray } from 'base64-js';

const FULL_SCALE = 32768;

/**
 * Returns a decoder from base64 of little-endian 16-bit PCM to samples in -1..1.
 * Each result is a view on a reused buffer, valid until the next call.
 */
export function createPcm16Decoder(): (base64: string) => Float32Array {
  let buffer = new Float32Array(0);

  return (base64) => {
    const bytes = toByteArray(base64);
    const sampleCount = Math.floor(bytes.length / Int16Array.BYTES_PER_ELEMENT);
    // Typed arrays use the CPU's byte order, which is little-endian on Android and iOS.
    const integers = new Int16Array(bytes.buffer, bytes.byteOffset, sampleCount);
    if (buffer.length < sampleCount) {
      buffer = new Float32Array(sampleCount);
    }
    const samples = buffer.subarray(0, sampleCount);
    for (let index = 0; index < sampleCount; index++) {
      samples[index] = integers[index]! / FULL_SCALE;
    }
    return samples;
  };
}
