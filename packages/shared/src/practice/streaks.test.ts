import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';

import {
  createSession,
  createTestDevice,
  getStreaks,
  launchApp,
  listSessions,
  logDays,
} from '../../test/fixtures';
import { toTimestamp, toWallTime } from '../dates';
import { deleteSession } from '../repository';

describe('streaks', () => {
  it.each([
    ['after the clocks go forward', '2026-03-30T00:30+02:00', 3],
    ['until the end of the first day without practice', '2026-03-30T23:59:59+02:00', 3],
    ['once a whole day was missed', '2026-03-31T00:00+02:00', 0],
  ])('from 27 to 29 March, %s (%s), count %i', async (_name, now, current) => {
    const { repository } = await launchApp(createTestDevice(now));

    await logDays(repository, '2026-03-27', 3);

    expect(getStreaks(repository)).toEqual({ current, best: 3 });
  });

  it('are 0 without sessions', async () => {
    const { repository } = await launchApp();

    expect(getStreaks(repository)).toEqual({ current: 0, best: 0 });
  });

  it('count a date left in the future by westward travel once it arrives', async () => {
    const { repository, clock } = await launchApp(
      createTestDevice('2026-06-10T18:00+09:00', 'Asia/Tokyo'),
    );
    await logDays(repository, '2026-06-08', 3);

    clock.timeZone = 'Pacific/Honolulu';
    expect(getStreaks(repository)).toEqual({ current: 2, best: 3 });

    clock.advanceSeconds(3600);
    expect(getStreaks(repository)).toEqual({ current: 3, best: 3 });
  });

  it('split at a deleted session', async () => {
    const { repository } = await launchApp();
    await logDays(repository, '2026-02-25', 6);

    await deleteSession(repository, listSessions(repository)[3]);

    expect(getStreaks(repository)).toEqual({ current: 2, best: 3 });
  });
});

describe('streaks of random histories', () => {
  const MILLISECONDS_PER_DAY = 86_400_000;
  const MILLISECONDS_PER_STEP = 15 * 60_000;
  const STEPS_PER_DAY = MILLISECONDS_PER_DAY / MILLISECONDS_PER_STEP;

  // Shortly after the offset changes of the zones below, a new year and a leap day.
  const anchorDates = [
    '2026-03-09',
    '2026-03-30',
    '2026-04-06',
    '2026-09-07',
    '2026-10-05',
    '2026-10-26',
    '2026-11-02',
    '2027-01-02',
    '2028-03-01',
  ];
  const scenarios = fc.record({
    anchorTime: fc.constantFrom(...anchorDates).map(Date.parse),
    nowStep: fc.nat(3 * STEPS_PER_DAY),
    entries: fc.array(
      fc.record({
        ageSteps: fc.integer({ min: -STEPS_PER_DAY, max: 10 * STEPS_PER_DAY }),
        deleted: fc.constantFrom(false, false, false, true),
      }),
      { maxLength: 40, size: 'max' },
    ),
  });

  function getPreviousDate(date) {
    return new Date(Date.parse(date) - MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
  }

  function countRunEndingOn(dates, date) {
    return dates.includes(date) ? 1 + countRunEndingOn(dates, getPreviousDate(date)) : 0;
  }

  function computeReferenceStreaks(startTimes, now, timeZone) {
    // Swedish formats dates as YYYY-MM-DD.
    const { format } = new Intl.DateTimeFormat('sv-SE', { timeZone });
    const dates = startTimes.map((time) => format(time));
    const today = format(now);
    return {
      current: countRunEndingOn(dates, today) || countRunEndingOn(dates, getPreviousDate(today)),
      best: Math.max(0, ...dates.map((date) => countRunEndingOn(dates, date))),
    };
  }

  afterEach(() => {
    vi.unstubAllEnvs();
  });

  const timeZones = [
    'Europe/Berlin',
    'America/New_York',
    'America/Santiago',
    'Asia/Kathmandu',
    'Australia/Lord_Howe',
    'Pacific/Honolulu',
    'Pacific/Kiritimati',
  ];

  it.each(timeZones)(
    'agree with a naive reference when the process is in %s',
    async (processZone) => {
      vi.stubEnv('TZ', processZone);

      const property = fc.asyncProperty(
        scenarios,
        fc.constantFrom(...timeZones),
        async ({ anchorTime, nowStep, entries }, timeZone) => {
          const now = anchorTime + nowStep * MILLISECONDS_PER_STEP;
          const getStartTime = ({ ageSteps }) => now - ageSteps * MILLISECONDS_PER_STEP;
          const { repository } = await launchApp(createTestDevice(toTimestamp(now), timeZone));

          await repository.saveDrafts(() =>
            entries.map((entry) =>
              createSession(toWallTime(getStartTime(entry), timeZone).date, {
                deleted: entry.deleted,
              }),
            ),
          );

          const startTimes = entries.filter(({ deleted }) => !deleted).map(getStartTime);
          expect(getStreaks(repository)).toEqual(
            computeReferenceStreaks(startTimes, now, timeZone),
          );
        },
      );

      await fc.assert(property, { seed: 440 + timeZones.indexOf(processZone), numRuns: 150 });
    },
  );
});
