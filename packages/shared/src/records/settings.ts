import * as z from 'zod';

import { hexColourSchema, metadataSchema } from './metadata';

export const LANGUAGES = ['en', 'fr', 'es', 'de', 'ja'] as const;
export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export const TUNER_MODES = ['preset', 'chromatic'] as const;
export const DEFAULT_ACCENT = '#F5A623';
export const MIN_REFERENCE_A4 = 430;
export const MAX_REFERENCE_A4 = 450;

export type Language = (typeof LANGUAGES)[number];

/** A missing value, or one that only a newer release understands, reads as the default. */
const settingsSchema = z.object({
  theme: z.enum(THEME_PREFERENCES).catch('system'),
  accent: hexColourSchema.catch(DEFAULT_ACCENT),
  /** `null` until onboarding, and means the device's language. */
  language: z.enum(LANGUAGES).nullable().catch(null),
  referenceA4: z.number().min(MIN_REFERENCE_A4).max(MAX_REFERENCE_A4).catch(440),
  pureFifths: z.boolean().catch(false),
  baroquePitch: z.boolean().catch(false),
  tunerMode: z.enum(TUNER_MODES).catch('preset'),
  /** The language whose note names are used. `null` follows `language`. */
  noteNames: z.enum(LANGUAGES).nullable().catch(null),
  lastMilestoneShown: z.int().min(0).catch(0),
  /** The first epoch day of the streak that `lastMilestoneShown` belongs to. */
  lastMilestoneStartDay: z.int().catch(0),
});

export type Settings = z.infer<typeof settingsSchema>;

/** One record per field, so that edits of different fields on two devices both survive. */
export const settingSchema = metadataSchema.extend({
  kind: z.literal('setting'),
  value: z.unknown(),
});

export type Setting = z.infer<typeof settingSchema>;

type SettingFields = Pick<Setting, 'id' | 'kind' | 'value' | 'deleted'>;

const SETTING_ID_PREFIX = 'setting:';

export function toSettingFields(changes: Partial<Settings>): SettingFields[] {
  return Object.entries(changes).map(([name, value]) => ({
    id: SETTING_ID_PREFIX + name,
    kind: 'setting',
    value,
    deleted: false,
  }));
}

export function readSettings(records: readonly Setting[]): Settings {
  return settingsSchema.parse(
    Object.fromEntries(records.map(({ id, value }) => [id.slice(SETTING_ID_PREFIX.length), value])),
  );
}

export const DEFAULT_SETTINGS: Settings = readSettings([]);
