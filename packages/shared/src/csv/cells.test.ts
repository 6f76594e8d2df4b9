import { describe, expect, it } from 'vitest';

import { parseDateCell } from './date-cell';
import { parseDurationCell } from './duration-cell';
import { parseTimeCell } from './time-cell';

describe('parseDateCell', () => {
  it.each([
    '2025-03-18',
    '2025/3/18',
    '20250318',
    '18.03.25',
    '3/18/2025',
    '18-Mar-25',
    'Mar 18, 2025',
    'Tuesday, March 18th, 2025',
    'Di., 18. März 2025',
    'mar. 18 mars 2025',
    '18 de marzo de 2025',
    '２０２５年３月１８日（火）',
  ])('reads %s', (cell) => {
    expect(parseDateCell(cell)).toMatchObject({
      dayFirst: '2025-03-18',
      monthFirst: '2025-03-18',
      timeText: '',
    });
  });

  it.each(['2025-02-30', '13/13/2025', '18.03.', 'Total', '0025-03-18', '0:20:10'])(
    'rejects %s',
    (cell) => {
      expect(parseDateCell(cell)).toBeNull();
    },
  );
});

describe('parseTimeCell', () => {
  it.each([
    '17:05',
    '17:05:00.250',
    '5:05\u202fPM',
    '5:05 p. m.',
    '17h05',
    '17.05 Uhr',
    '午後5時5分',
  ])('reads %s', (cell) => {
    expect(parseTimeCell(cell)).toEqual({ secondOfDay: 61_500, offsetMinutes: null });
  });

  it.each([
    ['12:10 AM', 600],
    ['12:10 PM', 43_800],
  ])('reads %s as second %i', (cell, expected) => {
    expect(parseTimeCell(cell)?.secondOfDay).toBe(expected);
  });

  it.each([
    ['17:05:00Z', 0],
    ['17:05:00+05:30', 330],
    ['17:05:00 -0800', -480],
  ])('reads the offset of %s', (cell, expected) => {
    expect(parseTimeCell(cell)?.offsetMinutes).toBe(expected);
  });

  it.each(['25:00', '17:60', '13:00 PM', '20', '09:00-10:00', 'evening'])('rejects %s', (cell) => {
    expect(parseTimeCell(cell)).toBeNull();
  });
});

describe('parseDurationCell', () => {
  it.each([
    '1:30:0',
    '01:30:00',
    '1:30 h',
    '90 min',
    '1h30',
    '1 hr 30 mins',
    '1,5 Std.',
    '1時間30分',
    '5400 s',
  ])('reads %s', (cell) => {
    expect(parseDurationCell(cell)).toEqual({ notation: 'explicit', seconds: 5400 });
  });

  it.each(['-20', '20-30', '20 30', '3 pages', '1:75', '5 min 1 h'])('rejects %s', (cell) => {
    expect(parseDurationCell(cell)).toBeNull();
  });
});
