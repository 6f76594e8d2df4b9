import * as z from 'zod';

import { MAX_REFERENCE_A4, MIN_REFERENCE_A4 } from '../records';
import { createNumberField, FIELD_ERRORS } from './fields';

export const referencePitchFormSchema = z.object({
  referenceA4: createNumberField({
    min: MIN_REFERENCE_A4,
    max: MAX_REFERENCE_A4,
    allowDecimals: true,
    unitPattern: /hz$/i,
    error: FIELD_ERRORS.referenceRange,
  }),
});
