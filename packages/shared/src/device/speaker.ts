export type ClickLevel = 'accent' | 'beat' | 'subdivision';

/** An open audio output. Times are seconds on its own clock. */
export interface SoundOutput {
  getTime(): number;
  scheduleClick(time: number, level: ClickLevel): void;
  cancelClicks(): void;
  /** Fades in. Returns the function that fades it out. */
  startTone(frequencies: readonly number[]): () => void;
  playChime(frequency: number, seconds: number): void;
  close(): void;
}

export interface Speaker {
  /** `onInterruption` is called for a phone call. Without it, other apps keep the audio focus. */
  openOutput(onInterruption?: () => void): SoundOutput;
}
