import { describe, expect, it } from 'vitest';

import { toInstant, toTimeOfDay, toWallTime } from './zoned-time';

describe('wall time', () => {
  it.each([
    ['Asia/Tokyo', '2026-06-10', '18:00'],
    ['Asia/Kathmandu', '2026-06-10', '14:45'],
    ['Pacific/Honolulu', '2026-06-09', '23:00'],
  ])('converts to and from an instant in %s', (timeZone, date, time) => {
    const instant = Date.parse('2026-06-10T09:00Z');

    expect(toWallTime(instant, timeZone)).toEqual({ date, time });
    expect(toInstant({ date, time }, timeZone)).toBe(instant);
  });

  it.each([
    ['Europe/Berlin', '2026-10-25', '02:40', '+02:00'],
    ['America/New_York', '2026-11-01', '01:40', '-04:00'],
  ])('resolves the repeated hour in %s to its first occurrence', (timeZone, date, time, offset) => {
    expect(toInstant({ date, time }, timeZone)).toBe(Date.parse(`${date}T${time}${offset}`));
  });

  it.each([
    [-5, '23:55'],
    [1440, '00:00'],
  ])('wraps minute %i to %s', (minuteOfDay, expected) => {
    expect(toTimeOfDay(minuteOfDay)).toBe(expected);
  });
});
