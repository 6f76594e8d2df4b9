import * as z from 'zod';

import {
  type Area,
  hexColourSchema,
  isWithinLength,
  MAX_AREA_NAME_LENGTH,
  MAX_GOAL_MINUTES,
  normalizeName,
} from '../records';
import { createNumberField, FIELD_ERRORS, MINUTES_UNIT_PATTERN } from './fields';

export type AreaFields = Pick<Area, 'name' | 'dailyGoalMinutes' | 'colour'>;

export function isNameTaken(name: string, takenNames: readonly string[]): boolean {
  return takenNames.map(normalizeName).includes(normalizeName(name));
}

/** `takenNames` are the displayed names of the other active areas. */
export function createAreaFormSchema(
  takenNames: readonly string[],
): z.ZodType<AreaFields, Record<keyof AreaFields, string>> {
  return z.object({
    name: z
      .string()
      .trim()
      .refine(
        (name) => name !== '' && isWithinLength(name, MAX_AREA_NAME_LENGTH),
        FIELD_ERRORS.areaNameLength,
      )
      .refine((name) => !isNameTaken(name, takenNames), FIELD_ERRORS.areaNameTaken),
    dailyGoalMinutes: createNumberField({
      min: 0,
      max: MAX_GOAL_MINUTES,
      unitPattern: MINUTES_UNIT_PATTERN,
      error: FIELD_ERRORS.goalRange,
    }),
    colour: hexColourSchema,
  });
}
