import type { ClickLevel } from '../device';
import type { SoundSettings } from './sound-settings';

export interface Beat {
  /** Seconds on the audio clock. */
  time: number;
  /** Counts from the start. */
  index: number;
  indexInBar: number;
  bpm: number;
  /** Bars completed since the trainer last raised the tempo. */
  barCount: number;
}

export function createFirstBeat(time: number, settings: SoundSettings): Beat {
  return { time, index: 0, indexInBar: 0, bpm: settings.bpm, barCount: 0 };
}

export function getNextBeat(beat: Beat, settings: SoundSettings): Beat {
  const time = beat.time + 60 / beat.bpm;
  const index = beat.index + 1;
  if (beat.indexInBar + 1 < settings.beatsPerBar) {
    return { ...beat, time, index, indexInBar: beat.indexInBar + 1 };
  }
  const isTraining = settings.isTrainerOn && beat.bpm < settings.trainerTargetBpm;
  const barCount = isTraining ? (beat.barCount + 1) % settings.trainerBarCount : 0;
  const bpm =
    isTraining && barCount === 0
      ? Math.min(beat.bpm + settings.trainerStepBpm, settings.trainerTargetBpm)
      : beat.bpm;
  return { time, index, indexInBar: 0, bpm, barCount };
}

export function listClicks(
  beat: Beat,
  settings: SoundSettings,
): { time: number; level: ClickLevel }[] {
  const beatLevel = beat.indexInBar === 0 && settings.beatsPerBar > 1 ? 'accent' : 'beat';
  return Array.from({ length: settings.clicksPerBeat }, (_, index) => ({
    time: beat.time + (index * 60) / beat.bpm / settings.clicksPerBeat,
    level: index === 0 ? beatLevel : 'subdivision',
  }));
}
