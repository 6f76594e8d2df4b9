import { isWithinCents } from './cents';

/** A click and the loudest part of its echo. */
const MAX_HOLD_SECONDS = 0.08;
/** A steady note's aperiodicity stays below this multiple of its average, plus the margin. */
const APERIODICITY_RATIO = 3;
const APERIODICITY_MARGIN = 0.01;
/** A click adds power. If the power falls further than this, the note itself has ended. */
const MIN_POWER_RATIO = 0.8;
/** A reading further from the held one is a new note. */
const MAX_DISPLACEMENT_CENTS = 50;
/** The averages span about five frames. */
const AVERAGING_WEIGHT = 0.2;

/** Repeats a note's last reading while a transient, such as a metronome click, masks or bends it. */
export class TransientFilter {
  private heldFrequency = 0;
  private averageAperiodicity = 0;
  private averagePower = 0;
  /** Grows with each passed frame, so that a note is never held for longer than it was heard. */
  private availableHoldSeconds = 0;

  constructor(private readonly frameSeconds: number) {}

  /** Takes one frame's reading in Hz, or 0, and returns the reading to report. */
  filterReading(frequency: number, aperiodicity: number, power: number): number {
    const isSameNote = isWithinCents(frequency, this.heldFrequency, MAX_DISPLACEMENT_CENTS);
    const canHold =
      (isSameNote || frequency === 0) && this.availableHoldSeconds >= this.frameSeconds;
    if (canHold && this.isTransient(aperiodicity, power)) {
      this.availableHoldSeconds -= this.frameSeconds;
      return this.heldFrequency;
    }
    if (isSameNote) {
      this.averageAperiodicity += AVERAGING_WEIGHT * (aperiodicity - this.averageAperiodicity);
      this.averagePower += AVERAGING_WEIGHT * (power - this.averagePower);
      this.availableHoldSeconds = Math.min(
        MAX_HOLD_SECONDS,
        this.availableHoldSeconds + this.frameSeconds,
      );
    } else {
      this.averageAperiodicity = aperiodicity;
      this.averagePower = power;
      this.availableHoldSeconds = 0;
    }
    this.heldFrequency = frequency;
    return frequency;
  }

  private isTransient(aperiodicity: number, power: number): boolean {
    return (
      aperiodicity > APERIODICITY_RATIO * this.averageAperiodicity + APERIODICITY_MARGIN &&
      power >= MIN_POWER_RATIO * this.averagePower
    );
  }
}
