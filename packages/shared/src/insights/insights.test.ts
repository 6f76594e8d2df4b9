import { expect, test } from 'vitest';

import { createSessionInput, launchApp, SCALES, SeededRandom } from '../../test';
import { shiftDate } from '../dates';
import { DEFAULT_AREAS } from '../records';
import { saveSessions, updateArea } from '../repository';
import { createChartAxis } from './chart-axis';
import { computeInsights, getTrendDirection, PERIODS } from './insights';

async function createRepository(sessions) {
  const { repository } = await launchApp();
  await saveSessions(repository, sessions);
  return repository;
}

function queryInsights(repository, period, today, offset = 0) {
  const { history, areas } = repository.getData();
  return computeInsights(history, areas, { period, offset, today });
}

test.each([
  [6300, 6000, 'flat'],
  [6301, 6000, 'up'],
  [5700, 6000, 'flat'],
  [5699, 6000, 'down'],
  [0, 0, 'flat'],
  [60, 0, 'up'],
])('%d s against %d s is %s', (seconds, previousSeconds, expected) => {
  expect(getTrendDirection(seconds, previousSeconds)).toBe(expected);
});

test('Sunday belongs to the week before Monday', async () => {
  const repository = await createRepository([
    createSessionInput('2026-03-01', { durationSeconds: 1800 }),
    createSessionInput('2026-03-02', { durationSeconds: 2700 }),
  ]);

  expect(queryInsights(repository, 'week', '2026-03-02').seconds).toBe(2700);
});

test.each([
  ['week', '2026-03-11', '2026-03-02', '2026-03-04'],
  ['month', '2026-03-31', '2026-02-01', '2026-02-28'],
  ['year', '2028-02-29', '2027-01-01', '2027-02-28'],
])('the %s trend on %s compares with %s to %s', async (period, today, start, end) => {
  const { trend } = queryInsights(await createRepository([]), period, today);

  expect(trend.previousRange).toEqual({ start, end });
});

test('all-time has no trend', async () => {
  expect(queryInsights(await createRepository([]), 'all', '2026-03-02').trend).toBeNull();
});

test('the average rounds to the nearest minute', async () => {
  const repository = await createRepository([
    createSessionInput('2026-03-02', { durationSeconds: 90 }),
  ]);

  expect(queryInsights(repository, 'week', '2026-03-02').averageMinutes).toBe(2);
});

test('an archived area stays in the breakdown', async () => {
  const repository = await createRepository([createSessionInput('2026-03-02')]);
  await updateArea(repository, SCALES.id, { archived: true });

  expect(queryInsights(repository, 'week', '2026-03-02').areaShares).toMatchObject([
    { area: { id: SCALES.id }, seconds: 900 },
  ]);
});

test.each([
  [0, [0, 1, 2, 3, 4]],
  [95 * 60, [0, 30, 60, 90, 120]],
  [41 * 3600, [0, 20, 40, 60]],
])('the axis for %d s starts at zero and has round ticks', (maxSeconds, expected) => {
  expect(createChartAxis(maxSeconds).ticks).toEqual(expected);
});

/** The reference: a period's serial number, and a date's position within it, without date-fns. */
function locateDate(date, period) {
  const [year, month, day] = date.split('-').map(Number);
  const daysSinceMonday = Date.UTC(year, month - 1, day) / 86_400_000 + 3;
  return {
    week: { index: Math.floor(daysSinceMonday / 7), position: daysSinceMonday % 7 },
    month: { index: year * 12 + month, position: day },
    year: { index: year, position: month * 100 + day },
    all: { index: 0, position: 0 },
  }[period];
}

function sumDurations(sessions) {
  return sessions.reduce((total, session) => total + session.durationSeconds, 0);
}

test.each(PERIODS)(
  '%s insights agree with a naive reference on random histories',
  async (period) => {
    const random = new SeededRandom(11);
    for (let run = 0; run < 15; run += 1) {
      const today = shiftDate('2027-12-01', random.createInteger(0, 150));
      const sessions = Array.from({ length: 200 }, () =>
        createSessionInput(
          shiftDate(today, -random.createInteger(0, random.pickItem([20, 90, 1500]))),
          {
            areaId: random.pickItem(DEFAULT_AREAS).id,
            durationSeconds: random.createInteger(60, 7200),
          },
        ),
      );
      const now = locateDate(today, period);
      const located = sessions.map((session) => ({
        ...session,
        ...locateDate(session.localDate, period),
      }));
      const current = located.filter(({ index }) => index === now.index);
      const previous = located.filter(
        ({ index, position }) => index === now.index - 1 && position <= now.position,
      );

      const insights = queryInsights(await createRepository(sessions), period, today);

      expect({
        seconds: insights.seconds,
        sessionCount: insights.sessionCount,
        barSeconds: insights.bars.reduce((total, bar) => total + bar.seconds, 0),
        previousSeconds: insights.trend?.previousSeconds ?? 0,
        scalesSeconds: insights.areaShares.find(({ area }) => area.id === SCALES.id)?.seconds ?? 0,
      }).toEqual({
        seconds: sumDurations(current),
        sessionCount: current.length,
        barSeconds: sumDurations(current),
        previousSeconds: sumDurations(previous),
        scalesSeconds: sumDurations(current.filter(({ areaId }) => areaId === SCALES.id)),
      });
    }
  },
);

test('a finished month is compared with the whole month before', async () => {
  const { trend } = queryInsights(await createRepository([]), 'month', '2026-03-10', -1);

  expect(trend.previousRange).toEqual({ start: '2026-01-01', end: '2026-01-31' });
});

test('a date after today, left by travel, does not count towards the trend', async () => {
  const dates = ['2026-06-02', '2026-06-03', '2026-06-09', '2026-06-10'];
  const repository = await createRepository(dates.map((date) => createSessionInput(date)));

  expect(queryInsights(repository, 'week', '2026-06-09').trend.direction).toBe('flat');
});
