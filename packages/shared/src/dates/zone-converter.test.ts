import { expect, test } from 'vitest';

import { listDates, toInstant, toMinuteOfDay, ZoneConverter } from '.';

const WALL_TIMES = listDates('2026-01-01', 365).flatMap((date) =>
  ['00:00', '00:30', '01:30', '02:30', '12:00', '23:30'].map((time) => ({ date, time })),
);

// Santiago and Havana change their clocks at midnight, and Lord Howe by 30 minutes.
test.each(['Europe/Berlin', 'America/Santiago', 'America/Havana', 'Australia/Lord_Howe'])(
  'ZoneConverter agrees with toInstant on every date of a year in %s',
  (timeZone) => {
    const converter = new ZoneConverter(timeZone);

    expect(
      WALL_TIMES.map(({ date, time }) => converter.toInstant(date, toMinuteOfDay(time) * 60)),
    ).toEqual(WALL_TIMES.map((wallTime) => toInstant(wallTime, timeZone)));
  },
);
