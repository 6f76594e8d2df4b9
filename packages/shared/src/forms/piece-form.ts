import * as z from 'zod';

import { isWithinLength, MAX_PIECE_TEXT_LENGTH, PIECE_STATUSES } from '../records';
import { FIELD_ERRORS, tempoField } from './fields';

const textField = z
  .string()
  .trim()
  .refine((text) => isWithinLength(text, MAX_PIECE_TEXT_LENGTH), FIELD_ERRORS.pieceTextTooLong);

export const pieceFormSchema = z.object({
  title: textField.min(1, FIELD_ERRORS.titleRequired),
  composer: textField,
  status: z.enum(PIECE_STATUSES),
  targetBpm: tempoField,
});
