import * as z from 'zod';

import { bpmSchema, MAX_BPM, MIN_BPM } from '../records';

/** Inclusive bounds of the settings that the player steps through. */
export const SOUND_RANGES = {
  bpm: { min: MIN_BPM, max: MAX_BPM },
  beatsPerBar: { min: 1, max: 12 },
  trainerStepBpm: { min: 1, max: 20 },
  trainerBarCount: { min: 1, max: 32 },
  trainerTargetBpm: { min: MIN_BPM, max: MAX_BPM },
};

export const CLICKS_PER_BEAT = [1, 2, 3, 4, 6];

export const soundSettingsSchema = z.object({
  bpm: bpmSchema,
  /** With 1, no beat is accented. */
  beatsPerBar: z.int().min(1).max(SOUND_RANGES.beatsPerBar.max),
  clicksPerBeat: z
    .int()
    .min(1)
    .max(Math.max(...CLICKS_PER_BEAT)),
  isTrainerOn: z.boolean(),
  trainerStepBpm: z.int().min(1).max(SOUND_RANGES.trainerStepBpm.max),
  trainerBarCount: z.int().min(1).max(SOUND_RANGES.trainerBarCount.max),
  trainerTargetBpm: bpmSchema,
  droneNote: z.int().min(0).max(127),
  droneHasFifth: z.boolean(),
});

export type SoundSettings = z.infer<typeof soundSettingsSchema>;

export const DEFAULT_SOUND_SETTINGS: SoundSettings = {
  bpm: 80,
  beatsPerBar: 4,
  clicksPerBeat: 1,
  isTrainerOn: false,
  trainerStepBpm: 4,
  trainerBarCount: 4,
  trainerTargetBpm: 120,
  droneNote: 57,
  droneHasFifth: false,
};

export function clampSetting(name: keyof typeof SOUND_RANGES, value: number): number {
  const { min, max } = SOUND_RANGES[name];
  return Math.max(min, Math.min(max, value));
}
