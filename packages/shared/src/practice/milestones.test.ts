import { describe, expect, it } from 'vitest';

import {
  createSession,
  createSessionInput,
  launchApp,
  listSessions,
  logDays,
} from '../../test/fixtures';
import { listDates, shiftDate } from '../dates';
import { deleteSession, saveSessions } from '../repository';
import { findNextMilestone } from './milestones';

const TODAY = '2026-03-02';

async function logPastDays(repository, daysAgo, dayCount = 1) {
  const { milestone } = await logDays(repository, shiftDate(TODAY, -daysAgo), dayCount);
  return milestone;
}

describe('a milestone', () => {
  it('is reached at each listed length of a daily streak, and at no other', async () => {
    const { repository, clock } = await launchApp();
    const milestones = [];

    for (const date of listDates(TODAY, 370)) {
      clock.setTime(`${date}T12:00Z`);
      milestones.push((await logDays(repository, date)).milestone);
    }

    expect(milestones.filter(Boolean)).toEqual([3, 7, 14, 30, 50, 100, 200, 365]);
  });

  it('is reached when a back-dated session takes the streak from 5 to 7', async () => {
    const { repository } = await launchApp();
    await logPastDays(repository, 6);
    await logPastDays(repository, 4, 5);

    expect(await logPastDays(repository, 5)).toBe(7);
  });

  it('is skipped when a back-dated session takes the streak from 5 to 9', async () => {
    const { repository } = await launchApp();
    await logPastDays(repository, 8, 3);
    await logPastDays(repository, 4, 5);

    expect(await logPastDays(repository, 5)).toBeUndefined();
  });

  it('is not repeated by a second session on the same day', async () => {
    const { repository } = await launchApp();
    await logPastDays(repository, 6, 7);

    expect(await logPastDays(repository, 0)).toBeUndefined();
  });

  it('is not repeated by deleting a session, restarting and logging it again', async () => {
    const app = await launchApp();
    await logPastDays(app.repository, 6, 7);
    await deleteSession(app.repository, listSessions(app.repository).at(-1));

    const { repository } = await launchApp(app);

    expect(await logPastDays(repository, 0)).toBeUndefined();
  });

  it('is reported by only one of two concurrent saves', async () => {
    const { repository } = await launchApp();
    await logPastDays(repository, 6, 6);
    const inputs = [createSessionInput(TODAY)];

    const results = await Promise.all([
      saveSessions(repository, inputs),
      saveSessions(repository, inputs),
    ]);

    expect(results.map(({ milestone }) => milestone)).toEqual([7, undefined]);
  });

  it('is reached again after the streak broke', async () => {
    const { repository, clock } = await launchApp();
    await logPastDays(repository, 6, 7);
    clock.setTime('2026-03-06T10:00+01:00');
    await logDays(repository, '2026-03-04', 2);

    expect(await logDays(repository, '2026-03-06')).toEqual({ milestone: 3 });
  });

  it('is not reported for a streak that incoming records raised', async () => {
    const { repository } = await launchApp();
    const upserts = listDates('2026-02-28', 3).map((date) => createSession(date));
    await repository.records.write(() => ({ upserts }));

    expect(await logPastDays(repository, 0)).toBeUndefined();
  });

  it('counts months that were still loading when the save began', async () => {
    const app = await launchApp();
    await logPastDays(app.repository, 99, 99);

    const { repository } = await launchApp(app);

    expect(await logPastDays(repository, 0)).toBe(100);
  });

  it('does not fail the save when only lastMilestoneShown cannot be written', async () => {
    const { repository, storage } = await launchApp();
    storage.remainingWriteCount = 1;

    expect(await logPastDays(repository, 2, 3)).toBe(3);
  });
});

describe('findNextMilestone', () => {
  it.each([
    [0, 3],
    [3, 7],
    [365, undefined],
  ])('after %i days is %s', (streakLength, expected) => {
    expect(findNextMilestone(streakLength)).toBe(expected);
  });
});
