import { describe, expect, it } from 'vitest';

import { getWeekStart, shiftDate, toEpochDay } from './local-date';

describe('local dates', () => {
  it('are tested in a process zone that has daylight saving time', () => {
    expect(new Date('2026-01-01').getTimezoneOffset()).toBe(-60);
    expect(new Date('2026-07-01').getTimezoneOffset()).toBe(-120);
  });

  it.each([
    ['2026-03-29', '2026-03-30'],
    ['2026-10-25', '2026-10-26'],
    ['2028-02-28', '2028-02-29'],
    ['2026-12-31', '2027-01-01'],
  ])('count one day from %s to %s', (date, nextDate) => {
    expect(shiftDate(date, 1)).toBe(nextDate);
    expect(toEpochDay(nextDate) - toEpochDay(date)).toBe(1);
  });

  it.each([
    ['2026-03-01', '2026-02-23'],
    ['2026-03-02', '2026-03-02'],
  ])('start the week of %s on Monday %s', (date, expected) => {
    expect(getWeekStart(date)).toBe(expected);
  });
});
