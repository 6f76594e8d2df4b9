import * as z from 'zod';

import { metadataSchema } from './metadata';

export const restDaySchema = metadataSchema.extend({
  kind: z.literal('rest-day'),
  date: z.iso.date(),
});
