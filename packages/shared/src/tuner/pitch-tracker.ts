import { getCents } from '../pitch';

export interface TrackedPitch {
  frequency: number;
  /** Where the current stroke began. A turning peg changes `frequency` but not this. */
  onsetFrequency: number;
  /** The sound has ended, and the last pitch is only being held for reading. */
  isHeld: boolean;
}

/** About 200 ms of frames: one cycle of the slowest usual vibrato, 5 Hz. */
const WINDOW_FRAME_COUNT = 18;

/** Wider than any vibrato, and more than a peg moves between two frames. */
const NOTE_CHANGE_CENTS = 70;

/** Longer than the gap at a bow change. */
const STROKE_GAP_SECONDS = 0.3;

const HOLD_SECONDS = 0.85;

function getMedian(first: number, second: number, third: number): number {
  return Math.max(Math.min(first, second), Math.min(Math.max(first, second), third));
}

function isDifferentNote(frequency: number, otherFrequency: number): boolean {
  return Math.abs(getCents(frequency, otherFrequency)) > NOTE_CHANGE_CENTS;
}

/** Turns the detector's frames into a pitch that is steady enough to tune by. */
export class PitchTracker {
  private window: number[] = [];
  private previousFrame = 0;
  private secondPreviousFrame = 0;
  private frequency = 0;
  private onsetFrequency = 0;
  private silentSeconds = Infinity;

  /** `frameFrequency` is 0 for a frame without a pitch. */
  addFrame(frameFrequency: number, frameSeconds: number): void {
    if (frameFrequency === 0) {
      this.silentSeconds += frameSeconds;
      return;
    }
    if (this.silentSeconds > STROKE_GAP_SECONDS) {
      this.previousFrame = frameFrequency;
      this.secondPreviousFrame = frameFrequency;
      this.window = [];
    }
    this.silentSeconds = 0;
    this.addToWindow(this.rejectOutlier(frameFrequency));
  }

  getPitch(): TrackedPitch | null {
    if (this.silentSeconds > HOLD_SECONDS) {
      return null;
    }
    const { frequency, onsetFrequency } = this;
    return { frequency, onsetFrequency, isHeld: this.silentSeconds > 0 };
  }

  private rejectOutlier(frameFrequency: number): number {
    const median = getMedian(frameFrequency, this.previousFrame, this.secondPreviousFrame);
    this.secondPreviousFrame = this.previousFrame;
    this.previousFrame = frameFrequency;
    return median;
  }

  private addToWindow(frequency: number): void {
    const latestFrequency = this.window.at(-1);
    if (latestFrequency === undefined || isDifferentNote(frequency, latestFrequency)) {
      this.onsetFrequency = frequency;
    }
    if (isDifferentNote(frequency, this.frequency)) {
      this.window = [];
    }
    if (this.window.push(frequency) > WINDOW_FRAME_COUNT) {
      this.window.shift();
    }
    // The midrange cancels vibrato of any rate. A mean would cancel only one rate.
    this.frequency = Math.sqrt(Math.min(...this.window) * Math.max(...this.window));
  }
}
