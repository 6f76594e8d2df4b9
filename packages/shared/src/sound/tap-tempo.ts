import { MIN_BPM } from '../records';
import { clampSetting } from './sound-settings';

const MAX_TAP_COUNT = 6;
const MAX_INTERVAL_MS = 60_000 / MIN_BPM;

/** Returns a function that takes each tap's time, and gives a tempo from the second tap on. */
export function createTapTempo(): (tapTimeMs: number) => number | undefined {
  let tapTimes: number[] = [];

  return (tapTime) => {
    const lastTapTime = tapTimes.at(-1) ?? tapTime;
    const previousIntervalMs = lastTapTime - (tapTimes.at(-2) ?? -Infinity);
    const isNewSeries = tapTime - lastTapTime > Math.min(2 * previousIntervalMs, MAX_INTERVAL_MS);
    tapTimes = isNewSeries ? [tapTime] : [...tapTimes, tapTime].slice(-MAX_TAP_COUNT);
    const elapsedMs = tapTime - (tapTimes[0] ?? tapTime);
    return elapsedMs > 0
      ? clampSetting('bpm', Math.round((60_000 * (tapTimes.length - 1)) / elapsedMs))
      : undefined;
  };
}
