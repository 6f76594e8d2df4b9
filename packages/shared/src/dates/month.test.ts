import { describe, expect, it } from 'vitest';

import { listMonthWeeks, shiftDateByMonths } from './month';

describe('listMonthWeeks', () => {
  it('puts a Sunday in the last column', () => {
    expect(listMonthWeeks('2026-03')[0]).toEqual([...Array(6).fill(null), '2026-03-01']);
  });

  it.each([
    ['2027-02', 28, 4],
    ['2028-02', 29, 5],
    ['2026-03', 31, 6],
    ['2026-10', 31, 5],
  ])('lays out %s as %i dates in %i weeks', (month, dayCount, weekCount) => {
    const weeks = listMonthWeeks(month);

    expect(weeks).toHaveLength(weekCount);
    expect(weeks.flat().filter(Boolean)).toHaveLength(dayCount);
  });
});

describe('shiftDateByMonths', () => {
  it.each([
    ['2026-03-31', -1, '2026-02-28'],
    ['2028-02-29', -12, '2027-02-28'],
  ])('clamps %s shifted by %i months to %s', (date, monthCount, expected) => {
    expect(shiftDateByMonths(date, monthCount)).toBe(expected);
  });
});
