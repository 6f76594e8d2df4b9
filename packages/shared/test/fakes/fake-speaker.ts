import type { ClickLevel, SoundOutput, Speaker } from '../../src/device';

/** Records what would sound. Its audio clock follows `Date.now()`. */
export class FakeSpeaker implements Speaker {
  clicks: { time: number; level: ClickLevel }[] = [];
  toneFrequencies: readonly number[] = [];
  chimeCount = 0;
  openOutputCount = 0;
  interrupt: (() => void) | undefined;

  openOutput(onInterruption?: () => void): SoundOutput {
    const openTime = Date.now();
    const getTime = () => (Date.now() - openTime) / 1000;
    this.openOutputCount += 1;
    this.interrupt = onInterruption ?? this.interrupt;
    return {
      getTime,
      scheduleClick: (time, level) => this.clicks.push({ time, level }),
      cancelClicks: () => (this.clicks = this.clicks.filter(({ time }) => time <= getTime())),
      startTone: (frequencies) => {
        this.toneFrequencies = frequencies;
        return () => (this.toneFrequencies = []);
      },
      playChime: () => (this.chimeCount += 1),
      close: () => (this.openOutputCount -= 1),
    };
  }
}
