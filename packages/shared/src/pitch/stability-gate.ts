import { isWithinCents } from './cents';

/** Largest step between frames of a new note: twice the steepest step of an ordinary vibrato. */
const ONSET_STEP_CENTS = 25;
/** Largest step of an accepted note: a semitone in three frames, faster than a peg turns. */
const SUSTAIN_STEP_CENTS = 35;
/** Counted in cycles, so that low notes, which share their range with speech, wait longest. */
const MIN_STABLE_CYCLES = 6;
/** A bow change or a room reflection disturbs a note for up to about this long. */
const MAX_DISTURBANCE_SECONDS = 0.08;
/** The ratios by which a disturbed frame misreads a note: a partial, or the subharmonic. */
const HARMONIC_ERROR_RATIOS = [2, 3, 1 / 2];

/** Passes a note once consecutive frames agree on it, and corrects its brief octave errors. */
export class StabilityGate {
  private previousEstimate = 0;
  private stableCycles = 0;
  private acceptedFrequency = 0;
  /** Frames that agreed with the accepted note, less those corrected to it, as a duration. */
  private agreementSeconds = 0;
  private secondsSinceAccepted = 0;

  constructor(private readonly frameSeconds: number) {}

  /** Takes one frame's estimate in Hz, or 0, and returns the reading, or 0. */
  filterEstimate(estimate: number): number {
    const isStable = isWithinCents(estimate, this.previousEstimate, ONSET_STEP_CENTS);
    this.stableCycles = isStable ? this.stableCycles + estimate * this.frameSeconds : 0;
    this.previousEstimate = estimate;
    this.secondsSinceAccepted += this.frameSeconds;

    if (this.secondsSinceAccepted <= MAX_DISTURBANCE_SECONDS) {
      if (this.continuesNote(estimate)) {
        return this.acceptFrequency(estimate);
      }
      const errorRatio = HARMONIC_ERROR_RATIOS.find((ratio) =>
        this.continuesNote(estimate / ratio),
      );
      // Once most recent frames disagree, the accepted note is itself the error.
      if (errorRatio && this.agreementSeconds > this.frameSeconds) {
        this.agreementSeconds -= this.frameSeconds;
        return estimate / errorRatio;
      }
    }
    return this.stableCycles >= MIN_STABLE_CYCLES ? this.acceptFrequency(estimate) : 0;
  }

  private continuesNote(frequency: number): boolean {
    return isWithinCents(frequency, this.acceptedFrequency, SUSTAIN_STEP_CENTS);
  }

  private acceptFrequency(frequency: number): number {
    this.agreementSeconds = this.continuesNote(frequency)
      ? Math.min(MAX_DISTURBANCE_SECONDS, this.agreementSeconds + this.frameSeconds)
      : 0;
    this.acceptedFrequency = frequency;
    this.secondsSinceAccepted = 0;
    return frequency;
  }
}
