import { expect, test } from 'vitest';

import { createSessionInput, launchApp } from '../../test';
import { savePiece, saveSessions, setRestDay } from '../repository';
import { buildLessonReport } from './lesson-report';

/** Monday and Thursday were practised, and Wednesday was a rest day. */
async function buildWeekReport(today = '2026-03-07') {
  const { repository } = await launchApp();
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
  return buildLessonReport(repository.getData(), { start: '2026-03-02', end: '2026-03-08' }, today);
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
