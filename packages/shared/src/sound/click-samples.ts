const CLICK_SECONDS = 0.02;
/** The time constant of the decay. A longer ring would have a pitch, which the tuner would read. */
const DECAY_SECONDS = 0.0025;

/** A woodblock's modes: in the band where a phone's speaker is loudest, with no common period. */
const MODES = [
  { frequency: 1150, amplitude: 0.8 },
  { frequency: 1870, amplitude: 0.9 },
  { frequency: 2650, amplitude: 1 },
  { frequency: 4150, amplitude: 0.9 },
];

const LEVELS = {
  accent: { pitchRatio: 1.25, peak: 0.95 },
  beat: { pitchRatio: 1, peak: 0.75 },
  subdivision: { pitchRatio: 1, peak: 0.35 },
};

/** A metronome click whose first sample is the beat. */
export function createClickSamples(
  level: keyof typeof LEVELS,
  sampleRate: number,
): Float32Array<ArrayBuffer> {
  const { pitchRatio, peak } = LEVELS[level];
  const samples = Float32Array.from(
    { length: Math.round(CLICK_SECONDS * sampleRate) },
    (_, index) => sumModes(index / sampleRate, pitchRatio),
  );
  const gain = peak / samples.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);
  return samples.map((sample) => gain * sample);
}

function sumModes(time: number, pitchRatio: number): number {
  // Alternating signs keep the modes from peaking together, so the click is louder for its peak.
  const sum = MODES.reduce(
    (total, { frequency, amplitude }, index) =>
      total + (-1) ** index * amplitude * Math.sin(2 * Math.PI * frequency * pitchRatio * time),
    0,
  );
  return sum * Math.exp(-time / DECAY_SECONDS);
}
