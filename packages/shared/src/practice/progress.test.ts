import { describe, expect, it } from 'vitest';

import {
  createSession,
  createTestDevice,
  getStreaks,
  launchApp,
  logDays,
  SCALES,
} from '../../test/fixtures';
import { getToday } from '../dates';
import { buildAreaCatalog } from './area-catalog';
import { findPracticeDay } from './history';
import { getAreaProgress, getGoalFraction, toWholeMinutes } from './progress';

describe('getAreaProgress', () => {
  it('sums seconds before rounding down', () => {
    const sessions = [90, 90, 90].map((durationSeconds) =>
      createSession('2026-03-02', { durationSeconds }),
    );

    const progress = getAreaProgress(buildAreaCatalog([]), sessions);

    expect(progress.map(({ seconds }) => toWholeMinutes(seconds))).toEqual([4, 0, 0, 0]);
  });

  it('omits archived areas', () => {
    const progress = getAreaProgress(buildAreaCatalog([{ ...SCALES, archived: true }]), []);

    expect(progress.map(({ area }) => area.name)).toEqual([
      'Technique',
      'Repertoire',
      'Sight Reading',
    ]);
  });

  it('resets at midnight while the streak stays', async () => {
    const { repository, clock } = await launchApp(createTestDevice('2026-03-02T23:59+01:00'));
    await logDays(repository, '2026-02-27', 4);
    const { areas, history } = repository.getData();
    const getScalesProgress = () =>
      getAreaProgress(areas, findPracticeDay(history, getToday(clock))?.sessions ?? [])[0];
    expect(getScalesProgress()).toMatchObject({ seconds: 900, goalFraction: 1 });

    clock.advanceSeconds(60);

    expect(getScalesProgress()).toMatchObject({ seconds: 0, goalFraction: 0 });
    expect(getStreaks(repository).current).toBe(4);
  });
});

describe('getGoalFraction', () => {
  it.each([
    [300, 20, 0.25],
    [3600, 15, 1],
    [600, 0, 1],
    [0, 0, 0],
  ])('of %i s against %i min is %f', (seconds, goalMinutes, expected) => {
    expect(getGoalFraction(seconds, goalMinutes)).toBe(expected);
  });
});
