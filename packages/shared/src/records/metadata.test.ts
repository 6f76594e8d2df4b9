import { describe, expect, it } from 'vitest';

import { isNewerRevision } from './metadata';

describe('isNewerRevision', () => {
  const current = { updatedAt: '2026-03-02T09:00:00.500Z', rev: 'm' };

  it.each([
    [
      'a later updatedAt and a lower rev',
      { updatedAt: '2026-03-02T09:00:00.501Z', rev: 'a' },
      true,
    ],
    [
      'an earlier updatedAt and a higher rev',
      { updatedAt: '2026-03-02T09:00:00.499Z', rev: 'z' },
      false,
    ],
    ['an equal updatedAt and a higher rev', { ...current, rev: 'z' }, true],
    ['an equal updatedAt and a lower rev', { ...current, rev: 'a' }, false],
    ['the same revision', current, false],
  ])('compares %s', (_name, candidate, expected) => {
    expect(isNewerRevision(candidate, current)).toBe(expected);
  });
});
