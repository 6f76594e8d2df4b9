import * as z from 'zod';

import {
  isWithinLength,
  MAX_BPM,
  MAX_NOTES_LENGTH,
  MAX_SESSION_MINUTES,
  MIN_BPM,
  MINUTES_UNIT,
} from '../records';

/** The issue messages of the form schemas. The app translates them. */
export const FIELD_ERRORS = {
  minutesRange: 'minutesRange',
  notesTooLong: 'notesTooLong',
  areaRequired: 'areaRequired',
  futureDate: 'futureDate',
  futureTime: 'futureTime',
  areaNameLength: 'areaNameLength',
  areaNameTaken: 'areaNameTaken',
  goalRange: 'goalRange',
  tempoRange: 'tempoRange',
  titleRequired: 'titleRequired',
  pieceTextTooLong: 'pieceTextTooLong',
  referenceRange: 'referenceRange',
  weekdayRequired: 'weekdayRequired',
  pairingCode: 'pairingCode',
  serverUrl: 'serverUrl',
  serverInsecure: 'serverInsecure',
} as const;

export type FieldErrorCode = keyof typeof FIELD_ERRORS;

interface NumberFieldOptions {
  min: number;
  max: number;
  allowDecimals?: boolean;
  /** Matches a unit that may follow the number. */
  unitPattern: RegExp;
  error: FieldErrorCode;
}

const NUMBER_PATTERN = /^\d+([.,]\d{1,2})?$/;

export const MINUTES_UNIT_PATTERN = new RegExp(`(${MINUTES_UNIT.source})\\.?$`, 'i');

/** Accepts full-width digits, surrounding spaces, a decimal comma and a trailing unit. */
export function createNumberField(options: NumberFieldOptions): z.ZodType<number, string> {
  const { min, max, allowDecimals = false, unitPattern, error } = options;
  const numberSchema = allowDecimals ? z.number({ error }) : z.int({ error });
  return z
    .string()
    .transform((text) => {
      const digits = text.normalize('NFKC').trim().replace(unitPattern, '').trim();
      return NUMBER_PATTERN.test(digits) ? Number(digits.replace(',', '.')) : NaN;
    })
    .pipe(numberSchema.min(min, { error }).max(max, { error }));
}

export const minutesField = createNumberField({
  min: 1,
  max: MAX_SESSION_MINUTES,
  unitPattern: MINUTES_UNIT_PATTERN,
  error: FIELD_ERRORS.minutesRange,
});

/** Overlong text is rejected, never truncated: truncation splits characters and breaks IMEs. */
export const notesField = z
  .string()
  .refine((notes) => isWithinLength(notes, MAX_NOTES_LENGTH), FIELD_ERRORS.notesTooLong);

/** An empty field means no tempo. */
export const tempoField = z
  .string()
  .transform((text) => text.trim() || null)
  .pipe(
    createNumberField({
      min: MIN_BPM,
      max: MAX_BPM,
      unitPattern: /bpm$/i,
      error: FIELD_ERRORS.tempoRange,
    }).nullable(),
  );
