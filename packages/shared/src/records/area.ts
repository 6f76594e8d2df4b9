import * as z from 'zod';

import {
  EPOCH_TIMESTAMP,
  hexColourSchema,
  INITIAL_METADATA,
  metadataSchema,
  timestampSchema,
} from './metadata';
import type { Language } from './settings';
import { isWithinLength } from './text';

export const MAX_AREA_NAME_LENGTH = 40;
export const MAX_GOAL_MINUTES = 600;
export const DEFAULT_GOAL_MINUTES = 15;

export const areaSchema = metadataSchema.extend({
  kind: z.literal('area'),
  name: z
    .string()
    .min(1)
    .refine((name) => isWithinLength(name, MAX_AREA_NAME_LENGTH)),
  /** The translation that is displayed instead of `name`. Renaming sets it to `null`. */
  nameKey: z.enum(['scales', 'technique', 'repertoire', 'sightReading']).nullable(),
  dailyGoalMinutes: z.int().min(0).max(MAX_GOAL_MINUTES),
  colour: hexColourSchema,
  sortOrder: z.int(),
  isDefault: z.boolean(),
  archived: z.boolean(),
  createdAt: timestampSchema,
});

export type Area = z.infer<typeof areaSchema>;

/** The displayed names of the default areas. A test holds the app's locale files to them. */
export const DEFAULT_AREA_NAMES: Record<NonNullable<Area['nameKey']>, Record<Language, string>> = {
  scales: { en: 'Scales', de: 'Tonleitern', fr: 'Gammes', es: 'Escalas', ja: '音階' },
  technique: { en: 'Technique', de: 'Technik', fr: 'Technique', es: 'Técnica', ja: 'テクニック' },
  repertoire: {
    en: 'Repertoire',
    de: 'Repertoire',
    fr: 'Répertoire',
    es: 'Repertorio',
    ja: 'レパートリー',
  },
  sightReading: {
    en: 'Sight Reading',
    de: 'Blattspiel',
    fr: 'Déchiffrage',
    es: 'Primera vista',
    ja: '初見',
  },
};

const DEFAULT_AREA_FIELDS = [
  { nameKey: 'scales', colour: '#D97706' },
  { nameKey: 'technique', colour: '#0D9488' },
  { nameKey: 'repertoire', colour: '#E11D48' },
  { nameKey: 'sightReading', colour: '#6366F1' },
] as const;

/** The ids are the same on every device, so that pairing does not duplicate these areas. */
export const DEFAULT_AREAS: readonly Area[] = DEFAULT_AREA_FIELDS.map((fields, index) => ({
  ...INITIAL_METADATA,
  ...fields,
  id: `00000000-0000-4000-8000-00000000000${index + 1}`,
  kind: 'area',
  name: DEFAULT_AREA_NAMES[fields.nameKey].en,
  dailyGoalMinutes: DEFAULT_GOAL_MINUTES,
  sortOrder: index,
  isDefault: true,
  archived: false,
  createdAt: EPOCH_TIMESTAMP,
}));
