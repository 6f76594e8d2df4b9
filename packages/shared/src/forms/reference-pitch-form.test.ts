import { expect, test } from 'vitest';

import { referencePitchFormSchema } from './reference-pitch-form';

test.each(['442,5', '442.5', '４４２．５', ' 442,5 Hz'])('"%s" reads as 442.5', (referenceA4) => {
  expect(referencePitchFormSchema.parse({ referenceA4 })).toEqual({ referenceA4: 442.5 });
});

test.each(['429', '450.1', 'A', ''])('"%s" is refused', (referenceA4) => {
  expect(referencePitchFormSchema.safeParse({ referenceA4 }).error.issues[0].message).toBe(
    'referenceRange',
  );
});
