import type { Microphone } from '@upbow/shared/device';
import { DEFAULT_SETTINGS } from '@upbow/shared/records';
import { A4, getNoteFrequency, OPEN_STRINGS } from '@upbow/shared/tuner';

const SAMPLE_RATE = 44_100;
const CHUNK_MS = 20;
const STROKE_SECONDS = 4;
const CYCLE_SECONDS = 5.5;

/** Each string starts out of tune and is pulled in, as if by its peg. Returns 0 between strokes. */
function getFrequencyAt(seconds: number): number {
  const strokeIndex = Math.floor(seconds / CYCLE_SECONDS);
  const strokeTime = seconds % CYCLE_SECONDS;
  const note = OPEN_STRINGS[strokeIndex % OPEN_STRINGS.length] ?? A4;
  const cents = (strokeIndex % 2 === 0 ? -45 : 35) * Math.exp(-strokeTime);
  return strokeTime < STROKE_SECONDS ? getNoteFrequency(note + cents / 100, DEFAULT_SETTINGS) : 0;
}

/** Plays the four open strings in turn. */
export const toneMicrophone: Microphone = {
  startCapture(request) {
    const chunk = new Float32Array((SAMPLE_RATE * CHUNK_MS) / 1000);
    let seconds = 0;
    let phase = 0;
    const interval = setInterval(() => {
      const frequency = getFrequencyAt(seconds);
      for (let index = 0; index < chunk.length; index += 1) {
        phase += (2 * Math.PI * frequency) / SAMPLE_RATE;
        chunk[index] = frequency > 0 ? 0.2 * Math.sin(phase) + 0.1 * Math.sin(2 * phase) : 0;
      }
      seconds += CHUNK_MS / 1000;
      request.onSamples(chunk, SAMPLE_RATE);
    }, CHUNK_MS);
    return () => clearInterval(interval);
  },
};
