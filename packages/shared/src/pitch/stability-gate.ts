/** A new note must stay this close to its running pitch; the intonation of speech rarely does. */
const ONSET_STEP_CENTS = 15;
/** Once a note is accepted, it may move faster than any vibrato or peg moves it. */
const SUSTAIN_STEP_CENTS = 40;
/** A string settles in a number of cycles, so low notes, in the range of speech, wait longest. */
const MIN_STABLE_CYCLES = 12;
/** A bow change interrupts a note for about this many frames. */
const MAX_GAP_FRAMES = 3;

/** Passes a frequency only after consecutive frames have agreed on it. */
export class StabilityGate {
  private previousFrequency = 0;
  private stableCycles = 0;
  private acceptedFrequency = 0;
  private gapFrames = 0;

  constructor(private readonly frameSeconds: number) {}

  /** Takes one frame's estimate and returns it, or 0 if it is not yet reliable. */
  filterFrequency(frequency: number): number {
    const isStable = isWithinCents(frequency, this.previousFrequency, ONSET_STEP_CENTS);
    this.stableCycles = isStable ? this.stableCycles + frequency * this.frameSeconds : 0;
    this.previousFrequency = frequency;

    const continuesNote =
      this.gapFrames <= MAX_GAP_FRAMES &&
      isWithinCents(frequency, this.acceptedFrequency, SUSTAIN_STEP_CENTS);
    if (continuesNote || this.stableCycles >= MIN_STABLE_CYCLES) {
      this.acceptedFrequency = frequency;
      this.gapFrames = 0;
      return frequency;
    }
    this.gapFrames++;
    return 0;
  }
}

function isWithinCents(frequency: number, reference: number, maxCents: number): boolean {
  return reference > 0 && Math.abs(1200 * Math.log2(frequency / reference)) <= maxCents;
}
