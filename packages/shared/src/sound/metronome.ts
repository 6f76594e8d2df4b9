import type { SoundOutput } from '../device';
import { type Beat, createFirstBeat, getNextBeat, listClicks } from './click-sequence';
import type { SoundSettings } from './sound-settings';

/** Clicks are handed to the audio thread this early, so a stall of the JavaScript thread drops none. */
const LOOKAHEAD_SECONDS = 0.5;
const START_DELAY_SECONDS = 0.1;
const TICK_MS = 25;

/** Plays until the returned function is called. `onBeat` is called as each beat sounds. */
export function runMetronome(
  output: SoundOutput,
  getSettings: () => SoundSettings,
  onBeat: (beat: Beat) => void,
): () => void {
  let chosenBpm = getSettings().bpm;
  let nextBeat = createFirstBeat(output.getTime() + START_DELAY_SECONDS, getSettings());
  let scheduledBeats: Beat[] = [];
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function scheduleBeats(now: number): void {
    const settings = getSettings();
    // A tempo that the player sets replaces whatever the trainer has reached.
    if (settings.bpm !== chosenBpm) {
      chosenBpm = settings.bpm;
      nextBeat = { ...nextBeat, bpm: chosenBpm, barCount: 0 };
      scheduledBeats = scheduledBeats.map((beat) => ({ ...beat, bpm: settings.bpm }));
    }
    while (nextBeat.time < now + LOOKAHEAD_SECONDS) {
      // After a longer stall, late clicks are skipped instead of sounding all at once.
      listClicks(nextBeat, settings)
        .filter(({ time }) => time >= now)
        .forEach(({ time, level }) => output.scheduleClick(time, level));
      scheduledBeats.push(nextBeat);
      nextBeat = getNextBeat(nextBeat, settings);
    }
  }

  function runTick(): void {
    const now = output.getTime();
    timeout = setTimeout(runTick, TICK_MS);
    scheduleBeats(now);
    const soundingBeat = scheduledBeats.filter((beat) => beat.time <= now).at(-1);
    if (soundingBeat) {
      scheduledBeats = scheduledBeats.filter((beat) => beat.time > now);
      onBeat(soundingBeat);
    }
  }

  runTick();
  return () => {
    clearTimeout(timeout);
    output.cancelClicks();
  };
}
