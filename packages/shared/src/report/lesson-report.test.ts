import { expect, test } from 'vitest';

import { createSessionInput, launchApp } from '../../test';
import { createArea, savePiece, saveSessions, setRestDay } from '../repository';
import { buildLessonReport } from './lesson-report';

/** Monday and Thursday were practised, and Wednesday was a rest day. */
async function buildWeekReport(today = '2026-03-07', seed?) {
  const { repository, clock } = await launchApp();
  await seed?.({ repository, clock });
  await savePiece(repository, 'giga', {
    title: 'Giga',
    composer: '',
    status: 'learning',
    targetBpm: 72,
  });
  await setRestDay(repository, '2026-03-04', true);
  await saveSessions(repository, [
    createSessionInput('2026-03-01', { pieceId: 'giga', tempoBpm: 40, notes: 'Before' }),
    createSessionInput('2026-03-02', { pieceId: 'giga', tempoBpm: 52, notes: 'Inside' }),
    createSessionInput('2026-03-05', { pieceId: 'giga', tempoBpm: 60 }),
  ]);
  return buildLessonReport(
    repository.getData(),
    { start: '2026-03-02', end: '2026-03-08' },
    today,
    clock.getTimeZone(),
  );
}

test('goals leave out rest days and days still to come', async () => {
  expect((await buildWeekReport()).areas[0]).toMatchObject({ seconds: 1800, goalSeconds: 4 * 900 });
});

test('an area with a goal and no practice is listed', async () => {
  expect((await buildWeekReport()).areas.map(({ seconds }) => seconds)).toEqual([1800, 0, 0, 0]);
});

test('a piece shows its first and last tempo in the range', async () => {
  expect((await buildWeekReport()).pieces).toMatchObject([
    { seconds: 1800, firstBpm: 52, lastBpm: 60 },
  ]);
});

test('only notes from the range are included', async () => {
  expect((await buildWeekReport()).notes).toMatchObject([{ text: 'Inside' }]);
});

test('today is not due until it has been practised', async () => {
  expect((await buildWeekReport('2026-03-06')).dueDayCount).toBe(3);
});

test('a past day without practice is due', async () => {
  expect((await buildWeekReport('2026-03-07')).dueDayCount).toBe(4);
});

test('the first tempo is that of the day’s first session', async () => {
  const report = await buildWeekReport('2026-03-07', ({ repository }) =>
    saveSessions(repository, [
      createSessionInput('2026-03-02', {
        pieceId: 'giga',
        tempoBpm: 70,
        startedAt: '2026-03-02T20:00:00.000Z',
      }),
    ]),
  );

  expect(report.pieces).toMatchObject([{ firstBpm: 52 }]);
});

test.each([
  ['2026-03-06', [3 * 600]],
  ['2026-03-10', []],
])('an area added on %s has goals only from that day on', async (date, expected) => {
  const { areas } = await buildWeekReport('2026-03-11', ({ repository, clock }) => {
    clock.setTime(`${date}T00:30+01:00`);
    return createArea(repository, 'vibrato', {
      name: 'Vibrato',
      dailyGoalMinutes: 10,
      colour: '#112233',
    });
  });

  expect(
    areas.filter(({ area }) => area.id === 'vibrato').map(({ goalSeconds }) => goalSeconds),
  ).toEqual(expected);
});
