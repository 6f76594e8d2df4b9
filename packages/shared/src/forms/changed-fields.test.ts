import { expect, test } from 'vitest';

import { createSessionInput } from '../../test';
import { applySessionEdit, pickChangedFields } from '.';

const original = createSessionInput('2026-03-01');

test('an empty field is unchanged from one that the record omits', () => {
  expect(pickChangedFields({ tempoBpm: null, notes: 'New' }, { notes: '' })).toEqual({
    notes: 'New',
  });
});

test('an edited time keeps its date when another device moved the session', () => {
  const start = { localDate: '2026-03-01', startedAt: '2026-03-01T17:45:00.000Z' };
  const current = { ...original, localDate: '2026-02-20', startedAt: '2026-02-20T09:00:00.000Z' };

  expect(applySessionEdit({ ...original, ...start }, { original, current })).toMatchObject(start);
});
